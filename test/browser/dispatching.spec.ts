import { expect } from '@playwright/test';
import pMap from 'p-map';
import { BERLIN, northOf, ROTTERDAM } from '../support/places';
import { services, test } from './support/fixtures';

const topOf = async (locator) => (await locator.boundingBox()).y;

test('of 300 active trackers, the one that warms is first without scrolling', async ({ app, org, page }) => {
  const loads = await pMap(Array(300).keys(), (index) => org.ship({ name: `Load ${index + 100}` }), { concurrency: 8 });
  const last = loads.at(-1);
  await app.signIn(org.viewer.user_id);
  await expect(app.find('checkbox', 'Active 300')).toBeVisible();
  await expect(app.row(loads[0].serial)).toBeInViewport();
  await expect(app.row(last.serial)).toBeHidden();
  await last.post({ temp_c: 9.5 });
  await expect(app.row(last.serial)).toBeInViewport({ ratio: 1 });
  expect(await topOf(app.row(last.serial))).toBeLessThan(await topOf(app.row(loads[0].serial)));

  await app.fill({ 'Search by serial or name': 'LOAD 399' });
  await app.find('checkbox', 'Out of range 1').click();
  await expect(page.getByRole('button', { name: /^Load/ })).toHaveText([/Load 399.*Too warm/]);
});

test('rows keep their places under a finger, and a finger swipes too', async ({ app, org, page, context }) => {
  const [first, second] = [await org.ship({ name: 'A' }), await org.ship({ name: 'B' })];
  await app.signIn(org.operator.user_id);
  const y = (await topOf(app.row(first.serial))) + 30;
  const finger = await context.newCDPSession(page);
  const touch = (type, x) => finger.send('Input.dispatchTouchEvent', { type, touchPoints: x ? [{ x, y }] : [] });
  const secondLeads = async () => (await topOf(app.row(second.serial))) < (await topOf(app.row(first.serial)));

  await touch('touchStart', 100);
  await second.post({ temp_c: 9.5 });
  await expect(app.row(second.serial)).toContainText('Too warm');
  expect(await secondLeads()).toBe(false);
  for (const x of [120, 140, 160, 180, 200, 220]) await touch('touchMove', x);
  await touch('touchEnd');
  await expect(app.find('button', 'Close trip')).toBeVisible();
  expect(await secondLeads()).toBe(false);
  await expect.poll(secondLeads).toBe(true);
});

test('ages move on without new data', async ({ app, org, page }) => {
  const load = await org.ship();
  await load.post({ temp_c: 5 });
  await page.clock.install();
  await app.signIn(org.viewer.user_id);
  await expect(app.row(load.serial)).toContainText('In range');
  await page.clock.fastForward('02:00:00');
  await expect(app.row(load.serial)).toContainText('Silent for 2 h');
});

test('the fleet map clusters pins by their worst status, follows the search, and taps through', async ({
  app,
  org,
}) => {
  const loads = [];
  for (const [name, place, temp_c] of [
    ['Fish', ROTTERDAM, 5],
    ['Milk', ROTTERDAM, 1],
    ['Eggs', BERLIN, 5],
  ]) {
    loads.push(await org.ship({ name }));
    await loads.at(-1).post({ temp_c, ...northOf(place, 5_000) });
  }
  await app.signIn(org.viewer.user_id);
  await app.tap('Show map');
  await expect(app.find('button', 'Eggs: In range')).toBeInViewport();
  await app.tap('2 trackers, at worst: Too cold');
  await app.row(loads[1].serial).click();
  await expect(app.find('heading', loads[1].serial)).toBeVisible();
  await app.tap('Back');
  await app.fill({ 'Search by serial or name': 'fish' });
  await app.tap('Fish: In range');
  await expect(app.find('img', 'Destination: Berlin')).toBeInViewport();
});

test('Tracker Detail shows battery, allowance, estimates and a wrong clock, and its graph reads a value', async ({
  app,
  org,
}) => {
  const load = await org.ship({ allowance_min: 90 });
  await load.post(
    ...[4.6, 5.6, 6.6, 7.6].map((temp_c, step) => ({ recorded_at: load.at(step * 10), temp_c, battery_pct: 64 })),
    { recorded_at: 0, temp_c: 5 },
  );
  await app.signIn(org.viewer.user_id);
  await app.row(load.serial).click();
  for (const text of [
    'Battery 64%',
    '1 h 30 min of allowance left',
    'Estimate: Rising 6.0 °C/h · Reaches 8.0 °C',
    'clock is wrong',
  ])
    await expect(app.text(text)).toBeVisible();
  await app.tab('Graph');
  await app.find('img', 'Temperature graph').click({ position: { x: 130, y: 100 } });
  await expect(app.text(/^5\.6 °C · /)).toBeVisible();
});

test('alerts are filtered, acknowledged with a note or all at once, and open their own trip', async ({
  app,
  org,
  page,
}) => {
  const load = await org.ship({ name: 'Earlier load' });
  await load.postEveryTenMinutes(9, 1, 9);
  await load.post({ light_open: true });
  await load.act('relaunch');
  await app.signIn(org.operator.user_id);
  await app.tab('Alerts, 4 unacknowledged');
  await app.tap('Acknowledge');
  await expect(app.text('3 not yet acknowledged')).toBeVisible();
  await app.find('checkbox', 'Too cold').click();
  await expect(page.getByText('°C limit')).toHaveCount(1);
  await app.tap('Add note');
  await app.fill({ 'Note (optional)': 'Called the driver' });
  await app.tap('Acknowledge');
  await expect(app.text(/^Acknowledged by Dispatch desk, .*\d\d:\d\d: “Called the driver”$/)).toBeVisible();

  for (const chip of ['Too cold', 'Unacknowledged']) await app.find('checkbox', chip).click();
  await app.tap('Acknowledge all');
  await page.getByRole('dialog').getByRole('button', { name: 'Acknowledge all' }).click();
  await app.tap('Show all');
  await app.tap(/^Opened/);
  await expect(app.text('Closed trip')).toBeVisible();
  await expect(page).toHaveURL(new RegExp(load.trip_id));
});

test('older alerts load as the list is scrolled', async ({ app, org, page }) => {
  const load = await org.ship();
  await load.post(
    ...Array.from({ length: 60 }, (_, index) => ({
      recorded_at: load.at(0) + index,
      temp_c: index === 0 ? -7.7 : index % 2 ? 9 : 1,
    })),
  );
  await app.signIn(org.viewer.user_id);
  await app.tab('Alerts');
  await page.mouse.move(200, 400);
  await expect.poll(() => page.mouse.wheel(0, 3_000).then(() => app.text('−7.7 °C').isVisible())).toBe(true);
});

test('a message in the outbox shows in the app, and tapping it opens the trip’s alerts', async ({ app, org }) => {
  const { serial, trip_id } = await org.ship();
  await app.signIn(org.viewer.user_id);
  await expect.poll(async () => (await org.profile('viewer')).push_token).not.toBeNull();
  const { push_token: token } = await org.profile('viewer');
  await services.db.collection('pushOutbox').add({
    token,
    title: 'From the outbox',
    body: '',
    sent_at: Date.now(),
    target: { alert_id: 'any', serial, trip_id },
  });
  await app.tap('From the outbox');
  await expect(app.text('No alerts on this trip')).toBeVisible();
});
