import { useState, type ReactNode } from 'react';
import { ROLE_LABELS } from '../../../domain/accounts/roles';
import { InviteSheet } from '../../components/accounts/InviteSheet';
import { UserSheet } from '../../components/accounts/UserSheet';
import { FooterAction } from '../../components/shell/FooterAction';
import { OfflineBanner } from '../../components/shell/OfflineBanner';
import { Pending } from '../../components/shell/Pending';
import { PushedScreen } from '../../components/shell/Screen';
import { useUsers } from '../../hooks/useOrganisation';
import { Badge } from '../../primitives/Badge';
import { List } from '../../primitives/Scroll';
import { SettingsRow } from '../../primitives/SettingsRow';
import { UserIcon, UserPlusIcon } from '../../theme/icons';
import { ROLE_TONES } from '../../theme/looks';

export function UsersScreen(): ReactNode {
  const users = useUsers();
  const [inviting, setInviting] = useState(false);
  const [openedId, setOpenedId] = useState<string | null>(null);
  const opened = users.value?.find(({ id }) => id === openedId);
  return (
    <PushedScreen title="Users">
      <OfflineBanner updatedAt={users.updatedAt} />
      {users.value ? (
        <List
          data={users.value}
          keyExtractor={({ id }) => id}
          renderItem={({ item: { id, display_name, user_id, role, must_change_password } }) => (
            <SettingsRow
              icon={UserIcon}
              title={display_name}
              subtitle={user_id + (must_change_password ? ' · one-time password' : '')}
              trailing={<Badge tone={ROLE_TONES[role]} label={ROLE_LABELS[role]} />}
              onPress={() => setOpenedId(id)}
            />
          )}
        />
      ) : (
        <Pending on={users} />
      )}
      <FooterAction icon={UserPlusIcon} label="Invite a user" onPress={() => setInviting(true)} />
      {inviting && <InviteSheet onClose={() => setInviting(false)} />}
      {opened && <UserSheet user={opened} onClose={() => setOpenedId(null)} />}
    </PushedScreen>
  );
}
