export interface Position {
  lat: number;
  lng: number;
}

export interface Place extends Position {
  label: string;
}

const EARTH_RADIUS_M = 6_371_000;
const RADIANS_PER_DEGREE = Math.PI / 180;

/** Great-circle distance by the haversine formula. */
export function metresBetween(from: Position, to: Position): number {
  const halfLat = Math.sin(((to.lat - from.lat) * RADIANS_PER_DEGREE) / 2);
  const halfLng = Math.sin(((to.lng - from.lng) * RADIANS_PER_DEGREE) / 2);
  const narrowing = Math.cos(from.lat * RADIANS_PER_DEGREE) * Math.cos(to.lat * RADIANS_PER_DEGREE);
  return 2 * EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(halfLat ** 2 + narrowing * halfLng ** 2)));
}

export function positionOf({ lat, lng }: { lat: number | null; lng: number | null }): Position | null {
  return lat === null || lng === null ? null : { lat, lng };
}

/** The same place with its longitude moved by whole turns to within 180° of `reference`. */
export function nearestCopy<Located extends Position>(position: Located, reference: Pick<Position, 'lng'>): Located {
  const turns = Math.round((reference.lng - position.lng) / 360);
  return turns === 0 ? position : { ...position, lng: position.lng + turns * 360 };
}

/** With its longitude between −180° and 180°. */
export function wrapped<Located extends Position>(position: Located): Located {
  return Math.abs(position.lng) <= 180 ? position : nearestCopy(position, { lng: 0 });
}

/** "51.9225, 4.4792" */
export function formatPosition(position: Position): string {
  const { lat, lng } = wrapped(position);
  return `${lat.toFixed(4)}, ${lng.toFixed(4)}`;
}
