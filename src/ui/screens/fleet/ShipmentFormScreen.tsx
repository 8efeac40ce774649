import { useState, type ReactNode } from 'react';
import { Pending } from '../../components/shell/Pending';
import { PushedScreen } from '../../components/shell/Screen';
import { ShipmentForm } from '../../components/shipments/ShipmentForm';
import { useTrip } from '../../hooks/useTrips';
import type { ScreenProps } from '../../navigation/routes';

export function ShipmentFormScreen({ route }: ScreenProps<'ShipmentForm'>): ReactNode {
  const { edit, repeat, serial = '' } = route.params ?? {};
  const source = useTrip(edit ?? repeat);
  // The form starts from the server's copy, so that saving it cannot put back settings from an old cache.
  const [ready, setReady] = useState(!edit && !repeat);
  if (source.confirmed && !ready) setReady(true);

  const trip = source.value ?? null;
  const editing = edit ? trip : null;
  const plan = trip && (editing ? trip.shipment : { ...trip.shipment, reference: null });
  return (
    <PushedScreen title={edit ? 'Edit shipment' : 'New shipment'}>
      {ready ? (
        <ShipmentForm serial={editing?.tracker_id ?? serial} plan={plan} editing={editing} />
      ) : (
        <Pending on={source} />
      )}
    </PushedScreen>
  );
}
