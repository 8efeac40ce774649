import { metresBetween, type Position } from '../geography/position';
import type { PositionSample } from '../trackers/tracker';
import { HOUR, MINUTE, type Millis } from '../units/time';

const SHORTEST_BASE = 15 * MINUTE;
const LONGEST_BASE = 12 * HOUR;
// Slower than this is a load that is parked, or moving across its course.
const SLOWEST_KM_PER_HOUR = 5;

export interface Progress {
  kmLeft: number;
  arrivesAt: Millis | null;
}

/** The straight-line distance left, divided by the pace at which that same distance has lately been shrinking. */
export function estimateProgress(recent: readonly PositionSample[], destination: Position): Progress | null {
  const latest = recent.at(-1);
  if (!latest) return null;
  const kmFrom = ([, lat, lng]: PositionSample): number => metresBetween({ lat, lng }, destination) / 1_000;
  const kmLeft = kmFrom(latest);
  const base = recent.find(([at]) => latest[0] - at <= LONGEST_BASE) ?? latest;
  const elapsed = latest[0] - base[0];
  const kmPerHour = elapsed < SHORTEST_BASE ? 0 : ((kmFrom(base) - kmLeft) * HOUR) / elapsed;
  return { kmLeft, arrivesAt: kmPerHour < SLOWEST_KM_PER_HOUR ? null : latest[0] + (kmLeft / kmPerHour) * HOUR };
}
