import { range } from 'd3-array';
import { beforeAll, describe, expect, test, vi } from 'vitest';
import { functionUrl } from '../../dev/stack/addresses';
import { postToIngest, runSweep } from '../../dev/stack/http';
import { call } from '../../src/data/services/calls';
import { thingsStackUplink, traccarPosition } from '../support/forwarded';
import { plan } from '../support/memoryTracker';
import { minutesAgo, newSerial } from '../support/organisation';
import { newOrg, signInAs, stack, withoutTriggers } from './support/stack';

let org;
let load;
beforeAll(async () => {
  org = await newOrg();
  load = await org.ship();
});

const answerTo = async (request) => {
  const response = await request;
  return { status: response.status, ...(await response.json()) };
};
const post = (body, path = undefined, key = org.key) => answerTo(postToIngest(stack, key, body, path));
const send = (init) =>
  answerTo(
    fetch(functionUrl(stack, 'ingestReading'), {
      method: 'POST',
      headers: { authorization: `Bearer ${org.key}` },
      ...init,
    }),
  );

test.each([
  ['no key', 401, () => send({ headers: {}, body: '{}' })],
  ['a wrong key', 401, () => post({ serial: load.serial, temp_c: 5 }, undefined, 'wrong')],
  ['an unknown serial', 404, () => post({ serial: 'ZZZ00000', temp_c: 5 })],
  [
    'another organisation’s key',
    404,
    async () => post({ serial: load.serial, temp_c: 5 }, undefined, (await newOrg()).key),
  ],
  ['an unknown format', 404, () => post({ serial: load.serial, temp_c: 5 }, 'ingestReading/other')],
  ['GET', 405, () => send({ method: 'GET' })],
  ['a body that is not JSON', 400, () => send({ body: 'temp=5' })],
  ['no serial', 400, () => post({ temp_c: 5 })],
  ['no measured value', 400, () => post({ serial: load.serial })],
  ['two trackers’ readings', 400, () => post({ serial: load.serial, readings: [{ serial: 'OTHER0001', temp_c: 5 }] })],
  ['2,001 readings', 413, () => post({ serial: load.serial, readings: range(2_001).map(() => ({ temp_c: 5 })) })],
  ['over 1 MB', 413, () => post({ serial: load.serial, temp_c: 5, note: 'x'.repeat(1_100_000) })],
])('%s is answered %i, and stores nothing', async (_name, status, request) => {
  expect(await request()).toEqual({ status, error: expect.any(String) });
  expect(await load.readings()).toEqual([]);
});

test('one bad reading does not sink a batch', async () => {
  const { serial, at } = await org.ship();
  const readings = [
    { recorded_at: at(1), temp_c: '5.5' },
    { temp_c: 5 },
    'warm',
    { recorded_at: at(2), temp_c: 'warm' },
    { recorded_at: Math.ceil(at(3) / 1_000), temp_c: 9 },
  ];
  expect(await post({ serial: ` ${serial.toLowerCase()} `, readings })).toEqual({
    status: 200,
    stored: 2,
    duplicates: 0,
    alerts: ['temp_high'],
    refused: [1, 2, 3].map((index) => ({ index, reason: expect.any(String) })),
  });
});

test('2,000 readings that each alert commit together, and send each user one push in their unit', async () => {
  const alone = await newOrg();
  const tokens = [
    await alone.giveToken('admin', { temp_unit: 'F' }),
    await alone.giveToken('operator', { muted_alert_types: ['temp_high'] }),
    await alone.giveToken('viewer', { push_enabled: false }),
  ];
  const flapping = await alone.ship();
  const { alerts } = await flapping.post(
    ...range(2_000).map((index) => ({ recorded_at: flapping.at(0) + index, temp_c: index % 2 ? 9.5 : 1 })),
  );
  expect([alerts.length, (await flapping.trip()).alert_count]).toEqual([2_000, 2_000]);
  await expect.poll(() => alone.stored('deliveries')).toEqual([]);
  expect(await Promise.all(tokens.map(alone.pushesTo))).toMatchObject([
    [
      {
        title: 'Too warm: Vaccines',
        body: expect.stringMatching(/^49\.1 °F, above the 46\.4 °F limit.*1,999 more alerts$/),
      },
    ],
    [{ title: 'Too cold: Vaccines' }],
    [],
  ]);
});

test('an ordinary reading costs two document reads and two writes', async () => {
  const { direct, org: own, store } = await withoutTriggers();
  const quiet = await own.ship();
  await store(quiet, [{ temp_c: 5 }]);
  const reads = vi.spyOn(direct.db, 'getAll');
  const queries = vi.spyOn(Object.getPrototypeOf(direct.db.collection('any').limit(1)), 'get');
  const commits = vi.spyOn(Object.getPrototypeOf(direct.db.batch()), 'commit');
  await store(quiet, [{ temp_c: 5.5 }]);
  expect([
    reads.mock.calls.flat().length,
    queries.mock.calls.length,
    commits.mock.settledResults.map(({ value }) => value.length),
  ]).toEqual([2, 0, [2]]);
  vi.restoreAllMocks();
});

test('the scheduled function raises offline', async () => {
  const serial = newSerial();
  await org.register([serial]);
  await org.applyAt(minutesAgo(61), { kind: 'create_shipment', serial, shipment: plan(), started_at: null });
  await runSweep(stack);
  expect((await org.stored('alerts')).filter(({ tracker_id }) => tracker_id === serial)).toMatchObject([
    { type: 'offline' },
  ]);
});

describe('keys and forwarders', () => {
  test('a key is stored hashed, can be limited to one tracker, and stops when revoked', async () => {
    const admin = await signInAs(org.admin);
    const { serial } = await org.ship();
    const { key } = await call(admin, 'createIngestKey', { name: 'LoRa box', serial, temperature_field: 'TempC_SHT' });
    const uplink = () =>
      post(thingsStackUplink(serial, Date.now(), { TempC_SHT: 9.5 }), 'ingestReading/things-stack', key);

    expect(JSON.stringify([await org.stored('ingestKeys'), await org.stored('changes')])).not.toContain(key);
    expect(await uplink()).toMatchObject({ status: 200, stored: 1, alerts: ['temp_high'] });
    expect((await post({ serial: load.serial, temp_c: 5 }, undefined, key)).status).toBe(404);
    const [{ id }] = await call(admin, 'listIngestKeys', null);
    await call(admin, 'revokeIngestKey', { id });
    expect((await uplink()).status).toBe(401);
  });

  test('what no retry can mend is acknowledged, so that a forwarder goes on', async () => {
    const refused = { status: 200, stored: 0, refused: [{ index: 0, reason: expect.any(String) }] };
    expect(await post(traccarPosition('42', Date.now(), { temp1: 5 }), 'ingestReading/traccar')).toMatchObject(refused);
    expect(await post(traccarPosition(load.serial, 0, { temp1: 5 }), 'ingestReading/traccar')).toMatchObject(refused);
    const join = { end_device_ids: { dev_eui: load.serial }, join_accept: {} };
    expect(await post(join, 'ingestReading/things-stack')).toMatchObject({ status: 200, stored: 0, refused: [] });
    expect((await post(join, 'ingestReading/things-stack', 'wrong')).status).toBe(401);
  });
});
