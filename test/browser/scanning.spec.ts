import { writeFile } from 'node:fs/promises';
import { chromium, expect } from '@playwright/test';
import { toBuffer } from 'bwip-js';
import sharp from 'sharp';
import { AppDriver, chromiumOptions } from '../../dev/stack/browser';
import { test } from './support/fixtures';

const [WIDTH, HEIGHT] = [640, 480];

/** One grey frame of video with the code in its middle, for Chromium's fake camera. */
async function filmBarcode(file, bcid, text) {
  const code = await toBuffer({ bcid, text, scale: bcid.startsWith('code') ? 2 : 5, backgroundcolor: 'FFFFFF' });
  const picture = await sharp({ create: { width: WIDTH, height: HEIGHT, channels: 3, background: 'white' } })
    .composite([{ input: code }])
    .png()
    .toBuffer();
  const brightness = await sharp(picture).extractChannel(0).raw().toBuffer();
  await writeFile(file, [
    `YUV4MPEG2 W${WIDTH} H${HEIGHT} F30:1 Ip A1:1 C420jpeg\nFRAME\n`,
    brightness,
    Buffer.alloc(brightness.length / 2, 128),
  ]);
}

for (const [name, bcid, labelFor] of [
  ['a Code 128 barcode', 'code128', (serial) => serial],
  ['a Code 39 barcode', 'code39', (serial) => serial],
  ['a QR code that holds a URL', 'qrcode', (serial) => `https://trackers.example/t/${serial}`],
  ['a GS1 Data Matrix', 'gs1datamatrix', (serial) => `(01)09506000134352(10)LOT7(21)${serial}`],
]) {
  test(`the camera scans ${name}, for one lookup`, async ({ org }, testInfo) => {
    const load = await org.ship();
    await load.post({ temp_c: 6.1 });
    const film = testInfo.outputPath('label.y4m');
    await filmBarcode(film, bcid, labelFor(load.serial));

    const browser = await chromium.launch(
      chromiumOptions('--use-fake-device-for-media-stream', `--use-file-for-fake-video-capture=${film}`),
    );
    const app = new AppDriver(await browser.newPage({ permissions: ['camera'] }));
    const lookups = [];
    app.page.on(
      'request',
      (request) => request.url().endsWith('/guestLookup') && request.method() === 'POST' && lookups.push(request),
    );
    await app.page.goto('/track');
    await app.tap('Scan barcode');
    await expect(app.text('6.1 °C')).toBeVisible();
    expect(lookups).toHaveLength(1);
    await browser.close();
  });
}
