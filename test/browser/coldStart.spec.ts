import { expect } from '@playwright/test';
import { cachedKeys, test } from './support/fixtures';

test('the user stays signed in when the push token is written before the first profile snapshot', async ({
  app,
  org,
  page,
}) => {
  const getPushToken = async () => (await org.profile('operator')).push_token;
  await org.ship();
  await app.signIn(org.operator.user_id);
  await expect.poll(getPushToken).toMatch(/^outbox-/);
  await expect.poll(() => cachedKeys(page)).toContain('profile');
  await org.giveToken('operator');

  // The server queues the snapshot when it is requested; delaying this stream lets the write be acknowledged first.
  await page.route(/Listen\/channel.*RID=rpc/, (route) => setTimeout(() => route.continue(), 2_000));
  await page.reload();

  await expect.poll(getPushToken).toMatch(/^outbox-/);
  await expect(app.text('Test Freight')).toBeVisible();
});
