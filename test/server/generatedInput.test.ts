import * as fc from 'fast-check';
import { Timestamp } from 'firebase-admin/firestore';
import { beforeAll, expect, test } from 'vitest';
import { functionUrl } from '../../dev/stack/addresses';
import { postToIngest } from '../../dev/stack/http';
import { settleChange } from '../../functions/src/changes/settleChange';
import { CALL_INPUTS } from '../../src/domain/calls';
import { thingsStackUplink, traccarPosition } from '../support/forwarded';
import { plan } from '../support/memoryTracker';
import { newOrg, signInAs, stack, withoutTriggers } from './support/stack';

const junk = fc.oneof(
  fc.jsonValue({ maxDepth: 2, stringUnit: 'grapheme' }),
  fc.constantFrom(
    undefined,
    null,
    '',
    '../a',
    '__proto__',
    '__id__',
    '\u0000',
    'half \ud83d',
    1e308,
    -1e308,
    0.5,
    -1,
    'x'.repeat(5_000),
    { toString: 1 },
    [],
    true,
  ),
);

const pathsIn = (value) => [
  [],
  ...Object.entries(typeof value === 'object' && value ? value : {}).flatMap(([key, child]) =>
    pathsIn(child).map((path) => [key, ...path]),
  ),
];
const withValueAt = (value, [key, ...rest], replacement) =>
  key === undefined
    ? replacement
    : Object.assign(Array.isArray(value) ? [] : {}, typeof value === 'object' && value, {
        [key]: withValueAt(value?.[key], rest, replacement),
      });

/** A valid input with up to two of its parts, at any depth, replaced by anything. */
const damaged = (valid, replacement = junk) =>
  fc
    .array(fc.tuple(fc.constantFrom(...pathsIn(valid)), replacement), { maxLength: 2 })
    .map((edits) => edits.reduce((value, edit) => withValueAt(value, ...edit), valid));

let org;
let token;
beforeAll(async () => {
  org = await newOrg();
  token = await (await signInAs(org.admin)).auth.currentUser.getIdToken();
});

test.each([
  [
    'ingestReading',
    (serial, time) => ({
      serial,
      readings: [0, 1].map((step) => ({
        recorded_at: time + step,
        temp_c: 9.5,
        lat: 52,
        lng: 5,
        light_open: true,
        battery_pct: 9,
      })),
    }),
  ],
  ['ingestReading/traccar', (serial, time) => traccarPosition(serial, time, { temp1: 1 })],
  [
    'ingestReading/things-stack',
    (serial, time) => thingsStackUplink(serial, time, { temperature: 9.5, latitude: 52, longitude: 5 }),
  ],
])('%s never fails, and stores exactly what it acknowledges', async (path, valid) => {
  const load = await org.ship();
  const bodies = fc.integer({ min: 0, max: 1e6 }).chain((offset) => damaged(valid(load.serial, load.at(0) + offset)));
  await fc.assert(
    fc.asyncProperty(fc.noBias(bodies), async (body) => {
      const before = await load.readings();
      const response = await postToIngest(stack, org.key, body, path);
      expect([200, 400, 404]).toContain(response.status);
      expect((await load.readings()).length - before.length).toBe(response.ok ? (await response.json()).stored : 0);
    }),
    { numRuns: 80 },
  );
});

// testWebhook is left out: it takes no input, and would post to whatever address was generated.
test.each(Object.keys(CALL_INPUTS).filter((name) => name !== 'testWebhook'))(
  '%s never fails, and a refusal writes nothing',
  async (name) => {
    const everyField = {
      user_id: 'generated',
      display_name: 'Dock',
      role: 'viewer',
      password: 'a long password',
      uid: org.viewer.id,
      serial: 'ZZZ00001',
      serials: ['ZZZ00001'],
      device_id: 'phone',
      name: 'Key',
      temperature_field: null,
      id: 'key',
      url: 'https://hooks.invalid/a',
    };
    const valid = Object.fromEntries(
      Object.keys(CALL_INPUTS[name].shape ?? {}).map((field) => [field, everyField[field]]),
    );
    const bearer =
      name === 'changePassword' ? await (await signInAs(org.operator)).auth.currentUser.getIdToken() : token;
    const stored = () => Promise.all(['users', 'trackers', 'ingestKeys', 'webhooks'].map(org.stored));
    await fc.assert(
      fc.asyncProperty(damaged(valid), async (data) => {
        const before = await stored();
        const headers = { 'content-type': 'application/json', authorization: `Bearer ${bearer}` };
        const response = await fetch(functionUrl(stack, name), {
          method: 'POST',
          headers,
          body: JSON.stringify({ data: data ?? null }),
        });
        expect(response.status).toBeLessThan(500);
        expect(response.status).not.toBe(403);
        if (!response.ok) expect(await stored()).toEqual(before);
      }),
      { numRuns: 20 },
    );
  },
);

test('any change document is applied whole or refused with a reason', async () => {
  const { direct, org: own } = await withoutTriggers();
  const load = await own.ship();
  const stored = () => Promise.all(['trackers', 'trips', 'shipments'].map(own.stored));
  const storable = fc.oneof(
    fc.string({ unit: 'grapheme' }),
    fc.double(),
    fc.constantFrom(null, true, [], {}, [null], '../a', 0.5, -1),
  );
  const actions = [
    ...['close_trip', 'reopen_trip', 'relaunch', 'suspend_alerts', 'resume_alerts', 'delete_shipment'].map((kind) =>
      load.action(kind),
    ),
    load.action('edit_shipment', { shipment: plan({ temp_max: 10 }) }),
    load.action('decide', {
      outcome: 'rejected',
      reason: 'No data',
      verdict: 'incomplete',
      reading_count: 0,
      minutes_out_of_range: 0,
    }),
    { kind: 'create_shipment', serial: load.serial, shipment: plan(), started_at: null },
    { kind: 'acknowledge', alert_ids: ['alert'], note: null },
  ];
  await fc.assert(
    fc.asyncProperty(fc.oneof(...actions.map((action) => damaged(action, storable))), async (generated) => {
      const before = await stored();
      const action =
        generated?.trip_id === load.trip_id
          ? { ...generated, trip_id: before[0][0].current_trip_id ?? load.trip_id }
          : generated;
      const change = await direct.db
        .collection('changes')
        .add({ org_id: own.id, author_id: own.operator.id, created_at: Timestamp.now(), status: 'pending', action });
      await settleChange(direct, change.id);

      const { status, reason } = (await change.get()).data();
      const after = await stored();
      const [[tracker], trips, shipments] = after;
      if (status !== 'applied')
        expect([status, reason, after]).toEqual(['refused', expect.stringMatching(/\w/), before]);
      expect(trips.filter(({ state }) => state === 'open').map(({ id }) => id)).toEqual(
        tracker.status === 'active' ? [tracker.current_trip_id] : [],
      );
      expect([trips, shipments].map((all) => all.filter(({ deleted }) => !deleted).length)).toEqual([
        tracker.trip_count,
        tracker.trip_count,
      ]);
    }),
    { numRuns: 200 },
  );
});
