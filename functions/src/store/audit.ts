import { randomUUID } from 'node:crypto';
import { FieldValue, type DocumentReference, type Firestore } from 'firebase-admin/firestore';
import type { UserProfile } from '../../../src/domain/accounts/profile';
import type { AdminAction, Change } from '../../../src/domain/changes/change';
import { documentRef } from './documents';

export type Author = Pick<UserProfile, 'id' | 'org_id' | 'display_name'>;

/** The arguments for `create` that record an admin's action, to commit with the action itself. */
export function auditEntry(
  db: Firestore,
  author: Author,
  action: AdminAction,
): [DocumentReference, Change<FieldValue>] {
  return [
    documentRef(db, 'changes', randomUUID()),
    {
      org_id: author.org_id,
      author_id: author.id,
      author_name: author.display_name,
      created_at: FieldValue.serverTimestamp(),
      audience: 'admins',
      status: 'applied',
      action,
    },
  ];
}
