import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { expect } from '@playwright/test';
import { loopbackStack, originOf, PROJECT_ID } from '../../dev/stack/addresses';
import { DEV_PASSWORD_SECRET, emulatorEnvironment } from '../../dev/stack/adminServices';
import { startEmulators } from '../../dev/stack/emulators';
import { serveExport } from '../../dev/stack/expo';
import { traccarPosition } from '../support/forwarded';
import { fillShipment, test } from './support/fixtures';
import { PRODUCTION_LIKE_WEB } from './support/stack';

const IMEI = '356938035643809';
const emptyStack = loopbackStack(12_000);
const running = [];

test.use({ baseURL: originOf(emptyStack, 'app') });
test.beforeAll(async () => {
  running.push(await startEmulators(emptyStack, { functionsEntry: 'test/entries/functions.ts' }));
  running.push(await serveExport(emptyStack, PRODUCTION_LIKE_WEB));
});
test.afterAll(() => Promise.all(running.map(({ stop }) => stop())));

async function createOrg(...flags) {
  const env = { ...process.env, ...emulatorEnvironment(emptyStack), PASSWORD_SECRET: DEV_PASSWORD_SECRET };
  const { stdout } = await promisify(execFile)(
    'npm',
    ['run', 'create-org', '--', `--project=${PROJECT_ID}`, ...flags],
    { env },
  );
  return /One-time password: (\S+)/.exec(stdout)[1];
}

test('from an empty project to a first alert from Traccar, with no stand-in', async ({ app }) => {
  await createOrg('--name=Nordfisk', '--admin=Owner');
  await app.signIn('owner', await createOrg('--reset-admin=owner'));
  await app.fill({ 'New password': 'my own password', 'Repeat it': 'my own password' });
  await app.tap('Set password');

  await app.tap('Register trackers');
  await app.fill({ Serials: `IMEI\r\n${IMEI}\r\n\r\nabc-12345; ${IMEI}` });
  await expect(app.text('2 serials · 1 repeat · 1 skipped')).toBeVisible();
  await app.tap('Register');
  await expect(app.text('2 trackers registered')).toBeVisible();
  await app.tap('Done');

  await app.tab('Settings');
  await expect(app.text('Push is not set up')).toBeVisible();
  for (const button of [/^Trackers Register/, 'Retire ABC12345', 'Retire']) await app.tap(button);
  await expect(app.find('button', 'Retire ABC12345')).toBeHidden();
  for (const button of ['Back', /^Ingest keys/, 'New key']) await app.tap(button);
  await app.fill({ Name: 'Traccar' });
  await app.tap('Create key');
  const [key, endpoint] = [
    await app.find('group', 'Ingest key').innerText(),
    await app.find('group', 'Endpoint').innerText(),
  ];
  for (const button of ['Done', 'Back']) await app.tap(button);

  await app.tab('Trackers');
  await app.tap('New shipment');
  await fillShipment(app, IMEI);
  await app.tap('Save shipment');
  await app.tab('Alerts');
  const headers = { authorization: `Bearer ${key}`, 'content-type': 'application/json' };
  await fetch(`${endpoint}/traccar`, {
    method: 'POST',
    headers,
    body: JSON.stringify(traccarPosition(IMEI, Date.now(), { temp1: 9.5 })),
  });
  await expect(app.text(/^9\.5 °C, above the 8\.0 °C limit$/)).toBeVisible();
});
