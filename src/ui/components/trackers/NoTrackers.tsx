import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useHasRole } from '../../hooks/useSession';
import { whenConnected } from '../../hooks/useTask';
import { Button } from '../../primitives/Button';
import { EmptyState } from '../../primitives/EmptyState';
import { RadioIcon } from '../../theme/icons';

export function NoTrackers(): ReactNode {
  const { navigate } = useNavigation();
  const isAdmin = useHasRole('admin');
  const isOperator = useHasRole('operator');
  return (
    <EmptyState
      icon={RadioIcon}
      title="No trackers yet"
      hint={isAdmin ? 'Register your trackers, then put one on a shipment.' : 'An admin registers them in Settings.'}
    >
      {isAdmin && <Button label="Register trackers" onPress={whenConnected(() => navigate('RegisterTrackers'))} />}
      {isOperator && (
        <Button
          variant={isAdmin ? 'outlined' : 'accent'}
          label="Create shipment"
          onPress={whenConnected(() => navigate('ShipmentForm'))}
        />
      )}
    </EmptyState>
  );
}
