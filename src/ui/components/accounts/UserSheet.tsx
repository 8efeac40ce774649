import { useState, type ReactNode } from 'react';
import type { UserProfile } from '../../../domain/accounts/profile';
import type { Role } from '../../../domain/accounts/roles';
import type { OneTimePassword } from '../../../domain/calls';
import { useCall } from '../../hooks/useCall';
import { useOffline, useUser } from '../../hooks/useSession';
import { showDone } from '../../hooks/useToast';
import { useWrite } from '../../hooks/useWrite';
import { OptionRow } from '../../primitives/OptionRow';
import { Spinner } from '../../primitives/Spinner';
import { Row } from '../../primitives/Stack';
import { Text } from '../../primitives/Text';
import { KeyRoundIcon, TrashIcon, UserIcon } from '../../theme/icons';
import { Sheet } from '../shell/Sheet';
import { ConnectNotice } from '../shell/SubmitButton';
import { OneTimePasswordView } from './OneTimePasswordView';
import { RoleField } from './RoleField';

export function UserSheet({ user, onClose }: { user: UserProfile; onClose: () => void }): ReactNode {
  const call = useCall();
  const offline = useOffline();
  const { busy, write } = useWrite();
  const isSelf = useUser().profile.id === user.id;
  const [issued, setIssued] = useState<OneTimePassword | null>(null);
  const { id: uid, display_name: name } = user;

  const setRole = (role: Role): void => {
    const question = {
      icon: UserIcon,
      title: 'Give up being an admin?',
      message: 'Only another admin can undo this.',
      confirmLabel: 'Change role',
    };
    if (role !== user.role)
      write(() => call('setRole', { uid, role }).then(() => showDone('Role changed')), isSelf ? question : undefined);
  };
  const reset = (): void =>
    write(() => call('resetPassword', { uid }).then(setIssued), {
      icon: KeyRoundIcon,
      title: 'Reset this password?',
      message: `${name} is signed out everywhere, and you get a one-time password to pass on.`,
      confirmLabel: 'Reset',
    });
  const remove = (): void =>
    write(() => call('removeUser', { uid }).then(() => showDone('User removed')), {
      icon: TrashIcon,
      title: 'Remove this user?',
      message: `${name} loses access at once. What they did stays in the history.`,
      confirmLabel: 'Remove',
    });

  return (
    <Sheet title={name} sticky={busy || issued !== null} onClose={onClose}>
      {issued ? (
        <OneTimePasswordView issued={issued} onDone={onClose} />
      ) : (
        <>
          <Row spread>
            <Text variant="lead" tone="secondary">
              User ID: {user.user_id}
            </Text>
            {busy && <Spinner />}
          </Row>
          <ConnectNotice />
          <RoleField value={user.role} onChange={setRole} />
          {!isSelf && <OptionRow icon={KeyRoundIcon} title="Reset password" disabled={offline} onPress={reset} />}
          <OptionRow icon={TrashIcon} tone="danger" title="Remove user" disabled={offline} onPress={remove} />
        </>
      )}
    </Sheet>
  );
}
