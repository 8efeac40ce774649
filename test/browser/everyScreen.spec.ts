import { AxeBuilder } from '@axe-core/playwright';
import { expect } from '@playwright/test';
import { getDecisionBasis } from '../../src/domain/reports/decision';
import { minutesAgo, newSerial } from '../support/organisation';
import { cutOffServer, test } from './support/fixtures';

const LONGEST_NAME = 'Paediatric hexavalent vaccines for the regional hospital pharmacy, pallets 1 to 4'.slice(0, 80);

async function addLoads(org) {
  const loads = [];
  for (const name of [LONGEST_NAME, 'Fresh salmon']) {
    const load = await org.ship({ name, allowance_min: 120 }, { start: minutesAgo(300) });
    await load.post(
      ...Array.from({ length: 31 }, (_, step) => ({
        recorded_at: load.at(step * 10),
        temp_c: 1.5 + step / 4,
        lat: 51.92 + step / 80,
        lng: 4.48 + step / 6,
        battery_pct: 60,
      })),
    );
    loads.push(load);
  }
  await loads[1].act('close_trip');
  const { assessment } = await loads[1].trip();
  await loads[1].act('decide', { outcome: 'quarantined', reason: 'Warm on arrival', ...getDecisionBasis(assessment) });
  return [...loads, ...(await org.register([newSerial()]))];
}

for (const [appearance, viewport] of [
  ['dark', { width: 320, height: 640 }],
  ['light', { width: 390, height: 844 }],
]) {
  test(`every screen passes axe and fits ${viewport.width} wide, in ${appearance}`, async ({
    app,
    org,
    page,
  }, testInfo) => {
    test.slow();
    await page.setViewportSize(viewport);
    await page.emulateMedia({ reducedMotion: 'reduce' });
    await page.addInitScript((state) => localStorage.setItem('coldwake/preferences', JSON.stringify({ state })), {
      appearance,
      deviceId: org.id,
    });
    let count = 0;
    const check = async (text) => {
      await expect(app.text(text)).toBeVisible();
      await expect(page.getByRole('progressbar')).toHaveCount(0);
      await page.screenshot({
        path: testInfo.outputPath(`${String((count += 1)).padStart(2, '0')}.png`),
        animations: 'disabled',
      });
      const { violations } = await new AxeBuilder({ page }).analyze();
      const serious = violations.filter(({ impact }) => ['serious', 'critical'].includes(impact));
      expect
        .soft(
          serious.map(({ id, nodes }) => `${id}: ${nodes[0].html} ${nodes[0].failureSummary}`),
          `on "${text}"`,
        )
        .toEqual([]);
      expect.soft(await page.evaluate(() => document.documentElement.scrollWidth)).toBe(viewport.width);
    };
    const visit = (path, text) => page.goto(path).then(() => check(text));
    const tap = (button, text) => app.tap(button).then(() => check(text));
    const tab = (name, text) => app.tab(name).then(() => check(text));

    await app.signIn(org.admin.user_id);
    await check('No trackers yet');
    await tab('Alerts', 'No alerts yet');
    await tab('Reports', 'No trips yet');
    await visit('/reports/unknown', 'This does not exist');
    const [warm, closed, idle] = await addLoads(org);

    await visit('/', 'needs attention');
    await tap('Show map', 'without a position');
    await tab('Alerts', 'Add note');
    await tap('Add note', 'Note (optional)');
    await visit(`/trackers/${warm.serial}/map`, /^Near/);
    await tab('Graph', 'Shaded');
    await tab('Alerts', 'above the');
    await tab('Trips', 'Since');
    await tap('Trip actions and information', 'Trip information');
    await tap(/^Relaunch/, 'history is kept');
    await visit(`/trackers/${closed.serial}/map`, /^Near/);
    await visit(`/trackers/${idle.serial}/map`, 'This tracker is idle');
    await tap('Create shipment', 'Free trackers');
    await tap('Save shipment', 'Enter a name');
    await tap(/^Origin/, 'Earlier places');
    await tap('Drop a pin on the map', 'Tap the map');
    await app.tap('Close');
    await tap(/^Country of origin/, 'Albania');
    await visit('/reports', 'Fresh salmon');
    await tap(/^Fresh salmon/, 'Created the shipment');
    await tap('Decide again', 'Record decision');

    await visit('/settings', 'Appearance');
    await tap(/^Notify me/, 'Battery low');
    await visit('/settings/password', 'Current password');
    await visit('/settings/users', 'Dispatch desk');
    await tap(/^Dispatch desk/, 'Reset password');
    await app.tap('Close');
    await tap('Invite a user', 'What they sign in with');
    await visit('/settings/trackers', 'On a trip');
    await app.tap('Register trackers');
    await app.fill({ Serials: `Serial\n${idle.serial}\nnew-000001` });
    await check('Skipped');
    await visit('/settings/keys', 'Tracker gateway');
    await tap('New key', 'Create key');
    await visit('/settings/webhook', 'No webhook yet');
    await app.tap('Set address');
    await app.fill({ Address: 'https://chat.invalid/hook' });
    await tap('Save', 'Signing secret');
    await tap('Done', 'Nothing sent yet');
    for (const button of ['Remove webhook', 'Remove']) await app.tap(button);
    await expect(app.text('No webhook yet')).toBeVisible();
    await visit('/settings/history', 'Removed the alert webhook');

    const reconnect = await cutOffServer(page);
    await visit('/', 'Offline – last updated');
    await tab('Alerts', 'Connect to change this');
    await visit(`/reports/${closed.trip_id}`, 'Connect to see this');
    await visit('/shipment', 'Connect to change this');
    await reconnect();
    await page.goto('/settings');
    await tap('Sign out', 'Know the moment');
    await app.tap('Sign in');
    await app.fill({ 'User ID': org.viewer.user_id, Password: 'wrong' });
    await tap('Sign in', 'Incorrect user ID');
    await visit('/track', 'Serial number');
    await visit(`/track/${warm.serial}`, /^Near/);
  });
}
