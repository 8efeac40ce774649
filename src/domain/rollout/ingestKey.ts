import * as z from 'zod/mini';
import { lineOfText } from '../text/schemas';
import { serialSchema } from '../trackers/serial';
import type { Millis } from '../units/time';

export const ingestKeySettingsSchema = z.object({
  name: lineOfText(60, 'Enter a name'),
  /** Limits the key to one tracker. */
  serial: z.nullable(serialSchema),
  /** Where a Things Stack uplink has its temperature in `decoded_payload`, with dots for nesting. */
  temperature_field: z.nullable(lineOfText(80, 'Enter the field’s name')),
});

type IngestKeySettings = z.infer<typeof ingestKeySettingsSchema>;

export interface IngestKey extends IngestKeySettings {
  /** The SHA-256 of the key, which itself is never stored. */
  id: string;
  org_id: string;
  last_characters: string;
  created_at: Millis;
}
