import { HttpsError } from 'firebase-functions/https';
import type { UserProfile } from '../../../src/domain/accounts/profile';
import type { OneTimePassword } from '../../../src/domain/calls';
import { MINUTE, SECOND } from '../../../src/domain/units/time';
import type { Handler } from '../callables';
import { auditEntry, type Author } from '../store/audit';
import { documentRef, readDocument } from '../store/documents';
import { makeOneTimePassword, writeAuthAccount, type AccountServices } from './authAccount';
import { attemptsRef } from './lockout';
import { colleagueOf } from './users';

const RECENT_SIGN_IN = 5 * MINUTE;

/** The app proves the current password by signing in again just before, which goes through the lockout. */
export const changePassword: Handler<'changePassword'> = async (services, { password }, caller) => {
  if (!caller.must_change_password && services.now() - caller.auth_time * SECOND > RECENT_SIGN_IN) {
    throw new HttpsError('unauthenticated', 'Sign in again to do this');
  }
  await writeAuthAccount(services, caller, password);
  await documentRef(services.db, 'users', caller.id).update({ must_change_password: false });
};

export const resetPassword: Handler<'resetPassword'> = async (services, { uid }, caller) => {
  // A reset ends the user's sessions, so an admin would be signed out before reading their own new password.
  if (uid === caller.id) throw new HttpsError('failed-precondition', 'Change your own password in Settings');
  return issueOneTimePassword(
    services,
    colleagueOf(caller, await readDocument<UserProfile>(services.db, 'users', uid)),
    caller,
  );
};

/** Also ends the user's sessions, pushes and lockout. */
export async function issueOneTimePassword(
  services: AccountServices,
  user: UserProfile,
  author: Author,
): Promise<OneTimePassword> {
  const { db, now } = services;
  const password = makeOneTimePassword();
  await db
    .batch()
    .update(documentRef(db, 'users', user.id), {
      must_change_password: true,
      sessions_from: Math.floor(now() / SECOND),
      push_token: null,
    })
    .delete(attemptsRef(db, user.user_id))
    .create(...auditEntry(db, author, { kind: 'reset_password', user_id: user.user_id }))
    .commit();
  await writeAuthAccount(services, user, password);
  return { uid: user.id, user_id: user.user_id, password };
}
