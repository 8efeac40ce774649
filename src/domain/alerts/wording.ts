import { least } from 'd3-array';
import type { OwnSettings } from '../accounts/profile';
import { countOf } from '../units/numbers';
import { formatTemperature, type TempUnit } from '../units/temperature';
import { formatDuration, MINUTE } from '../units/time';
import { ALERT_TYPES, type Alert, type AlertType, type PushTarget } from './alert';

export const ALERT_TITLES: Record<AlertType, string> = {
  temp_high: 'Too warm',
  temp_low: 'Too cold',
  security_open: 'Opened',
  allowance_used: 'Allowance used up',
  offline: 'Silent',
  sensor_fault: 'Sensor fault',
  battery_low: 'Battery low',
  arrived: 'Arrived',
  left_origin: 'Left origin',
};

export function headlineOf(alert: Pick<Alert, 'type' | 'shipment_name'>): string {
  return `${ALERT_TITLES[alert.type]}: ${alert.shipment_name}`;
}

/** The alert's value as a short phrase, the same on screen, in a push and in an export. */
export function describeAlert(alert: Pick<Alert, 'type' | 'value' | 'temp_min' | 'temp_max'>, unit: TempUnit): string {
  const amount = Number(alert.value);
  const beyond = (side: string, limit: number): string => {
    const [value, shownLimit] = [amount, limit].map((celsius) => formatTemperature(celsius, unit));
    return `${value}, ${value === shownLimit ? 'just ' : ''}${side} the ${shownLimit} limit`;
  };
  switch (alert.type) {
    case 'temp_high':
      return beyond('above', alert.temp_max);
    case 'temp_low':
      return beyond('below', alert.temp_min);
    case 'security_open':
      return 'Light reached the tracker';
    case 'allowance_used':
      return `The ${formatDuration(amount * MINUTE)} allowed out of range is used up`;
    case 'offline':
      return `No reading for ${formatDuration(amount * MINUTE)}`;
    case 'sensor_fault':
      return `Reporting, but no temperature for ${formatDuration(amount * MINUTE)}`;
    case 'battery_low':
      return `Battery at ${amount}%`;
    case 'arrived':
      return `Reached ${alert.value}`;
    case 'left_origin':
      return `Left ${alert.value}`;
  }
}

interface Announcement {
  type: AlertType;
  title: string;
  body: string;
  target: PushTarget;
}

/** One message for several alerts: the most urgent that the user wants, and a count of the others. */
export function announce(
  alerts: readonly Alert[],
  user: Pick<OwnSettings, 'temp_unit' | 'muted_alert_types'>,
): Announcement | null {
  const wanted = alerts.filter(({ type }) => !user.muted_alert_types.includes(type));
  const lead = least(
    wanted,
    (a, b) => ALERT_TYPES.indexOf(a.type) - ALERT_TYPES.indexOf(b.type) || b.raised_at - a.raised_at,
  );
  if (!lead) return null;
  const others = wanted.length > 1 ? ` · and ${countOf(wanted.length - 1, 'more alert')}` : '';
  return {
    type: lead.type,
    title: headlineOf(lead),
    body: `${describeAlert(lead, user.temp_unit)} · ${lead.tracker_id}${others}`,
    target: { alert_id: lead.id, trip_id: lead.trip_id, serial: lead.tracker_id },
  };
}
