import { sum } from 'd3-array';
import simplify from 'simplify-js';
import type { Reading } from '../readings/reading';
import type { Excursion } from '../reports/excursions';
import type { RangeSide } from '../shipments/range';
import { nearestCopy, positionOf, type Position } from './position';

/** Longitudes run on past ±180°, so that a line across the antimeridian stays short. */
export interface RouteStretch {
  side: RangeSide;
  points: Position[];
}

const MOST_POINTS = 2_000;
const TOLERANCES_IN_DEGREES = [0.0001, 0.0005, 0.002, 0.01, 0.05];

/** A leg between two positions is out of range if any part of an excursion falls on it. */
export function traceRoute(readings: readonly Reading[], excursions: readonly Excursion[]): RouteStretch[] {
  const stretches: RouteStretch[] = [];
  let previous: { at: number; position: Position } | undefined;
  let upcoming = 0;
  for (const reading of readings) {
    const reported = positionOf(reading);
    if (!reported) continue;
    const at = reading.recorded_at;
    const position = nearestCopy(reported, previous?.position ?? reported);
    while ((excursions[upcoming]?.end ?? Infinity) <= (previous?.at ?? at - 1)) upcoming += 1;
    const excursion = excursions[upcoming];
    const side = excursion && (excursion.start < at || excursion.end === at) ? excursion.side : 'within';

    const current = stretches.at(-1);
    if (current?.side === side) current.points.push(position);
    else stretches.push({ side, points: previous ? [previous.position, position] : [position] });
    previous = { at, position };
  }
  return TOLERANCES_IN_DEGREES.reduce(simplifiedIfLong, stretches);
}

function simplifiedIfLong(stretches: RouteStretch[], tolerance: number): RouteStretch[] {
  if (sum(stretches, ({ points }) => points.length) <= MOST_POINTS) return stretches;
  return stretches.map(({ side, points }) => ({
    side,
    points: simplify(
      points.map(({ lat, lng }) => ({ x: lng, y: lat })),
      tolerance,
    ).map(({ x, y }) => ({ lat: y, lng: x })),
  }));
}
