import type { ComponentType, ReactNode } from 'react';
import { SECOND } from '../../domain/units/time';
import { Pending } from '../components/shell/Pending';
import { useLoaded } from '../hooks/useLoaded';

type Chunk = typeof import('./chunk');

const PREFETCH_DELAY_MS = SECOND;

let loadedChunk: Chunk | undefined;

async function loadChunk(): Promise<Chunk> {
  loadedChunk = await import('./chunk');
  return loadedChunk;
}

/** Unlike `React.lazy`, this renders a prefetched chunk synchronously and can retry a failed download. */
function deferComponent(name: keyof Chunk): ComponentType {
  return function DeferredComponent(props): ReactNode {
    const download = useLoaded(loadChunk);
    const Component = loadedChunk?.[name] as ComponentType | undefined;
    return Component ? <Component {...props} /> : <Pending on={download} />;
  };
}

// If the prefetch fails, the first deferred component to mount downloads the chunk and shows any error.
setTimeout(() => loadChunk().catch(() => undefined), PREFETCH_DELAY_MS);

export const FleetMapPane = deferComponent('FleetMapPane');
export const GuestTrackerScreen = deferComponent('GuestTrackerScreen');
export const ReportScreen = deferComponent('ReportScreen');
export const ShipmentFormScreen = deferComponent('ShipmentFormScreen');
export const TrackerDetailScreen = deferComponent('TrackerDetailScreen');
