import { expect } from '@playwright/test';
import { sendReadings } from '../../dev/stack/http';
import { newSerial } from '../support/organisation';
import { BERLIN, northOf, ROTTERDAM } from '../support/places';
import { cachedKeys, cutOffServer, fillShipment, swipe, test } from './support/fixtures';
import { stack } from './support/stack';

async function lookUp(app, serial) {
  await app.page.goto('/');
  await app.tap('Track a shipment');
  await app.fill({ 'Serial number': serial });
  await app.tap('Find tracker');
}

test('1. Guest lookup by typing', async ({ app, org }) => {
  const load = await org.ship({}, { serial: 'ABC12345' });
  await load.postEveryTenMinutes(4);
  await load.post({ temp_c: 5.3, ...northOf(ROTTERDAM, 0) });
  await lookUp(app, ' abc-12345 ');
  await expect(app.text('5.3 °C')).toBeVisible();
  await expect(app.text(/^Open$/)).toBeVisible();
  await expect(app.find('img', 'Latest position')).toBeInViewport();
});

test('2. Unknown serial', async ({ app }) => {
  await lookUp(app, 'ZZZ00000');
  await expect(app.text(/^No tracker found$/)).toBeVisible();
});

test('3. Scanner without camera', async ({ app, page }) => {
  await page.goto('/track');
  await app.tap('Scan barcode');
  await expect(app.text('Camera access is off; type the serial instead')).toBeVisible();
  await app.fill({ 'Serial number': 'ZZZ00000' });
  await page.keyboard.press('Enter');
  await expect(app.text('No tracker found')).toBeVisible();
});

test('4. Invalid temperature range', async ({ app, org }) => {
  const [{ serial }] = await org.register([newSerial()]);
  await app.signIn(org.operator.user_id);
  await app.tap('New shipment');
  await fillShipment(app, serial);
  await app.fill({ 'Minimum (°C)': '8', 'Maximum (°C)': '2' });
  await app.tap('Save shipment');
  await expect(app.text('The minimum must be lower than the maximum')).toBeInViewport();
  expect(await org.stored('trips')).toEqual([]);
});

test('5. No destination', async ({ app, org }) => {
  const [{ serial }] = await org.register([newSerial()]);
  await app.signIn(org.operator.user_id);
  await app.tap('New shipment');
  await fillShipment(app, serial);
  await expect(app.find('button', /^Destination/)).toBeHidden();
  await app.tap('Save shipment');
  await expect(app.row(serial)).toContainText('Insulin');
  for (const place of [ROTTERDAM, BERLIN])
    await sendReadings(stack, org.key, serial, [{ temp_c: 5, ...northOf(place, 0) }]);
  expect(await org.stored('trips')).toMatchObject([
    { state: 'open', arrived_at: null, shipment: { no_destination: true } },
  ]);
  expect(await org.stored('alerts')).toMatchObject([{ type: 'left_origin' }]);
});

test('6. High temperature alert', async ({ app, org }) => {
  const load = await org.ship();
  await app.signIn(org.viewer.user_id);
  await app.tab('Alerts');
  await expect(app.text('No alerts yet')).toBeVisible();
  await expect.poll(async () => (await org.profile('viewer')).push_token).not.toBeNull();
  await load.post({ temp_c: 9.5 });
  await expect(app.text(/^9\.5 °C, above the 8\.0 °C limit$/)).toBeVisible({ timeout: 10_000 });
  await app.tap(/^Too warm: Vaccines/);
  await expect(app.find('heading', load.serial)).toBeVisible();
  const { push_token } = await org.profile('viewer');
  await expect.poll(() => org.pushesTo(push_token)).toMatchObject([{ title: 'Too warm: Vaccines' }]);
});

test('7. Suspended alerts', async ({ app, org }) => {
  const load = await org.ship();
  await load.post({ temp_c: 5 });
  await app.signIn(org.operator.user_id);
  await swipe(app, load.serial, 'left');
  await app.tap('Suspend alerts');
  await expect(app.row(load.serial).getByRole('img', { name: 'Alerts suspended' })).toBeVisible();
  expect(await load.post({ temp_c: 9.5 })).toMatchObject({ stored: 1, alerts: [] });
  await expect(app.row(load.serial)).toContainText('9.5 °C');
  expect(await load.alerts()).toEqual([]);
});

test('8. Close and reopen', async ({ app, org }) => {
  const load = await org.ship();
  await load.post({ temp_c: 5 });
  await app.signIn(org.operator.user_id);
  for (const [action, done, shown, state] of [
    ['Close trip', 'Trip closed', 'Closed', 'closed'],
    ['Reopen trip', 'Trip reopened', 'In range', 'open'],
  ]) {
    await swipe(app, load.serial, 'right');
    await app.tap(action);
    await expect(app.text(done)).toBeVisible();
    await expect(app.row(load.serial)).toContainText(shown);
    expect((await load.trip()).state).toBe(state);
  }
});

test('9. Relaunch and history', async ({ app, org, page }) => {
  const load = await org.ship();
  await load.act('close_trip');
  await app.signIn(org.operator.user_id);
  await swipe(app, load.serial, 'left');
  await app.tap('Relaunch');
  await page.getByRole('dialog').getByRole('button', { name: 'Relaunch' }).click();
  await expect(app.row(load.serial)).toContainText('Idle');
  await expect(app.find('img', /trips?$/)).toBeHidden();
  await app.tap('New shipment');
  await fillShipment(app, load.serial);
  await app.tap('Save shipment');
  await app.row(load.serial).getByRole('img', { name: '2 trips' }).click();
  await app.tab('Trips');
  await expect(page.getByRole('button', { name: /(Open|Closed) trip/ })).toHaveCount(2);
  await app.tap(/Closed trip/);
  await expect(page).toHaveURL(new RegExp(load.trip_id));
  await app.tab('Graph');
  await expect(app.text('Waiting for first reading')).toBeVisible();
});

test('10. Viewer restrictions', async ({ app, org }) => {
  const load = await org.ship();
  await app.signIn(org.viewer.user_id);
  for (const direction of ['left', 'right']) {
    await swipe(app, load.serial, direction);
    await expect(app.row(load.serial)).toBeInViewport({ ratio: 1 });
    await expect(app.find('button', /Relaunch|Suspend alerts|Close trip/)).toBeHidden();
  }
  await expect(app.find('button', 'New shipment')).toBeHidden();
});

test('11. Offline cache', async ({ app, org, page }) => {
  const load = await org.ship();
  await load.post({ temp_c: 5.3 });
  await app.signIn(org.operator.user_id);
  await expect.poll(() => cachedKeys(page)).toContain('trackers');
  await cutOffServer(page);
  await page.reload();
  await expect(app.row(load.serial)).toContainText('5.3 °C');
  await expect(app.text(/^Offline – last updated \d\d:\d\d/)).toBeVisible();
  await expect(app.row(load.serial)).toBeVisible();
  await expect(app.text('No trackers yet')).toBeHidden();
});

test('12. Report figures', async ({ app, org }) => {
  const load = await org.ship();
  await load.postEveryTenMinutes(5, 9, 9);
  await app.signIn(org.viewer.user_id);
  await app.tab('Reports');
  await app.tap(/^Vaccines.*Open trip/);
  await expect(app.find('group', 'Out of range: 20 min')).toContainText('20 min');
  await expect(app.find('group', 'Maximum: 9.0 °C')).toContainText('9.0 °C');
});
