import { rebuildRuleState } from '../alerts/replan';
import { initialAlertState } from '../alerts/state';
import type { ReadingLog } from '../readings/log';
import type { ShipmentPlan } from '../shipments/shipment';
import type { CurrentTrip, Tracker } from '../trackers/tracker';
import { watchReadings, type Watched } from '../trackers/watch';
import type { Millis } from '../units/time';

export interface NewTrip {
  id: string;
  shipment: ShipmentPlan;
  started_at: Millis;
}

/** A new load is always watched: suspension and rule state start afresh, and readings since the start are judged. */
export async function startTrip(
  tracker: Tracker,
  asked: NewTrip,
  log: ReadingLog,
  now: Millis,
): Promise<Watched & { trip: CurrentTrip }> {
  const started_at = Math.max(asked.started_at, (tracker.last_trip_ended_at ?? 0) + 1);
  const trip: CurrentTrip = {
    ...asked,
    started_at,
    state: 'open',
    closed_at: null,
    arrived_at: null,
    alert_state: initialAlertState(started_at, now),
    recent: { temps: [], positions: [] },
  };
  const started: Tracker = {
    ...tracker,
    status: 'active',
    alerts_suspended: false,
    trip_count: tracker.trip_count + 1,
    trip,
  };
  return { ...(await watchReadings(started, await log.read(started_at), log, now)), trip };
}

export function closeTrip(tracker: Tracker, closeTime: Millis): Tracker {
  if (tracker.trip?.state !== 'open') return tracker;
  const closed_at = Math.max(closeTime, tracker.trip.started_at);
  return {
    ...tracker,
    status: 'closed',
    last_trip_ended_at: closed_at,
    trip: { ...tracker.trip, state: 'closed', closed_at },
  };
}

/** The rules catch up on the readings that were recorded while the trip was closed. */
export async function reopenTrip(tracker: Tracker, log: ReadingLog, now: Millis): Promise<Watched> {
  const { trip } = tracker;
  if (!trip || trip.closed_at === null) return { tracker, findings: [] };
  const alert_state = { ...trip.alert_state, watched_from: now, fired: { ...trip.alert_state.fired, offline: false } };
  const openTrip: CurrentTrip = { ...trip, state: 'open', closed_at: null, alert_state };

  // `heard_at` exceeds `closed_at` if the close was applied late or the tracker's clock is fast.
  const evaluatedUntil = Math.max(trip.closed_at, alert_state.heard_at);
  const readings = await log.read(trip.started_at);
  const earlierReadings = readings.filter(({ recorded_at }) => recorded_at <= evaluatedUntil);
  const laterReadings = readings.slice(earlierReadings.length);
  // `earlierReadings` may include some that were uploaded while the trip was closed, which the rule state lacks.
  const reopened: Tracker = { ...tracker, status: 'active', trip: rebuildRuleState(openTrip, earlierReadings) };
  return watchReadings(reopened, laterReadings, log, now);
}

export function relaunch(tracker: Tracker): Tracker {
  return { ...tracker, status: 'idle', alerts_suspended: false, trip: null };
}
