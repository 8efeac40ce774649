import type { ReactNode } from 'react';
import type { Trace } from '../../../domain/readings/trace';
import { NO_TRACKER_FOUND } from '../../../domain/trackers/guestView';
import type { TripOutline } from '../../../domain/trips/trip';
import { AlertList } from '../../components/alerts/AlertList';
import { DetailMenu } from '../../components/detail/DetailMenu';
import { GraphTab } from '../../components/detail/GraphTab';
import { MapTab } from '../../components/detail/MapTab';
import { TripHero } from '../../components/detail/TripHero';
import { TripsTab } from '../../components/detail/TripsTab';
import { OfflineBanner } from '../../components/shell/OfflineBanner';
import { Pending } from '../../components/shell/Pending';
import { Bar, PushedScreen } from '../../components/shell/Screen';
import { TripButtons } from '../../components/trips/TripButtons';
import { useAlertsOfTrip } from '../../hooks/useAlerts';
import { useFleet } from '../../hooks/useFleet';
import { useHasRole } from '../../hooks/useSession';
import { whenConnected } from '../../hooks/useTask';
import { useRecording, useTrip, useTripsOfTracker } from '../../hooks/useTrips';
import { DetailTabs } from '../../navigation/DetailTabs';
import type { ScreenProps } from '../../navigation/routes';
import { Button } from '../../primitives/Button';
import { EmptyState } from '../../primitives/EmptyState';
import { BellIcon, PackageIcon, SearchXIcon } from '../../theme/icons';

export function TrackerDetailScreen({ route, navigation }: ScreenProps<'TrackerDetail'>): ReactNode {
  const { serial, tripId } = route.params;
  const isOperator = useHasRole('operator');
  const fleet = useFleet();
  const registered = fleet.value?.trackers.find((each) => each.serial === serial);
  const tracker = !tripId || registered?.trip?.id === tripId ? registered : undefined;
  const record = useTrip(tripId ?? tracker?.trip?.id);
  const trip = tracker ? tracker.trip : record.value?.tracker_id === serial ? record.value : null;
  // All four tabs load with the screen, so that all of them are in the offline copy.
  const recording = useRecording(serial, trip);
  const alerts = useAlertsOfTrip(trip?.id);
  const trips = useTripsOfTracker(serial);

  const onTrip = (show: (shown: TripOutline) => ReactNode): ReactNode =>
    trip ? (
      show(trip)
    ) : (
      <EmptyState icon={PackageIcon} title="This tracker is idle" hint="It is watched as soon as it has a shipment.">
        {isOperator && (
          <Button
            label="Create shipment"
            onPress={whenConnected(() => navigation.navigate('ShipmentForm', { serial }))}
          />
        )}
      </EmptyState>
    );
  const onTrace = (show: (shown: TripOutline, trace: Trace) => ReactNode): ReactNode =>
    onTrip((shown) =>
      recording.value && !recording.failure ? show(shown, recording.value.trace) : <Pending on={recording} />,
    );
  const source = tripId ? record : fleet;

  return (
    <PushedScreen
      title={serial}
      actions={trip && <DetailMenu serial={serial} trip={trip} record={record.value} tracker={tracker} />}
    >
      <OfflineBanner updatedAt={recording.updatedAt ?? fleet.updatedAt} />
      {tracker || trip ? (
        <>
          <Bar>
            <TripHero trip={trip} record={record.value} tracker={tracker} isConfirmed={fleet.confirmed} />
            {trip?.state === 'closed' && <TripButtons trip={trip} />}
          </Bar>
          <DetailTabs
            tabs={{
              TripMap: onTrace((shown, trace) => (
                <MapTab key={shown.id} trip={shown} trace={trace} tracker={tracker} />
              )),
              TripGraph: onTrace((shown, trace) => <GraphTab trip={shown} trace={trace} />),
              TripAlerts: onTrip(() => (
                <AlertList pages={alerts} empty={<EmptyState icon={BellIcon} title="No alerts on this trip" />} />
              )),
              Trips: <TripsTab pages={trips} shownTripId={trip?.id} />,
            }}
          />
        </>
      ) : source.confirmed ? (
        <EmptyState icon={SearchXIcon} title={NO_TRACKER_FOUND} />
      ) : (
        <Pending on={source} />
      )}
    </PushedScreen>
  );
}
