import type { Reading } from '../readings/reading';
import { sideOfRange, type TempRange } from '../shipments/range';
import type { Millis } from '../units/time';

export interface Excursion {
  side: 'above' | 'below';
  /** The temperature before the first one out of range, because a reading owns the interval before it. */
  start: Millis;
  /** The last reading out of range. */
  end: Millis;
  peak_c: number;
  peak_at: Millis;
}

/** The one source of time out of range. Readings come in time order; those without a temperature are skipped. */
export function findExcursions(
  readings: readonly Pick<Reading, 'recorded_at' | 'temp_c'>[],
  range: TempRange,
): Excursion[] {
  const excursions: Excursion[] = [];
  let current: Excursion | undefined;
  let previousAt: Millis | undefined;
  for (const { recorded_at: at, temp_c: celsius } of readings) {
    if (celsius === null) continue;
    const side = sideOfRange(celsius, range);
    if (side === 'within') {
      current = undefined;
    } else if (current?.side === side) {
      current.end = at;
      if (side === 'above' ? celsius > current.peak_c : celsius < current.peak_c) {
        current.peak_c = celsius;
        current.peak_at = at;
      }
    } else {
      current = { side, start: previousAt ?? at, end: at, peak_c: celsius, peak_at: at };
      excursions.push(current);
    }
    previousAt = at;
  }
  return excursions;
}

export function totalMilliseconds(stretches: readonly { start: Millis; end: Millis }[]): number {
  return stretches.reduce((total, { start, end }) => total + end - start, 0);
}
