import { positionOf } from '../geography/position';
import type { ReadingLog } from '../readings/log';
import { mergeReadings, type IncomingReading, type Merged } from '../readings/merge';
import type { Reading } from '../readings/reading';
import type { Millis } from '../units/time';
import type { Latest, Timed, Tracker } from './tracker';
import { watchReadings, type Watched } from './watch';

/** Everything that a request does to a tracker, apart from storing it. */
export async function receiveReadings(
  tracker: Tracker,
  incoming: readonly IncomingReading[],
  log: ReadingLog,
  now: Millis,
): Promise<Merged & Watched> {
  const merged = await mergeReadings(log, incoming, now);
  const newest = merged.fresh.at(-1);
  if (!newest) return { ...merged, tracker, findings: [] };

  const advanced = newest.recorded_at > (tracker.last_reading_at ?? 0);
  const heard: Tracker = {
    ...tracker,
    ...(advanced && { last_reading_at: newest.recorded_at, clock_fault_at: null }),
    latest: merged.fresh.reduce(withReading, tracker.latest),
  };
  return { ...merged, ...(await watchReadings(heard, merged.fresh, log, now)) };
}

function withReading(latest: Latest, reading: Reading): Latest {
  const at = reading.recorded_at;
  const newer = <Value>(known: Timed<Value> | null, value: Value | null): Timed<Value> | null =>
    value !== null && at > (known?.at ?? 0) ? { at, value } : known;
  return {
    temp_c: newer(latest.temp_c, reading.temp_c),
    position: newer(latest.position, positionOf(reading)),
    light_open: newer(latest.light_open, reading.light_open),
    battery_pct: newer(latest.battery_pct, reading.battery_pct),
  };
}
