import type { ReactNode } from 'react';
import type { Trip } from '../../../domain/trips/trip';
import type { LivePages } from '../../hooks/useLive';
import { useOpenTrackerDetail } from '../../navigation/useOpenTrackerDetail';
import { Card } from '../../primitives/Card';
import { EmptyState } from '../../primitives/EmptyState';
import { TimelineItem } from '../../primitives/Timeline';
import { Touchable } from '../../primitives/Touchable';
import { RouteIcon } from '../../theme/icons';
import { VERDICT_LOOKS } from '../../theme/looks';
import { usePalette } from '../../theme/useTheme';
import { PagedList } from '../shell/PagedList';
import { TripButtons } from '../trips/TripButtons';
import { TripSummary } from '../trips/TripSummary';

export function TripsTab({
  pages,
  shownTripId,
}: {
  pages: LivePages<Trip>;
  shownTripId: string | undefined;
}): ReactNode {
  const openTrackerDetail = useOpenTrackerDetail();
  const { accent } = usePalette();
  const openTrip = ({ id, tracker_id: serial }: Trip): void =>
    openTrackerDetail({ serial, tripId: id, screen: 'TripMap' });
  return (
    <PagedList
      joined
      pages={pages}
      empty={<EmptyState icon={RouteIcon} title="No trips yet" />}
      renderItem={(trip, isLast) => (
        <TimelineItem last={isLast} tone={trip.assessment ? VERDICT_LOOKS[trip.assessment.verdict].tone : 'accent'}>
          <Card style={trip.id === shownTripId && { borderColor: accent }}>
            <Touchable onPress={() => openTrip(trip)}>
              <TripSummary trip={trip} />
            </Touchable>
            <TripButtons trip={trip} />
          </Card>
        </TimelineItem>
      )}
    />
  );
}
