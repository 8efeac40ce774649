import { copyFile, mkdir, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { writeFunctionsPackage } from '../../scripts/functionsPackage';
import { originOf, portOf, PROJECT_ID, type StackAddress } from './addresses';
import { DEV_PASSWORD_SECRET } from './adminServices';
import { requireFreePort, requirePrograms } from './prerequisites';
import { launch, sendSignal, type Running } from './processes';

const APP_FACING = ['auth', 'firestore', 'functions'] as const;
const INTERNAL = ['hub', 'logging', 'eventarc', 'tasks'] as const;

interface EmulatorOptions {
  functionsEntry?: string;
  /** Lets phones on the same network in. */
  onAllInterfaces?: boolean;
  onLine?: (line: string) => void;
}

/** Starts empty emulators from a scratch directory, with the production rules and the given functions entry. */
export async function startEmulators(stack: StackAddress, options: EmulatorOptions = {}): Promise<Running> {
  requirePrograms();
  for (const service of [...APP_FACING, ...INTERNAL, 'firestoreSocket'] as const) await requireFreePort(stack, service);

  const workingDirectory = path.resolve('.cache', `stack-${stack.offset}`);
  await rm(workingDirectory, { recursive: true, force: true });
  await mkdir(path.join(workingDirectory, 'configstore'), { recursive: true });
  await writeFunctionsPackage(
    options.functionsEntry ?? 'dev/functions/index.ts',
    path.join(workingDirectory, 'functions'),
  );
  await writeFile(
    path.join(workingDirectory, 'functions', '.secret.local'),
    `PASSWORD_SECRET=${DEV_PASSWORD_SECRET}\n`,
  );
  await copyFile('firestore.rules', path.join(workingDirectory, 'firestore.rules'));
  await writeFile(path.join(workingDirectory, 'firebase.json'), JSON.stringify(configOf(stack, options)));
  // With settings of its own the CLI uses no real login, and does not go online for its message of the day.
  await writeFile(
    path.join(workingDirectory, 'configstore', 'firebase-tools.json'),
    JSON.stringify({ motd: { fetched: Date.now() } }),
  );

  const cli = await launch('firebase', ['emulators:start', '--only', APP_FACING.join(), '--project', PROJECT_ID], {
    cwd: workingDirectory,
    env: {
      XDG_CONFIG_HOME: workingDirectory,
      NO_UPDATE_NOTIFIER: '1',
      METADATA_SERVER_DETECTION: 'none',
      FUNCTIONS_DISCOVERY_TIMEOUT: '60',
    },
    logFile: path.join(workingDirectory, 'emulators.log'),
    readyWhen: /All emulators ready/,
    onLine: options.onLine,
  });

  const firestorePid = await fetchFirestorePid(stack);
  async function stopEmulators(): Promise<void> {
    await cli.stop();
    // Firestore runs in its own process group, so it outlives a CLI that is killed while waiting for a function.
    sendSignal(firestorePid, 'SIGKILL');
  }
  return { ...cli, stop: stopEmulators };
}

async function fetchFirestorePid(stack: StackAddress): Promise<number> {
  const response = await fetch(`${originOf(stack, 'hub')}/emulators`);
  const { firestore } = (await response.json()) as { firestore: { pid: number } };
  return firestore.pid;
}

function configOf(stack: StackAddress, { onAllInterfaces }: EmulatorOptions): object {
  const host = onAllInterfaces ? '0.0.0.0' : stack.host;
  return {
    firestore: { rules: 'firestore.rules' },
    functions: { source: 'functions' },
    emulators: {
      ...Object.fromEntries(INTERNAL.map((service) => [service, { host: stack.host, port: portOf(stack, service) }])),
      auth: { host, port: portOf(stack, 'auth') },
      functions: { host, port: portOf(stack, 'functions') },
      firestore: { host, port: portOf(stack, 'firestore'), websocketPort: portOf(stack, 'firestoreSocket') },
      ui: { enabled: false },
      singleProjectMode: false,
    },
  };
}
