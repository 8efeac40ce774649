import { randomBytes, randomUUID } from 'node:crypto';
import { HttpsError } from 'firebase-functions/https';
import type { WebhookStatus } from '../../../src/domain/rollout/webhook';
import type { Handler } from '../callables';
import { auditEntry } from '../store/audit';
import { documentRef, readDocument } from '../store/documents';
import { postSigned, recordResult, type Webhook } from './post';

function statusOf({ url, last_result }: Webhook): WebhookStatus {
  return { host: new URL(url).host, last_result };
}

export const getWebhook: Handler<'getWebhook'> = async ({ db }, _input, caller) => {
  const webhook = await readDocument<Webhook>(db, 'webhooks', caller.org_id);
  return webhook ? statusOf(webhook) : null;
};

export const setWebhook: Handler<'setWebhook'> = async ({ db }, { url }, caller) => {
  const webhook: Webhook = {
    org_id: caller.org_id,
    url,
    secret: `whsec_${randomBytes(24).toString('base64')}`,
    last_result: null,
  };
  await db
    .batch()
    .set(documentRef(db, 'webhooks', caller.org_id), webhook)
    .create(...auditEntry(db, caller, { kind: 'set_webhook', host: statusOf(webhook).host }))
    .commit();
  return { secret: webhook.secret };
};

export const removeWebhook: Handler<'removeWebhook'> = async ({ db }, _input, caller) => {
  const webhook = await readDocument<Webhook>(db, 'webhooks', caller.org_id);
  if (!webhook) return;
  await db
    .batch()
    .delete(documentRef(db, 'webhooks', caller.org_id))
    .create(...auditEntry(db, caller, { kind: 'remove_webhook', host: statusOf(webhook).host }))
    .commit();
};

export const testWebhook: Handler<'testWebhook'> = async (services, _input, caller) => {
  const webhook = await readDocument<Webhook>(services.db, 'webhooks', caller.org_id);
  if (!webhook) throw new HttpsError('failed-precondition', 'Save an address first');
  const message = { id: randomUUID(), type: 'test', text: 'This is a test from Coldwake. Alerts will arrive here.' };
  const last_result = await postSigned(services, webhook, message);
  await recordResult(services, webhook, last_result);
  return statusOf({ ...webhook, last_result });
};
