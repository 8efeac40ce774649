import type { Decision } from '../reports/decision';
import type { Assessment } from '../reports/verdict';
import type { Limits, ShipmentPlan } from '../shipments/shipment';
import type { Millis } from '../units/time';

/** The part of a trip that its tracker carries too, so that lists and alert rules need no second read. */
export interface TripOutline {
  id: string;
  state: 'open' | 'closed';
  started_at: Millis;
  closed_at: Millis | null;
  arrived_at: Millis | null;
  shipment: ShipmentPlan;
}

export interface ReplacedLimits extends Limits {
  replaced_at: Millis;
  replaced_by_name: string;
}

/** Decisions and replaced limits live on the trip's document, which must stay small enough for alerts to commit. */
export const MAX_TRIP_RECORDS = 100;

export interface Trip extends TripOutline {
  org_id: string;
  tracker_id: string;
  /** A shipment has one trip, and both take the id of the change that made them. */
  shipment_id: string;
  deleted: boolean;
  alert_count: number;
  /** Set while the trip is closed and renewed by late readings, so that lists show verdicts without readings. */
  assessment: Assessment | null;
  /** Oldest first. */
  decisions: Decision[];
  /** Oldest first. */
  replaced_limits: ReplacedLimits[];
  search_terms: string[];
}

export const TRIP_STATE_LABELS: Record<TripOutline['state'], string> = { open: 'Open', closed: 'Closed' };

/** A reading belongs to the trip in which it was recorded. Both ends count, and trips never overlap. */
export function tripCovers(trip: Pick<TripOutline, 'started_at' | 'closed_at'>, time: Millis): boolean {
  return time >= trip.started_at && time <= (trip.closed_at ?? Infinity);
}

export function outlineOf({ id, state, started_at, closed_at, arrived_at, shipment }: TripOutline): TripOutline {
  return { id, state, started_at, closed_at, arrived_at, shipment };
}

export function canDelete(trip: Pick<Trip, 'decisions'>): boolean {
  return trip.decisions.length === 0;
}
