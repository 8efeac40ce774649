import AsyncStorage from '@react-native-async-storage/async-storage';
import { str as checksum } from 'crc-32';
import { sort } from 'd3-array';
import type { Millis } from '../../domain/units/time';

const ROOT = 'coldwake/cache/';
// Raise this when the shape of a cached value changes: entries of other versions are then dropped.
const VERSION = 1;
const INDEX = 'index';
// Without these the app cannot open offline at all, however long ago they last changed.
const KEPT_FIRST = ['profile', 'trackers'];

// Android holds 6 MB in all and about 2 MB an entry, and a browser about 5 MB in all.
const MOST_BYTES = 4_000_000;
const MOST_ENTRY_BYTES = 1_900_000;
const MOST_ENTRIES = 100;

export interface Cached<Value> {
  value: Value;
  savedAt: Millis;
}

type IndexEntry = [key: string, bytes: number];

let queue: Promise<unknown> = Promise.resolve();

/** Writes take turns, so that none lands after a clear. A full disk costs only the offline copy. */
function inTurn(write: () => Promise<unknown>): Promise<unknown> {
  queue = queue.then(write).catch(() => undefined);
  return queue;
}

async function removeWhere(isUnwanted: (key: string) => boolean): Promise<void> {
  const unwanted = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(ROOT) && isUnwanted(key));
  if (unwanted.length > 0) await AsyncStorage.multiRemove(unwanted);
}

export function clearAllCaches(): Promise<unknown> {
  return inTurn(() => removeWhere(() => true));
}

/** Who was signed in when the app last ran. */
export async function cachedUser(): Promise<string | undefined> {
  const keys = await AsyncStorage.getAllKeys().catch(() => []);
  return keys.find((key) => key.startsWith(`${ROOT}${VERSION}/`))?.split('/')[3];
}

/** One user's offline copies. The least recently saved go first, and a damaged one counts as missing. */
export class OfflineCache {
  private readonly prefix: string;
  private closed = false;

  constructor(uid: string) {
    this.prefix = `${ROOT}${VERSION}/${uid}/`;
  }

  async read<Value>(key: string): Promise<Cached<Value> | null> {
    const stored = (await AsyncStorage.getItem(this.prefix + key).catch(() => null)) ?? '';
    const json = stored.slice(stored.indexOf(' ') + 1);
    return json && stored.startsWith(`${checksum(json)} `) ? (JSON.parse(json) as Cached<Value>) : null;
  }

  write<Value>(key: string, entry: Cached<Value>): Promise<unknown> {
    return inTurn(async () => {
      if (this.closed) return;
      const text = sealed(entry);
      const bytes = new TextEncoder().encode(text).length;
      const others = ((await this.read<IndexEntry[]>(INDEX))?.value ?? []).filter(([other]) => other !== key);
      const fits = bytes <= MOST_ENTRY_BYTES;

      let total = 0;
      const newestFirst: IndexEntry[] = fits ? [[key, bytes], ...others] : others;
      const index = sort(newestFirst, ([name]) => !KEPT_FIRST.includes(name))
        .slice(0, MOST_ENTRIES)
        .filter(([, size]) => (total += size) <= MOST_BYTES);
      const kept = new Set([INDEX, ...index.map(([name]) => name)].map((name) => this.prefix + name));
      await removeWhere((name) => !kept.has(name));
      await AsyncStorage.setItem(this.prefix + INDEX, sealed({ value: index, savedAt: entry.savedAt }));
      if (fits) await AsyncStorage.setItem(this.prefix + key, text);
    });
  }

  /** Refuses later writes, such as those of screens that are still closing. */
  close(): void {
    this.closed = true;
  }
}

function sealed(entry: Cached<unknown>): string {
  const json = JSON.stringify(entry);
  return `${checksum(json)} ${json}`;
}
