import { expect } from '@playwright/test';
import { plan } from '../support/memoryTracker';
import { minutesAgo, newSerial } from '../support/organisation';
import { choosePlace, fillShipment, test } from './support/fixtures';

test.use({ timezoneId: 'UTC' });

test('every field is saved as people type it, once for a double tap', async ({ app, org, page, context }) => {
  const [{ serial }] = await org.register([newSerial()]);
  await context.grantPermissions(['geolocation']);
  await context.setGeolocation({ latitude: 60.39, longitude: 5.32 });
  await app.signIn(org.operator.user_id);
  await app.tap('New shipment');
  await app.find('checkbox', serial).click();
  await app.fill({
    Name: ' Frozen  cod ',
    'Minimum (°C)': '−25',
    'Maximum (°C)': '-15,5',
    'Geofence radius (m)': '2 000',
  });
  await choosePlace(app, 'Destination', 'münch', /^Münchberg Germany/);
  await app.tap(/^Origin:/);
  await app.tap('Current location');
  await app.tap(/^Country of origin/);
  await app.fill({ 'Search countries': 'norw' });
  await app.tap('Norway');
  await app.tap('More options');
  await app.fill({
    Reference: 'PO-1',
    'Allowance (minutes)': '2 h',
    'Alert delay (minutes)': '30',
    'Offline limit (minutes)': '1,440',
  });
  await app.find('switch', 'The trip started earlier').click();
  const start = new Date(minutesAgo(300)).toISOString().slice(0, 16);
  await page.getByLabel('Start', { exact: true }).fill(start);
  await app.find('button', 'Save shipment').dblclick();

  await expect(app.row(serial).filter({ hasText: 'Frozen cod' })).toBeVisible();
  expect((await org.stored('changes')).filter(({ audience }) => audience === 'members')).toHaveLength(1);
  expect(await org.stored('trips')).toMatchObject([{ started_at: Date.parse(`${start}Z`) }]);
  expect(await org.stored('shipments')).toMatchObject([
    {
      name: 'Frozen cod',
      temp_min: -25,
      temp_max: -15.5,
      geofence_m: 2_000,
      origin_label: 'Near Bergen, NO',
      origin_country: 'NO',
      dest_label: 'Münchberg',
      dest_country: 'DE',
      reference: 'PO-1',
      allowance_min: 120,
      alert_delay_min: 30,
      offline_limit_min: 1_440,
    },
  ]);
});

test('with location denied, a place is chosen by a pin on the map', async ({ app, org, context }) => {
  await context.grantPermissions([]);
  await app.signIn(org.operator.user_id);
  await app.tap('Create shipment');
  await choosePlace(app, 'Origin', 'berlin', /^Berlin Germany/);
  await app.tap(/^Destination:/);
  await expect(app.find('button', 'Drop a pin on the map')).toBeVisible();
  await expect(app.find('button', 'Current location')).toBeHidden();
  await app.tap('Drop a pin on the map');
  await app.find('group', 'Map').click();
  await app.tap('Use this place');
  await expect(app.find('button', /^Destination: Near .*, DE$/)).toBeVisible();
});

test('a refused save says why beside the field, keeps what was typed, and leaving asks first', async ({ app, org }) => {
  const taken = await org.ship();
  await app.signIn(org.operator.user_id);
  await app.tap('New shipment');
  await fillShipment(app, taken.serial);
  await app.tap('Save shipment');
  await expect(app.text('This tracker already has an open trip')).toBeInViewport();
  await app.tap('Back');
  await app.tap('Cancel');
  await expect(app.find('textbox', 'Name')).toHaveValue('Insulin');
});

test('a shipment is edited in °F, suspended, resumed and deleted from Tracker Detail', async ({ app, org }) => {
  const load = await org.ship();
  await load.post({ temp_c: 2 });
  await app.signIn(org.operator.user_id);
  await app.tab('Settings');
  await app.find('radio', '°F').click();
  await app.tab('Trackers');
  await app.row(load.serial).filter({ hasText: '35.6 °F' }).click();
  const choose = (action) => app.tap('Trip actions and information').then(() => app.tap(action));

  await choose('Edit shipment');
  await expect(app.find('textbox', 'Minimum (°F)')).toHaveValue('35.6');
  await app.fill({ 'Maximum (°F)': '50' });
  await app.tap('Save shipment');
  await expect(app.text('35.6 to 50.0 °F')).toBeVisible();
  expect((await load.trip()).shipment).toEqual(plan({ temp_max: 10 }));
  await choose(/^Suspend alerts/);
  await choose(/^Resume alerts/);
  await choose('Delete shipment');
  await app.tap('Delete');
  await expect(app.row(load.serial)).toContainText('Idle');
});

test('a repeat shipment takes the serial and three taps', async ({ app, org, page }) => {
  const earlier = await org.ship({ reference: 'LOT-1', allowance_min: 90 });
  await earlier.act('close_trip');
  const [{ serial }] = await org.register([newSerial()]);
  await app.signIn(org.operator.user_id);
  await page.evaluate(() => addEventListener('click', () => (window.taps = (window.taps ?? 0) + 1), true));
  await app.row(earlier.serial).click();
  await app.tap('Ship again');
  await app.fill({ 'Tracker serial': serial });
  await app.tap('Save shipment');
  await expect(app.text(`Trip started on ${serial}`)).toBeVisible();
  expect(await page.evaluate(() => window.taps)).toBe(3);
  expect((await org.stored('trips')).find(({ tracker_id }) => tracker_id === serial).shipment).toEqual(
    plan({ allowance_min: 90 }),
  );
});

test('a template is shared with colleagues, and deleted only by its creator', async ({ app, org }) => {
  const [{ serial }] = await org.register([newSerial()]);
  const openFormAs = async (role) => {
    await app.signIn(org[role].user_id);
    await app.tap('New shipment');
  };
  const signOut = () =>
    app.page
      .goto('/settings')
      .then(() => app.tap('Sign out'))
      .then(() => app.find('button', 'Track a shipment').waitFor());
  await openFormAs('operator');
  await fillShipment(app, '', 'Weekly insulin');
  await app.tap('Save as template');
  await expect(app.text('Template saved')).toBeVisible();
  await signOut();

  await openFormAs('admin');
  await app.tap('Weekly insulin');
  await expect(app.find('button', 'Your templates')).toBeHidden();
  await app.find('checkbox', serial).click();
  await app.tap('Save shipment');
  await expect(app.row(serial).filter({ hasText: 'Weekly insulin' })).toBeVisible();
  await signOut();

  await openFormAs('operator');
  for (const button of ['Your templates', 'Delete Weekly insulin', 'Delete']) await app.tap(button);
  await expect.poll(() => org.stored('templates')).toEqual([]);
});
