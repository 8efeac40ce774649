import type { CurrentTrip, Tracker } from '../trackers/tracker';
import { MINUTE, type Millis } from '../units/time';
import type { Finding } from './alert';

/** When an open trip counts as silent unless another reading comes. */
export function silentAfter({ alert_state, shipment }: CurrentTrip): Millis {
  return Math.max(alert_state.heard_at, alert_state.watched_from) + shipment.offline_limit_min * MINUTE;
}

export function offlineAlertDueAt({ trip, alerts_suspended }: Tracker): Millis | null {
  if (trip?.state !== 'open' || alerts_suspended || trip.alert_state.fired.offline) return null;
  return silentAfter(trip);
}

/** The sweep's verdict on one tracker: nothing unless its offline alert is due. */
export function judgeSilence(tracker: Tracker, now: Millis): { tracker: Tracker; findings: Finding[] } | null {
  const { trip } = tracker;
  const dueAt = offlineAlertDueAt(tracker);
  if (!trip || dueAt === null || dueAt > now) return null;
  const alert_state = { ...trip.alert_state, fired: { ...trip.alert_state.fired, offline: true } };
  return {
    tracker: { ...tracker, trip: { ...trip, alert_state } },
    findings: [{ type: 'offline', value: String(trip.shipment.offline_limit_min), raised_at: dueAt }],
  };
}
