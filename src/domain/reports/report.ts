import { bisector } from 'd3-array';
import type { Alert } from '../alerts/alert';
import type { HistoryEntry } from '../changes/change';
import type { Position } from '../geography/position';
import type { Towns } from '../geography/towns';
import type { Reading } from '../readings/reading';
import type { Line } from '../readings/trace';
import type { Limits } from '../shipments/shipment';
import type { ReplacedLimits, Trip } from '../trips/trip';
import type { Millis } from '../units/time';
import type { Decision } from './decision';
import { findExcursions, type Excursion } from './excursions';
import { DATA_GAP, spanOf, type Figures, type Stretch } from './figures';
import { assessTrip, type Assessment } from './verdict';

export interface LocatedExcursion extends Excursion {
  place: string | null;
}

export interface LimitEdit {
  from: ReplacedLimits;
  to: Limits;
  /** The whole trip judged by the limits that were replaced. */
  otherwise: Assessment;
}

export interface Report extends Assessment {
  trip: Trip;
  span: Stretch;
  readings: readonly Reading[];
  lines: readonly Line[];
  excursions: LocatedExcursion[];
  limitEdits: LimitEdit[];
}

/** What a PDF lists beside the report. Either list may be only the newest part of a very long one. */
export interface TripRecords {
  organisation: string;
  alerts: readonly Alert[];
  history: readonly HistoryEntry[];
  historyIsWhole: boolean;
  madeAt: Millis;
}

export function buildReport(
  trip: Trip,
  { readings, lines }: Pick<Report, 'readings' | 'lines'>,
  towns: Towns | null,
  now: Millis,
): Report {
  const located = readings.filter((reading): reading is Reading & Position => reading.lat !== null);
  const placeAt = (time: Millis): string | null => {
    const nearest = located[bisector((reading: Reading) => reading.recorded_at).center(located, time)];
    return towns && nearest && Math.abs(nearest.recorded_at - time) <= DATA_GAP ? towns.describe(nearest) : null;
  };
  return {
    ...assessTrip(trip, readings, now),
    trip,
    span: spanOf(trip, now),
    readings,
    lines,
    excursions: findExcursions(readings, trip.shipment).map((excursion) => ({
      ...excursion,
      place: placeAt(excursion.peak_at),
    })),
    limitEdits: trip.replaced_limits.map((from, index) => ({
      from,
      to: trip.replaced_limits[index + 1] ?? trip.shipment,
      otherwise: assessTrip({ ...trip, shipment: from }, readings, now),
    })),
  };
}

/** Whether late readings, a reopening or an edit have moved anything that the decider saw. */
export function isOutdated(decision: Decision, current: Assessment): boolean {
  // Phones and servers may differ in the last digits of a sine or an exponential.
  const differs = (name: keyof Figures): boolean =>
    Math.abs((decision.figures[name] ?? -1e9) - (current.figures[name] ?? -1e9)) > 1e-6;
  return decision.verdict !== current.verdict || (Object.keys(decision.figures) as (keyof Figures)[]).some(differs);
}
