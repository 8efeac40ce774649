import type { Alert } from '../../../src/domain/alerts/alert';
import type { ActionOf } from '../../../src/domain/changes/action';
import { Problem } from '../../../src/domain/problem';
import { writeIfUnchanged } from '../store/atomically';
import { documentRef } from '../store/documents';
import { type Applied, type ChangeContext } from './context';

/** The first acknowledgement of an alert stands. */
export async function acknowledge(
  { db, batch, author, madeAt }: ChangeContext,
  { alert_ids, note }: ActionOf<'acknowledge'>,
): Promise<Applied> {
  const acknowledged: NonNullable<Applied['acknowledged']> = [];
  for (const snapshot of await db.getAll(...[...new Set(alert_ids)].map((id) => documentRef(db, 'alerts', id)))) {
    const alert = snapshot.data() as Alert | undefined;
    if (alert?.org_id !== author.org_id) throw new Problem('This alert no longer exists');
    if (alert.acknowledged_at !== null) continue;
    writeIfUnchanged(batch, snapshot, {
      acknowledged_by: author.id,
      acknowledged_by_name: author.display_name,
      acknowledged_at: madeAt,
      acknowledged_note: note || null,
    } satisfies Partial<Alert>);
    acknowledged.push({ trip_id: alert.trip_id, type: alert.type });
  }
  return { acknowledged, trip_ids: [...new Set(acknowledged.map(({ trip_id }) => trip_id))] };
}
