import { history } from '../../data/services/changes';
import { recordingOf, tripById, tripsOfOrg, tripsOfTracker, type Recording } from '../../data/services/trips';
import { describeHistory, type HistoryLine } from '../../domain/changes/wording';
import { narrowestTerm, tripMatches } from '../../domain/trips/search';
import type { Trip, TripOutline } from '../../domain/trips/trip';
import { useDebounced } from './useDebounced';
import { useLive, useLivePages, type Live, type LivePages } from './useLive';
import { useUnit } from './useSession';

export function useTrip(tripId: string | undefined): Live<Trip | null> {
  return useLive((member) => (tripId ? tripById(member, tripId) : null));
}

export function useRecording(serial: string, trip: TripOutline | null): Live<Recording> {
  return useLive((member) => trip && recordingOf(member, serial, trip));
}

export function useTripsOfTracker(serial: string): LivePages<Trip> {
  return useLivePages((member, size) => tripsOfTracker(member, serial, size), 20);
}

/** The server narrows by one word, and the other words are matched here. */
export function useTripSearch(typed: string): LivePages<Trip> {
  const term = useDebounced(narrowestTerm(typed));
  const pages = useLivePages((member, size) => tripsOfOrg(member, term, size), 25);
  return withItems(pages, (trips) => trips.filter((trip) => tripMatches(trip, typed)));
}

/** One trip's history, or with no trip the organisation's. */
export function useHistory(tripId: string | null): LivePages<HistoryLine> {
  const unit = useUnit();
  const pages = useLivePages((member, size) => history(member, tripId, size));
  return withItems(pages, (entries) => describeHistory(entries, tripId, unit));
}

function withItems<From, To>(pages: LivePages<From>, convert: (items: From[]) => To[]): LivePages<To> {
  return { ...pages, value: pages.value && { ...pages.value, items: convert(pages.value.items) } };
}
