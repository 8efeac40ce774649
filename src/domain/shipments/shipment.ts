import { pickBy } from 'es-toolkit/object/pickBy';
import * as z from 'zod/mini';
import type { Place } from '../geography/position';
import { lineOfText } from '../text/schemas';
import type { Millis } from '../units/time';

export const SHIPMENT_DEFAULTS = {
  geofence_m: 1_000,
  origin_country: null,
  dest_country: null,
  reference: null,
  allowance_min: null,
  alert_delay_min: 0,
  offline_limit_min: 60,
} as const;

function between(min: number, max: number, message: string): z.ZodMiniNumber<number> {
  return z.number(message).check(z.gte(min, message), z.lte(max, message));
}

function wholeBetween(min: number, max: number, subject: string, unit: string): z.ZodMiniNumber<number> {
  const message = `${subject} must be a whole number from ${min} to ${max.toLocaleString('en')} ${unit}`;
  return between(min, max, message).check(z.refine(Number.isInteger, message));
}

const limit = between(-80, 80, 'Temperatures must be between −80 and 80 °C (−112 and 176 °F)');
const latitude = between(-90, 90, 'Latitude must be between −90 and 90');
const longitude = between(-180, 180, 'Longitude must be between −180 and 180');
const country = z.nullable(z.string().check(z.regex(/^[A-Z]{2}$/, 'Pick a country from the list')));

/** The one shipment check, run by the form and again by the server. */
export const shipmentPlanSchema = z
  .object({
    name: lineOfText(80, 'Enter a name'),
    temp_min: limit,
    temp_max: limit,
    origin_lat: latitude,
    origin_lng: longitude,
    origin_label: lineOfText(120, 'Choose an origin'),
    no_destination: z.boolean(),
    dest_lat: z.nullable(latitude),
    dest_lng: z.nullable(longitude),
    dest_label: z.nullable(lineOfText(120, 'Choose a destination')),
    geofence_m: wholeBetween(100, 50_000, 'The radius', 'metres'),
    origin_country: country,
    dest_country: country,
    reference: z.nullable(lineOfText(60, 'Enter a reference')),
    allowance_min: z.nullable(wholeBetween(1, 100_000, 'The allowance', 'minutes')),
    alert_delay_min: wholeBetween(0, 1_440, 'The alert delay', 'minutes'),
    offline_limit_min: wholeBetween(10, 86_400, 'The offline limit', 'minutes'),
  })
  .check(
    z.refine((plan) => plan.temp_min < plan.temp_max, {
      path: ['temp_min'],
      error: 'The minimum must be lower than the maximum',
    }),
    z.refine((plan) => plan.no_destination || ![plan.dest_lat, plan.dest_lng, plan.dest_label].includes(null), {
      path: ['dest_label'],
      error: 'Choose a destination, or turn on “No destination required”',
    }),
    z.overwrite((plan) => (plan.no_destination ? { ...plan, dest_lat: null, dest_lng: null, dest_label: null } : plan)),
  );

/** Everything that an operator says about a load. */
export type ShipmentPlan = z.infer<typeof shipmentPlanSchema>;

export interface Shipment extends ShipmentPlan {
  id: string;
  org_id: string;
  tracker_id: string;
  created_by: string;
  created_at: Millis;
  deleted: boolean;
}

export function originOf(plan: ShipmentPlan): Place {
  return { lat: plan.origin_lat, lng: plan.origin_lng, label: plan.origin_label };
}

export function destinationOf({ dest_lat: lat, dest_lng: lng, dest_label: label }: ShipmentPlan): Place | null {
  return lat === null || lng === null || label === null ? null : { lat, lng, label };
}

/** Three-way merge: applies the fields in which `edited` differs from `original` to `current`. */
export function mergePlanEdits({
  original,
  edited,
  current,
}: Record<'original' | 'edited' | 'current', ShipmentPlan>): ShipmentPlan {
  return { ...current, ...pickBy(edited, (value, field) => value !== original[field]) };
}

export const LIMITS_ARE_FIXED = 'Limits can be edited only while the trip is open';

/** What decides the verdict. */
export type Limits = Pick<ShipmentPlan, 'temp_min' | 'temp_max' | 'allowance_min'>;

export function hasSameLimits(a: Limits, b: Limits): boolean {
  return a.temp_min === b.temp_min && a.temp_max === b.temp_max && a.allowance_min === b.allowance_min;
}

type PlaceFields = Pick<ShipmentPlan, `${'origin' | 'dest'}_${keyof Place}` | 'no_destination'>;

export function placeFields(origin: Place, destination: Place | null): PlaceFields {
  return {
    origin_lat: origin.lat,
    origin_lng: origin.lng,
    origin_label: origin.label,
    no_destination: destination === null,
    dest_lat: destination?.lat ?? null,
    dest_lng: destination?.lng ?? null,
    dest_label: destination?.label ?? null,
  };
}
