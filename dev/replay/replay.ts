import { randomBytes } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { extent } from 'd3-array';
import { chunk } from 'es-toolkit';
import { MAX_READINGS_PER_REQUEST } from '../../functions/src/ingest/ownFormat';
import type { Receipt } from '../../functions/src/ingest/storeReadings';
import { runCommand } from '../../scripts/command';
import type { Member } from '../../src/data/firebase/client';
import { firstValue } from '../../src/data/live/source';
import { alertsOfTrip } from '../../src/data/services/alerts';
import { call } from '../../src/data/services/calls';
import { submitChange } from '../../src/data/services/changes';
import { recordingOf, tripById } from '../../src/data/services/trips';
import { ALERT_TYPES } from '../../src/domain/alerts/alert';
import { parseCoordinates } from '../../src/domain/geography/coordinates';
import { formatPosition, positionOf, type Place, type Position } from '../../src/domain/geography/position';
import { tripFigures } from '../../src/domain/reports/figures';
import { parseCount, parseDecimal } from '../../src/domain/units/numbers';
import { roundTo } from '../../src/domain/units/temperature';
import type { Millis } from '../../src/domain/units/time';
import { DEV_INGEST_KEY, DEV_PASSWORD } from '../seed/logins';
import { planOf } from '../seed/organisation';
import { loopbackStack, originOf } from '../stack/addresses';
import { signedInMember } from '../stack/emulatorClient';
import { postToIngest } from '../stack/http';
import { readLog } from './readLog';

const USAGE =
  'Usage: npm run replay -- FILE.csv --min=2 --max=8 [--origin=LAT,LNG] [--dest=LAT,LNG] [--batch=500] [--delay=MINUTES]';
const ANY_PLACE: Position = { lat: 51.92, lng: 4.48 };
const stack = loopbackStack(0);

function flag<Value>(name: string, text: string | undefined, read: (text: string) => Value | null): Value {
  const value = text === undefined ? null : read(text);
  if (value === null) throw new Error(`--${name} is missing or cannot be read.\n${USAGE}`);
  return value;
}

function placeAt(position: Position): Place {
  return { ...position, label: formatPosition(position) };
}

runCommand(async () => {
  const text = { type: 'string' } as const;
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { min: text, max: text, origin: text, dest: text, batch: text, delay: text },
  });
  const [file] = positionals;
  if (!file) throw new Error(USAGE);
  const batchSize = flag('batch', values.batch ?? '500', parseCount);
  if (!Number.isInteger(batchSize) || batchSize < 1 || batchSize > MAX_READINGS_PER_REQUEST)
    throw new Error('--batch must be from 1 to 2000');

  const rows = readLog(new TextDecoder().decode(await readFile(path.resolve(process.env.INIT_CWD ?? '', file))));
  const [oldest, newest] = extent(rows, (row) => row.recorded_at);
  if (oldest === undefined) throw new Error('The file has no readings');
  const origin = values.origin
    ? flag('origin', values.origin, parseCoordinates)
    : (rows.map(positionOf).find(Boolean) ?? ANY_PLACE);
  const shipment = planOf(placeAt(origin), values.dest ? placeAt(flag('dest', values.dest, parseCoordinates)) : null, {
    name: `Replay of ${path.basename(file)}`.slice(0, 80),
    temp_min: flag('min', values.min, parseDecimal),
    temp_max: flag('max', values.max, parseDecimal),
    alert_delay_min: flag('delay', values.delay ?? '0', parseCount),
  });

  await fetch(originOf(stack, 'auth')).catch(() =>
    Promise.reject(new Error('The dev stack is not running. Start it with: npm run dev')),
  );
  const signedIn = (userId: string): Promise<Member> => signedInMember(stack, userId, DEV_PASSWORD);
  const serial = `RP${randomBytes(4).toString('hex').toUpperCase()}`;
  await call(await signedIn('admin'), 'registerTrackers', { serials: [serial] });
  const operator = await signedIn('operator');
  const now = Date.now();
  const shift = now - newest;
  const tripId = await submitChange(operator, {
    kind: 'create_shipment',
    serial,
    shipment,
    started_at: oldest + shift,
  });

  for (const readings of chunk(
    rows.map((row) => ({ ...row, recorded_at: row.recorded_at + shift })),
    batchSize,
  )) {
    const response = await postToIngest(stack, DEV_INGEST_KEY, { serial, readings });
    const answer = (await response.json()) as Partial<Receipt> & { error?: string };
    if (!response.ok && response.status !== 400) throw new Error(answer.error);
    for (const reason of answer.refused?.map((refusal) => refusal.reason) ?? [answer.error])
      console.error(`Refused: ${reason}`);
  }
  console.log(JSON.stringify({ serial, ...(await readBack(await signedIn('viewer'), tripId, now)) }));
});

async function readBack(viewer: Member, tripId: string, now: Millis): Promise<object> {
  const trip = await firstValue(tripById(viewer, tripId).listen);
  if (!trip) throw new Error('The trip is gone');
  const { readings } = await firstValue(recordingOf(viewer, trip.tracker_id, trip).listen);
  const alerts = await firstValue(alertsOfTrip(viewer, tripId, trip.alert_count + 1).listen);
  const figures = tripFigures(trip, readings ?? [], now);
  const shown = [
    'readings',
    'min_c',
    'max_c',
    'mean_c',
    'mkt_c',
    'minutes_out_of_range',
    'minutes_without_data',
    'distance_km',
  ] as const;
  return {
    ...Object.fromEntries(shown.map((name) => [name, figures[name] === null ? null : roundTo(figures[name], 2)])),
    alerts: Object.fromEntries(
      ALERT_TYPES.map((type) => [type, alerts.items.filter((alert) => alert.type === type).length]),
    ),
  };
}
