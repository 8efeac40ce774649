import type { Millis } from '../units/time';

/** Most urgent first. */
export const ALERT_TYPES = [
  'temp_high',
  'temp_low',
  'security_open',
  'allowance_used',
  'offline',
  'sensor_fault',
  'battery_low',
  'arrived',
  'left_origin',
] as const;
export type AlertType = (typeof ALERT_TYPES)[number];

/** What a rule found. */
export interface Finding<Type extends AlertType = AlertType> {
  type: Type;
  /** °C for temperatures, minutes for silences and the allowance, per cent for the battery, or a place. */
  value: string;
  /** The time of the reading behind it, or when a silence fell due. */
  raised_at: Millis;
}

export interface Alert extends Finding {
  id: string;
  org_id: string;
  trip_id: string;
  tracker_id: string;
  /** The shipment's name and limits when the alert was raised. */
  shipment_name: string;
  temp_min: number;
  temp_max: number;
  /** When the server stored it, which is long after `raised_at` for a late reading. */
  created_at: Millis;
  acknowledged_by: string | null;
  acknowledged_by_name: string | null;
  acknowledged_at: Millis | null;
  acknowledged_note: string | null;
}

export interface AlertFilter {
  /** Empty for every type. */
  types: AlertType[];
  unacknowledgedOnly: boolean;
}

/** What the app needs from a tapped notification to open its alert. */
export interface PushTarget {
  alert_id: string;
  trip_id: string;
  serial: string;
}
