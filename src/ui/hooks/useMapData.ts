import { useCallback } from 'react';
import { loadTiles } from '../../data/map/tiles';
import { loadTowns } from '../../data/map/towns';
import type { Towns } from '../../domain/geography/towns';
import { useScheme } from '../theme/useTheme';
import type { Loadable } from './useLive';
import { useLoaded } from './useLoaded';

export function useTowns(): Towns | null {
  return useLoaded(loadTowns).value ?? null;
}

export function useTileAddresses(): Loadable<(name: string) => string> {
  const scheme = useScheme();
  return useLoaded(useCallback(() => loadTiles(scheme), [scheme]));
}
