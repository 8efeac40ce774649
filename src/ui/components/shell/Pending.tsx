import type { ReactNode } from 'react';
import type { Loadable } from '../../hooks/useLive';
import { useOffline } from '../../hooks/useSession';
import { Button } from '../../primitives/Button';
import { EmptyState, LoadingState } from '../../primitives/EmptyState';
import { CircleAlertIcon, CloudOffIcon } from '../../theme/icons';

/** Stands in for a value that has not come: loading, offline or failed. */
export function Pending({ on: { failure, retry } }: { on: Loadable<unknown> }): ReactNode {
  if (useOffline())
    return <EmptyState icon={CloudOffIcon} title="Connect to see this" hint="It is not saved on this device." />;
  if (!failure) return <LoadingState />;
  return (
    <EmptyState icon={CircleAlertIcon} title={failure}>
      <Button variant="outlined" label="Try again" onPress={retry} />
    </EmptyState>
  );
}
