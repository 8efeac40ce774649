import type { ReactNode } from 'react';
import { explainVerdict } from '../../../domain/reports/wording';
import { describePeriod, describeRoute } from '../../../domain/shipments/wording';
import type { Trip } from '../../../domain/trips/trip';
import { useUnit } from '../../hooks/useSession';
import { Column, Row } from '../../primitives/Stack';
import { Text } from '../../primitives/Text';
import { TripBadges } from './TripBadges';

export function TripSummary({ trip }: { trip: Trip }): ReactNode {
  const unit = useUnit();
  const { shipment, assessment } = trip;
  return (
    <Column gap="sm">
      <Column>
        <Text variant="strong" numberOfLines={2}>
          {shipment.name}
        </Text>
        <Text variant="note" tone="secondary">
          {[describeRoute(shipment), trip.tracker_id, shipment.reference].filter(Boolean).join(' · ')}
        </Text>
        <Text variant="note" tone="muted">
          {describePeriod(trip)}
        </Text>
      </Column>
      <Row wrap gap="xs">
        <TripBadges trip={trip} />
      </Row>
      {assessment && (
        <Text variant="note" tone="secondary">
          {explainVerdict(assessment, shipment, unit)}
        </Text>
      )}
    </Column>
  );
}
