import * as z from 'zod/mini';
import { invitationSchema, newPasswordSchema, signInSchema } from './accounts/credentials';
import { ROLES } from './accounts/roles';
import { documentIdSchema } from './changes/action';
import { ingestKeySettingsSchema, type IngestKey } from './rollout/ingestKey';
import { MAX_SERIALS_AT_ONCE, type Registration } from './rollout/serialList';
import { webhookSettingsSchema, type WebhookStatus } from './rollout/webhook';
import type { GuestView } from './trackers/guestView';
import { serialSchema } from './trackers/serial';

const nothing = z.unknown();
const user = z.object({ uid: documentIdSchema });
const serials = z.pipe(
  z
    .array(z.unknown())
    .check(
      z.minLength(1, 'Enter a serial'),
      z.maxLength(MAX_SERIALS_AT_ONCE, 'Register at most 1,000 serials at once'),
    ),
  z.array(serialSchema),
);

/** What each callable function takes. */
export const CALL_INPUTS = {
  recordLoginFailure: signInSchema,
  clearLoginFailures: nothing,
  changePassword: z.object({ password: newPasswordSchema }),
  guestLookup: z.object({ serial: serialSchema, device_id: documentIdSchema }),
  inviteUser: invitationSchema,
  setRole: z.extend(user, { role: z.enum(ROLES, 'Choose a role') }),
  removeUser: user,
  resetPassword: user,
  registerTrackers: z.object({ serials }),
  retireTracker: z.object({ serial: serialSchema }),
  listIngestKeys: nothing,
  createIngestKey: ingestKeySettingsSchema,
  revokeIngestKey: z.object({ id: documentIdSchema }),
  getWebhook: nothing,
  setWebhook: webhookSettingsSchema,
  removeWebhook: nothing,
  testWebhook: nothing,
};

export interface OneTimePassword {
  uid: string;
  user_id: string;
  password: string;
}

/** What each callable function answers. */
export interface CallOutputs {
  recordLoginFailure: { auth_password: string };
  clearLoginFailures: void;
  changePassword: void;
  guestLookup: GuestView;
  inviteUser: OneTimePassword;
  setRole: void;
  removeUser: void;
  resetPassword: OneTimePassword;
  registerTrackers: { serial: string; result: Registration }[];
  retireTracker: void;
  listIngestKeys: IngestKey[];
  createIngestKey: { key: string };
  revokeIngestKey: void;
  getWebhook: WebhookStatus | null;
  setWebhook: { secret: string };
  removeWebhook: void;
  testWebhook: WebhookStatus;
}

export type CallName = keyof CallOutputs;
export type CallInput<Name extends CallName> = z.output<(typeof CALL_INPUTS)[Name]>;

export const FUNCTIONS_REGION = 'us-central1';
