import * as z from 'zod/mini';
import type { Millis } from '../units/time';

const ADDRESS_RULE = 'Enter an address that starts with https://';

export const webhookSettingsSchema = z.object({
  url: z.url({ protocol: /^https$/, error: ADDRESS_RULE }).check(z.maxLength(2_000, 'Use at most 2,000 characters')),
});

export interface WebhookResult {
  at: Millis;
  delivered: boolean;
  detail: string;
}

/** What admins are shown. A chat webhook's path is a password, so it is never sent back. */
export interface WebhookStatus {
  host: string;
  last_result: WebhookResult | null;
}
