import type { ReactNode } from 'react';
import { useHandedIn } from '../../hooks/useHandedIn';
import { CopyField } from '../shell/CopyField';

export function EndpointField(): ReactNode {
  return (
    <CopyField
      label="Endpoint"
      value={useHandedIn().client.ingestUrl}
      hint="Add /traccar for Traccar, or /things-stack for The Things Stack."
    />
  );
}
