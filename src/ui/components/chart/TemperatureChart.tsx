import { bisector, least } from 'd3-array';
import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { layoutChart, type ChartInput } from '../../../domain/readings/chart';
import { sideOfRange } from '../../../domain/shipments/range';
import type { TempSample } from '../../../domain/trackers/tracker';
import { formatDateTime } from '../../../domain/units/clock';
import { formatRange, formatTemperature } from '../../../domain/units/temperature';
import { useUnit } from '../../hooks/useSession';
import { useSize } from '../../hooks/useSize';
import { Column } from '../../primitives/Stack';
import { Text } from '../../primitives/Text';
import { SIDE_TONES } from '../../theme/looks';
import { RADIUS } from '../../theme/metrics';
import { makeStyles } from '../../theme/useTheme';
import { ChartDrawing } from './ChartDrawing';

const SIDE_WORDS = { above: ', above the limit', below: ', below the limit', within: '' };
const byTime = bisector(([at]: TempSample) => at);

export function TemperatureChart({
  lines,
  span,
  range,
  excursions,
}: Pick<ChartInput, 'lines' | 'span' | 'range' | 'excursions'>): ReactNode {
  const styles = useStyles();
  const unit = useUnit();
  const [size, onLayout] = useSize();
  const [touched, setTouched] = useState<TempSample>();
  const layout = useMemo(
    () => size && layoutChart({ lines, span, range, excursions, unit, ...size }),
    [lines, span, range, excursions, unit, size],
  );

  const read = ({ nativeEvent }: GestureResponderEvent): void => {
    if (!layout) return;
    const { locationX, locationY } = nativeEvent;
    const [from, to] = [locationX - 3, locationX + 3].map(layout.x.invert);
    // Among the readings under the finger the nearest in height wins, so that a spike can be read.
    const under = lines.flatMap((line) => line.slice(byTime.center(line, from), byTime.center(line, to) + 1));
    setTouched(
      least(under, ([at, celsius]) => Math.hypot(layout.x(at) - locationX, (layout.yOf(celsius) - locationY) / 8)),
    );
  };
  const side = touched && sideOfRange(touched[1], range);

  return (
    <Column fill gap="xs">
      <Text role="status" variant="label" tone={side ? SIDE_TONES[side] : 'muted'} centred numberOfLines={1}>
        {touched && side
          ? `${formatTemperature(touched[1], unit)}${SIDE_WORDS[side]} · ${formatDateTime(touched[0])}`
          : `Shaded: ${formatRange(range, unit)}`}
      </Text>
      <Column
        fill
        role="img"
        accessible
        aria-label="Temperature graph"
        onLayout={onLayout}
        onStartShouldSetResponder={() => true}
        onResponderGrant={read}
        onResponderMove={read}
      >
        {layout && size && (
          <View style={[StyleSheet.absoluteFill, styles.drawing]}>
            <ChartDrawing layout={layout} size={size} />
            {touched && (
              <View
                style={[styles.rule, { left: layout.x(touched[0]), top: layout.plot.y, height: layout.plot.height }]}
              />
            )}
            {touched && <View style={[styles.spot, { left: layout.x(touched[0]), top: layout.yOf(touched[1]) }]} />}
          </View>
        )}
      </Column>
    </Column>
  );
}

const useStyles = makeStyles((palette) => ({
  drawing: { pointerEvents: 'none', userSelect: 'none' },
  rule: { position: 'absolute', width: 1, backgroundColor: palette.muted },
  spot: {
    position: 'absolute',
    width: 12,
    height: 12,
    margin: -6,
    borderRadius: RADIUS.round,
    borderWidth: 2,
    borderColor: palette.card,
    backgroundColor: palette.text,
  },
}));
