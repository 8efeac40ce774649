import { planOf } from '../../dev/seed/organisation';
import { parseReading } from '../../functions/src/ingest/parseReading';
import { replanTrip } from '../../src/domain/alerts/replan';
import { unpackBlocks } from '../../src/domain/readings/block';
import { ReadingLog } from '../../src/domain/readings/log';
import { fromTrackerDocument, toTrackerDocument } from '../../src/domain/trackers/document';
import { receiveReadings } from '../../src/domain/trackers/receive';
import { newTracker } from '../../src/domain/trackers/tracker';
import { startTrip } from '../../src/domain/trips/transitions';
import { BERLIN, ROTTERDAM } from './places';

export const START = Date.UTC(2027, 0, 7, 22);
export const minute = (count) => START + count * 60_000;

export const reading = (minutes, temp_c, fields = {}) => ({
  recorded_at: minute(minutes),
  temp_c,
  lat: null,
  lng: null,
  light_open: null,
  battery_pct: null,
  ...fields,
});
export const everyTenMinutes = (...temps) => temps.map((temp, index) => reading(index * 10, temp));
export const plan = (fields = {}) => planOf(ROTTERDAM, BERLIN, fields);

/** The server's own calculation on an open trip, with blocks in a map where the server has Firestore. */
export async function memoryTracker(planFields = {}, serial = 'ABC12345') {
  const blocks = new Map();
  const inOrder = () => [...blocks].sort(([a], [b]) => a - b).map(([day, runs]) => ({ day, runs }));
  const archive = async (first, last) => inOrder().filter(({ day }) => day >= first && day <= last);
  const self = {
    tracker: newTracker(serial, 'org'),
    findings: [],
    types: () => self.findings.map(({ type }) => type),
    stored: () => unpackBlocks(inOrder()).map(({ alerted, ...values }) => values),
    async commit(change) {
      const log = new ReadingLog(self.tracker, archive);
      const outcome = await change(self.tracker, log);
      for (const { day, run, mode } of log.writes())
        blocks.set(day, mode === 'append' ? [...blocks.get(day), run] : [run]);
      self.tracker = fromTrackerDocument(toTrackerDocument({ ...outcome.tracker, newest_block: log.newestBlock() }));
      self.findings.push(...outcome.findings);
      return outcome;
    },
    post(readings, now = Math.max(...readings.map((each) => each.recorded_at))) {
      const incoming = readings
        .map((each, index) => parseReading(each, index, true, now))
        .filter((each) => 'values' in each);
      return self.commit((tracker, log) => receiveReadings(tracker, incoming, log, now));
    },
    async postEach(readings) {
      for (const each of readings) await self.post([each]);
    },
  };
  await self.commit((tracker, log) =>
    startTrip(tracker, { id: 'trip', shipment: plan(planFields), started_at: START }, log, START),
  );
  return self;
}

export function editPlan(fixture, fields) {
  return fixture.commit(async (tracker, log) => ({
    tracker: await replanTrip(tracker, plan(fields), log),
    findings: [],
  }));
}
