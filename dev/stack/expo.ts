import { execFile } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:http';
import path from 'node:path';
import { promisify } from 'node:util';
import sirv from 'sirv';
import { originOf, portOf, type StackAddress } from './addresses';
import { launch, type Running } from './processes';

const EXPO_CLI = path.resolve('node_modules/expo/bin/cli');
const OFFLINE = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' };

/** Serves the dev entry with reloading, and builds it once so that the first page load is quick. */
export async function startExpo(stack: StackAddress, onAllInterfaces = false): Promise<Running> {
  const expo = await launch(
    process.execPath,
    [EXPO_CLI, 'start', onAllInterfaces ? '--lan' : '--localhost', '--port', String(portOf(stack, 'app'))],
    {
      cwd: 'dev',
      // Otherwise "localhost" may mean only ::1.
      env: { ...OFFLINE, NODE_OPTIONS: '--dns-result-order=ipv4first' },
      logFile: path.resolve('.cache', `expo-${stack.offset}.log`),
      readyWhen: /Waiting on/,
    },
  );
  const page = await (await fetch(originOf(stack, 'app'), { headers: { accept: 'text/html' } })).text();
  const bundle = /<script src="([^"]+)"/.exec(page)?.[1];
  if (bundle) await (await fetch(originOf(stack, 'app') + bundle)).arrayBuffer();
  return expo;
}

/** Runs `expo export` with `exportFlags` on the app entry in `projectDirectory`. */
export async function exportApp(
  projectDirectory: string,
  outputDirectory: string,
  exportFlags = ['--platform', 'web'],
): Promise<void> {
  const args = [EXPO_CLI, 'export', ...exportFlags, '--output-dir', path.resolve(outputDirectory)];
  await promisify(execFile)(process.execPath, args, {
    cwd: projectDirectory,
    env: { ...process.env, ...OFFLINE, NODE_ENV: 'production' },
  });
}

export async function serveExport(stack: StackAddress, folder: string): Promise<Pick<Running, 'stop'>> {
  const server = createServer(sirv(folder, { single: true, etag: true })).listen(portOf(stack, 'app'), stack.host);
  await once(server, 'listening');
  return {
    stop: async () => {
      server.close().closeAllConnections();
    },
  };
}
