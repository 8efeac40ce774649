import { onAuthStateChanged, signOut } from 'firebase/auth';
import { createStore } from 'zustand/vanilla';
import type { UserProfile } from '../../domain/accounts/profile';
import type { PushChannel } from '../device/pushChannel';
import type { Client, Member } from '../firebase/client';
import { isDenied } from '../firebase/problems';
import { cachedUser, clearAllCaches, OfflineCache } from '../live/cache';
import { Feeds, type FeedState } from '../live/feed';
import { ownProfile } from '../services/accounts';
import { watchConnection } from './connection';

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
  let current: { uid: string; stop: () => void } | undefined;
  let authHasAnswered = false;

  const follow = (uid: string | undefined): void => {
    if (uid && uid === current?.uid) return;
    if (current) {
      current.stop();
      session.setState({ user: null });
      void clearAllCaches();
      // The token may still be on the profile if the device is offline, so it must stop working here.
      push?.unregister().catch(() => undefined);
    }
    current = uid ? { uid, stop: followProfile(client, uid) } : undefined;
    if (!uid) session.setState({ starting: false });
  };

  // Auth answers only after a call to its server, which on a poor connection takes up to a minute.
  void cachedUser().then((uid) => uid && !authHasAnswered && follow(uid));
  const stopAuth = onAuthStateChanged(client.auth, (user) => {
    authHasAnswered = true;
    follow(user?.uid);
  });
  return () => {
    authHasAnswered = true;
    stopAuth();
    current?.stop();
  };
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
  const stopWatching = watchConnection(client.db, feed);
  return () => {
    cache.close();
    stopFeed();
    stopWatching();
  };
}
