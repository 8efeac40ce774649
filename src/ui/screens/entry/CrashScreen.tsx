import type { ReactNode } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { Page } from '../../components/shell/Screen';
import { Button } from '../../primitives/Button';
import { EmptyState } from '../../primitives/EmptyState';
import { TriangleAlertIcon } from '../../theme/icons';

export function CrashScreen({ resetErrorBoundary }: FallbackProps): ReactNode {
  return (
    <Page>
      <EmptyState
        icon={TriangleAlertIcon}
        title="Something went wrong"
        hint="The server is still watching your loads, and no reading is lost."
      >
        <Button label="Start again" onPress={resetErrorBoundary} />
      </EmptyState>
    </Page>
  );
}
