import * as logger from 'firebase-functions/logger';
import pTimeout from 'p-timeout';
import type { UserProfile } from '../../../src/domain/accounts/profile';
import type { Alert } from '../../../src/domain/alerts/alert';
import { announce } from '../../../src/domain/alerts/wording';
import { SECOND } from '../../../src/domain/units/time';
import type { Services } from '../services';
import type { Delivery, Progress } from '../store/deliveries';
import { queryOf, readAll } from '../store/documents';

const SEND_TIMEOUT = 8 * SECOND;

/** One push for each user who still needs one. */
export async function pushAlerts(
  { db, pushSender }: Services,
  delivery: Delivery,
  alerts: readonly Alert[],
): Promise<Progress> {
  const progress = { done: [...delivery.pushed_to], finished: true };
  if (!pushSender) return progress;

  const pushTo = async (user: UserProfile): Promise<void> => {
    const message = announce(alerts, user);
    if (!message || !user.push_enabled || !user.push_token || progress.done.includes(user.id)) return;
    const { title, body, target } = message;
    try {
      await pTimeout(pushSender.send(user.push_token, title, body, target), { milliseconds: SEND_TIMEOUT });
      progress.done.push(user.id);
    } catch (error) {
      // A sender's message may quote the token, so only the kind of error is logged.
      logger.warn('A push was not sent', {
        uid: user.id,
        alert_id: target.alert_id,
        kind: error instanceof Error ? error.name : 'unknown',
      });
      progress.finished = false;
    }
  };
  await Promise.all((await readAll<UserProfile>(queryOf(db, 'usersOfOrg', delivery.org_id))).map(pushTo));
  return progress;
}
