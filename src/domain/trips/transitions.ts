import { replanTrip } from '../alerts/replan';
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

export function closeTrip(tracker: Tracker, now: Millis): Tracker {
  if (tracker.trip?.state !== 'open') return tracker;
  const closed_at = Math.max(now, tracker.trip.started_at);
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
  const reopened: Tracker = {
    ...tracker,
    status: 'active',
    trip: { ...trip, state: 'open', closed_at: null, alert_state },
  };
  const { tracker: watched, findings } = await watchReadings(reopened, await log.read(trip.closed_at + 1), log, now);
  // Late readings that came while it was closed are not in the allowance's running total yet.
  return { tracker: await replanTrip(watched, trip.shipment, log), findings };
}

export function relaunch(tracker: Tracker): Tracker {
  return { ...tracker, status: 'idle', alerts_suspended: false, trip: null };
}
