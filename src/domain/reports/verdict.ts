import type { Reading } from '../readings/reading';
import type { Millis } from '../units/time';
import { tripFigures, type Figures, type MeasuredTrip } from './figures';

export const VERDICTS = ['within_limits', 'within_allowance', 'excursion', 'incomplete'] as const;
export type Verdict = (typeof VERDICTS)[number];

export interface Assessment {
  verdict: Verdict;
  figures: Figures;
}

export function assessTrip(trip: MeasuredTrip, readings: readonly Reading[], now: Millis): Assessment {
  const figures = tripFigures(trip, readings, now);
  return { figures, verdict: verdictOf(figures, trip.shipment.allowance_min) };
}

/** Incomplete data outranks both passing verdicts, and never hides an excursion. */
function verdictOf(figures: Figures, allowanceMinutes: number | null): Verdict {
  const strayed = figures.excursions > 0;
  const allowed = allowanceMinutes !== null && figures.minutes_out_of_range <= allowanceMinutes;
  if (strayed && !allowed) return 'excursion';
  if (figures.min_c === null || figures.minutes_without_data > 0) return 'incomplete';
  return strayed ? 'within_allowance' : 'within_limits';
}
