import { Problem } from '../problem';
import type { Tracker } from '../trackers/tracker';
import { DAY, type Millis } from '../units/time';

export const OLDEST_READING_DAYS = 400;

/** Why a trip cannot start on this tracker, if it cannot. A null start means "on saving". */
export function findStartProblem(tracker: Tracker, startedAt: Millis | null, now: Millis): Problem | null {
  if (tracker.trip?.state === 'open')
    return new Problem(`This tracker already has an open trip: ${tracker.trip.shipment.name}`, 'serial');
  if (startedAt === null) return null;
  if (startedAt > now) return new Problem('The start cannot be in the future', 'started_at');
  if (startedAt < now - OLDEST_READING_DAYS * DAY) {
    return new Problem(`The start cannot be more than ${OLDEST_READING_DAYS} days ago`, 'started_at');
  }
  if (startedAt < (tracker.last_trip_ended_at ?? 0)) {
    return new Problem('The start cannot be before the end of this tracker’s previous trip', 'started_at');
  }
  return null;
}
