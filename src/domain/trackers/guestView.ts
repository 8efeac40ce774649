import type { TripOutline } from '../trips/trip';
import type { Latest, Tracker } from './tracker';

export const NO_TRACKER_FOUND = 'No tracker found';

/** All that a guest may learn: the latest reading and the trip's state. */
export interface GuestView extends Pick<Tracker, 'serial' | 'last_reading_at'>, Pick<Latest, 'temp_c' | 'position'> {
  trip_state: TripOutline['state'] | null;
}

export function guestViewOf({ serial, last_reading_at, latest, trip }: Tracker): GuestView {
  return { serial, last_reading_at, temp_c: latest.temp_c, position: latest.position, trip_state: trip?.state ?? null };
}
