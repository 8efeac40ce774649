import * as logger from 'firebase-functions/logger';
import type { Alert } from '../../../src/domain/alerts/alert';
import { DAY, HOUR, MINUTE } from '../../../src/domain/units/time';
import { pushAlerts } from '../push/pushAlerts';
import type { Services } from '../services';
import { atomically, writeIfUnchanged } from '../store/atomically';
import type { Delivery } from '../store/deliveries';
import { documentRef } from '../store/documents';
import { postAlerts } from '../webhook/postAlerts';

const LEASE = 2 * MINUTE;
const GIVE_UP_AFTER = 7 * DAY;

/** Pushes and posts a delivery's alerts. What fails, or is cut off, falls due again for the sweep. */
export async function deliver(services: Services, deliveryId: string): Promise<void> {
  const { db, now } = services;
  const ref = documentRef(db, 'deliveries', deliveryId);
  // The lease keeps a repeated trigger and the sweep from sending the same alerts side by side.
  const delivery = await atomically(db, async (batch) => {
    const snapshot = await ref.get();
    const waiting = snapshot.data() as Delivery | undefined;
    if (!waiting || waiting.due_at > now()) return null;
    writeIfUnchanged(batch, snapshot, { due_at: now() + LEASE });
    return waiting;
  });
  if (!delivery) return;

  const snapshots = await db.getAll(...delivery.alert_ids.map((id) => documentRef(db, 'alerts', id)));
  const alerts = snapshots.map((snapshot) => snapshot.data() as Alert);
  const [pushes, posts] = await Promise.all([
    pushAlerts(services, delivery, alerts),
    postAlerts(services, delivery, alerts),
  ]);

  const age = now() - delivery.created_at;
  const finished = pushes.finished && posts.finished;
  if (!finished && age < GIVE_UP_AFTER) {
    await ref.update({ pushed_to: pushes.done, posted: posts.done, due_at: now() + Math.min(age / 10, HOUR) });
    return;
  }
  if (!finished) logger.error('Gave up delivering alerts', { org_id: delivery.org_id, alerts: alerts.length });
  await ref.delete();
}
