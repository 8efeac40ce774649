import * as z from 'zod/mini';
import { OUTCOMES } from '../reports/decision';
import { VERDICTS } from '../reports/verdict';
import { shipmentPlanSchema } from '../shipments/shipment';
import { paragraph } from '../text/schemas';
import { TRACKER_ACTIONS } from '../trackers/actions';
import { serialSchema } from '../trackers/serial';

export const MAX_ALERTS_PER_CHANGE = 400;
export const MAX_NOTE_LENGTH = 500;

export const documentIdSchema = z.string().check(z.regex(/^[A-Za-z0-9-]{1,64}$/));

const note = z.nullable(paragraph(MAX_NOTE_LENGTH));
const onTrip = { serial: serialSchema, trip_id: documentIdSchema };

/** What an operator can ask for in a change document. */
export const actionSchema = z.discriminatedUnion('kind', [
  z.object({
    kind: z.literal('create_shipment'),
    serial: serialSchema,
    shipment: shipmentPlanSchema,
    started_at: z.nullable(z.int()),
  }),
  z.object({ kind: z.literal('edit_shipment'), ...onTrip, shipment: shipmentPlanSchema }),
  z.object({ kind: z.literal('delete_shipment'), ...onTrip }),
  z.object({ kind: z.enum(TRACKER_ACTIONS), ...onTrip }),
  z.object({
    kind: z.literal('acknowledge'),
    alert_ids: z.array(documentIdSchema).check(z.minLength(1), z.maxLength(MAX_ALERTS_PER_CHANGE)),
    note,
  }),
  z.object({
    kind: z.literal('decide'),
    ...onTrip,
    outcome: z.enum(OUTCOMES),
    reason: note,
    // `verdict`, `reading_count` and `minutes_out_of_range` come from `getDecisionBasis`.
    verdict: z.enum(VERDICTS),
    reading_count: z.int(),
    minutes_out_of_range: z.number(),
  }),
]);

export type Action = z.infer<typeof actionSchema>;
export type ActionOf<Kind extends Action['kind']> = Action & { kind: Kind };
