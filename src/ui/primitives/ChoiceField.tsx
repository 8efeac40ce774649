import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { ChevronRightIcon, type IconShape } from '../theme/icons';
import { SPACE } from '../theme/metrics';
import { FieldFrame, useFieldBox, type FieldFrameProps } from './FieldFrame';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props extends FieldFrameProps {
  icon: IconShape;
  value: string | null;
  placeholder: string;
  onPress: () => void;
}

/** Looks like a field, and opens a picker. */
export function ChoiceField({ icon, value, placeholder, onPress, ...frame }: Props): ReactNode {
  return (
    <FieldFrame {...frame}>
      <Touchable
        aria-label={`${frame.label}: ${value ?? placeholder}`}
        onPress={onPress}
        style={[useFieldBox({ invalid: !!frame.error }), styles.box]}
      >
        <Icon shape={icon} tone="muted" size={18} />
        <Text tone={value ? 'text' : 'muted'} numberOfLines={1} style={styles.value}>
          {value ?? placeholder}
        </Text>
        <Icon shape={ChevronRightIcon} tone="muted" size={18} />
      </Touchable>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({ box: { paddingRight: SPACE.md }, value: { flex: 1 } });
