import type { Millis } from '../units/time';

/** One report of one tracker. `recorded_at` is its id, and decides which trip it belongs to. */
export interface Reading {
  recorded_at: Millis;
  temp_c: number | null;
  lat: number | null;
  lng: number | null;
  light_open: boolean | null;
  battery_pct: number | null;
}

export interface StoredReading extends Reading {
  /** One bit per alert rule: set when this reading is part of a breach that people were told of. */
  alerted: number;
}

export function byRecordedAt(a: Reading, b: Reading): number {
  return a.recorded_at - b.recorded_at;
}
