import { expect, test } from 'vitest';
import { packRun, unpackBlocks } from '../../src/domain/readings/block';
import { conditionOf } from '../../src/domain/trackers/condition';
import { fromTrackerDocument, toTrackerDocument } from '../../src/domain/trackers/document';
import { minute } from '../support/memoryTracker';
import trackerFormat1 from './trackerFormat1.json';

// These bytes and this document are what a release has stored. Later code must go on reading them.
const BLOCK_FORMAT_1 =
  '02255100' +
  '4023000000000000' +
  '4049f5c28f5c28f6' +
  '4011eb851eb851ec' +
  '005701' +
  '02255101' +
  '7ff8000000000000'.repeat(3) +
  '01ff04';

test('a block of format 1 reads as it was written', () => {
  const readings = unpackBlocks([{ day: 20_825, runs: [Buffer.from(BLOCK_FORMAT_1, 'hex')] }]);
  const ten = Date.UTC(2027, 0, 7, 10);
  expect(readings).toEqual([
    { recorded_at: ten, temp_c: 9.5, lat: 51.92, lng: 4.48, light_open: false, battery_pct: 87, alerted: 1 },
    { recorded_at: ten + 1, temp_c: null, lat: null, lng: null, light_open: true, battery_pct: null, alerted: 4 },
  ]);
  expect(Buffer.from(packRun(readings)).toString('hex')).toBe(BLOCK_FORMAT_1);
});

test('a tracker of format 1 reads as it was written', () => {
  const tracker = fromTrackerDocument(trackerFormat1);
  expect(conditionOf(tracker, minute(15))).toEqual({ kind: 'too_warm', since: minute(10) });
  expect(toTrackerDocument(tracker)).toEqual(trackerFormat1);
});
