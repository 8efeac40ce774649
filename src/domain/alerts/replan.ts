import type { ReadingLog } from '../readings/log';
import type { Reading } from '../readings/reading';
import { findExcursions, totalMilliseconds } from '../reports/excursions';
import type { ShipmentPlan } from '../shipments/shipment';
import type { CurrentTrip, Tracker } from '../trackers/tracker';
import { isAllowanceUsed } from './allowance';
import { BREACH_RULES, judgeBreaches } from './breaches';
import { findArrival } from './geofences';

/** Applies `plan` to the tracker's current trip. A closed trip's rule state is rebuilt when the trip is reopened. */
export async function replanTrip(tracker: Tracker, plan: ShipmentPlan, log: ReadingLog): Promise<Tracker> {
  const trip = tracker.trip && { ...tracker.trip, shipment: plan };
  if (trip?.state !== 'open') return { ...tracker, trip };
  return { ...tracker, trip: rebuildRuleState(trip, await log.read(trip.started_at)) };
}

/** Recomputes the rule state of `trip` from its stored `readings`. Rules may re-arm, but no alert is raised. */
export function rebuildRuleState(trip: CurrentTrip, readings: readonly Reading[]): CurrentTrip {
  const { shipment: plan, alert_state: previousState } = trip;
  const evidence = { plan, suspended: true, fresh: readings, neighbours: [] };

  const breaches = { ...previousState.breaches };
  for (const rule of BREACH_RULES) {
    const previousBreach = breaches[rule.type];
    const { state } = judgeBreaches(rule, undefined, evidence);
    const continuesAlertedBreach = previousBreach?.alerted === true && (state?.since ?? Infinity) <= previousBreach.at;
    if (state) breaches[rule.type] = { ...state, alerted: continuesAlertedBreach };
  }

  // Earlier readings are excluded, so that a trip redirected to its origin does not count as arrived at its start.
  const readingsSinceArrival = readings.filter(({ recorded_at }) => recorded_at >= (trip.arrived_at ?? Infinity));
  const arrival = findArrival({ ...evidence, fresh: readingsSinceArrival });
  const out_of_range_ms = totalMilliseconds(findExcursions(readings, plan));
  const fired = { ...previousState.fired };
  if (!arrival) fired.arrived = false;
  if (!isAllowanceUsed(plan, out_of_range_ms)) fired.allowance_used = false;

  const alert_state = { ...previousState, breaches, fired, out_of_range_ms };
  return { ...trip, arrived_at: arrival?.raised_at ?? null, alert_state };
}
