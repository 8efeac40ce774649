import { getFirestore } from 'firebase-admin/firestore';
import type { PushSender } from '../../functions/src/push/pushSender';

/** Writes each push to `pushOutbox`, where the dev app and the tests read it. */
export const outboxPushSender: PushSender = {
  async send(token, title, body, target) {
    await getFirestore()
      .collection('pushOutbox')
      .add({ token, title, body, target: target ?? null, sent_at: Date.now() });
    console.log(`Push to ${token}: ${title}. ${body}`);
  },
};
