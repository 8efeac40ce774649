import type { Timestamp, WriteBatch } from 'firebase-admin/firestore';
import type { UserProfile } from '../../../src/domain/accounts/profile';
import { hasRole } from '../../../src/domain/accounts/roles';
import { actionSchema } from '../../../src/domain/changes/action';
import type { Change } from '../../../src/domain/changes/change';
import { Problem } from '../../../src/domain/problem';
import type { Services } from '../services';
import { atomically, writeIfUnchanged } from '../store/atomically';
import { documentRef, readDocument } from '../store/documents';
import { acknowledge } from './acknowledge';
import { type Applied, type ChangeContext } from './context';
import { decide } from './decide';
import { createShipment, deleteShipment, editShipment } from './shipments';
import { actOnTracker } from './trackerActions';

/** Applies or refuses a pending change. Doing it again does nothing. */
export async function settleChange({ db, now: clock }: Pick<Services, 'db' | 'now'>, changeId: string): Promise<void> {
  const whilePending = (
    settle: (batch: WriteBatch, change: Change<Timestamp>) => Promise<Partial<Change>>,
  ): Promise<void> =>
    atomically(db, async (batch) => {
      const snapshot = await documentRef(db, 'changes', changeId).get();
      const change = snapshot.data() as Change<Timestamp> | undefined;
      if (change?.status === 'pending')
        writeIfUnchanged(batch, snapshot, { ...(await settle(batch, change)), settled_at: clock() });
    });

  try {
    await whilePending(async (batch, change) => {
      const author = await readDocument<UserProfile>(db, 'users', change.author_id);
      if (author?.org_id !== change.org_id || !hasRole(author.role, 'operator'))
        throw new Problem('Only operators and admins can do this');
      const context = { db, batch, changeId, author, madeAt: change.created_at.toMillis(), now: clock() };
      return { ...(await applyAction(context, change.action)), status: 'applied', author_name: author.display_name };
    });
  } catch (error) {
    if (!(error instanceof Problem)) throw error;
    await whilePending(async () => ({ status: 'refused', reason: error.message, field: error.field }));
  }
}

export function applyAction(context: ChangeContext, asked: unknown): Promise<Applied> {
  const { data: action, error } = actionSchema.safeParse(asked);
  if (!action) throw new Problem(error.issues[0]?.message ?? 'Invalid input');
  switch (action.kind) {
    case 'create_shipment':
      return createShipment(context, action);
    case 'edit_shipment':
      return editShipment(context, action);
    case 'delete_shipment':
      return deleteShipment(context, action);
    case 'acknowledge':
      return acknowledge(context, action);
    case 'decide':
      return decide(context, action);
    default:
      return actOnTracker(context, action);
  }
}
