import NetInfo from '@react-native-community/netinfo';
import { disableNetwork, enableNetwork, type Firestore } from 'firebase/firestore';
import { AppState } from 'react-native';
import { createStore } from 'zustand/vanilla';
import { SECOND } from '../../domain/units/time';
import type { Feed, FeedState } from '../live/feed';

// How long the server may take to confirm before the app says that it is offline, so that the banner does not flash.
const PATIENCE = { atStart: 4 * SECOND, afterDrop: 1.5 * SECOND };
// Firestore's own retries back off to a minute, which is too long to go without alerts.
const RETRY_EVERY = 15 * SECOND;

export const connection = createStore(() => ({ offline: false }));

export async function reconnect(db: Firestore): Promise<void> {
  await disableNetwork(db);
  await enableNetwork(db);
}

/** Keeps `connection` true to the device's network and to a feed that is always on. */
export function watchConnection<Value>(db: Firestore, heartbeat: Feed<Value>): () => void {
  // By default NetInfo would ping a third party; the feed already tells whether our server answers.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  let hasNetwork = true;
  let overdue = false;
  let patience: ReturnType<typeof setTimeout> | undefined;
  const publish = (): void => connection.setState({ offline: !hasNetwork || overdue });

  const onFeed = ({ status }: FeedState<Value>): void => {
    clearTimeout(patience);
    if (status === 'live') {
      overdue = false;
      return publish();
    }
    patience = setTimeout(
      () => {
        overdue = true;
        publish();
      },
      status === 'waiting' ? PATIENCE.atStart : PATIENCE.afterDrop,
    );
  };
  const retry = (): void => {
    const { status } = heartbeat.getState();
    if (status === 'failed') heartbeat.restart();
    else if (hasNetwork && status === 'unreachable') void reconnect(db);
  };

  onFeed(heartbeat.getState());
  const stopFeed = heartbeat.subscribe(onFeed);
  const retrying = setInterval(retry, RETRY_EVERY);
  const foreground = AppState.addEventListener('change', (state) => state === 'active' && retry());
  const stopNetInfo = NetInfo.addEventListener(({ isConnected }) => {
    hasNetwork = isConnected !== false;
    publish();
    retry();
  });
  return () => {
    stopFeed();
    stopNetInfo();
    foreground.remove();
    clearInterval(retrying);
    clearTimeout(patience);
    connection.setState({ offline: false });
  };
}
