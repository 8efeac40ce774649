import type { ReactNode } from 'react';
import { useOffline } from '../../hooks/useSession';
import type { Submission } from '../../hooks/useSubmit';
import { CONNECT_TO_CHANGE, STILL_WAITING } from '../../hooks/useTask';
import { Button } from '../../primitives/Button';
import { Notice } from '../../primitives/Notice';
import { Column } from '../../primitives/Stack';
import { HourglassIcon, WifiOffIcon } from '../../theme/icons';

export function SubmitButton({
  label,
  submission: { submit, progress, failure },
}: {
  label: string;
  submission: Submission;
}): ReactNode {
  const offline = useOffline();
  const busy = progress !== 'idle';
  return (
    <Column gap="sm">
      {!offline && <Notice tone="danger" text={failure} />}
      {busy ? (
        <Notice icon={HourglassIcon} text={(offline || progress === 'slow') && STILL_WAITING} />
      ) : (
        <ConnectNotice />
      )}
      <Button label={label} onPress={submit} busy={busy} disabled={offline && !busy} />
    </Column>
  );
}

export function ConnectNotice(): ReactNode {
  return <Notice icon={WifiOffIcon} text={useOffline() && CONNECT_TO_CHANGE} />;
}
