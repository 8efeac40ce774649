import { useState, type ReactNode } from 'react';
import { normaliseSerial } from '../../../domain/trackers/serial';
import type { Tracker } from '../../../domain/trackers/tracker';
import { countOf } from '../../../domain/units/numbers';
import { FooterAction } from '../../components/shell/FooterAction';
import { OfflineBanner } from '../../components/shell/OfflineBanner';
import { Pending } from '../../components/shell/Pending';
import { Bar, PushedScreen } from '../../components/shell/Screen';
import { useCall } from '../../hooks/useCall';
import { useFleet } from '../../hooks/useFleet';
import { showDone } from '../../hooks/useToast';
import { useWrite } from '../../hooks/useWrite';
import type { ScreenProps } from '../../navigation/routes';
import { Badge } from '../../primitives/Badge';
import { Button } from '../../primitives/Button';
import { EmptyState } from '../../primitives/EmptyState';
import { List } from '../../primitives/Scroll';
import { SearchField } from '../../primitives/SearchField';
import { SettingsRow } from '../../primitives/SettingsRow';
import { ArchiveIcon, RadioIcon } from '../../theme/icons';

export function ManageTrackersScreen({ navigation }: ScreenProps<'ManageTrackers'>): ReactNode {
  const fleet = useFleet();
  const [search, setSearch] = useState('');
  const typed = normaliseSerial(search);
  return (
    <PushedScreen title="Trackers">
      <OfflineBanner updatedAt={fleet.updatedAt} />
      <Bar>
        <SearchField label="Search by serial" value={search} onChange={setSearch} />
      </Bar>
      {fleet.value ? (
        <List
          data={fleet.value.trackers.filter(({ serial }) => serial.includes(typed))}
          keyExtractor={({ serial }) => serial}
          renderItem={({ item }) => <RegisteredTracker key={item.serial} tracker={item} />}
          ListEmptyComponent={<EmptyState icon={RadioIcon} title={search ? 'No tracker matches' : 'No trackers yet'} />}
        />
      ) : (
        <Pending on={fleet} />
      )}
      <FooterAction label="Register trackers" onPress={() => navigation.navigate('RegisterTrackers')} />
    </PushedScreen>
  );
}

function RegisteredTracker({ tracker: { serial, status, trip_count } }: { tracker: Tracker }): ReactNode {
  const call = useCall();
  const { busy, write } = useWrite();
  const retire = (): void =>
    write(() => call('retireTracker', { serial }).then(() => showDone(`${serial} retired`)), {
      icon: ArchiveIcon,
      title: `Retire ${serial}?`,
      message:
        'Its readings are refused from now on, and another organisation can register it. Your reports stay with you.',
      confirmLabel: 'Retire',
    });
  const action =
    status === 'active' ? (
      <Badge tone="accent" label="On a trip" />
    ) : (
      <Button variant="ghost" label="Retire" aria-label={`Retire ${serial}`} busy={busy} onPress={retire} />
    );
  return <SettingsRow icon={RadioIcon} title={serial} subtitle={countOf(trip_count, 'trip')} trailing={action} />;
}
