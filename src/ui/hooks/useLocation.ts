import { useState } from 'react';
import { currentPosition, isLocationDenied, openInMaps } from '../../data/device/location';
import type { Position } from '../../domain/geography/position';
import { useLoaded } from './useLoaded';
import { showProblem } from './useToast';

/** Null once the user has refused, so that the choice can be hidden. */
export function useLocate(): (() => Promise<Position | null>) | null {
  const deniedEarlier = useLoaded(isLocationDenied).value ?? true;
  const [deniedNow, setDeniedNow] = useState(false);
  if (deniedEarlier || deniedNow) return null;
  return async () => {
    const position = await currentPosition();
    setDeniedNow(position === null);
    return position;
  };
}

export function showInMaps(position: Position): void {
  openInMaps(position).catch(() => showProblem({ message: 'No maps app could be opened' }));
}
