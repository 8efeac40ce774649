import type { Place } from './position';

export interface FoundPlace extends Place {
  /** ISO 3166-1 alpha-2. */
  country: string | null;
}

/** Handed in by an app entry. The shipment form works without one. */
export interface PlaceSearch {
  search(text: string): Promise<FoundPlace[]>;
}
