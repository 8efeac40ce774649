import { expect } from '@playwright/test';
import { newSerial } from '../support/organisation';
import { cachedKeys, cutOffServer, fillShipment, swipe, test } from './support/fixtures';

test('offline, a cached detail opens and writes are refused; the app recovers without a restart', async ({
  app,
  org,
  page,
}) => {
  const load = await org.ship();
  await load.postEveryTenMinutes(5, 9);
  await app.signIn(org.operator.user_id);
  await app.row(load.serial).click();
  for (const key of ['recording/', 'alertsOf/']) await expect.poll(() => cachedKeys(page)).toContain(key);
  const reconnect = await cutOffServer(page);
  await page.reload();

  await expect(app.text('Offline – last updated')).toBeVisible();
  await app.tab('Graph');
  await expect(app.find('img', 'Temperature graph')).toBeVisible();
  await app.tab('Alerts');
  await expect(app.find('button', 'Acknowledge')).toBeDisabled();
  await app.tap('Back');
  await swipe(app, load.serial, 'right');
  await app.tap('Close trip');
  await expect(app.text('Connect to change this')).toBeVisible();

  await load.post({ temp_c: 6.6 });
  await reconnect();
  await expect(app.row(load.serial)).toContainText('6.6 °C');
  await expect(app.text('Offline')).toBeHidden();
  expect((await load.trip()).state).toBe('open');
});

test('a save that the network drops is still waited for, and lands once', async ({ app, org, page }) => {
  const [{ serial }] = await org.register([newSerial()]);
  await app.signIn(org.operator.user_id);
  await app.tap('New shipment');
  await fillShipment(app, serial);
  const reconnect = await cutOffServer(page);
  await app.tap('Save shipment');
  await expect(app.text('Still waiting for the server')).toBeVisible();
  await expect(app.find('textbox', 'Name')).toHaveValue('Insulin');
  await reconnect();
  await expect(app.row(serial).filter({ hasText: 'Insulin' })).toBeVisible({ timeout: 90_000 });
  expect(await org.stored('trips')).toHaveLength(1);
});

for (const [damage, ruin] of [
  ['cut short', (text) => text.slice(0, 60)],
  ['of another shape', (text) => text.replace(/"value":.*/, '"value":{"trackers":[{}]}}')],
]) {
  test(`a cache that is ${damage} counts as missing, never as "No trackers yet"`, async ({ app, org, page }) => {
    const load = await org.ship();
    await app.signIn(org.viewer.user_id);
    await expect.poll(() => cachedKeys(page)).toContain('trackers');
    await page.goto('/metadata.json');
    const [key, text] = await page.evaluate(() =>
      Object.entries(localStorage).find(([name]) => name.endsWith('/trackers')),
    );
    await page.evaluate((entry) => localStorage.setItem(...entry), [key, ruin(text)]);
    const reconnect = await cutOffServer(page);
    await page.goto('/');
    await expect(app.text('Connect to see this')).toBeVisible();
    await reconnect();
    await app.tap('Refresh');
    await expect(app.row(load.serial)).toBeVisible();
  });
}
