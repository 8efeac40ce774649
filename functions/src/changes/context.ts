import type { Firestore, WriteBatch } from 'firebase-admin/firestore';
import type { UserProfile } from '../../../src/domain/accounts/profile';
import type { Change, Standing } from '../../../src/domain/changes/change';
import { Problem } from '../../../src/domain/problem';
import type { Tracker } from '../../../src/domain/trackers/tracker';
import { outlineOf, type TripOutline } from '../../../src/domain/trips/trip';
import type { Millis } from '../../../src/domain/units/time';

/** One attempt at applying a change. Its writes commit with the change's own result, or not at all. */
export interface ChangeContext {
  db: Firestore;
  batch: WriteBatch;
  changeId: string;
  author: UserProfile;
  madeAt: Millis;
  now: Millis;
}

export type Applied = Partial<Pick<Change, 'trip_ids' | 'before' | 'after' | 'acknowledged'>>;

export function standingOf(trip: TripOutline | null, tracker: Tracker | undefined): Standing {
  return {
    trip: trip && outlineOf(trip),
    tracker: tracker ? { status: tracker.status, alerts_suspended: tracker.alerts_suspended } : null,
  };
}

/** Triggers arrive in any order, and an older wish must not undo a newer one. */
export function inTurn(tracker: Tracker, { madeAt }: ChangeContext): Tracker {
  if (madeAt < tracker.last_change_at)
    throw new Problem('Someone changed this tracker just after you. Check it and try again');
  return { ...tracker, last_change_at: madeAt };
}
