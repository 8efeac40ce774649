import { useMemo, useState, type ReactNode } from 'react';
import { formatPosition, nearestCopy, type Position } from '../../../domain/geography/position';
import type { RouteStretch } from '../../../domain/geography/route';
import { boundsAround, centreOf } from '../../../domain/geography/viewport';
import { destinationOf, originOf, type ShipmentPlan } from '../../../domain/shipments/shipment';
import { FlagIcon, PackageIcon } from '../../theme/icons';
import { SIDE_TONES, type Look } from '../../theme/looks';
import { MapCard } from './MapCard';
import { PlacePin, TrackerPin } from './Pins';
import type { MapMarker } from './scene';

const METRES_PER_DEGREE = 111_000;
// With no band to go by, as the graph has, the accent would be mistaken for the blue of too cold.
const ROUTE_TONES = { ...SIDE_TONES, within: 'good' } as const;

export function RouteMap({ plan, route, look }: { plan: ShipmentPlan; route: RouteStretch[]; look: Look }): ReactNode {
  const origin = originOf(plan);
  const destination = destinationOf(plan);
  const latest = route.at(-1)?.points.at(-1);
  const ends = useMemo(() => [originOf(plan), destinationOf(plan) ?? []].flat(), [plan]);
  const whole = useMemo(
    () =>
      boundsAround(
        [...ends, ...route.flatMap(({ points }) => points)],
        Math.max(0.1, (3 * plan.geofence_m) / METRES_PER_DEGREE),
      ),
    [ends, route, plan.geofence_m],
  );
  // A browser's map repeats the world sideways. Everything is drawn on the copy that it opened on.
  const [home] = useState(() => centreOf(whole));

  const lines = useMemo(() => {
    const start = route[0]?.points[0] ?? home;
    const shift = nearestCopy(start, home).lng - start.lng;
    return route.map(({ side, points }) => ({
      tone: ROUTE_TONES[side],
      points: points.map(({ lat, lng }) => ({ lat, lng: lng + shift })),
    }));
  }, [route, home]);
  const fences = useMemo(
    () => ends.map((end) => ({ centre: nearestCopy(end, home), radius_m: plan.geofence_m })),
    [ends, home, plan.geofence_m],
  );

  const marker = (
    label: string,
    position: Position | null | undefined,
    layer: number,
    content: ReactNode,
  ): MapMarker[] =>
    position ? [{ key: `${label} ${look.tone}`, label, position: nearestCopy(position, home), layer, content }] : [];
  const markers = [
    ...marker(`Origin: ${origin.label}`, origin, 1, <PlacePin icon={PackageIcon} />),
    ...marker(`Destination: ${destination?.label}`, destination, 1, <PlacePin icon={FlagIcon} />),
    ...marker('Latest position', latest, 2, <TrackerPin {...look} />),
  ];
  const shift = nearestCopy(centreOf(whole), home).lng - centreOf(whole).lng;
  return (
    <MapCard
      whole={{ ...whole, west: whole.west + shift, east: whole.east + shift }}
      lines={lines}
      fences={fences}
      markersIn={() => markers}
      inWords={latest ? formatPosition(latest) : 'No position yet'}
    />
  );
}
