import type { Millis } from '../units/time';

/** Rules that fire when a breach begins and re-arm when it ends. */
export type BreachType = 'temp_high' | 'temp_low' | 'security_open' | 'battery_low';

/** Where a breach rule stands after the newest reading that carried its value. */
export interface BreachState {
  at: Millis;
  /** When the breach that still holds began, or null if there is none. */
  since: Millis | null;
  alerted: boolean;
}

/** What the alert rules remember about one trip. */
export interface AlertState {
  breaches: Partial<Record<BreachType, BreachState>>;
  /** When the trip was saved or last reopened. */
  watched_from: Millis;
  /** The trip's newest reading, or its start. */
  heard_at: Millis;
  /** Since when readings have come without a temperature. */
  blind_since: Millis | null;
  /** Milliseconds out of range so far. Kept only for a shipment with an allowance. */
  out_of_range_ms: number;
  /** The other rules that have fired and not re-armed. */
  fired: Partial<Record<'left_origin' | 'arrived' | 'offline' | 'sensor_fault' | 'allowance_used', boolean>>;
}

export function initialAlertState(startedAt: Millis, savedAt: Millis): AlertState {
  return { breaches: {}, watched_from: savedAt, heard_at: startedAt, blind_since: null, out_of_range_ms: 0, fired: {} };
}
