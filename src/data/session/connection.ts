import { createStore } from 'zustand/vanilla';
import { SECOND } from '../../domain/units/time';
import { subscribeToNetwork } from '../device/network';
import type { Feed, FeedState } from '../live/feed';

// The feed may stay unconfirmed this long before `offline` is set, so a start or a reconnect does not flash the banner.
const CONFIRMATION_TIMEOUT_MS = 3 * SECOND;

export const connection = createStore(() => ({ offline: false }));

/** Keeps `connection` in sync with the device's network state and with `heartbeat`, a feed that is always subscribed. */
export function watchConnection<Value>(heartbeat: Feed<Value>): () => void {
  let hasNetwork = true;
  let hasTimedOut = false;
  let confirmationTimer: ReturnType<typeof setTimeout> | undefined;

  function publishState(): void {
    connection.setState({ offline: !hasNetwork || hasTimedOut });
  }

  function handleTimeout(): void {
    hasTimedOut = true;
    publishState();
  }

  function handleFeedState({ status }: FeedState<Value>): void {
    if (status === 'live') {
      clearTimeout(confirmationTimer);
      confirmationTimer = undefined;
      hasTimedOut = false;
      publishState();
    } else {
      confirmationTimer ??= setTimeout(handleTimeout, CONFIRMATION_TIMEOUT_MS);
    }
  }

  handleFeedState(heartbeat.getState());
  const unsubscribeFeed = heartbeat.subscribe(handleFeedState);
  const unsubscribeNetwork = subscribeToNetwork(({ isConnected }) => {
    hasNetwork = isConnected !== false;
    publishState();
  });
  return () => {
    unsubscribeFeed();
    unsubscribeNetwork();
    clearTimeout(confirmationTimer);
    connection.setState({ offline: false });
  };
}
