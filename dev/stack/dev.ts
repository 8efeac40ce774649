import { mkdir } from 'node:fs/promises';
import { parseArgs } from 'node:util';
import { runCommand } from '../../scripts/command';
import { keepFleetReporting } from '../seed/demoFleet';
import { DEV_INGEST_KEY, DEV_PASSWORD, QUIET_SERIAL } from '../seed/logins';
import { seed } from '../seed/seed';
import { functionUrl, loopbackStack, portOf } from './addresses';
import { startEmulators } from './emulators';
import { startExpo } from './expo';
import { requireFreePort, requirePrograms } from './prerequisites';
import type { Running } from './processes';

runCommand(async () => {
  const { values } = parseArgs({ options: { lan: { type: 'boolean' } } });
  const stack = loopbackStack(0);
  requirePrograms();
  await requireFreePort(stack, 'app');
  await mkdir('.cache', { recursive: true });

  const running: Running[] = [];
  const reporting = new AbortController();
  const interrupted = new Promise((resolve) =>
    ['SIGINT', 'SIGTERM', 'SIGHUP'].forEach((signal) => process.on(signal, resolve)),
  );

  const startBackend = async (): Promise<void> => {
    const onLine = (line: string): unknown =>
      line.includes('Push to ') && console.log(line.replace(/^.*?Push to/, 'Push to'));
    running.push(await startEmulators(stack, { onAllInterfaces: values.lan, onLine }));
    void keepFleetReporting(stack, await seed(stack), reporting.signal);
  };
  const run = async (): Promise<void> => {
    console.log('Starting the emulators and building the app…');
    await Promise.all([startBackend(), startExpo(stack, values.lan).then((expo) => running.push(expo))]);
    console.log(`
Coldwake is running at http://localhost:${portOf(stack, 'app')}

Sign in as admin, operator or viewer with the password ${DEV_PASSWORD}, then raise an alert:

curl ${functionUrl(stack, 'ingestReading')} -H 'Authorization: Bearer ${DEV_INGEST_KEY}' -H 'Content-Type: application/json' -d '{"serial":"${QUIET_SERIAL}","temp_c":9.5}'

Ctrl-C stops everything.`);
    await Promise.race(running.map(({ ended }) => ended));
    throw new Error('A part of the dev stack has stopped. Its log is in .cache/');
  };

  try {
    await Promise.race([run(), interrupted]);
  } finally {
    reporting.abort();
    await Promise.all(running.map(({ stop }) => stop()));
  }
});
