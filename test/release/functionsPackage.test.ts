import { execFile } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import { beforeAll, expect, onTestFinished, test } from 'vitest';
import { findDevModules, findDevStrings } from './devMarkers';

const PACKAGE_DIRECTORY = 'dist/functions';
const runProgram = promisify(execFile);

function readBundle() {
  return readFileSync(`${PACKAGE_DIRECTORY}/index.js`, 'utf8');
}

beforeAll(() => runProgram('npm', ['run', 'build:functions']));

test('has no module from dev/, test/ or bench/', () => {
  // esbuild writes each module's path in a comment above its code.
  const modulePaths = [...readBundle().matchAll(/^\/\/ (\S+)$/gm)].map(([, modulePath]) => modulePath);
  expect(modulePaths).toContain('functions/src/index.ts');
  expect(findDevModules(modulePaths)).toEqual([]);
});

test('has no dev credential or identifier', () => {
  expect(findDevStrings(readBundle())).toEqual([]);
});

test('installs and loads in an empty directory outside the repository', async () => {
  const directory = mkdtempSync(path.join(tmpdir(), 'coldwake-functions-'));
  onTestFinished(() => rmSync(directory, { recursive: true }));
  cpSync(PACKAGE_DIRECTORY, directory, { recursive: true });
  await runProgram('npm', ['install', '--prefix', directory, '--no-audit', '--no-fund'], { cwd: directory });

  const { stdout } = await runProgram(process.execPath, ['--print', 'JSON.stringify(Object.keys(require("./")))'], {
    cwd: directory,
    env: { GCLOUD_PROJECT: 'demo-release', METADATA_SERVER_DETECTION: 'none' },
  });
  const expectedExports = [
    'ingestReading',
    'offlineSweep',
    'guestLookup',
    'recordLoginFailure',
    'inviteUser',
    'setRole',
    'removeUser',
  ];
  expect(JSON.parse(stdout)).toEqual(expect.arrayContaining(expectedExports));
});
