import { test as base, expect } from '@playwright/test';
import { portOf } from '../../../dev/stack/addresses';
import { adminServices } from '../../../dev/stack/adminServices';
import { AppDriver } from '../../../dev/stack/browser';
import { newOrganisation } from '../../support/organisation';
import { stack } from './stack';

// What Chromium and Firestore print by themselves for a refusal or an outage that a test brought about.
const NETWORK_NOISE = /Failed to load resource|transport errored|Could not reach Cloud Firestore/;

export const services = adminServices(stack);

export const test = base.extend({
  // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructuring pattern as the first parameter
  org: async ({}, provide) => provide(await newOrganisation(services, stack)),
  app: async ({ page }, provide) => {
    const complaints = [];
    page.on('pageerror', (error) => complaints.push(error.stack));
    page.on(
      'console',
      (message) =>
        ['error', 'warning'].includes(message.type()) &&
        !NETWORK_NOISE.test(message.text()) &&
        complaints.push(message.text()),
    );
    await provide(new AppDriver(page));
    expect(complaints, 'the console stays clean').toEqual([]);
  },
});

export async function swipe(app, serial, direction) {
  await app.row(serial).hover();
  const { x, y, width, height } = await app.row(serial).boundingBox();
  await app.page.mouse.down();
  await app.page.mouse.move(x + width / 2 + (direction === 'left' ? -150 : 150), y + height / 2, { steps: 10 });
  await app.page.mouse.up();
}

export async function choosePlace(app, field, typed, choice) {
  await app.tap(new RegExp(`^${field}:`));
  await app.find('textbox', /or coordinates$/).fill(typed);
  await app.tap(choice);
}

export async function fillShipment(app, serial, name = 'Insulin') {
  await app.fill({ Name: name, 'Tracker serial': serial });
  await app.find('checkbox', /^Chilled/).click();
  await choosePlace(app, 'Origin', '51.92, 4.48', /^Use 51.9200, 4.4800 Near Rotterdam/);
  await app.find('switch', 'No destination required').click();
}

/** The app's own files still load, as an installed app's do, but no server answers. Gives a way to undo it. */
export async function cutOffServer(page) {
  const isServer = (url) => Number(url.port) !== portOf(stack, 'app');
  await page.route(isServer, (route) => route.abort());
  return () => page.unroute(isServer);
}

export const cachedKeys = (page) =>
  page.evaluate(() =>
    Object.keys(localStorage)
      .filter((key) => key.includes('/cache/'))
      .join(' '),
  );
