import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { IngestKey } from '../../../domain/rollout/ingestKey';
import { formatDate } from '../../../domain/units/clock';
import { EndpointField } from '../../components/rollout/EndpointField';
import { NewKeySheet } from '../../components/rollout/NewKeySheet';
import { FooterAction } from '../../components/shell/FooterAction';
import { Pending } from '../../components/shell/Pending';
import { PushedScreen } from '../../components/shell/Screen';
import { useAnswer, useCall } from '../../hooks/useCall';
import { useWrite } from '../../hooks/useWrite';
import { EmptyState } from '../../primitives/EmptyState';
import { IconButton } from '../../primitives/IconButton';
import { List } from '../../primitives/Scroll';
import { SettingsRow } from '../../primitives/SettingsRow';
import { KeyRoundIcon, PlusIcon, TrashIcon } from '../../theme/icons';
import { SPACE } from '../../theme/metrics';

export function IngestKeysScreen(): ReactNode {
  const keys = useAnswer('listIngestKeys');
  const [creating, setCreating] = useState(false);
  const closeSheet = (): void => {
    setCreating(false);
    keys.retry();
  };
  return (
    <PushedScreen title="Ingest keys">
      {keys.value ? (
        <List
          data={keys.value}
          keyExtractor={({ id }) => id}
          renderItem={({ item }) => <KeyRow key={item.id} ingestKey={item} onRevoked={keys.retry} />}
          ListHeaderComponent={<EndpointField />}
          ListHeaderComponentStyle={styles.header}
          ListEmptyComponent={
            <EmptyState
              icon={KeyRoundIcon}
              title="No keys yet"
              hint="A tracker, or the service that forwards for it, needs one to send readings."
            />
          }
        />
      ) : (
        <Pending on={keys} />
      )}
      <FooterAction icon={PlusIcon} label="New key" onPress={() => setCreating(true)} />
      {creating && <NewKeySheet onClose={closeSheet} />}
    </PushedScreen>
  );
}

function KeyRow({ ingestKey, onRevoked }: { ingestKey: IngestKey; onRevoked: () => void }): ReactNode {
  const call = useCall();
  const { busy, write } = useWrite();
  const { id, name, serial, temperature_field, last_characters, created_at } = ingestKey;
  const revoke = (): void =>
    write(() => call('revokeIngestKey', { id }).then(onRevoked), {
      icon: KeyRoundIcon,
      title: 'Revoke this key?',
      message: `Readings sent with “${name}” are refused at once, so its trackers fall silent.`,
      confirmLabel: 'Revoke',
    });
  return (
    <SettingsRow
      icon={KeyRoundIcon}
      title={name}
      subtitle={[`Ends in ${last_characters}`, serial ?? 'All trackers', temperature_field, formatDate(created_at)]
        .filter(Boolean)
        .join(' · ')}
      trailing={
        <IconButton bare icon={TrashIcon} tone="danger" label={`Revoke ${name}`} busy={busy} onPress={revoke} />
      }
    />
  );
}

const styles = StyleSheet.create({ header: { marginBottom: SPACE.xl } });
