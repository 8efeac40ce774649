import { extent, greatest, pairs, sort } from 'd3-array';
import { wrapped, type Position } from './position';

/** `east` is never less than `west`: across the antimeridian one of them runs past ±180°. */
export interface Bounds {
  west: number;
  south: number;
  east: number;
  north: number;
}

export interface Viewport extends Bounds {
  width: number;
  height: number;
}

const WORLD_PIXELS_AT_ZOOM_0 = 256;
const FURTHEST_LATITUDE = 84;

/** The narrowest bounds around the positions with a margin, whichever way round the world that is. */
export function boundsAround(positions: readonly Position[], leastSpanDegrees: number): Bounds {
  const [south = 20, north = 20] = extent(positions, ({ lat }) => lat);
  const longitudes = sort(positions.map((position) => wrapped(position).lng));
  const gaps = pairs([...longitudes, (longitudes[0] ?? 0) + 360]);
  const [gapStart, gapEnd] = greatest(gaps, ([from, to]) => to - from) ?? [120, 240];
  const centre = wrapped({ lat: (south + north) / 2, lng: (gapEnd + gapStart + 360) / 2 });
  const reach = (span: number): number => Math.max(span * 1.3, leastSpanDegrees) / 2;
  const across = Math.min(reach(360 - (gapEnd - gapStart)), 179);
  const down = reach(north - south);
  const onMap = (lat: number): number => Math.max(-FURTHEST_LATITUDE, Math.min(FURTHEST_LATITUDE, lat));
  return {
    west: centre.lng - across,
    east: centre.lng + across,
    south: onMap(centre.lat - down),
    north: onMap(centre.lat + down),
  };
}

export function centreOf({ west, south, east, north }: Bounds): Position {
  return { lat: (south + north) / 2, lng: (west + east) / 2 };
}

/** The bounds grown or shrunk about the middle of what they show. */
export function scaled({ west, south, east, north }: Bounds, factor: number): Bounds {
  const stretch = (edge: number, opposite: number): number => (edge + opposite + (edge - opposite) * factor) / 2;
  const latitude = (edge: number, opposite: number): number =>
    (Math.atan(Math.sinh(stretch(mercatorY(edge), mercatorY(opposite)))) * 180) / Math.PI;
  return {
    west: stretch(west, east),
    east: stretch(east, west),
    south: latitude(south, north),
    north: latitude(north, south),
  };
}

export function zoomOf(view: Viewport): number {
  return Math.log2(((view.width / WORLD_PIXELS_AT_ZOOM_0) * 360) / (view.east - view.west));
}

export function pixelIn(view: Viewport, { lat, lng }: Position): { x: number; y: number } {
  const top = mercatorY(view.north);
  return {
    x: ((lng - view.west) / (view.east - view.west)) * view.width,
    y: ((top - mercatorY(lat)) / (top - mercatorY(view.south))) * view.height,
  };
}

function mercatorY(lat: number): number {
  return Math.asinh(Math.tan((lat * Math.PI) / 180));
}

/** Cuts a line at the antimeridian, for maps that take longitudes only between −180° and 180°. */
export function splitAtAntimeridian(points: readonly Position[]): Position[][] {
  const turnOf = ({ lng }: Position): number => Math.round(lng / 360);
  const parts: Position[][] = [[]];
  points.forEach((point, index) => {
    const previous = points[index - 1] ?? point;
    const direction = turnOf(point) - turnOf(previous);
    if (direction !== 0) {
      const meridian = turnOf(previous) * 360 + direction * 180;
      const lat = previous.lat + ((point.lat - previous.lat) * (meridian - previous.lng)) / (point.lng - previous.lng);
      parts.at(-1)?.push({ lat, lng: direction * 180 });
      parts.push([{ lat, lng: -direction * 180 }]);
    }
    parts.at(-1)?.push({ lat: point.lat, lng: point.lng - turnOf(point) * 360 });
  });
  return parts;
}
