import { uniqBy } from 'es-toolkit/array/uniqBy';
import { useCallback } from 'react';
import { tripsOfOrg } from '../../data/services/trips';
import type { FoundPlace } from '../../domain/geography/placeSearch';
import { formatPosition } from '../../domain/geography/position';
import { destinationOf, originOf } from '../../domain/shipments/shipment';
import { containsWords, foldText, wordsOf } from '../../domain/text/search';
import { useDebounced } from './useDebounced';
import { useHandedIn } from './useHandedIn';
import { useLive, type Loadable } from './useLive';
import { useLoaded } from './useLoaded';

const TRIPS_REMEMBERED = 100;

/** The places of the organisation's latest trips that match what is typed. */
export function useEarlierPlaces(typed: string): FoundPlace[] {
  const trips = useLive((member) => tripsOfOrg(member, undefined, TRIPS_REMEMBERED)).value?.items ?? [];
  const places = trips.flatMap(({ shipment }) => {
    const destination = destinationOf(shipment);
    return [
      { ...originOf(shipment), country: shipment.origin_country },
      ...(destination ? [{ ...destination, country: shipment.dest_country }] : []),
    ];
  });
  const words = wordsOf(typed);
  return uniqBy(places, (place) => place.label + formatPosition(place)).filter(({ label }) =>
    containsWords(foldText(label), words),
  );
}

/** Null where the entry hands in no place search. */
export function useFoundPlaces(typed: string): Loadable<FoundPlace[]> | null {
  const { placeSearch } = useHandedIn();
  const text = useDebounced(typed.trim());
  const found = useLoaded(
    useCallback(async () => (text && (await placeSearch?.search(text))) || [], [placeSearch, text]),
  );
  return placeSearch && found;
}
