import { expect } from '@playwright/test';
import { DEV_PASSWORD } from '../../dev/seed/logins';
import { AppDriver } from '../../dev/stack/browser';
import { cachedKeys, test } from './support/fixtures';

test('five wrong passwords lock the sign-in', async ({ app, org, page }) => {
  await page.goto('/sign-in');
  for (const password of ['1', '2', '3', '4', '5']) {
    await app.fill({ 'User ID': org.viewer.user_id, Password: password });
    await app.tap('Sign in');
    await expect(app.text(/^Incorrect user ID or password$/)).toBeVisible();
  }
  await app.fill({ Password: DEV_PASSWORD });
  await app.tap('Sign in');
  await expect(app.text('Too many attempts. Try again in 15 minutes')).toBeVisible();
});

test('an invited user’s open app follows a demotion, a reset and a removal at once', async ({ app, org, browser }) => {
  const userId = `${org.admin.user_id}.dock`;
  const invited = new AppDriver(await browser.newPage());
  const settleIn = async () => {
    await invited.signIn(userId, await app.find('group', 'One-time password').innerText());
    await app.tap('Done');
    await invited.fill({ 'New password': 'my own password', 'Repeat it': 'my own password' });
    await invited.tap('Set password');
    await expect(invited.text('Password changed')).toBeVisible();
    await app.tap(/^Dock/);
  };
  await app.signIn(org.admin.user_id);
  await app.tab('Settings');
  await app.tap(/^Users/);
  await app.tap('Invite a user');
  await app.fill({ Name: 'Dock', 'User ID': userId.toUpperCase() });
  await app.find('radio', 'Operator').click();
  await app.tap('Invite');
  await settleIn();

  await invited.tap('New shipment');
  await app.find('radio', 'Viewer').click();
  await expect(invited.text('No trackers yet')).toBeVisible();
  await expect(invited.find('button', /shipment/)).toBeHidden();

  for (const button of ['Reset password', 'Reset']) await app.tap(button);
  await expect(invited.text('You were signed out')).toBeVisible();
  await settleIn();
  for (const button of ['Remove user', 'Remove']) await app.tap(button);
  await expect(invited.text('You were signed out')).toBeVisible();
  await expect.poll(() => cachedKeys(invited.page)).toBe('');
  await invited.page.close();
});

test('a user changes their own password, and stays signed in and live', async ({ app, org }) => {
  const load = await org.ship();
  await app.signIn(org.viewer.user_id);
  await app.tab('Settings');
  await app.tap('Change password');
  await app.fill({ 'Current password': 'wrong', 'New password': 'another password', 'Repeat it': 'another password' });
  await app.tap('Set password');
  await expect(app.text('This is not your current password')).toBeVisible();
  await app.fill({ 'Current password': DEV_PASSWORD });
  await app.tap('Set password');
  await app.tab('Trackers');
  await load.post({ temp_c: 6.6 });
  await expect(app.row(load.serial)).toContainText('6.6 °C');
});

test('after signing out, no push goes to that phone and nothing is cached', async ({ app, org, page, context }) => {
  const load = await org.ship();
  const token = async () => (await org.profile('viewer')).push_token;
  await context.grantPermissions([]);
  await app.signIn(org.viewer.user_id);
  await expect.poll(token).not.toBeNull();
  const phone = await token();
  await app.tab('Settings');
  await expect(app.text('Notifications are blocked on this device')).toBeVisible();
  for (const expected of [null, phone]) {
    await app.find('switch', 'Push notifications').click();
    await expect(app.find('switch', 'Push notifications')).toBeChecked({ checked: expected !== null });
    await expect.poll(token).toBe(expected);
  }

  await app.tap('Sign out');
  await expect(app.find('button', 'Track a shipment')).toBeVisible();
  await load.post({ temp_c: 9.5 });
  await expect.poll(() => org.stored('deliveries')).toEqual([]);
  expect([await org.pushesTo(phone), await cachedKeys(page)]).toEqual([[], '']);
  await expect(app.text('You were signed out')).toBeHidden();
});
