import type { Services } from '../services';
import { documentRef, queryOf } from '../store/documents';

/** A phone that changes hands must stop getting its earlier user's alerts. */
export async function claimPushToken({ db }: Services, uid: string): Promise<void> {
  await db.runTransaction(async (transaction) => {
    const claimant = await transaction.get(documentRef(db, 'users', uid));
    const token: unknown = claimant.get('push_token');
    if (!token) return;
    const { docs: holders } = await transaction.get(queryOf(db, 'usersWithPushToken', token));
    // Triggers come in any order, so the newest write keeps the token, whichever trigger this is.
    const [, ...earlier] = holders.sort((a, b) => b.updateTime.toMillis() - a.updateTime.toMillis());
    for (const { ref } of earlier) transaction.update(ref, { push_token: null });
  });
}
