import { useState, type ReactNode } from 'react';
import type { Trip } from '../../../domain/trips/trip';
import { DecisionSheet } from '../../components/reports/DecisionSheet';
import { ReportBody } from '../../components/reports/ReportBody';
import { Pending } from '../../components/shell/Pending';
import { PushedScreen } from '../../components/shell/Screen';
import { useReport } from '../../hooks/useReport';
import { useHasRole } from '../../hooks/useSession';
import { useTrip } from '../../hooks/useTrips';
import type { ScreenProps } from '../../navigation/routes';

export function ReportScreen({ route }: ScreenProps<'Report'>): ReactNode {
  const trip = useTrip(route.params.tripId);
  return (
    <PushedScreen title="Report">
      {trip.value && !trip.failure ? (
        <TripReport trip={trip.value} confirmed={trip.confirmed} />
      ) : (
        <Pending on={trip} />
      )}
    </PushedScreen>
  );
}

function TripReport({ trip, confirmed }: { trip: Trip; confirmed: boolean }): ReactNode {
  const report = useReport(trip);
  const [deciding, setDeciding] = useState(false);
  const assessment = useHasRole('operator') && !trip.deleted ? trip.assessment : null;
  return (
    <>
      {report.value && confirmed ? (
        <ReportBody report={report.value} onDecide={assessment ? () => setDeciding(true) : undefined} />
      ) : (
        <Pending on={report} />
      )}
      {deciding && assessment && (
        <DecisionSheet trip={trip} assessment={assessment} onClose={() => setDeciding(false)} />
      )}
    </>
  );
}
