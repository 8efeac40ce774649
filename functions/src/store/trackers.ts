import { randomUUID } from 'node:crypto';
import { FieldValue, type DocumentSnapshot, type Firestore, type WriteBatch } from 'firebase-admin/firestore';
import type { Alert, Finding } from '../../../src/domain/alerts/alert';
import type { ReadingLog } from '../../../src/domain/readings/log';
import { fromTrackerDocument, toTrackerDocument, type TrackerDocument } from '../../../src/domain/trackers/document';
import type { CurrentTrip, Tracker } from '../../../src/domain/trackers/tracker';
import type { Watched } from '../../../src/domain/trackers/watch';
import type { Millis } from '../../../src/domain/units/time';
import { writeIfUnchanged } from './atomically';
import { openLog, stageBlocks } from './blocks';
import { stageDelivery } from './deliveries';
import { documentRef } from './documents';

/** A tracker as read for one commit. Its document guards its blocks, trips and alerts against racing writers. */
export interface HeldTracker {
  snapshot: DocumentSnapshot;
  tracker: Tracker;
  log: ReadingLog;
}

/** Nothing if the tracker is unknown, or belongs to another organisation. */
export function holdTracker(
  db: Firestore,
  snapshot: DocumentSnapshot | undefined,
  orgId: string,
): HeldTracker | undefined {
  const document = snapshot?.data() as TrackerDocument | undefined;
  if (!snapshot || document?.org_id !== orgId) return undefined;
  const tracker = fromTrackerDocument(document);
  return { snapshot, tracker, log: openLog(db, tracker) };
}

/** Stages a tracker's new state with its readings, its alerts and the duty to deliver them, to commit together. */
export function stageTracker(
  db: Firestore,
  batch: WriteBatch,
  held: HeldTracker,
  { tracker, findings }: Watched,
  now: Millis,
): void {
  writeIfUnchanged(batch, held.snapshot, toTrackerDocument({ ...tracker, newest_block: held.log.newestBlock() }));
  stageBlocks(db, batch, tracker, held.log);

  const { trip } = tracker;
  if (!trip || (findings.length === 0 && trip.arrived_at === held.tracker.trip?.arrived_at)) return;
  batch.update(documentRef(db, 'trips', trip.id), {
    arrived_at: trip.arrived_at,
    alert_count: FieldValue.increment(findings.length),
  });
  const alerts = findings.map((finding) => alertOf(finding, tracker, trip, now));
  for (const alert of alerts) batch.create(documentRef(db, 'alerts', alert.id), alert);
  if (alerts.length > 0) stageDelivery(db, batch, tracker.org_id, alerts, now);
}

function alertOf(finding: Finding, tracker: Tracker, trip: CurrentTrip, now: Millis): Alert {
  return {
    ...finding,
    id: randomUUID(),
    org_id: tracker.org_id,
    trip_id: trip.id,
    tracker_id: tracker.serial,
    shipment_name: trip.shipment.name,
    temp_min: trip.shipment.temp_min,
    temp_max: trip.shipment.temp_max,
    created_at: now,
    acknowledged_by: null,
    acknowledged_by_name: null,
    acknowledged_at: null,
    acknowledged_note: null,
  };
}
