import { readFile } from 'node:fs/promises';
import { expect } from '@playwright/test';
import sharp from 'sharp';
import { plan } from '../support/memoryTracker';
import { test } from './support/fixtures';

const NAME = '=1+1 <b>Ärzte & Söhne</b> 冷蔵ワクチン';

test('a report is found by its reference, and its image, CSV and PDF agree with the screen', async ({
  app,
  org,
  page,
  context,
}) => {
  await org.ship({ name: 'Another load' });
  const load = await org.ship({ name: NAME, reference: 'LOT-7731' });
  await load.post(
    ...[5, 9, 9].map((temp_c, step) => ({ recorded_at: load.at(step * 10), temp_c, lat: 51.92, lng: 4.48 })),
  );
  await app.signIn(org.viewer.user_id);
  await app.tab('Reports');
  await expect(app.text('Another load')).toBeVisible();
  await app.fill({ 'Search trips': 'lot 7731' });
  await expect(app.text('Another load')).toBeHidden();
  await app.tap(/Ärzte/);
  await expect(app.find('heading', NAME)).toBeVisible();
  await expect(app.text('Peak 9.0 °C · Near Rotterdam, NL')).toBeVisible();
  const download = async (format) =>
    readFile(await (await Promise.all([page.waitForEvent('download'), app.tap(`Share as ${format}`)]))[0].path());

  const image = sharp(await download('Image'));
  expect((await image.metadata()).height).toBeGreaterThan(900);
  expect((await image.stats()).channels[0].stdev).toBeGreaterThan(10);
  expect(String(await download('CSV')).split('\r\n')[3]).toContain(
    `,9,48.2,above,51.92,4.48,,,"'${NAME} (${load.serial})"`,
  );

  await app.tap('Share as PDF');
  const printed = await context.newPage();
  await printed.setContent(await page.locator('iframe').getAttribute('srcdoc'));
  await expect(printed.locator('h1')).toHaveText(NAME);
  const onScreen = await page
    .getByRole('group', { name: ': ' })
    .evaluateAll((tiles) => tiles.map((tile) => tile.ariaLabel));
  const inPdf = await printed
    .locator('.figures dt')
    .evaluateAll((terms) => terms.map((term) => `${term.innerText}: ${term.nextElementSibling.innerText}`));
  expect([inPdf.length, inPdf]).toEqual([14, onScreen]);
  await expect(printed.getByText('Created the shipment')).toBeVisible();
});

test('a decision stands beside edited limits, and says when its figures have changed', async ({ app, org }) => {
  const load = await org.ship();
  await load.postEveryTenMinutes(5, 9, 9);
  await load.act('edit_shipment', { shipment: plan({ temp_max: 10 }) });
  await load.act('close_trip');
  await app.signIn(org.operator.user_id);
  await app.row(load.serial).click();
  await app.tap('Report');
  await expect(app.find('group', 'Verdict')).toContainText(/Within limits.*widened the limits.*Excursion, 20 min/);

  await app.tap('Decide on this load');
  await app.find('radio', 'Quarantined').click();
  await app.tap('Record decision');
  await expect(app.text('Give a reason')).toBeVisible();
  await app.fill({ Reason: 'Limits were edited' });
  await app.tap('Record decision');
  await expect(app.text('Quarantined by Dispatch desk')).toBeVisible();
  await expect(app.text('The figures have changed')).toBeHidden();
  await load.post({ recorded_at: load.at(15), temp_c: 14 });
  await expect(app.text('The figures have changed')).toBeVisible();
  await expect(app.text('Range: 2.0 to 8.0 °C → 2.0 to 10.0 °C')).toBeVisible();
});
