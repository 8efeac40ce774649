import { timeFormat } from 'd3-time-format';
import type { Trip } from '../trips/trip';

/** Made of the serial and the start alone, so that nothing a user typed reaches a path. */
export function exportFileName(trip: Trip, extension: 'csv' | 'pdf' | 'png'): string {
  return `coldwake-${trip.tracker_id}-${timeFormat('%Y-%m-%d')(new Date(trip.started_at))}.${extension}`;
}
