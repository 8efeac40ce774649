import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';
import { SPACE } from '../theme/metrics';

interface Props extends ViewProps {
  gap?: keyof typeof SPACE;
  /** Takes the room that its siblings leave. */
  fill?: boolean;
  align?: ViewStyle['alignItems'];
}

export function Column({ gap, fill, align, style, ...rest }: Props): ReactNode {
  return <View style={[fill && styles.fill, { gap: gap && SPACE[gap], alignItems: align }, style]} {...rest} />;
}

export function Row({ wrap, spread, style, ...rest }: Props & { wrap?: boolean; spread?: boolean }): ReactNode {
  return (
    <Column
      gap="sm"
      align="center"
      style={[styles.row, wrap && styles.wrap, spread && styles.spread, style]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row' },
  wrap: { flexWrap: 'wrap' },
  spread: { justifyContent: 'space-between' },
});
