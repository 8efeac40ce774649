import { readdirSync, readFileSync } from 'node:fs';
import { beforeAll, describe, expect, test } from 'vitest';
import { exportApp } from '../../dev/stack/expo';
import { findDevModules, findDevStrings } from './devMarkers';

const OUTPUT_DIRECTORY = '.cache/release';

function readOutputFiles(platform, extension) {
  const directory = `${OUTPUT_DIRECTORY}/_expo/static/js/${platform}`;
  const fileNames = readdirSync(directory).filter((fileName) => fileName.endsWith(extension));
  return fileNames.map((fileName) => readFileSync(`${directory}/${fileName}`, 'utf8'));
}

beforeAll(() => exportApp('.', OUTPUT_DIRECTORY, ['--platform', 'all', '--source-maps']));

describe.each([
  { platform: 'ios', extension: '.hbc' },
  { platform: 'android', extension: '.hbc' },
  { platform: 'web', extension: '.js' },
])('the $platform bundle', ({ platform, extension }) => {
  test('has no module from dev/, test/ or bench/', () => {
    const modulePaths = readOutputFiles(platform, '.map').flatMap((sourceMap) => JSON.parse(sourceMap).sources);
    expect(modulePaths).toContain('/src/App.tsx');
    expect(findDevModules(modulePaths)).toEqual([]);
  });

  test('has no dev credential or identifier', () => {
    const content = readOutputFiles(platform, extension).join('\n');
    expect(content.includes('Incorrect user ID or password')).toBe(true);
    expect(findDevStrings(content)).toEqual([]);
  });
});
