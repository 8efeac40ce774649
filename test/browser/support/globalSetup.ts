import { startEmulators } from '../../../dev/stack/emulators';
import { exportApp, serveExport } from '../../../dev/stack/expo';
import { PRODUCTION_LIKE_WEB, stack } from './stack';

export default async function globalSetup() {
  await exportApp('dev', '.cache/web');
  await exportApp('test/entries/app', PRODUCTION_LIKE_WEB);
  const running = [await startEmulators(stack), await serveExport(stack, '.cache/web')];
  return () => Promise.all(running.map(({ stop }) => stop()));
}
