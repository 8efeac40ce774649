import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';
import { LOGO } from '../../theme/logo';
import { glowOf, tintOf } from '../../theme/palette';
import { usePalette } from '../../theme/useTheme';

export function Logo({ size }: { size: number }): ReactNode {
  const palette = usePalette();
  const tile = {
    padding: size / 7,
    borderRadius: size / 3,
    backgroundColor: tintOf(palette, 'accent'),
    boxShadow: glowOf(palette.accent),
  };
  return (
    <View aria-hidden style={tile}>
      <Svg width={size} height={size} viewBox="0 0 100 100">
        <G
          fill="none"
          stroke={palette.accent}
          strokeWidth={LOGO.strokeWidth}
          strokeLinecap="round"
          strokeLinejoin="round"
        >
          {[...LOGO.flake, ...LOGO.wake].map((stroke, index) => (
            <Path key={index} {...stroke} />
          ))}
        </G>
      </Svg>
    </View>
  );
}
