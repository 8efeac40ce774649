import type { ReactNode } from 'react';
import type { IconShape } from '../theme/icons';
import { RADIUS, TOUCH_TARGET } from '../theme/metrics';
import type { Tone } from '../theme/palette';
import { makeStyles } from '../theme/useTheme';
import { Icon } from './Icon';
import { Spinner } from './Spinner';
import { Touchable } from './Touchable';

interface Props {
  icon: IconShape;
  label: string;
  onPress: () => void;
  tone?: Tone;
  busy?: boolean;
  /** Without its round ground, for use inside a field or a row. */
  bare?: boolean;
}

export function IconButton({ icon, label, onPress, tone = 'text', busy, bare }: Props): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      disabled={busy}
      onPress={() => onPress()}
      style={[styles.base, !bare && styles.ground]}
    >
      {busy ? <Spinner /> : <Icon shape={icon} tone={tone} />}
    </Touchable>
  );
}

const useStyles = makeStyles((palette) => ({
  base: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    borderRadius: RADIUS.round,
    alignItems: 'center',
    justifyContent: 'center',
  },
  ground: { backgroundColor: palette.raised, borderWidth: 1, borderColor: palette.border },
}));
