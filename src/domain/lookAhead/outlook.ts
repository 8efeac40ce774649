import { DATA_GAP } from '../reports/figures';
import { sideOfRange } from '../shipments/range';
import { destinationOf } from '../shipments/shipment';
import type { CurrentTrip } from '../trackers/tracker';
import { MINUTE, type Millis } from '../units/time';
import { estimateProgress, type Progress } from './arrival';
import { estimateTrend, type Trend } from './trend';

export interface Outlook {
  trend: Trend | null;
  progress: Progress | null;
  /** When the allowance is used up if the load stays out of range. */
  allowanceEndsAt: Millis | null;
}

/** Milliseconds of the allowance that are left, or null for a shipment without one. */
export function allowanceLeft({ shipment, alert_state }: CurrentTrip): number | null {
  return shipment.allowance_min === null
    ? null
    : Math.max(0, shipment.allowance_min * MINUTE - alert_state.out_of_range_ms);
}

/** Estimates for an open trip. Nothing is estimated from readings that have gone stale. */
export function outlookOf(trip: CurrentTrip, now: Millis): Outlook {
  const { recent, shipment } = trip;
  const current = <Sample extends [Millis, ...number[]]>(sample: Sample | undefined): Sample | null =>
    trip.state === 'open' && sample && now - sample[0] <= DATA_GAP ? sample : null;
  const temp = current(recent.temps.at(-1));
  const destination = trip.arrived_at === null ? destinationOf(shipment) : null;
  const left = allowanceLeft(trip);
  return {
    trend: temp && estimateTrend(recent.temps, shipment),
    progress: destination && current(recent.positions.at(-1)) && estimateProgress(recent.positions, destination),
    allowanceEndsAt: temp && left && sideOfRange(temp[1], shipment) !== 'within' ? temp[0] + left : null,
  };
}
