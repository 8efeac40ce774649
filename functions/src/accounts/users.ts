import { randomUUID } from 'node:crypto';
import type { Firestore, Transaction } from 'firebase-admin/firestore';
import { HttpsError } from 'firebase-functions/https';
import type { UserProfile } from '../../../src/domain/accounts/profile';
import type { CallInput, OneTimePassword } from '../../../src/domain/calls';
import type { Handler } from '../callables';
import { auditEntry, type Author } from '../store/audit';
import { documentRef, queryOf } from '../store/documents';
import { makeOneTimePassword, writeAuthAccount, writeClaims, type AccountServices } from './authAccount';

/** A user of another organisation gets the same answer as one who does not exist. */
export function colleagueOf(caller: Author, user: UserProfile | undefined): UserProfile {
  if (user?.org_id !== caller.org_id) throw new HttpsError('not-found', 'This user no longer exists');
  return user;
}

export async function inviteUser(
  services: AccountServices,
  invitation: CallInput<'inviteUser'>,
  author: Author,
): Promise<OneTimePassword> {
  const { db } = services;
  const { user_id, role } = invitation;
  const profile: UserProfile = {
    ...invitation,
    id: randomUUID(),
    org_id: author.org_id,
    temp_unit: 'C',
    push_enabled: true,
    push_token: null,
    muted_alert_types: [],
    must_change_password: true,
    sessions_from: 0,
  };
  await db.runTransaction(async (transaction) => {
    const taken = await transaction.get(queryOf(db, 'usersWithUserId', user_id));
    if (!taken.empty) throw new HttpsError('already-exists', 'This user ID is taken', { field: 'user_id' });
    transaction.create(documentRef(db, 'users', profile.id), profile);
    transaction.create(...auditEntry(db, author, { kind: 'invite_user', user_id, role }));
  });
  const password = makeOneTimePassword();
  await writeAuthAccount(services, profile, password);
  return { uid: profile.id, user_id, password };
}

export const setRole: Handler<'setRole'> = async (services, { uid, role }, caller) => {
  const { db } = services;
  const ref = documentRef(db, 'users', uid);
  const changed = await db.runTransaction(async (transaction) => {
    const user = colleagueOf(caller, (await transaction.get(ref)).data() as UserProfile | undefined);
    if (user.role === role) return user;
    await keepAnAdmin(db, transaction, user);
    transaction.update(ref, { role });
    transaction.create(
      ...auditEntry(db, caller, { kind: 'set_role', user_id: user.user_id, previous_role: user.role, role }),
    );
    return { ...user, role };
  });
  await writeClaims(services, changed);
};

export const removeUser: Handler<'removeUser'> = async ({ db, auth }, { uid }, caller) => {
  const ref = documentRef(db, 'users', uid);
  await db.runTransaction(async (transaction) => {
    const user = colleagueOf(caller, (await transaction.get(ref)).data() as UserProfile | undefined);
    await keepAnAdmin(db, transaction, user);
    transaction.delete(ref);
    transaction.create(...auditEntry(db, caller, { kind: 'remove_user', user_id: user.user_id }));
  });
  // Unlike deleteUser, this does not fail if the account is already gone.
  await auth.deleteUsers([uid]);
};

async function keepAnAdmin(db: Firestore, transaction: Transaction, leaving: UserProfile): Promise<void> {
  if (leaving.role !== 'admin') return;
  const admins = await transaction.get(queryOf(db, 'usersWithRole', leaving.org_id, 'admin').limit(2));
  if (admins.size < 2)
    throw new HttpsError('failed-precondition', 'This is the last admin. Make someone else an admin first');
}
