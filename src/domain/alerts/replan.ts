import type { ReadingLog } from '../readings/log';
import { findExcursions, totalMilliseconds } from '../reports/excursions';
import { hasSameDestination, type ShipmentPlan } from '../shipments/shipment';
import type { Tracker } from '../trackers/tracker';
import { MINUTE } from '../units/time';
import { judgeBreaches, TEMPERATURE_RULES } from './breaches';

/** Puts the current trip under a plan. Rules re-arm where the plan clears them; only a reading raises an alert. */
export async function replanTrip(tracker: Tracker, plan: ShipmentPlan, log: ReadingLog): Promise<Tracker> {
  const { trip } = tracker;
  if (trip?.state !== 'open') return { ...tracker, trip: trip && { ...trip, shipment: plan } };

  const readings = await log.read(trip.started_at);
  const breaches = { ...trip.alert_state.breaches };
  for (const rule of TEMPERATURE_RULES) {
    const before = breaches[rule.type];
    const { state } = judgeBreaches(rule, undefined, { plan, suspended: true, fresh: readings, neighbours: [] });
    const alertedBreachGoesOn = before?.alerted === true && (state?.since ?? Infinity) <= before.at;
    if (state) breaches[rule.type] = { ...state, alerted: alertedBreachGoesOn };
  }

  const out_of_range_ms = totalMilliseconds(findExcursions(readings, plan));
  const rerouted = !hasSameDestination(trip.shipment, plan);
  const fired = { ...trip.alert_state.fired };
  if (out_of_range_ms < (plan.allowance_min ?? Infinity) * MINUTE) fired.allowance_used = false;
  if (rerouted) fired.arrived = false;

  const alert_state = { ...trip.alert_state, breaches, fired, out_of_range_ms };
  return { ...tracker, trip: { ...trip, shipment: plan, arrived_at: rerouted ? null : trip.arrived_at, alert_state } };
}
