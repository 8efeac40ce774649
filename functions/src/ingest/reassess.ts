import type { Firestore, WriteBatch } from 'firebase-admin/firestore';
import type { Reading } from '../../../src/domain/readings/reading';
import { assessTrip } from '../../../src/domain/reports/verdict';
import { tripCovers, type Trip } from '../../../src/domain/trips/trip';
import type { Millis } from '../../../src/domain/units/time';
import { documentRef, queryOf, readAll } from '../store/documents';
import type { HeldTracker } from '../store/trackers';

/** Renews the verdict of each closed trip that a late reading falls into, in the reading's own commit. */
export async function stageReassessments(
  db: Firestore,
  batch: WriteBatch,
  { tracker, log }: HeldTracker,
  fresh: readonly Reading[],
  now: Millis,
): Promise<void> {
  const oldest = fresh[0]?.recorded_at ?? Infinity;
  if (oldest > (tracker.last_trip_ended_at ?? 0)) return;
  for (const trip of await readAll<Trip>(queryOf(db, 'tripsClosedSince', tracker.org_id, tracker.serial, oldest))) {
    if (!fresh.some((reading) => tripCovers(trip, reading.recorded_at))) continue;
    const readings = await log.read(trip.started_at, trip.closed_at ?? Infinity);
    batch.update(documentRef(db, 'trips', trip.id), { assessment: assessTrip(trip, readings, now) });
  }
}
