import type { ReactNode } from 'react';
import type { OneTimePassword } from '../../../domain/calls';
import { Button } from '../../primitives/Button';
import { Notice } from '../../primitives/Notice';
import { KeyRoundIcon } from '../../theme/icons';
import { CopyField } from '../shell/CopyField';

export function OneTimePasswordView({ issued, onDone }: { issued: OneTimePassword; onDone: () => void }): ReactNode {
  return (
    <>
      <Notice
        icon={KeyRoundIcon}
        text="Pass these on now. The password is shown once, and must be replaced at the first sign-in."
      />
      <CopyField label="User ID" value={issued.user_id} />
      <CopyField label="One-time password" value={issued.password} />
      <Button label="Done" onPress={onDone} />
    </>
  );
}
