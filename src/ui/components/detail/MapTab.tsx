import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Trace } from '../../../domain/readings/trace';
import { conditionOf } from '../../../domain/trackers/condition';
import type { Tracker } from '../../../domain/trackers/tracker';
import type { TripOutline } from '../../../domain/trips/trip';
import { formatAge } from '../../../domain/units/clock';
import { useNow } from '../../hooks/useNow';
import { Column } from '../../primitives/Stack';
import { Text } from '../../primitives/Text';
import { CONDITION_LOOKS } from '../../theme/looks';
import { SPACE } from '../../theme/metrics';
import { PositionLine } from '../map/PositionLine';
import { RouteMap } from '../map/RouteMap';

export function MapTab({
  trip,
  trace,
  tracker,
}: {
  trip: TripOutline;
  trace: Trace;
  tracker: Tracker | undefined;
}): ReactNode {
  const now = useNow();
  const latest = trace.route.at(-1)?.points.at(-1);
  const fixedAt = trip.state === 'open' ? tracker?.latest.position?.at : undefined;
  return (
    <Column fill gap="xs" style={styles.tab}>
      <RouteMap
        plan={trip.shipment}
        route={trace.route}
        look={CONDITION_LOOKS[tracker ? conditionOf(tracker, now).kind : 'closed']}
      />
      {latest ? (
        <PositionLine position={latest} age={fixedAt === undefined ? undefined : formatAge(fixedAt, now)} />
      ) : (
        <Text variant="small" tone="muted" centred>
          No position has been reported on this trip.
        </Text>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({ tab: { paddingHorizontal: SPACE.gutter, paddingVertical: SPACE.sm } });
