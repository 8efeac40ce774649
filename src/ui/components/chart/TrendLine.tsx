import { extent } from 'd3-array';
import { scaleLinear } from 'd3-scale';
import { line } from 'd3-shape';
import type { ReactNode } from 'react';
import Svg, { Path } from 'react-native-svg';
import { unbrokenLines } from '../../../domain/readings/trace';
import type { TempRange } from '../../../domain/shipments/range';
import type { TempSample } from '../../../domain/trackers/tracker';
import type { Tone } from '../../theme/palette';
import { usePalette } from '../../theme/useTheme';

const WIDTH = 64;
const HEIGHT = 20;

/** The scale spans half the allowed range at least, so that a harmless ripple stays flat. */
export function TrendLine({
  samples,
  range,
  tone,
}: {
  samples: TempSample[];
  range: TempRange;
  tone: Tone;
}): ReactNode {
  const palette = usePalette();
  if (samples.length < 2) return null;
  const [first = 0, last = 0] = extent(samples, ([at]) => at);
  const [low = 0, high = 0] = extent(samples, ([, celsius]) => celsius);
  const reach = Math.max(high - low, (range.temp_max - range.temp_min) / 2) / 2;
  const x = scaleLinear([first, last], [1, WIDTH - 1]);
  const y = scaleLinear([(low + high) / 2 - reach, (low + high) / 2 + reach], [HEIGHT - 2, 2]);
  const draw = line<TempSample>(
    ([at]) => x(at),
    ([, celsius]) => y(celsius),
  ).digits(1);
  return (
    <Svg width={WIDTH} height={HEIGHT}>
      <Path
        d={unbrokenLines(samples).map(draw).join('')}
        fill="none"
        stroke={palette[tone]}
        strokeWidth={1.5}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
