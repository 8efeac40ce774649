import { min } from 'd3-array';
import type { Finding } from '../alerts/alert';
import { evaluateAlerts } from '../alerts/evaluate';
import { neighboursOf } from '../alerts/neighbours';
import type { ReadingLog } from '../readings/log';
import type { Reading } from '../readings/reading';
import { tripCovers } from '../trips/trip';
import type { Millis } from '../units/time';
import { rememberRecent } from './recent';
import type { CurrentTrip, Tracker } from './tracker';

export interface Watched {
  tracker: Tracker;
  findings: Finding[];
}

/** Shows the open trip's rules values that they have not seen. The log must already hold them. */
export async function watchReadings(
  tracker: Tracker,
  unseen: readonly Reading[],
  log: ReadingLog,
  now: Millis,
): Promise<Watched> {
  const { trip } = tracker;
  if (trip?.state !== 'open') return { tracker, findings: [] };

  const fresh = unseen.filter((reading) => tripCovers(trip, reading.recorded_at));
  const neighbours = await neighboursOf(fresh, trip, log);
  const evidence = { plan: trip.shipment, suspended: tracker.alerts_suspended, fresh, neighbours };
  const { state, findings, arrived_at, alertedBits } = evaluateAlerts(trip.alert_state, evidence, now);
  for (const [time, bits] of alertedBits) log.markAlerted(time, bits);

  const watchedTrip: CurrentTrip = {
    ...trip,
    alert_state: state,
    arrived_at: min([trip.arrived_at, arrived_at], (time) => time) ?? null,
    recent: rememberRecent(trip.recent, fresh),
  };
  return { tracker: { ...tracker, trip: watchedTrip }, findings };
}
