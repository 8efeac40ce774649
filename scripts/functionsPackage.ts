import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { build } from 'esbuild';
import { dependencies, name, version } from '../functions/package.json';

// The runtime loads these two itself. Everything else, the domain included, is bundled in.
const INSTALLED = ['firebase-admin', 'firebase-functions'] as const;

/** Writes a folder that Cloud Functions, or its emulator, can install and load by itself. */
export async function writeFunctionsPackage(entry: string, folder: string): Promise<void> {
  await mkdir(folder, { recursive: true });
  await build({
    entryPoints: [entry],
    outfile: path.join(folder, 'index.js'),
    bundle: true,
    platform: 'node',
    target: 'node20',
    external: [...INSTALLED],
    logLevel: 'warning',
  });
  const manifest = {
    name,
    version,
    private: true,
    main: 'index.js',
    engines: { node: '22' },
    dependencies: Object.fromEntries(INSTALLED.map((dependency) => [dependency, dependencies[dependency]])),
  };
  await writeFile(path.join(folder, 'package.json'), JSON.stringify(manifest, null, 2));
}
