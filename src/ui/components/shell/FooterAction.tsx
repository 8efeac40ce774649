import type { ReactNode } from 'react';
import { useOffline } from '../../hooks/useSession';
import { Button, type ButtonProps } from '../../primitives/Button';
import { Bar } from './Screen';
import { ConnectNotice } from './SubmitButton';

/** A screen's main action, which needs a connection. */
export function FooterAction(props: ButtonProps): ReactNode {
  return (
    <Bar footer>
      <ConnectNotice />
      <Button disabled={useOffline()} {...props} />
    </Bar>
  );
}
