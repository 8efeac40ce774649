import { disableNetwork, enableNetwork, type Firestore } from 'firebase/firestore';
import { AppState } from 'react-native';
import { SECOND } from '../../domain/units/time';
import { subscribeToNetwork } from '../device/network';
import type { Feed } from '../live/feed';

const INITIAL_RETRY_DELAY_MS = 15 * SECOND;

export async function reconnectFirestore(db: Firestore): Promise<void> {
  await disableNetwork(db);
  await enableNetwork(db);
}

/**
 * Reconnects `db` when the app returns from the background or the network type changes, because the SDK needs 45 s to
 * detect a dead socket. Also retries while `heartbeat` is unreachable. Returns the function that stops it.
 */
export function startAutoReconnect<Value>(db: Firestore, heartbeat: Feed<Value>): () => void {
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let wasInBackground = false;
  let previousNetworkType: string | undefined;

  function scheduleRetry(delayMs: number): void {
    clearTimeout(retryTimer);
    retryTimer = setTimeout(() => {
      if (heartbeat.getState().status !== 'unreachable') return;
      void reconnectFirestore(db);
      // A reconnect discards a partial download, so a fixed delay could keep a slow connection from ever finishing.
      scheduleRetry(delayMs * 2);
    }, delayMs);
  }

  function reconnectImmediately(): void {
    void reconnectFirestore(db);
    scheduleRetry(INITIAL_RETRY_DELAY_MS);
  }

  const unsubscribeFeed = heartbeat.subscribe((state, previousState) => {
    if (state.status === 'unreachable' && previousState.status !== 'unreachable') scheduleRetry(INITIAL_RETRY_DELAY_MS);
  });
  const appStateSubscription = AppState.addEventListener('change', (appState) => {
    if (appState === 'active' && wasInBackground) reconnectImmediately();
    if (appState !== 'inactive') wasInBackground = appState === 'background';
  });
  const unsubscribeNetwork = subscribeToNetwork(({ type, isConnected }) => {
    if (isConnected && previousNetworkType !== undefined && type !== previousNetworkType) reconnectImmediately();
    previousNetworkType = type;
  });
  return () => {
    unsubscribeFeed();
    unsubscribeNetwork();
    appStateSubscription.remove();
    clearTimeout(retryTimer);
  };
}
