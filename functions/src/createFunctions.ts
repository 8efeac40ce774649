import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { onDocumentCreated, onDocumentUpdated } from 'firebase-functions/firestore';
import { onRequest } from 'firebase-functions/https';
import { setGlobalOptions } from 'firebase-functions/options';
import { defineSecret } from 'firebase-functions/params';
import { onSchedule } from 'firebase-functions/scheduler';
import { FUNCTIONS_REGION } from '../../src/domain/calls';
import { clearLoginFailures, recordLoginFailure } from './accounts/lockout';
import { changePassword, resetPassword } from './accounts/passwords';
import { inviteUser, removeUser, setRole } from './accounts/users';
import { callablesWith } from './callables';
import { settleChange } from './changes/settleChange';
import { deliver } from './delivery/deliver';
import { guestLookup } from './guests/guestLookup';
import { handleIngest } from './ingest/handleIngest';
import { claimPushToken } from './push/claimPushToken';
import { createIngestKey, listIngestKeys, revokeIngestKey } from './rollout/ingestKeys';
import { registerTrackers, retireTracker } from './rollout/trackers';
import type { Services } from './services';
import { sweep } from './sweep/sweep';
import { getWebhook, removeWebhook, setWebhook, testWebhook } from './webhook/settings';

/** Every deployed function, by name, built from what an entry hands in. */
export function createFunctions(handedIn: Pick<Services, 'pushSender' | 'webhookTransport'>): Record<string, unknown> {
  setGlobalOptions({ region: FUNCTIONS_REGION, maxInstances: 10 });
  const app = initializeApp();
  const secret = defineSecret('PASSWORD_SECRET');
  const withSecret = { secrets: [secret] };
  const services: Services = {
    ...handedIn,
    db: getFirestore(app),
    auth: getAuth(app),
    now: Date.now,
    passwordSecret: () => secret.value(),
  };
  const { forAnyone, forRole } = callablesWith(services);

  return {
    ingestReading: onRequest({ invoker: 'public', memory: '512MiB', maxInstances: 50 }, (request, response) =>
      handleIngest(services, request, response),
    ),
    offlineSweep: onSchedule({ schedule: 'every 5 minutes', memory: '512MiB', timeoutSeconds: 280 }, () =>
      sweep(services),
    ),
    applyChange: onDocumentCreated({ document: 'changes/{id}', memory: '512MiB', retry: true }, ({ params }) =>
      settleChange(services, params.id),
    ),
    deliverAlerts: onDocumentCreated({ document: 'deliveries/{id}', timeoutSeconds: 120 }, ({ params }) =>
      deliver(services, params.id),
    ),
    claimPushToken: onDocumentUpdated({ document: 'users/{uid}', retry: true }, async ({ data, params }) => {
      if (data?.after.get('push_token') !== data?.before.get('push_token')) await claimPushToken(services, params.uid);
    }),

    ...forAnyone('guestLookup', guestLookup),
    ...forAnyone('recordLoginFailure', recordLoginFailure, withSecret),
    ...forRole('newcomer', 'clearLoginFailures', clearLoginFailures),
    ...forRole('newcomer', 'changePassword', changePassword, withSecret),
    ...forRole('admin', 'inviteUser', inviteUser, withSecret),
    ...forRole('admin', 'resetPassword', resetPassword, withSecret),
    ...forRole('admin', 'setRole', setRole),
    ...forRole('admin', 'removeUser', removeUser),
    ...forRole('admin', 'registerTrackers', registerTrackers),
    ...forRole('admin', 'retireTracker', retireTracker),
    ...forRole('admin', 'listIngestKeys', listIngestKeys),
    ...forRole('admin', 'createIngestKey', createIngestKey),
    ...forRole('admin', 'revokeIngestKey', revokeIngestKey),
    ...forRole('admin', 'getWebhook', getWebhook),
    ...forRole('admin', 'setWebhook', setWebhook),
    ...forRole('admin', 'removeWebhook', removeWebhook),
    ...forRole('admin', 'testWebhook', testWebhook),
  };
}
