import { copyFile, mkdir, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { writeFunctionsPackage } from '../../scripts/functionsPackage';
import { portOf, PROJECT_ID, type StackAddress } from './addresses';
import { DEV_PASSWORD_SECRET } from './adminServices';
import { requireFreePort, requirePrograms } from './prerequisites';
import { launch, type Running } from './processes';

const APP_FACING = ['auth', 'firestore', 'functions'] as const;
const INTERNAL = ['hub', 'logging', 'eventarc', 'tasks'] as const;

interface EmulatorOptions {
  functionsEntry?: string;
  /** Lets phones on the same network in. */
  onAllInterfaces?: boolean;
  onLine?: (line: string) => void;
}

export function scratchFolderOf({ offset }: StackAddress): string {
  return path.resolve('.cache', `stack-${offset}`);
}

/** Starts empty emulators from a scratch folder, with the production rules and the given functions entry. */
export async function startEmulators(stack: StackAddress, options: EmulatorOptions = {}): Promise<Running> {
  requirePrograms();
  for (const service of [...APP_FACING, ...INTERNAL, 'firestoreSocket'] as const) await requireFreePort(stack, service);

  const folder = scratchFolderOf(stack);
  await rm(folder, { recursive: true, force: true });
  await mkdir(path.join(folder, 'configstore'), { recursive: true });
  await writeFunctionsPackage(options.functionsEntry ?? 'dev/functions/index.ts', path.join(folder, 'functions'));
  await writeFile(path.join(folder, 'functions', '.secret.local'), `PASSWORD_SECRET=${DEV_PASSWORD_SECRET}\n`);
  await copyFile('firestore.rules', path.join(folder, 'firestore.rules'));
  await writeFile(path.join(folder, 'firebase.json'), JSON.stringify(configOf(stack, options)));
  // With settings of its own the CLI uses no real login, and does not go online for its message of the day.
  await writeFile(
    path.join(folder, 'configstore', 'firebase-tools.json'),
    JSON.stringify({ motd: { fetched: Date.now() } }),
  );

  return launch('firebase', ['emulators:start', '--only', APP_FACING.join(), '--project', PROJECT_ID], {
    cwd: folder,
    env: {
      XDG_CONFIG_HOME: folder,
      NO_UPDATE_NOTIFIER: '1',
      METADATA_SERVER_DETECTION: 'none',
      FUNCTIONS_DISCOVERY_TIMEOUT: '60',
    },
    logFile: path.join(folder, 'emulators.log'),
    readyWhen: /All emulators ready/,
    onLine: options.onLine,
  });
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
