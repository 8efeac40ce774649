import { Webhook } from 'standardwebhooks';
import { expect, test } from 'vitest';
import { sweep } from '../../functions/src/sweep/sweep';
import { getWebhook, setWebhook, testWebhook } from '../../functions/src/webhook/settings';
import { call } from '../../src/data/services/calls';
import { minutesAgo } from '../support/organisation';
import { startReceiver } from './support/receiver';
import { newOrg, signInAs, withoutTriggers } from './support/stack';

async function hooked() {
  const receiver = await startReceiver();
  const world = await withoutTriggers({ webhookTransport: receiver.transport });
  const { secret } = await setWebhook(world.direct, { url: receiver.url }, world.org.admin);
  return {
    ...world,
    receiver,
    secret,
    lastResult: async () => (await getWebhook(world.direct, null, world.org.admin)).last_result,
  };
}

test('an alert is posted as signed JSON, with a text in which a name cannot become a mention', async () => {
  const { org, store, direct, receiver, secret } = await hooked();
  const load = await org.ship({ name: '<!channel> Ärzte & Söhne' });
  await store(load, [{ temp_c: 9.5 }]);
  expect(receiver.connections).toBe(0);
  await sweep(direct);
  const [{ body, headers }] = receiver.requests;
  expect(new Webhook(secret).verify(body, headers)).toMatchObject({
    id: (await load.alerts())[0].id,
    type: 'temp_high',
    shipment: { name: '<!channel> Ärzte & Söhne' },
    text: expect.stringContaining(
      `Too warm: ‹!channel› Ärzte & Söhne (${load.serial}). 9.5 °C, above the 8.0 °C limit`,
    ),
  });
});

test('a receiver that is down and comes back gets every alert, each with a stable id', async () => {
  const { org, store, at, receiver, lastResult } = await hooked();
  const sweepIn = (minutes) => sweep(at(minutesAgo(-minutes)));
  const idsReceived = () => receiver.requests.splice(0).map(({ headers }) => headers['webhook-id']);
  const load = await org.ship();
  await receiver.goDown();
  await store(
    load,
    [9, 1].map((temp_c, index) => ({ temp_c, recorded_at: load.at(index) })),
  );
  await sweepIn(5);
  expect(await lastResult()).toMatchObject({ delivered: false, detail: 'The receiver could not be reached' });

  await store(load, [{ light_open: true }]);
  receiver.status = 503;
  await receiver.comeBack();
  await sweepIn(10);
  const refused = idsReceived();
  receiver.status = 200;
  await sweepIn(15);
  await sweepIn(20);

  const taken = idsReceived();
  expect(taken.sort()).toEqual((await load.alerts()).map(({ id }) => id).sort());
  expect([taken.length, refused.length, refused.every((id) => taken.includes(id))]).toEqual([3, 4, true]);
  expect([(await lastResult()).delivered, await org.stored('deliveries')]).toEqual([true, []]);
});

test('a redirect is not followed', async () => {
  const { direct, org, receiver } = await hooked();
  receiver.status = 307;
  expect((await testWebhook(direct, null, org.admin)).last_result).toMatchObject({
    delivered: false,
    detail: expect.stringContaining('redirect'),
  });
  expect(receiver.requests.map(({ path }) => path)).toEqual(['/secret-path']);
});

test.each(['127.0.0.1', 'localhost'])('the production transport does not connect to %s', async (host) => {
  const receiver = await startReceiver();
  const admin = await signInAs((await newOrg()).admin);
  await expect(call(admin, 'setWebhook', { url: receiver.url.replace('https', 'http') })).rejects.toThrow('https://');
  await call(admin, 'setWebhook', { url: ` ${receiver.url.replace('127.0.0.1', host)} ` });
  await call(admin, 'testWebhook', null);
  const status = await call(admin, 'getWebhook', null);
  expect([status.last_result.detail, receiver.connections]).toEqual([
    'The address is private, so nothing was sent to it',
    0,
  ]);
  expect(JSON.stringify(status)).not.toContain('secret-path');
});
