import { setTimeout as pause } from 'node:timers/promises';
import type { Alert } from '../../../src/domain/alerts/alert';
import { describeAlert, headlineOf } from '../../../src/domain/alerts/wording';
import type { WebhookResult } from '../../../src/domain/rollout/webhook';
import { MINUTE, SECOND } from '../../../src/domain/units/time';
import type { Services } from '../services';
import type { Delivery, Progress } from '../store/deliveries';
import { readDocument } from '../store/documents';
import { postSigned, recordResult, type Webhook } from './post';

// Shorter than the delivery's lease, so that progress is saved before anyone else takes over.
const TIME_PER_TURN = MINUTE;
const CHAT_MARKUP: Record<string, string> = { '<': '‹', '>': '›', '@': '＠', '[': '(', ']': ')' };

/** Posts alerts oldest first, and stops at the first that the receiver does not take on a second try. */
export async function postAlerts(services: Services, delivery: Delivery, alerts: readonly Alert[]): Promise<Progress> {
  const done = [...delivery.posted];
  const webhook = await readDocument<Webhook>(services.db, 'webhooks', delivery.org_id);
  if (!webhook) return { done, finished: true };

  const deadline = services.now() + TIME_PER_TURN;
  let result: WebhookResult | undefined;
  for (const message of alerts.filter(({ id }) => !done.includes(id)).map(messageOf)) {
    result = await postSigned(services, webhook, message);
    if (!result.delivered) {
      await pause(SECOND);
      result = await postSigned(services, webhook, message);
    }
    if (result.delivered) done.push(message.id);
    if (!result.delivered || services.now() > deadline) break;
  }
  if (result) await recordResult(services, webhook, result);
  return { done, finished: done.length === alerts.length };
}

function messageOf(alert: Alert): { id: string } & Record<string, unknown> {
  const raised_at = new Date(alert.raised_at).toISOString();
  const text = `${headlineOf(alert)} (${alert.tracker_id}). ${describeAlert(alert, 'C')}. ${raised_at.slice(0, 16).replace('T', ' ')} UTC`;
  return {
    id: alert.id,
    type: alert.type,
    // Chat channels read links and mentions out of `text`; a shipment's name must not become one.
    text: text.replace(/[<>@[\]]/g, (mark) => CHAT_MARKUP[mark] ?? mark),
    value: alert.value,
    raised_at,
    serial: alert.tracker_id,
    trip_id: alert.trip_id,
    shipment: { name: alert.shipment_name, temp_min: alert.temp_min, temp_max: alert.temp_max },
  };
}
