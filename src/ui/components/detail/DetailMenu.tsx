import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { tripFacts } from '../../../domain/shipments/wording';
import { allowedActions } from '../../../domain/trackers/actions';
import type { Tracker } from '../../../domain/trackers/tracker';
import { canDelete, type Trip, type TripOutline } from '../../../domain/trips/trip';
import { useChange } from '../../hooks/useChange';
import { useHasRole, useOffline, useUnit } from '../../hooks/useSession';
import { showDone } from '../../hooks/useToast';
import { ACTION_LOOKS, useTrackerActions } from '../../hooks/useTrackerActions';
import { useWrite } from '../../hooks/useWrite';
import { FactList } from '../../primitives/FactList';
import { IconButton } from '../../primitives/IconButton';
import { OptionRow } from '../../primitives/OptionRow';
import { Section } from '../../primitives/Section';
import { EllipsisIcon, PencilIcon, TrashIcon } from '../../theme/icons';
import { Sheet } from '../shell/Sheet';
import { ConnectNotice } from '../shell/SubmitButton';
import { TripButtons } from '../trips/TripButtons';

interface Props {
  serial: string;
  trip: TripOutline;
  record: Trip | null | undefined;
  /** Given only while the trip is the tracker's current one. */
  tracker: Tracker | undefined;
}

export function DetailMenu({ serial, trip, record, tracker }: Props): ReactNode {
  const navigation = useNavigation();
  const [open, setOpen] = useState(false);
  const change = useChange();
  const unit = useUnit();
  const offline = useOffline();
  const canEdit = useHasRole('operator') && !record?.deleted;
  const { act, progress } = useTrackerActions(serial, trip);
  const deletion = useWrite();

  const close = (): void => setOpen(false);
  const closing = (action: () => void) => (): void => {
    close();
    action();
  };
  const deleteShipment = async (): Promise<void> => {
    await change({ kind: 'delete_shipment', serial, trip_id: trip.id });
    showDone('Shipment deleted');
    close();
    if (navigation.isFocused()) navigation.goBack();
  };
  const askToDelete = (): void => {
    const consequence = trip.state === 'open' ? 'Its trip closes, so nobody is alerted about this load. ' : '';
    const message = `${consequence}“${trip.shipment.name}” leaves the lists of trips and reports.`;
    deletion.write(deleteShipment, {
      icon: TrashIcon,
      title: 'Delete this shipment?',
      message,
      confirmLabel: 'Delete',
    });
  };

  return (
    <>
      <IconButton
        icon={EllipsisIcon}
        label="Trip actions and information"
        busy={progress !== 'idle'}
        onPress={() => setOpen(true)}
      />
      {open && (
        <Sheet title={trip.shipment.name} onClose={close}>
          <TripButtons trip={trip} onLeave={close} />
          {canEdit && (
            <>
              <ConnectNotice />
              {tracker &&
                allowedActions(tracker).map((kind) => {
                  const { icon, label, effect } = ACTION_LOOKS[kind];
                  return (
                    <OptionRow
                      key={kind}
                      icon={icon}
                      title={label}
                      subtitle={effect}
                      disabled={offline}
                      onPress={() => act(kind, close)}
                    />
                  );
                })}
              <OptionRow
                icon={PencilIcon}
                title="Edit shipment"
                disabled={offline}
                onPress={closing(() => navigation.navigate('ShipmentForm', { edit: trip.id }))}
              />
              {record && canDelete(record) && (
                <OptionRow
                  icon={TrashIcon}
                  tone="danger"
                  title="Delete shipment"
                  disabled={offline}
                  busy={deletion.busy}
                  onPress={askToDelete}
                />
              )}
            </>
          )}
          <Section title="Trip information">
            <FactList facts={tripFacts(trip, serial, unit)} />
          </Section>
        </Sheet>
      )}
    </>
  );
}
