import { formatNumber } from '../units/numbers';
import type { Millis } from '../units/time';
import { DAILY_READING_LIMIT, type ReadingLog } from './log';
import { byRecordedAt, type Reading } from './reading';

export type Measurements = Omit<Reading, 'recorded_at'>;

export interface IncomingReading {
  /** Its place in the request. */
  index: number;
  /** Null asks the server for the time. */
  recorded_at: Millis | null;
  values: Measurements;
}

export interface Refusal {
  index: number;
  reason: string;
}

export interface Merged {
  /** Only the values that were not stored before, one reading per instant, in time order. */
  fresh: Reading[];
  stored: number;
  duplicates: number;
  refused: Refusal[];
}

const MEASURED = ['temp_c', 'lat', 'lng', 'light_open', 'battery_pct'] as const;
const DAY_IS_FULL = `This tracker has ${formatNumber(DAILY_READING_LIMIT)} readings on that day; only one a minute is taken now`;

export function hasMeasurement(values: Measurements): boolean {
  return MEASURED.some((field) => values[field] !== null);
}

/** Puts readings into the log. A second message for an instant fills what the first lacked, and overwrites nothing. */
export async function mergeReadings(
  log: ReadingLog,
  incoming: readonly IncomingReading[],
  now: Millis,
): Promise<Merged> {
  await log.prepareFor(incoming.map(({ recorded_at }) => recorded_at ?? now));
  const fresh = new Map<Millis, Reading>();
  const refused: Refusal[] = [];
  let duplicates = 0;

  for (const { index, recorded_at, values } of incoming) {
    const time = recorded_at ?? firstFreeInstant(log, now);
    const known = log.at(time);
    const news = without({ recorded_at: time, ...values }, known);
    if (!hasMeasurement(news)) {
      duplicates += 1;
    } else if (known || log.hasRoomAt(time)) {
      log.put(filled(known, news));
      fresh.set(time, filled(fresh.get(time), news));
    } else {
      refused.push({ index, reason: DAY_IS_FULL });
    }
  }
  const stored = incoming.length - duplicates - refused.length;
  return { fresh: [...fresh.values()].sort(byRecordedAt), stored, duplicates, refused };
}

function firstFreeInstant(log: ReadingLog, from: Millis): Millis {
  let time = from;
  while (log.at(time)) time += 1;
  return time;
}

/** The reading without the values that `other` has. */
export function without<Source extends Reading>(reading: Source, other: Reading | undefined): Source {
  if (!other) return reading;
  const shared = MEASURED.filter((field) => other[field] !== null);
  return { ...reading, ...Object.fromEntries(shared.map((field) => [field, null])) };
}

function filled(first: Reading | undefined, second: Reading): Reading {
  if (!first) return second;
  return { ...first, ...Object.fromEntries(MEASURED.map((field) => [field, first[field] ?? second[field]])) };
}
