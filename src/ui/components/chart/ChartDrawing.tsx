import { memo, useId, type ReactNode } from 'react';
import { Platform } from 'react-native';
import Svg, { Circle, ClipPath, Defs, G, Line, LinearGradient, Path, Rect, Stop, Text } from 'react-native-svg';
import type { ChartLayout } from '../../../domain/readings/chart';
import type { Size } from '../../hooks/useSize';
import { SIDE_TONES } from '../../theme/looks';
import { WEB_FONT } from '../../theme/metrics';
import { usePalette } from '../../theme/useTheme';

export const ChartDrawing = memo(function ChartDrawing({
  layout,
  size,
}: {
  layout: ChartLayout;
  size: Size;
}): ReactNode {
  const palette = usePalette();
  const id = useId();
  const { plot, band } = layout;
  const label = { fill: palette.muted, fontSize: 11, fontFamily: Platform.select({ web: WEB_FONT }) };
  const across = { x1: plot.x, x2: plot.x + plot.width };
  // The line is drawn once for each side of the range, clipped to it, so that it changes colour at the limits.
  const zones = [
    { side: 'above', y: 0, height: band.y },
    { side: 'within', y: band.y, height: band.height },
    { side: 'below', y: band.y + band.height, height: size.height },
  ] as const;

  return (
    <Svg {...size}>
      <Defs>
        <LinearGradient id={`${id}fill`} x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={palette.accent} stopOpacity={0.25} />
          <Stop offset="1" stopColor={palette.accent} stopOpacity={0} />
        </LinearGradient>
        {zones.map(({ side, y, height }) => (
          <ClipPath key={side} id={id + side}>
            <Rect x={0} y={y} width={size.width} height={height} />
          </ClipPath>
        ))}
      </Defs>
      <Rect {...band} fill={palette.good} opacity={0.12} />
      {layout.excursionMarks.map(({ side, ...box }, index) => (
        <Rect key={index} {...box} fill={palette[SIDE_TONES[side]]} opacity={0.16} />
      ))}
      {layout.degreeTicks.map(({ position, label: text }) => (
        <G key={text}>
          <Line {...across} y1={position} y2={position} stroke={palette.border} strokeDasharray="3 4" />
          <Text {...label} x={plot.x - 6} y={position + 4} textAnchor="end">
            {text}
          </Text>
        </G>
      ))}
      {layout.timeTicks.map(({ position, label: text }) => (
        <Text key={position} {...label} x={position} y={size.height - 6} textAnchor="middle">
          {text}
        </Text>
      ))}
      {[band.y, band.y + band.height].map((y) => (
        <Line key={y} {...across} y1={y} y2={y} stroke={palette.good} opacity={0.6} />
      ))}
      <Path d={layout.areaPath} fill={`url(#${id}fill)`} />
      {zones.map(({ side }) => (
        <G key={side} clipPath={`url(#${id + side})`} fill={palette[SIDE_TONES[side]]}>
          <Path
            d={layout.linePath}
            fill="none"
            stroke={palette[SIDE_TONES[side]]}
            strokeWidth={layout.crowded ? 1.25 : 2.5}
            strokeLinejoin="round"
            strokeLinecap="round"
          />
          {layout.dots.map(({ x, y }) => (
            <Circle key={x} cx={x} cy={y} r={3.5} />
          ))}
        </G>
      ))}
    </Svg>
  );
});
