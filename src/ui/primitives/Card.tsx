import type { ReactNode } from 'react';
import { View, type ViewProps, type ViewStyle } from 'react-native';
import { RADIUS, SPACE } from '../theme/metrics';
import { withOpacity, type Palette, type Tone } from '../theme/palette';
import { usePalette } from '../theme/useTheme';
import { Touchable } from './Touchable';

interface Props extends ViewProps {
  /** Tints the card. */
  tone?: Tone | null;
  onPress?: () => void;
}

export function Card({ tone, onPress, style, ...rest }: Props): ReactNode {
  const look = [surfaceOf(usePalette(), tone), style];
  return onPress ? <Touchable onPress={onPress} style={look} {...rest} /> : <View style={look} {...rest} />;
}

function surfaceOf(palette: Palette, tone: Props['tone']): ViewStyle {
  return {
    backgroundColor: tone ? withOpacity(palette[tone], palette.tintOpacity * 0.66) : palette.card,
    borderColor: tone ? withOpacity(palette[tone], 0.25) : palette.border,
    borderWidth: 1,
    borderRadius: RADIUS.card,
    padding: SPACE.lg,
    gap: SPACE.sm,
  };
}
