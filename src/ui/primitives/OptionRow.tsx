import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { CONTROL_HEIGHT } from '../theme/metrics';
import { Summary } from './SettingsRow';
import { Spinner } from './Spinner';
import { Touchable } from './Touchable';

interface Props extends ComponentProps<typeof Summary> {
  onPress: () => void;
  busy?: boolean;
  disabled?: boolean;
}

/** One choice in a sheet. */
export function OptionRow({ onPress, busy, disabled, ...summary }: Props): ReactNode {
  return (
    <Touchable onPress={onPress} disabled={busy || disabled} style={[styles.row, disabled && styles.disabled]}>
      <Summary {...summary} />
      {busy && <Spinner />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: CONTROL_HEIGHT, flexDirection: 'row', alignItems: 'center' },
  disabled: { opacity: 0.45 },
});
