import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { describeRoute } from '../../../domain/shipments/wording';
import { CONDITIONS, conditionOf, describeCondition } from '../../../domain/trackers/condition';
import type { Tracker } from '../../../domain/trackers/tracker';
import { TRIP_STATE_LABELS, type Trip, type TripOutline } from '../../../domain/trips/trip';
import { formatRange } from '../../../domain/units/temperature';
import { useNow } from '../../hooks/useNow';
import { useOffline, useUnit } from '../../hooks/useSession';
import { Badge } from '../../primitives/Badge';
import { Card } from '../../primitives/Card';
import { Column, Row } from '../../primitives/Stack';
import { Text } from '../../primitives/Text';
import { CONDITION_LOOKS } from '../../theme/looks';
import { SPACE } from '../../theme/metrics';
import { usePalette } from '../../theme/useTheme';
import { LatestTemperature } from '../trackers/LatestTemperature';
import { TripBadges } from '../trips/TripBadges';
import { LiveNotes } from './LiveNotes';

interface Props {
  trip: TripOutline | null;
  /** The trip's own document, once it has loaded. */
  record: Trip | null | undefined;
  /** Missing for an earlier trip, of which the tracker's present state says nothing. */
  tracker: Tracker | undefined;
  /** False while `tracker` comes from the cache or predates a reconnect. */
  isConfirmed: boolean;
}

export function TripHero({ trip, record, tracker, isConfirmed }: Props): ReactNode {
  const palette = usePalette();
  const unit = useUnit();
  const now = useNow();
  const isOffline = useOffline();
  const live = trip?.state === 'closed' ? undefined : tracker;
  const condition = live && conditionOf(live, now);
  const { tone } = CONDITION_LOOKS[condition?.kind ?? 'closed'];

  return (
    <Card style={[styles.hero, condition && CONDITIONS[condition.kind].rank === 0 && { borderColor: palette[tone] }]}>
      <Row gap="md" align="flex-start">
        <Column fill>
          <Text variant="strong" numberOfLines={2}>
            {trip?.shipment.name ?? 'No shipment'}
          </Text>
          {trip && (
            <Text variant="note" tone="secondary" numberOfLines={1}>
              {describeRoute(trip.shipment)}
            </Text>
          )}
        </Column>
        <Column align="flex-end">
          {live && condition && <LatestTemperature large tracker={live} condition={condition} now={now} />}
          {trip && (
            <Text variant="note" tone="secondary">
              {formatRange(trip.shipment, unit)}
            </Text>
          )}
        </Column>
      </Row>
      <Row wrap gap="xs">
        {condition && <Badge tone={tone} label={describeCondition(condition, now)} />}
        {record && record.state === trip?.state ? (
          <TripBadges trip={record} />
        ) : (
          trip && <Badge tone="muted" label={`${TRIP_STATE_LABELS[trip.state]} trip`} />
        )}
        {tracker?.alerts_suspended && <Badge tone="warning" label="Alerts suspended" />}
        {!isConfirmed && !isOffline && <Badge tone="muted" label="Updating…" />}
      </Row>
      {tracker && <LiveNotes tracker={tracker} />}
    </Card>
  );
}

const styles = StyleSheet.create({ hero: { paddingVertical: SPACE.md } });
