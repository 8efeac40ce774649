import type { ReactNode } from 'react';
import { Page } from '../../components/shell/Screen';
import { useAccount } from '../../hooks/useAccount';
import { useOffline } from '../../hooks/useSession';
import { Button } from '../../primitives/Button';
import { EmptyState, LoadingState } from '../../primitives/EmptyState';
import { CloudOffIcon } from '../../theme/icons';

/** Shown until it is known who is signed in, which needs the server if nothing is cached. */
export function StartingScreen(): ReactNode {
  const { signOut } = useAccount();
  return (
    <Page>
      {useOffline() ? (
        <EmptyState
          icon={CloudOffIcon}
          title="The server is out of reach"
          hint="Coldwake opens by itself as soon as it connects."
        >
          <Button variant="ghost" label="Sign out" onPress={signOut} />
        </EmptyState>
      ) : (
        <LoadingState />
      )}
    </Page>
  );
}
