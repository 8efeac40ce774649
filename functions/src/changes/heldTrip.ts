import type { DocumentSnapshot } from 'firebase-admin/firestore';
import { Problem } from '../../../src/domain/problem';
import { assessTrip } from '../../../src/domain/reports/verdict';
import type { Tracker } from '../../../src/domain/trackers/tracker';
import { closeTrip } from '../../../src/domain/trips/transitions';
import { outlineOf, type Trip } from '../../../src/domain/trips/trip';
import { documentRef } from '../store/documents';
import { holdTracker, type HeldTracker } from '../store/trackers';
import { inTurn, type ChangeContext } from './context';

interface HeldTrip {
  snapshot: DocumentSnapshot;
  trip: Trip;
  /** Missing once the tracker has been retired. */
  held: HeldTracker | undefined;
}

export async function holdTrip(
  { db, author }: ChangeContext,
  { serial, trip_id }: { serial: string; trip_id: string },
): Promise<HeldTrip> {
  const [snapshot, trackerSnapshot] = await db.getAll(
    documentRef(db, 'trips', trip_id),
    documentRef(db, 'trackers', serial),
  );
  const trip = snapshot?.data() as Trip | undefined;
  if (!snapshot || trip?.org_id !== author.org_id || trip.tracker_id !== serial || trip.deleted) {
    throw new Problem('This shipment no longer exists');
  }
  return { snapshot, trip, held: holdTracker(db, trackerSnapshot, author.org_id) };
}

/** Closes the tracker's trip if it is open, and gives the fields that its own document then needs. */
export async function endCurrentTrip(
  context: ChangeContext,
  held: HeldTracker,
): Promise<{ tracker: Tracker; ending: Partial<Trip> }> {
  // The trigger may run minutes after `madeAt`, when the tracker has already been unpacked.
  const tracker = closeTrip(inTurn(held.tracker, context), context.madeAt);
  const { trip } = tracker;
  if (!trip || held.tracker.status !== 'active') return { tracker, ending: {} };
  const readings = await held.log.read(trip.started_at, trip.closed_at ?? Infinity);
  return { tracker, ending: { ...outlineOf(trip), assessment: assessTrip(trip, readings, context.now) } };
}
