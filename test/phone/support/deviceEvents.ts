import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

export function emitNetworkType(type) {
  for (const [listener] of NetInfo.addEventListener.mock.calls) listener({ type, isConnected: type !== 'none' });
}

export function emitAppState(appState) {
  for (const [, listener] of AppState.addEventListener.mock.calls) listener(appState);
}
