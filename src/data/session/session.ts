import { onAuthStateChanged, signOut } from 'firebase/auth';
import { createStore } from 'zustand/vanilla';
import type { UserProfile } from '../../domain/accounts/profile';
import { subscribeToNetwork } from '../device/network';
import type { PushChannel } from '../device/pushChannel';
import type { Client, Member } from '../firebase/client';
import { isDenied } from '../firebase/problems';
import { cachedUser, clearAllCaches, OfflineCache } from '../live/cache';
import { Feeds, type FeedState } from '../live/feed';
import { ownProfile } from '../services/accounts';
import { watchConnection } from './connection';
import { startAutoReconnect } from './reconnection';

export interface SignedIn {
  member: Member;
  profile: UserProfile;
  feeds: Feeds;
}

export interface SessionState {
  /** True until it is known who, if anyone, is signed in. */
  starting: boolean;
  user: SignedIn | null;
  /** The server ended the last session, by a removal or a password reset. */
  endedByServer: boolean;
}

export const session = createStore<SessionState>(() => ({ starting: true, user: null, endedByServer: false }));

/** Keeps `session` in step with Auth and with the user's profile. */
export function startSession(client: Client, push: PushChannel | null): () => void {
  let current: { uid: string | undefined; stop: () => void } | undefined;
  let authHasAnswered = false;

  function switchUser(uid: string | undefined): void {
    if (current && uid === current.uid) return;
    current?.stop();
    if (current?.uid) {
      session.setState({ user: null });
      void clearAllCaches();
    }
    current = { uid, stop: uid ? followProfile(client, uid) : keepPushUnregistered(push) };
    if (!uid) session.setState({ starting: false });
  }

  // Auth answers only after a call to its server, which on a poor connection takes up to a minute.
  void cachedUser().then((uid) => uid && !authHasAnswered && switchUser(uid));
  const stopAuth = onAuthStateChanged(client.auth, (user) => {
    authHasAnswered = true;
    switchUser(user?.uid);
  });
  return () => {
    authHasAnswered = true;
    stopAuth();
    current?.stop();
  };
}

/**
 * An offline sign-out leaves `push_token` on the profile, so the device must invalidate it. On Android that needs a
 * connection, so it is repeated on every network change until a user signs in.
 */
function keepPushUnregistered(push: PushChannel | null): () => void {
  return subscribeToNetwork(() => void push?.unregister().catch(() => undefined));
}

function followProfile(client: Client, uid: string): () => void {
  const cache = new OfflineCache(uid);
  const feeds = new Feeds(cache);
  const feed = feeds.of(ownProfile(client, uid));
  let member: Member | undefined;

  const stopFeed = feed.subscribe(({ value: profile, status, error }: FeedState<UserProfile | null>) => {
    if (profile === null || (status === 'failed' && isDenied(error))) {
      session.setState({ endedByServer: client.auth.currentUser !== null });
      void signOut(client.auth);
    } else if (profile) {
      member ??= { ...client, uid, orgId: profile.org_id };
      if (profile !== session.getState().user?.profile)
        session.setState({ starting: false, endedByServer: false, user: { member, profile, feeds } });
    }
  });
  const stopWatching = watchConnection(feed);
  const stopAutoReconnect = startAutoReconnect(client.db, feed);
  return () => {
    cache.close();
    stopFeed();
    stopWatching();
    stopAutoReconnect();
  };
}
