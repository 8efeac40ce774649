import type { Tracker } from '../trackers/tracker';
import { MINUTE, type Millis } from '../units/time';
import { dayOf, packRun, unpackBlocks, type ReadingBlock } from './block';
import { byRecordedAt, type Reading, type StoredReading } from './reading';

export const DAILY_READING_LIMIT = 10_000;

// Each run is a value that readers must decode, so a block is packed into one run again after this many.
const MOST_RUNS = 48;

type StoredDay = Pick<ReadingBlock, 'day' | 'runs'>;

/** Reads one tracker's blocks from the first day to the last. */
type BlockArchive = (firstDay: number, lastDay: number) => Promise<StoredDay[]>;

export interface BlockWrite {
  day: number;
  run: Uint8Array;
  mode: 'append' | 'replace';
}

interface OpenDay {
  readings: Map<Millis, StoredReading>;
  /** What the block holds besides `readings`, when it is appended to without being read. */
  unread: Tracker['newest_block'];
  changed: boolean;
  minutesTaken?: Set<number>;
}

/** A working copy of a tracker's readings for one commit: it loads only the days asked for, and lists what to write. */
export class ReadingLog {
  private readonly days = new Map<number, OpenDay>();
  private readonly newestDay: number;

  constructor(
    private readonly tracker: Pick<Tracker, 'last_reading_at' | 'newest_block'>,
    private readonly archive: BlockArchive,
  ) {
    this.newestDay = dayOf(tracker.last_reading_at ?? 0);
  }

  /** Loads what readings at these times could repeat. Ordinary ones, newer than all stored, need nothing. */
  async prepareFor(times: readonly Millis[]): Promise<void> {
    const oldest = Math.min(...times);
    const { readings, runs } = this.tracker.newest_block;
    const roomy = runs < MOST_RUNS && readings + times.length <= DAILY_READING_LIMIT;
    if (!roomy || oldest <= (this.tracker.last_reading_at ?? 0)) await this.load(oldest, Math.max(...times));
  }

  /** The readings from `from` to `to`, with those put since the log was opened. */
  async read(from: Millis, to: Millis = Infinity): Promise<StoredReading[]> {
    await this.load(from, to);
    return [...this.days.values()]
      .flatMap((day) => [...day.readings.values()])
      .filter(({ recorded_at }) => recorded_at >= from && recorded_at <= to)
      .sort(byRecordedAt);
  }

  at(time: Millis): StoredReading | undefined {
    return this.days.get(dayOf(time))?.readings.get(time);
  }

  /** Past the daily limit one reading a minute is still taken, so that the load stays watched. */
  hasRoomAt(time: Millis): boolean {
    const day = this.open(dayOf(time));
    if (day.readings.size < DAILY_READING_LIMIT) return true;
    day.minutesTaken ??= new Set([...day.readings.keys()].map(minuteOf));
    return !day.minutesTaken.has(minuteOf(time));
  }

  put(reading: Reading): void {
    const day = this.open(dayOf(reading.recorded_at));
    day.readings.set(reading.recorded_at, { ...reading, alerted: this.at(reading.recorded_at)?.alerted ?? 0 });
    day.minutesTaken?.add(minuteOf(reading.recorded_at));
    day.changed = true;
  }

  markAlerted(time: Millis, bits: number): void {
    const reading = this.at(time);
    if (!reading || (reading.alerted & bits) === bits) return;
    reading.alerted |= bits;
    this.open(dayOf(time)).changed = true;
  }

  writes(): BlockWrite[] {
    return [...this.days]
      .filter(([, { changed }]) => changed)
      .map(([day, { readings, unread }]) => ({
        day,
        run: packRun([...readings.values()].sort(byRecordedAt)),
        mode: unread.runs > 0 ? 'append' : 'replace',
      }));
  }

  newestBlock(): Tracker['newest_block'] {
    const day = this.open(Math.max(this.newestDay, ...this.days.keys()));
    if (!day.changed) return this.tracker.newest_block;
    return { readings: day.unread.readings + day.readings.size, runs: day.unread.runs + 1 };
  }

  private async load(from: Millis, to: Millis): Promise<void> {
    const lastDay = Math.min(dayOf(to), this.newestDay);
    if (dayOf(from) > lastDay) return;
    for (const block of await this.archive(dayOf(from), lastDay)) {
      const day = this.open(block.day);
      day.unread = { readings: 0, runs: 0 };
      for (const reading of unpackBlocks([block])) {
        if (!day.readings.has(reading.recorded_at)) day.readings.set(reading.recorded_at, reading);
      }
    }
  }

  private open(dayNumber: number): OpenDay {
    let day = this.days.get(dayNumber);
    if (!day) {
      const unread = dayNumber === this.newestDay ? this.tracker.newest_block : { readings: 0, runs: 0 };
      day = { readings: new Map(), unread, changed: false };
      this.days.set(dayNumber, day);
    }
    return day;
  }
}

function minuteOf(time: Millis): number {
  return Math.floor(time / MINUTE);
}
