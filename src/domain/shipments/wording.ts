import { countryName } from '../geography/countries';
import { formatPosition, type Place } from '../geography/position';
import { TRIP_STATE_LABELS, type TripOutline } from '../trips/trip';
import { formatDateTime } from '../units/clock';
import { formatNumber } from '../units/numbers';
import { formatRange, type TempUnit } from '../units/temperature';
import { destinationOf, originOf, SHIPMENT_DEFAULTS, type Limits, type ShipmentPlan } from './shipment';

export interface Fact {
  label: string;
  value: string;
}

export function describeRoute({ origin_label, dest_label }: ShipmentPlan): string {
  return dest_label === null ? `From ${origin_label}` : `${origin_label} → ${dest_label}`;
}

export function describePeriod({ started_at, closed_at }: TripOutline): string {
  return closed_at === null
    ? `Since ${formatDateTime(started_at)}`
    : `${formatDateTime(started_at)} – ${formatDateTime(closed_at)}`;
}

export function describeLimits(limits: Limits, unit: TempUnit): string {
  const allowance =
    limits.allowance_min === null ? '' : ` with ${formatNumber(limits.allowance_min)} min allowed outside`;
  return formatRange(limits, unit) + allowance;
}

/** Each setting of a plan in words. One that is unset or at its default is null. */
function settingsOf(plan: ShipmentPlan, unit: TempUnit): Record<string, string | null> {
  const place = (located: Place | null): string | null =>
    located &&
    (located.label === formatPosition(located) ? located.label : `${located.label} (${formatPosition(located)})`);
  const minutes = (field: 'allowance_min' | 'alert_delay_min' | 'offline_limit_min'): string | null =>
    plan[field] === SHIPMENT_DEFAULTS[field] ? null : `${formatNumber(plan[field] ?? 0)} min`;
  return {
    Name: plan.name,
    Reference: plan.reference,
    Range: formatRange(plan, unit),
    Allowance: minutes('allowance_min'),
    Origin: place(originOf(plan)),
    'Country of origin': plan.origin_country && countryName(plan.origin_country),
    Destination: place(destinationOf(plan)) ?? 'No destination required',
    'Country of destination': plan.dest_country && countryName(plan.dest_country),
    'Geofence radius': `${formatNumber(plan.geofence_m)} m`,
    'Alert delay': minutes('alert_delay_min'),
    'Offline limit': minutes('offline_limit_min') ?? `${SHIPMENT_DEFAULTS.offline_limit_min} min`,
  };
}

export function tripFacts(trip: TripOutline, serial: string, unit: TempUnit): Fact[] {
  const moment = (time: number | null): string | null => (time === null ? null : formatDateTime(time));
  const values = {
    ...settingsOf(trip.shipment, unit),
    Tracker: serial,
    Trip: TRIP_STATE_LABELS[trip.state],
    Started: moment(trip.started_at),
    Arrived: moment(trip.arrived_at),
    Ended: moment(trip.closed_at),
  };
  return Object.entries(values).flatMap(([label, value]) => (value === null ? [] : { label, value }));
}

/** "Range: 2.0 to 8.0 °C → 2.0 to 10.0 °C" for each setting that differs. */
export function describeEdits(before: ShipmentPlan, after: ShipmentPlan, unit: TempUnit): string[] {
  const earlier = settingsOf(before, unit);
  return Object.entries(settingsOf(after, unit))
    .filter(([label, value]) => value !== earlier[label])
    .map(([label, value]) => `${label}: ${earlier[label] ?? 'none'} → ${value ?? 'none'}`);
}
