import { runCommand } from '../scripts/command';
import { SECOND } from '../src/domain/units/time';
import { seed } from './seed/seed';
import { loopbackStack } from './stack/addresses';
import { runInBrowser, type AppDriver } from './stack/browser';
import { startEmulators } from './stack/emulators';
import { exportApp, serveExport } from './stack/expo';

const EXPORT_DIRECTORY = '.cache/web-screenshots';
const OUTPUT_DIRECTORY = 'docs/screenshots';
const PACIFIC_SERIAL = 'CW24020457';
const EXCURSION_SERIAL = 'CW24018831';
// Map tiles and town labels expose no event that signals the end of their rendering.
const RENDER_DELAY_MS = 2 * SECOND;

async function captureScreen({ page }: AppDriver, name: string): Promise<void> {
  await page.waitForTimeout(RENDER_DELAY_MS);
  await page.screenshot({ path: `${OUTPUT_DIRECTORY}/${name}.png` });
}

async function captureReadmeScreens(app: AppDriver): Promise<void> {
  await app.signIn('operator');
  await app.text('need attention').waitFor();
  await captureScreen(app, 'trackers');

  await app.page.goto(`/trackers/${PACIFIC_SERIAL}/map`);
  await app.find('img', 'Latest position').waitFor();
  await captureScreen(app, 'map');

  await app.page.goto(`/trackers/${EXCURSION_SERIAL}/graph`);
  await app.find('img', 'Temperature graph').waitFor();
  await captureScreen(app, 'graph');

  await app.tap('Trip actions and information');
  await app.tap('Report');
  await app.find('group', 'Verdict').waitFor();
  await captureScreen(app, 'report');
}

runCommand(async () => {
  const stack = loopbackStack(14_000);
  await exportApp('dev', EXPORT_DIRECTORY);
  await serveExport(stack, EXPORT_DIRECTORY);
  const emulators = await startEmulators(stack);
  try {
    await seed(stack);
    await runInBrowser(stack, { deviceScaleFactor: 2, reducedMotion: 'reduce' }, captureReadmeScreens);
  } finally {
    await emulators.stop();
  }
});
