import type { AlertState } from '../alerts/state';
import type { Position } from '../geography/position';
import type { TripOutline } from '../trips/trip';
import type { Millis } from '../units/time';

/** The list follows every tracker live, so that none can hide; this bounds what that reads. */
export const MAX_TRACKERS_PER_ORG = 10_000;

export interface Timed<Value> {
  at: Millis;
  value: Value;
}

/** The newest value of each kind, with its own time. It may be older than the current trip. */
export interface Latest {
  temp_c: Timed<number> | null;
  position: Timed<Position> | null;
  light_open: Timed<boolean> | null;
  battery_pct: Timed<number> | null;
}

export type TempSample = [at: Millis, celsius: number];
export type PositionSample = [at: Millis, lat: number, lng: number];

/** A short, thinned tail of the current trip, oldest first, for trend lines and estimates. */
export interface Recent {
  temps: TempSample[];
  positions: PositionSample[];
}

export interface CurrentTrip extends TripOutline {
  alert_state: AlertState;
  recent: Recent;
}

export interface Tracker {
  /** Also its document id. */
  serial: string;
  org_id: string;
  status: 'idle' | 'active' | 'closed';
  alerts_suspended: boolean;
  trip_count: number;
  last_reading_at: Millis | null;
  /** The open trip, or the closed one that can still be reopened. Null while idle. */
  trip: CurrentTrip | null;
  latest: Latest;
  /** When a reading was last refused for its time. Cleared by the next newest reading. */
  clock_fault_at: Millis | null;
  /** The end of the newest trip that has ended. No later trip starts before it. */
  last_trip_ended_at: Millis | null;
  /** When the newest applied change was made, so that an older one arriving late is refused. */
  last_change_at: Millis;
  /** The size of the block that holds the newest reading, so that the next is appended without reading it. */
  newest_block: { readings: number; runs: number };
}

export function newTracker(serial: string, orgId: string): Tracker {
  return {
    serial,
    org_id: orgId,
    status: 'idle',
    alerts_suspended: false,
    trip_count: 0,
    last_reading_at: null,
    trip: null,
    latest: { temp_c: null, position: null, light_open: null, battery_pct: null },
    clock_fault_at: null,
    last_trip_ended_at: null,
    last_change_at: 0,
    newest_block: { readings: 0, runs: 0 },
  };
}
