import { useMemo } from 'react';
import type { Position } from '../../../domain/geography/position';
import type { Viewport } from '../../../domain/geography/viewport';
import { useTowns } from '../../hooks/useMapData';
import { useScheme } from '../../theme/useTheme';
import { TownLabel } from './Pins';
import type { MapMarker } from './scene';

/** Returns markers for the towns in `viewport` whose labels do not overlap `pins`. */
export function useTownLabels(viewport: Viewport | null, pins: readonly MapMarker[]): MapMarker[] {
  const scheme = useScheme();
  const towns = useTowns();
  // `pins` is a new array on every render. Its JSON compares by value, so layout runs only when a pin moves.
  const pinPositionsJson = JSON.stringify(pins.map(({ position }) => position));
  return useMemo(() => {
    if (!viewport || !towns) return [];
    return towns.labelsIn(viewport, JSON.parse(pinPositionsJson) as Position[]).map((town) => ({
      key: `${scheme} ${town.id}`,
      position: town,
      layer: 0,
      content: <TownLabel name={town.name} />,
    }));
  }, [viewport, towns, pinPositionsJson, scheme]);
}
