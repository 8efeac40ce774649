import { Timestamp, type DocumentReference, type Firestore } from 'firebase-admin/firestore';
import { HttpsError } from 'firebase-functions/https';
import { MINUTE, SECOND, type Millis } from '../../../src/domain/units/time';
import type { Handler } from '../callables';
import { atomically, writeIfUnchanged } from '../store/atomically';
import { documentRef, hashedId } from '../store/documents';
import { tooMany } from '../tooMany';
import { authPasswordOf } from './authAccount';

const MOST_ATTEMPTS = 5;
const LOCKOUT = 15 * MINUTE;

interface Attempts {
  count: number;
  last_at: Millis;
  expires_at: Timestamp;
}

export function attemptsRef(db: Firestore, userId: string): DocumentReference {
  return documentRef(db, 'signInAttempts', hashedId(userId));
}

/**
 * A client cannot be trusted to report its failures, so every attempt counts as one until it succeeds.
 * The answer has the same form for any user ID and password, and is the only way to what Auth expects.
 */
export const recordLoginFailure: Handler<'recordLoginFailure', unknown> = async (services, { user_id, password }) => {
  await atomically(services.db, async (batch) => {
    const snapshot = await attemptsRef(services.db, user_id).get();
    const now = services.now();
    const earlier = snapshot.data() as Attempts | undefined;
    const wait = (earlier?.last_at ?? 0) + LOCKOUT - now;
    const count = earlier && wait > 0 ? earlier.count : 0;
    if (count >= MOST_ATTEMPTS) throw tooMany('attempts', wait);
    writeIfUnchanged(batch, snapshot, {
      count: count + 1,
      last_at: now,
      expires_at: Timestamp.fromMillis(now + LOCKOUT),
    } satisfies Attempts);
  });
  return { auth_password: authPasswordOf(services, user_id, password) };
};

/** Only a sign-in as new as the last attempt clears the count, so an open session cannot reset it for a guesser. */
export const clearLoginFailures: Handler<'clearLoginFailures'> = ({ db }, _input, caller) =>
  atomically(db, async (batch) => {
    const snapshot = await attemptsRef(db, caller.user_id).get();
    const attempts = snapshot.data() as Attempts | undefined;
    if (!attempts) return;
    if (caller.auth_time < Math.floor(attempts.last_at / SECOND))
      throw new HttpsError('unauthenticated', 'Sign in again to do this');
    batch.delete(snapshot.ref, { lastUpdateTime: snapshot.updateTime });
  });
