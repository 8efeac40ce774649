import type { Auth } from 'firebase-admin/auth';
import type { Firestore } from 'firebase-admin/firestore';
import type { Millis } from '../../src/domain/units/time';
import type { PushSender } from './push/pushSender';
import type { WebhookTransport } from './webhook/transport';

/** What the server's jobs work with. An entry decides each of them. */
export interface Services {
  db: Firestore;
  auth: Auth;
  now: () => Millis;
  passwordSecret: () => string;
  pushSender: PushSender | null;
  webhookTransport: WebhookTransport;
}
