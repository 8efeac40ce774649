import { offlineAlertDueAt } from '../alerts/silence';
import type { Millis } from '../units/time';
import type { Tracker } from './tracker';

export const TRACKER_FORMAT = 1;

type OwnFields = 'serial' | 'org_id' | 'status' | 'alerts_suspended' | 'trip_count' | 'last_reading_at';

/** A document of `trackers`. */
export interface TrackerDocument extends Pick<Tracker, OwnFields> {
  format: typeof TRACKER_FORMAT;
  id: string;
  current_trip_id: string | null;
  /** What the sweep queries. Null when no offline alert can fall due. */
  offline_due_at: Millis | null;
  /** The rest as JSON: nothing queries it, and Firestore's cost of a read or write grows with the count of fields. */
  detail: string;
}

export function toTrackerDocument(tracker: Tracker): TrackerDocument {
  const { serial, org_id, status, alerts_suspended, trip_count, last_reading_at, ...detail } = tracker;
  return {
    format: TRACKER_FORMAT,
    id: serial,
    serial,
    org_id,
    status,
    alerts_suspended,
    trip_count,
    last_reading_at,
    current_trip_id: tracker.trip?.id ?? null,
    offline_due_at: offlineAlertDueAt(tracker),
    detail: JSON.stringify(detail),
  };
}

export function fromTrackerDocument(document: TrackerDocument): Tracker {
  const { serial, org_id, status, alerts_suspended, trip_count, last_reading_at } = document;
  const detail = JSON.parse(document.detail) as Omit<Tracker, OwnFields>;
  return { serial, org_id, status, alerts_suspended, trip_count, last_reading_at, ...detail };
}
