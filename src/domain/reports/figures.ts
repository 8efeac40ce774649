import { max, mean, min, pairs, sum } from 'd3-array';
import { metresBetween, type Position } from '../geography/position';
import type { Reading } from '../readings/reading';
import { sideOfRange, type TempRange } from '../shipments/range';
import type { Limits } from '../shipments/shipment';
import { HOUR, MINUTE, type Millis } from '../units/time';
import { findExcursions, totalMilliseconds } from './excursions';

/** A longer stretch with no temperature counts as time without data. No setting changes it. */
export const DATA_GAP = HOUR;

const ZERO_CELSIUS_K = 273.15;
const ACTIVATION_ENERGY_OVER_R_K = 10_000;

export interface Figures {
  readings: number;
  min_c: number | null;
  max_c: number | null;
  mean_c: number | null;
  mkt_c: number | null;
  excursions: number;
  minutes_out_of_range: number;
  minutes_above: number;
  minutes_below: number;
  minutes_without_data: number;
  /** Time without data counts against it. Null while there is no interval to judge. */
  percent_in_range: number | null;
  openings: number;
  duration_min: number;
  distance_km: number;
}

export interface Stretch {
  start: Millis;
  end: Millis;
}

export interface MeasuredTrip {
  started_at: Millis;
  closed_at: Millis | null;
  shipment: Limits;
}

type WithTemperature = Reading & { temp_c: number };

export function spanOf({ started_at, closed_at }: MeasuredTrip, now: Millis): Stretch {
  return { start: started_at, end: closed_at ?? Math.max(now, started_at) };
}

/** The figures of a trip from its readings in time order, for the screen, the exports and the server alike. */
export function tripFigures(trip: MeasuredTrip, readings: readonly Reading[], now: Millis): Figures {
  const span = spanOf(trip, Math.max(now, readings.at(-1)?.recorded_at ?? 0));
  const measured = readings.filter((reading): reading is WithTemperature => reading.temp_c !== null);
  const located = readings.filter((reading): reading is Reading & Position => reading.lat !== null);
  const temperatures = measured.map((reading) => reading.temp_c);
  const excursions = findExcursions(measured, trip.shipment);
  const gaps = findDataGaps(measured, span);
  const lights = readings.map((reading) => reading.light_open).filter((open) => open !== null);
  return {
    readings: readings.length,
    min_c: min(temperatures) ?? null,
    max_c: max(temperatures) ?? null,
    mean_c: mean(temperatures) ?? null,
    mkt_c: meanKineticTemperature(measured),
    excursions: excursions.length,
    minutes_out_of_range: totalMilliseconds(excursions) / MINUTE,
    minutes_above: totalMilliseconds(excursions.filter(({ side }) => side === 'above')) / MINUTE,
    minutes_below: totalMilliseconds(excursions.filter(({ side }) => side === 'below')) / MINUTE,
    minutes_without_data: totalMilliseconds(gaps) / MINUTE,
    percent_in_range: percentInRange(measured, trip.shipment, gaps),
    openings: lights.filter((open, index) => open && !lights[index - 1]).length,
    duration_min: (span.end - span.start) / MINUTE,
    distance_km: sum(pairs(located, metresBetween)) / 1_000,
  };
}

function findDataGaps(measured: readonly WithTemperature[], span: Stretch): Stretch[] {
  const times = [span.start, ...measured.map((reading) => reading.recorded_at), span.end];
  return pairs(times, (start, end) => ({ start, end })).filter(({ start, end }) => end - start > DATA_GAP);
}

function percentInRange(
  measured: readonly WithTemperature[],
  range: TempRange,
  gaps: readonly Stretch[],
): number | null {
  const seen = pairs(measured, (a, b) => ({
    start: a.recorded_at,
    end: b.recorded_at,
    side: sideOfRange(b.temp_c, range),
  })).filter(({ start, end }) => end - start <= DATA_GAP);
  const whole = totalMilliseconds(seen) + totalMilliseconds(gaps);
  return whole === 0 ? null : (100 * totalMilliseconds(seen.filter(({ side }) => side === 'within'))) / whole;
}

function meanKineticTemperature(measured: readonly WithTemperature[]): number | null {
  const first = measured[0];
  const last = measured.at(-1);
  if (!first || !last || first === last) return first?.temp_c ?? null;
  const rate = ({ temp_c }: WithTemperature): number =>
    Math.exp(-ACTIVATION_ENERGY_OVER_R_K / (temp_c + ZERO_CELSIUS_K));
  const area = sum(pairs(measured, (a, b) => ((rate(a) + rate(b)) / 2) * (b.recorded_at - a.recorded_at)));
  return -ACTIVATION_ENERGY_OVER_R_K / Math.log(area / (last.recorded_at - first.recorded_at)) - ZERO_CELSIUS_K;
}
