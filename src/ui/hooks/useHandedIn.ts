import { createContext, useContext } from 'react';
import type { PushChannel } from '../../data/device/pushChannel';
import type { Client } from '../../data/firebase/client';
import type { PlaceSearch } from '../../domain/geography/placeSearch';

/** What varies between deployments. An entry decides each of them. */
export interface HandedIn {
  client: Client;
  placeSearch: PlaceSearch | null;
  push: PushChannel | null;
}

export const HandedInContext = createContext<HandedIn | null>(null);

export function useHandedIn(): HandedIn {
  const handedIn = useContext(HandedInContext);
  if (!handedIn) throw new Error('Build the app with createApp');
  return handedIn;
}
