import AsyncStorage from '@react-native-async-storage/async-storage';
import { getRandomBytes } from 'expo-crypto';
import { createJSONStorage, persist } from 'zustand/middleware';
import { createStore } from 'zustand/vanilla';

export type Appearance = 'dark' | 'light' | 'system';

interface Preferences {
  appearance: Appearance;
  /** Counts this device's guest lookups. */
  deviceId: string;
}

/** What belongs to the device, whoever is signed in. */
export const preferences = createStore<Preferences>()(
  persist((): Preferences => ({ appearance: 'dark', deviceId: '' }), {
    name: 'coldwake/preferences',
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

export function deviceId(): string {
  if (!preferences.getState().deviceId) preferences.setState({ deviceId: getRandomBytes(12).join('-') });
  return preferences.getState().deviceId;
}
