import type { Place } from '../geography/position';
import { serialFromLabel } from '../trackers/label';
import { SERIAL_RULE } from '../trackers/serial';
import { formatNumber, parseCount, parseDecimal, plainDigits } from '../units/numbers';
import { fromCelsius, roundTo, toCelsius, type TempUnit } from '../units/temperature';
import type { Millis } from '../units/time';
import {
  destinationOf,
  originOf,
  placeFields,
  SHIPMENT_DEFAULTS,
  shipmentPlanSchema,
  type ShipmentPlan,
} from './shipment';

type TypedField =
  | 'name'
  | 'serial'
  | 'temp_min'
  | 'temp_max'
  | 'geofence_m'
  | 'reference'
  | 'allowance_min'
  | 'alert_delay_min'
  | 'offline_limit_min';

/** The shipment form as it is typed. */
export interface ShipmentDraft
  extends Record<TypedField, string>, Pick<ShipmentPlan, 'no_destination' | 'origin_country' | 'dest_country'> {
  origin: Place | null;
  destination: Place | null;
  started_at: Millis | null;
}

export type DraftErrors = Partial<Record<keyof ShipmentDraft, string>>;

export interface CheckedShipment {
  serial: string;
  shipment: ShipmentPlan;
  started_at: Millis | null;
}

export function draftOf(plan: ShipmentPlan | null, unit: TempUnit): Omit<ShipmentDraft, 'serial' | 'started_at'> {
  const unlessUsual = (field: 'allowance_min' | 'alert_delay_min' | 'offline_limit_min'): string =>
    !plan || plan[field] === SHIPMENT_DEFAULTS[field] ? '' : String(plan[field]);
  return {
    name: plan?.name ?? '',
    temp_min: plan ? limitAsTyped(plan.temp_min, unit) : '',
    temp_max: plan ? limitAsTyped(plan.temp_max, unit) : '',
    origin: plan && originOf(plan),
    no_destination: plan?.no_destination ?? false,
    destination: plan && destinationOf(plan),
    geofence_m: formatNumber((plan ?? SHIPMENT_DEFAULTS).geofence_m),
    origin_country: plan?.origin_country ?? null,
    dest_country: plan?.dest_country ?? null,
    reference: plan?.reference ?? '',
    allowance_min: unlessUsual('allowance_min'),
    alert_delay_min: unlessUsual('alert_delay_min'),
    offline_limit_min: unlessUsual('offline_limit_min'),
  };
}

/** The shortest text that is stored as the same limit again, so that saving an untouched field changes nothing. */
export function limitAsTyped(celsius: number, unit: TempUnit): string {
  const roundings = [0, 1, 2, 3].map((decimals) => roundTo(fromCelsius(celsius, unit), decimals));
  return String(roundings.find((value) => toCelsius(value, unit) === celsius) ?? roundings.at(-1));
}

// Stands in for a place that is not chosen yet, so that the check reports its label and goes on to the other fields.
const UNCHOSEN: Place = { lat: 0, lng: 0, label: '' };
const METRES: Record<string, number> = { '': 1, m: 1, km: 1_000 };
const MINUTES: Record<string, number> = { '': 1, m: 1, min: 1, minute: 1, h: 60, hr: 60, hour: 60 };

export function checkDraft(
  draft: ShipmentDraft,
  unit: TempUnit,
): { checked: CheckedShipment | null; errors: DraftErrors } {
  const { shipment, errors } = checkPlan(draft, unit);
  const serial = serialFromLabel(draft.serial);
  if (!serial) errors.serial = draft.serial.trim() ? SERIAL_RULE : 'Enter or scan a serial';
  if (Number.isNaN(draft.started_at)) errors.started_at = 'Enter a whole date and time';
  return {
    checked: serial && shipment && !errors.started_at ? { serial, shipment, started_at: draft.started_at } : null,
    errors,
  };
}

export function checkPlan(
  draft: ShipmentDraft,
  unit: TempUnit,
): { shipment: ShipmentPlan | undefined; errors: DraftErrors } {
  const errors: DraftErrors = {};
  const number = (field: TypedField, value: number | null, example: string): number => {
    if (value === null) errors[field] = `Enter a number, such as ${example}`;
    return value ?? NaN;
  };
  const amount = (
    field: keyof typeof SHIPMENT_DEFAULTS & TypedField,
    units: Record<string, number>,
    example: string,
  ): number | null =>
    draft[field].trim() === '' ? SHIPMENT_DEFAULTS[field] : number(field, parseAmount(draft[field], units), example);

  const { data: shipment, error } = shipmentPlanSchema.safeParse({
    name: draft.name,
    temp_min: number('temp_min', parseLimit(draft.temp_min, unit), '2 or −25'),
    temp_max: number('temp_max', parseLimit(draft.temp_max, unit), '8 or −15'),
    ...placeFields(draft.origin ?? UNCHOSEN, draft.no_destination ? null : (draft.destination ?? UNCHOSEN)),
    geofence_m: amount('geofence_m', METRES, '1,000'),
    origin_country: draft.origin_country,
    dest_country: draft.no_destination ? null : draft.dest_country,
    reference: draft.reference.trim() || null,
    allowance_min: amount('allowance_min', MINUTES, '120'),
    alert_delay_min: amount('alert_delay_min', MINUTES, '30'),
    offline_limit_min: amount('offline_limit_min', MINUTES, '60'),
  });
  for (const { path, message } of error?.issues ?? []) errors[draftFieldOf(String(path[0]))] ??= message;
  return { shipment, errors };
}

function draftFieldOf(planField: string): keyof ShipmentDraft {
  if (/^origin_l/.test(planField)) return 'origin';
  return /^dest_l/.test(planField) ? 'destination' : (planField as keyof ShipmentDraft);
}

/** A unit that is typed with the number wins over the user's usual one. */
function parseLimit(typed: string, usualUnit: TempUnit): number | null {
  const [, digits = '', unit] = /^([^°CF]*)°? ?([CF])?$/.exec(plainDigits(typed.replace('º', '°')).toUpperCase()) ?? [];
  const value = parseDecimal(digits);
  return value === null ? null : toCelsius(value, (unit as TempUnit | undefined) ?? usualUnit);
}

function parseAmount(typed: string, units: Record<string, number>): number | null {
  const [, digits = '', unit = ''] = /^([^a-z]*)([a-z]{0,6}?)s?$/.exec(plainDigits(typed).toLowerCase()) ?? [];
  const size = /\d ?s$/i.test(typed.trim()) ? undefined : units[unit];
  const value = size === 1 ? parseCount(digits) : parseDecimal(digits);
  return size === undefined || value === null ? null : roundTo(value * size, 6);
}
