import type { Reading } from '../readings/reading';
import { MINUTE, type Millis } from '../units/time';
import type { PositionSample, Recent, TempSample } from './tracker';

const TEMPS = { count: 24, spacing: 2 * MINUTE };
const POSITIONS = { count: 8, spacing: 15 * MINUTE };

export function rememberRecent(recent: Recent, readings: readonly Reading[]): Recent {
  const temps = [...recent.temps];
  const positions = [...recent.positions];
  for (const { recorded_at, temp_c, lat, lng } of readings) {
    if (temp_c !== null) temps.push([recorded_at, temp_c]);
    if (lat !== null && lng !== null) positions.push([recorded_at, lat, lng]);
  }
  return { temps: thinnedTail<TempSample>(temps, TEMPS), positions: thinnedTail<PositionSample>(positions, POSITIONS) };
}

/** Keeps the newest sample of each slot of the clock, so the tail is the same in whatever order readings come. */
function thinnedTail<Sample extends [Millis, ...number[]]>(samples: Sample[], keep: typeof TEMPS): Sample[] {
  const inOrder = samples.sort(([a], [b]) => a - b);
  const newestBySlot = new Map(inOrder.map((sample) => [Math.floor(sample[0] / keep.spacing), sample]));
  return [...newestBySlot.values()].slice(-keep.count);
}
