import type { DocumentSnapshot } from 'firebase-admin/firestore';
import { judgeSilence } from '../../../src/domain/alerts/silence';
import type { Services } from '../services';
import { atomically } from '../store/atomically';
import { holdTracker, stageTracker } from '../store/trackers';

/** If a reading lands after the sweep's query, the commit fails and the tracker is judged again as it now is. */
export function raiseOffline({ db, now }: Pick<Services, 'db' | 'now'>, queried: DocumentSnapshot): Promise<void> {
  const unused = [queried];
  return atomically(db, async (batch) => {
    const snapshot = unused.pop() ?? (await queried.ref.get());
    const held = holdTracker(db, snapshot, queried.get('org_id') as string);
    const silenced = held && judgeSilence(held.tracker, now());
    if (held && silenced) stageTracker(db, batch, held, silenced, now());
  });
}
