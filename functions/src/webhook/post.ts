import { Webhook as Signer } from 'standardwebhooks';
import type { WebhookResult } from '../../../src/domain/rollout/webhook';
import type { Services } from '../services';
import { atomically, writeIfUnchanged } from '../store/atomically';
import { documentRef } from '../store/documents';

/** A document of `webhooks`, whose id is its organisation's. */
export interface Webhook {
  org_id: string;
  url: string;
  secret: string;
  last_result: WebhookResult | null;
}

/** Posts one message, signed as the Standard Webhooks specification says. */
export async function postSigned(
  { webhookTransport, now }: Services,
  webhook: Webhook,
  message: { id: string },
): Promise<WebhookResult> {
  const at = now();
  const body = JSON.stringify(message);
  const headers = {
    'content-type': 'application/json',
    'user-agent': 'Coldwake',
    'webhook-id': message.id,
    'webhook-timestamp': String(Math.floor(at / 1_000)),
    'webhook-signature': new Signer(webhook.secret).sign(message.id, new Date(at), body),
  };
  try {
    const status = await webhookTransport.post(webhook.url, headers, body);
    const redirected = status >= 300 && status < 400 ? ', a redirect, which is not followed' : '';
    return { at, delivered: status >= 200 && status < 300, detail: `The receiver answered ${status}${redirected}` };
  } catch (error) {
    return { at, delivered: false, detail: describeFailure(error as NodeJS.ErrnoException) };
  }
}

function describeFailure({ code, message }: NodeJS.ErrnoException): string {
  if (message.includes('is not allowed')) return 'The address is private, so nothing was sent to it';
  if (code === 'ABORT_ERR') return 'The receiver did not answer in time';
  if (code === 'ENOTFOUND') return 'The address does not exist';
  return /certificate/i.test(message)
    ? 'The receiver’s certificate is not trusted'
    : 'The receiver could not be reached';
}

/** Keeps the result for admins to see, unless the webhook has been replaced meanwhile. */
export function recordResult({ db }: Services, webhook: Webhook, result: WebhookResult): Promise<void> {
  return atomically(db, async (batch) => {
    const snapshot = await documentRef(db, 'webhooks', webhook.org_id).get();
    const stored = snapshot.data() as Webhook | undefined;
    const isNewest = result.at >= (stored?.last_result?.at ?? 0);
    if (stored?.secret === webhook.secret && isNewest) writeIfUnchanged(batch, snapshot, { last_result: result });
  });
}
