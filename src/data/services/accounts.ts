import { signInWithEmailAndPassword } from 'firebase/auth';
import { doc, updateDoc } from 'firebase/firestore';
import { signInAddress, signInSchema } from '../../domain/accounts/credentials';
import type { Organisation, OwnSettings, UserProfile } from '../../domain/accounts/profile';
import type { Client, Member } from '../firebase/client';
import { listenToDocument, listenToQuery } from '../firebase/listen';
import { queryOf } from '../firebase/queries';
import { firstValue, type Source } from '../live/source';
import { call } from './calls';

const MOST_USERS_LISTED = 2_000;

export async function signIn(client: Client, userId: string, password: string): Promise<void> {
  const attempt = signInSchema.parse({ user_id: userId, password });
  const { auth_password } = await call(client, 'recordLoginFailure', attempt);
  await signInWithEmailAndPassword(client.auth, signInAddress(attempt.user_id), auth_password);
  // The user is in either way, and an uncleared count lapses by itself.
  await call(client, 'clearLoginFailures', null).catch(() => undefined);
}

/** Auth ends every session when a password changes, so this one signs in again. */
export async function changePassword(client: Client, userId: string, password: string): Promise<void> {
  await call(client, 'changePassword', { password });
  await signIn(client, userId, password);
}

export async function saveSettings(member: Member, settings: Partial<OwnSettings>): Promise<void> {
  // If an update is acknowledged before the document's first snapshot, the SDK reports the document as missing,
  // and the session treats a missing profile as a removed user.
  await firstValue(ownProfile(member, member.uid).listen);
  await updateDoc(doc(member.db, 'users', member.uid), settings);
}

export function ownProfile({ db }: Client, uid: string): Source<UserProfile | null> {
  return { key: 'profile', listen: listenToDocument(db, 'users', uid), forCache: (profile) => profile };
}

export function ownOrganisation({ db, orgId }: Member): Source<Organisation | null> {
  return { key: 'organisation', listen: listenToDocument(db, 'organisations', orgId), forCache: (value) => value };
}

export function usersOfOrg({ db, orgId }: Member): Source<UserProfile[]> {
  const byName = (users: UserProfile[]): UserProfile[] =>
    users.sort((a, b) => a.display_name.localeCompare(b.display_name));
  return { key: 'users', listen: listenToQuery(queryOf(db, ['usersOfOrg', orgId], MOST_USERS_LISTED), byName) };
}
