import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import type { TripOutline } from '../../../domain/trips/trip';
import { useHasRole } from '../../hooks/useSession';
import { whenConnected } from '../../hooks/useTask';
import { Button } from '../../primitives/Button';
import { Row } from '../../primitives/Stack';
import { RepeatIcon, ReportIcon } from '../../theme/icons';

export function TripButtons({ trip, onLeave }: { trip: TripOutline; onLeave?: () => void }): ReactNode {
  const { navigate } = useNavigation();
  const canRepeat = useHasRole('operator') && trip.state === 'closed';
  const openReport = (): void => {
    onLeave?.();
    navigate('Report', { tripId: trip.id });
  };
  const shipAgain = (): void => {
    onLeave?.();
    navigate('ShipmentForm', { repeat: trip.id });
  };
  return (
    <Row wrap>
      <Button fill variant="outlined" icon={ReportIcon} label="Report" onPress={openReport} />
      {canRepeat && (
        <Button fill variant="outlined" icon={RepeatIcon} label="Ship again" onPress={whenConnected(shipAgain)} />
      )}
    </Row>
  );
}
