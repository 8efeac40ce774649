import { startEmulators } from '../../../dev/stack/emulators';
import { stack } from './stack';

export default async function globalSetup() {
  return (await startEmulators(stack)).stop;
}
