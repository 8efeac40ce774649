import { beforeEach, expect, test } from '@jest/globals';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { clearAllCaches, OfflineCache } from '../../src/data/live/cache';

const createEntry = (value) => ({ value, savedAt: 1 });
const SMALL_ENTRY = createEntry('value');
// 1.2 MB in UTF-8, so three of these fit in the 4 MB limit.
const LARGE_ENTRY = createEntry('冷'.repeat(400_000));

async function writeLargeEntries(keys) {
  const cache = new OfflineCache('user-1');
  for (const key of keys) await cache.write(key, LARGE_ENTRY);
}

async function listCachedKeys() {
  const storageKeys = await AsyncStorage.getAllKeys();
  return storageKeys
    .map((key) => key.split('/').at(-1))
    .filter((key) => key !== 'index')
    .sort();
}

beforeEach(() => AsyncStorage.clear());

test('evicts the oldest entries above the total size limit', async () => {
  await writeLargeEntries(['a', 'b', 'c', 'd', 'e']);
  expect(await listCachedKeys()).toEqual(['c', 'd', 'e']);
});

test('never evicts the tracker list', async () => {
  await writeLargeEntries(['trackers', 'a', 'b', 'c']);
  expect(await listCachedKeys()).toEqual(['b', 'c', 'trackers']);
});

test('skips an entry above the per-entry size limit', async () => {
  await new OfflineCache('user-1').write('oversized', createEntry('x'.repeat(2_000_000)));
  expect(await listCachedKeys()).toEqual([]);
});

test('returns an entry only to the user who wrote it', async () => {
  await new OfflineCache('user-1').write('trackers', SMALL_ENTRY);
  expect(await new OfflineCache('user-1').read('trackers')).toEqual(SMALL_ENTRY);
  expect(await new OfflineCache('user-2').read('trackers')).toBeNull();
});

test('deletes entries of other cache versions', async () => {
  await AsyncStorage.setItem('coldwake/cache/0/user-1/trackers', 'value');
  await new OfflineCache('user-1').write('trackers', SMALL_ENTRY);
  expect(await AsyncStorage.getItem('coldwake/cache/0/user-1/trackers')).toBeNull();
});

test('ignores a write that arrives after sign-out', async () => {
  const cache = new OfflineCache('user-1');
  await cache.write('trackers', SMALL_ENTRY);
  cache.close();
  await Promise.all([clearAllCaches(), cache.write('trip', SMALL_ENTRY)]);
  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});
