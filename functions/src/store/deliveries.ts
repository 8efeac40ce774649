import { randomUUID } from 'node:crypto';
import type { Firestore, WriteBatch } from 'firebase-admin/firestore';
import type { Alert } from '../../../src/domain/alerts/alert';
import type { Millis } from '../../../src/domain/units/time';
import { documentRef } from './documents';

/** The duty to push and post the alerts of one commit. It is deleted once that is done. */
export interface Delivery {
  org_id: string;
  alert_ids: string[];
  created_at: Millis;
  due_at: Millis;
  /** The users who have had their push. */
  pushed_to: string[];
  /** The alerts that the webhook has taken. */
  posted: string[];
}

export function stageDelivery(
  db: Firestore,
  batch: WriteBatch,
  orgId: string,
  alerts: readonly Alert[],
  now: Millis,
): void {
  batch.create(documentRef(db, 'deliveries', randomUUID()), {
    org_id: orgId,
    alert_ids: alerts.map(({ id }) => id),
    created_at: now,
    // Due at once on every instance, whatever its clock says.
    due_at: 0,
    pushed_to: [],
    posted: [],
  } satisfies Delivery);
}

/** How far one channel has come with a delivery. */
export interface Progress {
  done: string[];
  finished: boolean;
}
