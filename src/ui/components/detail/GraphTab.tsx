import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { linesSince, type Trace } from '../../../domain/readings/trace';
import { spanOf } from '../../../domain/reports/figures';
import type { TripOutline } from '../../../domain/trips/trip';
import { DAY, HOUR } from '../../../domain/units/time';
import { useNow } from '../../hooks/useNow';
import { Card } from '../../primitives/Card';
import { Chip } from '../../primitives/Chip';
import { EmptyState } from '../../primitives/EmptyState';
import { Scroll } from '../../primitives/Scroll';
import { Row } from '../../primitives/Stack';
import { Text } from '../../primitives/Text';
import { ChartLineIcon } from '../../theme/icons';
import { SPACE } from '../../theme/metrics';
import { TemperatureChart } from '../chart/TemperatureChart';

const WINDOWS = { '6 h': 6 * HOUR, '24 h': DAY, '7 d': 7 * DAY, All: Infinity };
const NO_MARKS: never[] = [];

export function GraphTab({ trip, trace }: { trip: TripOutline; trace: Trace }): ReactNode {
  const [window, setWindow] = useState(Infinity);
  const { start, end } = spanOf(trip, useNow());
  const span = useMemo(() => ({ start: Math.max(start, end - window), end }), [start, end, window]);
  const lines = useMemo(() => linesSince(trace.lines, span.start), [trace, span.start]);

  if (trace.readings === 0) return <EmptyState icon={ChartLineIcon} title="Waiting for first reading" />;
  if (trace.lines.length === 0)
    return (
      <EmptyState icon={ChartLineIcon} title="No temperatures" hint="The readings of this trip came without one." />
    );
  return (
    <Scroll contentContainerStyle={styles.content}>
      <Row style={styles.windows}>
        {Object.entries(WINDOWS).map(([label, length]) => (
          <Chip key={label} label={label} chosen={length === window} onPress={() => setWindow(length)} />
        ))}
      </Row>
      <Card style={styles.chart}>
        {lines.length > 0 ? (
          <TemperatureChart key={window} lines={lines} span={span} range={trip.shipment} excursions={NO_MARKS} />
        ) : (
          <EmptyState icon={ChartLineIcon} title="No readings in this period" />
        )}
      </Card>
      <Text variant="note" tone="muted" centred>
        Touch the graph to read a value.
      </Text>
    </Scroll>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACE.xs },
  chart: { flexGrow: 1, minHeight: 260, maxHeight: 440, paddingHorizontal: SPACE.sm, paddingVertical: SPACE.md },
  windows: { justifyContent: 'center' },
});
