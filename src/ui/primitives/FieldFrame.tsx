import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { CONTROL_HEIGHT, RADIUS, SPACE } from '../theme/metrics';
import { usePalette } from '../theme/useTheme';
import { Text } from './Text';

export interface FieldFrameProps {
  label: string;
  error?: string | null;
  hint?: string;
  /** Keeps the label for screen readers alone. */
  labelHidden?: boolean;
}

export interface ValueFieldProps<Value> extends FieldFrameProps {
  value: Value;
  onChange: (value: Value) => void;
}

/** A control's label above it, and its error or hint below. */
export function FieldFrame({
  label,
  error,
  hint,
  labelHidden,
  children,
}: FieldFrameProps & { children: ReactNode }): ReactNode {
  useAnnouncement(error && `${label}: ${error}`);
  return (
    <View style={styles.frame}>
      {!labelHidden && (
        <Text variant="label" tone="secondary">
          {label}
        </Text>
      )}
      {children}
      {error ? (
        <Text role="alert" variant="note" tone="danger">
          {error}
        </Text>
      ) : (
        !!hint && (
          <Text variant="note" tone="muted">
            {hint}
          </Text>
        )
      )}
    </View>
  );
}

export function useFieldBox(state: { invalid: boolean; focused?: boolean }): ViewStyle[] {
  const palette = usePalette();
  const resting = state.focused ? palette.accent : palette.border;
  return [styles.box, { backgroundColor: palette.input, borderColor: state.invalid ? palette.danger : resting }];
}

const styles = StyleSheet.create({
  frame: { gap: 6 },
  box: {
    minHeight: CONTROL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingLeft: 14,
    paddingRight: 2,
    borderWidth: 1,
    borderRadius: RADIUS.control,
  },
});
