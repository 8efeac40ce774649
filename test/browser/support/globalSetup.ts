import { startEmulators } from '../../../dev/stack/emulators';
import { exportWeb, serveExport } from '../../../dev/stack/expo';
import { PRODUCTION_LIKE_WEB, stack } from './stack';

export default async function globalSetup() {
  await exportWeb('dev', '.cache/web');
  await exportWeb('test/entries/app', PRODUCTION_LIKE_WEB);
  const running = [await startEmulators(stack), await serveExport(stack, '.cache/web')];
  return () => Promise.all(running.map(({ stop }) => stop()));
}
