import NetInfo, { type NetInfoChangeHandler } from '@react-native-community/netinfo';

// By default NetInfo pings a third-party host. `configure` removes all listeners, so it runs before any is added.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** Calls `listener` with the current network state and after every change. Returns the unsubscribe function. */
export function subscribeToNetwork(listener: NetInfoChangeHandler): () => void {
  return NetInfo.addEventListener(listener);
}
