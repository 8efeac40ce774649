import { DateTime } from 'luxon';
import * as z from 'zod/mini';
import {
  hasMeasurement,
  type IncomingReading,
  type Measurements,
  type Refusal,
} from '../../../src/domain/readings/merge';
import { OLDEST_READING_DAYS } from '../../../src/domain/trips/start';
import { parseDecimal } from '../../../src/domain/units/numbers';
import { DAY, MINUTE, SECOND, type Millis } from '../../../src/domain/units/time';

export interface ReadingRefusal extends Refusal {
  wrongClock?: true;
}

const FURTHEST_AHEAD_MINUTES = 10;
const SENSOR_LIMIT_C = 100;
// As seconds this is the year 5138, and as milliseconds 1973, so neither reading of a plausible time is lost.
const LARGEST_EPOCH_SECONDS = 1e11;
const flag = z.stringbool();

export function isRecord(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

export function parseReading(
  raw: unknown,
  index: number,
  timeIsOptional: boolean,
  now: Millis,
): IncomingReading | ReadingRefusal {
  if (!isRecord(raw)) return { index, reason: 'A reading must be a JSON object' };
  const isTemperatureInvalid = !isAbsent(raw.temp_c) && numberFrom(raw.temp_c) === null;
  // No later reading repeats an opening, so a reading with `light_open` is stored even without its temperature.
  if (isTemperatureInvalid && !flagFrom(raw.light_open)) return { index, reason: 'temp_c is not a number' };

  const recorded_at = parseTime(raw.recorded_at);
  if (recorded_at === null) {
    if (!isAbsent(raw.recorded_at))
      return { index, reason: 'recorded_at is not an ISO 8601 date and time, nor epoch seconds or milliseconds' };
    if (!timeIsOptional) return { index, reason: 'Each reading of a batch needs recorded_at' };
  } else if (recorded_at > now + FURTHEST_AHEAD_MINUTES * MINUTE) {
    return {
      index,
      wrongClock: true,
      reason: `recorded_at is more than ${FURTHEST_AHEAD_MINUTES} minutes in the future; check the tracker's clock`,
    };
  } else if (recorded_at < now - OLDEST_READING_DAYS * DAY) {
    return {
      index,
      wrongClock: true,
      reason: `recorded_at is more than ${OLDEST_READING_DAYS} days ago; check the tracker's clock`,
    };
  }

  const values = measurementsOf(raw);
  if (hasMeasurement(values)) return { index, recorded_at, values };
  return { index, reason: 'A reading needs a usable temp_c, lat and lng, light_open or battery_pct' };
}

export function parseTime(value: unknown): Millis | null {
  if (typeof value === 'string' && value.length <= 50 && /\d[T ]\d/i.test(value)) {
    const time = DateTime.fromISO(value.trim().toUpperCase().replace(' ', 'T'), { zone: 'utc', setZone: true });
    return time.isValid ? time.toMillis() : null;
  }
  const epoch = numberFrom(value);
  return epoch === null ? null : Math.round(epoch < LARGEST_EPOCH_SECONDS ? epoch * SECOND : epoch);
}

/** A value that cannot be right is left out by itself, so that it never costs the others. */
function measurementsOf(raw: Record<string, unknown>): Measurements {
  const lat = numberWithin(raw.lat, -90, 90);
  const lng = numberWithin(raw.lng, -180, 180);
  const located = lat !== null && lng !== null && (lat !== 0 || lng !== 0);
  const battery = numberWithin(raw.battery_pct, 0, 100);
  return {
    temp_c: numberWithin(raw.temp_c, -SENSOR_LIMIT_C, SENSOR_LIMIT_C),
    lat: located ? lat : null,
    lng: located ? lng : null,
    light_open: flagFrom(raw.light_open),
    battery_pct: battery === null ? null : Math.round(battery),
  };
}

function isAbsent(value: unknown): boolean {
  return value === undefined || value === null || (typeof value === 'string' && /^(nan|null)?$/i.test(value.trim()));
}

function flagFrom(value: unknown): boolean | null {
  if (typeof value === 'boolean') return value;
  return typeof value === 'string' || typeof value === 'number'
    ? (flag.safeParse(String(value).trim()).data ?? null)
    : null;
}

function numberFrom(value: unknown): number | null {
  if (typeof value === 'number') return value;
  return typeof value === 'string' ? parseDecimal(value) : null;
}

function numberWithin(value: unknown, min: number, max: number): number | null {
  const number = numberFrom(value);
  return number !== null && number >= min && number <= max ? number : null;
}
