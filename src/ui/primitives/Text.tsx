import { mapValues } from 'es-toolkit/object/mapValues';
import type { ReactNode } from 'react';
import { StyleSheet, Text as NativeText, type TextProps, type TextStyle } from 'react-native';
import { TYPE } from '../theme/metrics';
import type { Ink } from '../theme/palette';
import { usePalette } from '../theme/useTheme';

interface Props extends TextProps {
  variant?: keyof typeof TYPE;
  tone?: Ink;
  centred?: boolean;
}

export function Text({ variant = 'body', tone = 'text', centred, style, ...rest }: Props): ReactNode {
  const color = usePalette()[tone];
  return (
    <NativeText
      maxFontSizeMultiplier={1.6}
      style={[variants[variant], centred && styles.centred, { color }, style]}
      {...rest}
    />
  );
}

const variants = StyleSheet.create(
  mapValues(TYPE, (type): TextStyle => ({ ...type, flexShrink: 1, minWidth: 0, fontVariant: ['tabular-nums'] })),
);
const styles = StyleSheet.create({ centred: { textAlign: 'center' } });
