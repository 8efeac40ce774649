import { DAY, type Millis } from '../units/time';
import type { StoredReading } from './reading';

export const BLOCK_FORMAT = 1;

/** A document of `readings`: one UTC day of one tracker in one organisation. See docs/data.md. */
export interface ReadingBlock {
  format: typeof BLOCK_FORMAT;
  org_id: string;
  tracker_id: string;
  day: number;
  /** Packed records in time order. A new run can be appended without reading the block. */
  runs: Uint8Array[];
}

const OFFSET = { time: 0, temp: 4, lat: 12, lng: 20, light: 28, battery: 29, alerted: 30 };
const RECORD_BYTES = 31;
const ABSENT_BYTE = 255;

/** Whole UTC days since 1970. */
export function dayOf(time: Millis): number {
  return Math.floor(time / DAY);
}

export function blockId(orgId: string, serial: string, day: number): string {
  return `${orgId}_${serial}_${day}`;
}

/** Packs readings of one day, given in time order. */
export function packRun(readings: readonly StoredReading[]): Uint8Array {
  const view = new DataView(new ArrayBuffer(readings.length * RECORD_BYTES));
  readings.forEach((reading, index) => {
    const start = index * RECORD_BYTES;
    view.setUint32(start + OFFSET.time, reading.recorded_at % DAY);
    view.setFloat64(start + OFFSET.temp, reading.temp_c ?? NaN);
    view.setFloat64(start + OFFSET.lat, reading.lat ?? NaN);
    view.setFloat64(start + OFFSET.lng, reading.lng ?? NaN);
    view.setUint8(start + OFFSET.light, Number(reading.light_open ?? ABSENT_BYTE));
    view.setUint8(start + OFFSET.battery, reading.battery_pct ?? ABSENT_BYTE);
    view.setUint8(start + OFFSET.alerted, reading.alerted);
  });
  return new Uint8Array(view.buffer);
}

/** The readings recorded from `from` to `to`, both included, out of blocks given in day order. */
export function unpackBlocks(
  blocks: readonly Pick<ReadingBlock, 'day' | 'runs'>[],
  from: Millis = -Infinity,
  to: Millis = Infinity,
): StoredReading[] {
  const readings: StoredReading[] = [];
  for (const { day, runs } of blocks) {
    for (const run of runs) {
      const view = new DataView(run.buffer, run.byteOffset, run.byteLength);
      for (let start = 0; start < run.byteLength; start += RECORD_BYTES) {
        const time = day * DAY + view.getUint32(start + OFFSET.time);
        if (time >= from && time <= to) readings.push(unpackRecord(view, start, time));
      }
    }
  }
  return readings;
}

function unpackRecord(view: DataView, start: number, time: Millis): StoredReading {
  const light = view.getUint8(start + OFFSET.light);
  const battery = view.getUint8(start + OFFSET.battery);
  return {
    recorded_at: time,
    temp_c: nullIfNaN(view.getFloat64(start + OFFSET.temp)),
    lat: nullIfNaN(view.getFloat64(start + OFFSET.lat)),
    lng: nullIfNaN(view.getFloat64(start + OFFSET.lng)),
    light_open: light === ABSENT_BYTE ? null : light === 1,
    battery_pct: battery === ABSENT_BYTE ? null : battery,
    alerted: view.getUint8(start + OFFSET.alerted),
  };
}

function nullIfNaN(value: number): number | null {
  return Number.isNaN(value) ? null : value;
}
