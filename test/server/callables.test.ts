import { range } from 'd3-array';
import { createUserWithEmailAndPassword } from 'firebase/auth';
import { beforeAll, describe, expect, test } from 'vitest';
import { scriptClient } from '../../dev/stack/emulatorClient';
import { guestLookup } from '../../functions/src/guests/guestLookup';
import { firstValue } from '../../src/data/live/source';
import { changePassword } from '../../src/data/services/accounts';
import { call } from '../../src/data/services/calls';
import { recordingOf, tripsOfTracker } from '../../src/data/services/trips';
import { CALL_INPUTS } from '../../src/domain/calls';
import { newSerial } from '../support/organisation';
import { startReceiver } from './support/receiver';
import { newOrg, services, signInAs, stack } from './support/stack';

let org;
let callers;
beforeAll(async () => {
  org = await newOrg();
  const noProfile = scriptClient(stack);
  await createUserWithEmailAndPassword(noProfile.auth, `${newSerial()}@org.invalid`, 'no profile');
  callers = {
    guest: scriptClient(stack),
    noProfile,
    viewer: await signInAs(org.viewer),
    operator: await signInAs(org.operator),
    foreignAdmin: await signInAs((await newOrg()).admin),
    admin: await signInAs(org.admin),
  };
});

const outcomeOf = (request) =>
  request.then(
    () => 'done',
    ({ code }) => code.replace('functions/', ''),
  );

describe('an admin’s function', () => {
  const invitation = () => ({ user_id: newSerial(), display_name: 'Dock', role: 'viewer' });
  const someUser = async () => ({ uid: (await call(callers.admin, 'inviteUser', invitation())).uid, role: 'operator' });
  const keySettings = { name: 'Gateway', serial: null, temperature_field: null };
  const address = async () => ({ url: (await startReceiver()).url });
  const withWebhook = async () => void (await call(callers.admin, 'setWebhook', await address()));

  // The input, about our organisation, and what another organisation's admin gets for it.
  const FUNCTIONS = {
    inviteUser: [invitation, 'done'],
    setRole: [someUser, 'not-found'],
    resetPassword: [someUser, 'not-found'],
    removeUser: [someUser, 'not-found'],
    registerTrackers: [() => ({ serials: [newSerial()] }), 'done'],
    retireTracker: [async () => (await org.register([newSerial()]))[0], 'not-found'],
    createIngestKey: [async () => ({ ...keySettings, serial: (await org.ship()).serial }), 'not-found'],
    listIngestKeys: [() => null, 'done'],
    revokeIngestKey: [
      () =>
        call(callers.admin, 'createIngestKey', keySettings).then(
          async () => (await call(callers.admin, 'listIngestKeys', null))[0],
        ),
      'not-found',
    ],
    getWebhook: [withWebhook, 'done'],
    testWebhook: [withWebhook, 'failed-precondition'],
    removeWebhook: [withWebhook, 'done'],
    setWebhook: [address, 'done'],
  };

  test('is in this list', () => {
    const forEveryone = ['recordLoginFailure', 'clearLoginFailures', 'changePassword', 'guestLookup'];
    expect([...Object.keys(FUNCTIONS), ...forEveryone].sort()).toEqual(Object.keys(CALL_INPUTS).sort());
  });

  test.each(Object.keys(FUNCTIONS))(
    '%s refuses every other role, and stays inside the caller’s organisation',
    async (name) => {
      const [inputFor, foreignOutcome] = FUNCTIONS[name];
      const input = await inputFor();
      const ours = () => Promise.all(['users', 'trackers', 'ingestKeys', 'webhooks', 'changes'].map(org.stored));
      const before = await ours();
      const { admin, ...others } = callers;
      const outcomes = [];
      for (const caller of Object.values(others)) outcomes.push(await outcomeOf(call(caller, name, input)));
      expect(outcomes).toEqual([
        'unauthenticated',
        'permission-denied',
        'permission-denied',
        'permission-denied',
        foreignOutcome,
      ]);
      expect(await ours()).toEqual(before);
      expect(await outcomeOf(call(admin, name, await inputFor()))).toBe('done');
    },
  );

  test('shows another organisation neither our keys nor our webhook', async () => {
    await withWebhook();
    const other = await newOrg();
    const admin = await signInAs(other.admin);
    expect([await call(admin, 'getWebhook', null), await call(admin, 'listIngestKeys', null)]).toMatchObject([
      null,
      [{ org_id: other.id }],
    ]);
  });
});

test('every role can change its own password, and nobody without a profile', async () => {
  const other = await newOrg();
  for (const role of ['viewer', 'operator', 'admin']) {
    expect(await outcomeOf(changePassword(await signInAs(other[role]), other[role].user_id, 'a longer password'))).toBe(
      'done',
    );
  }
  for (const name of ['changePassword', 'clearLoginFailures']) {
    expect(await outcomeOf(call(callers.guest, name, { password: 'a longer password' }))).toBe('unauthenticated');
    expect(await outcomeOf(call(callers.noProfile, name, { password: 'a longer password' }))).toBe('permission-denied');
  }
});

describe('a guest lookup', () => {
  test('gives anyone the latest reading and the trip’s state, and nothing more', async () => {
    const load = await org.ship({ name: 'Secret cargo' });
    const at = load.at(5);
    await load.post({ recorded_at: at, temp_c: 9.5, lat: 51.92, lng: 4.48, battery_pct: 50 });
    for (const caller of Object.values(callers)) {
      expect(
        await call(caller, 'guestLookup', { serial: ` ${load.serial.toLowerCase()}`, device_id: 'phone' }),
      ).toEqual({
        serial: load.serial,
        trip_state: 'open',
        last_reading_at: at,
        temp_c: { at, value: 9.5 },
        position: { at, value: { lat: 51.92, lng: 4.48 } },
      });
    }
    await expect(
      call(callers.guest, 'guestLookup', { serial: load.serial.slice(0, -1), device_id: 'phone' }),
    ).rejects.toThrow('No tracker found');
  });

  test('is allowed 30 times an hour per device, found or not', async () => {
    const input = { serial: 'ZZZ00000', device_id: 'eager-phone' };
    const outcomes = [];
    while (outcomes.length < 31) outcomes.push(await outcomeOf(call(callers.guest, 'guestLookup', input)));
    expect(outcomes).toEqual([...range(30).map(() => 'not-found'), 'resource-exhausted']);
    await expect(
      guestLookup({ ...services, now: () => Date.now() + 3_600_000 }, input, { headers: {} }),
    ).rejects.toThrow('No tracker found');
  });

  test('is allowed 600 times an hour per address, whatever the caller puts in front of it', async () => {
    const lookUp = (index, address) =>
      outcomeOf(
        guestLookup(
          services,
          { serial: 'ZZZ00000', device_id: `made-up-${index}` },
          { headers: { 'x-forwarded-for': `made-up-${index}, ${address}` } },
        ),
      );
    for (const index of range(600)) expect(await lookUp(index, '203.0.113.7')).toBe('not-found');
    expect([await lookUp(600, '203.0.113.7'), await lookUp(600, '203.0.113.8')]).toEqual([
      'resource-exhausted',
      'not-found',
    ]);
  });
});

describe('trackers', () => {
  test('1,000 are registered at once, with a result for each', async () => {
    const [own, foreign] = [await org.ship(), await (await newOrg()).ship()];
    const serials = [own.serial, foreign.serial, ...range(998).map(newSerial)];
    await expect(call(callers.admin, 'registerTrackers', { serials: [...serials, newSerial()] })).rejects.toThrow(
      'at most 1,000',
    );
    const results = await call(callers.admin, 'registerTrackers', { serials });
    expect(results.map(({ result }) => result)).toEqual([
      'already_yours',
      'taken',
      ...range(998).map(() => 'registered'),
    ]);
  });

  test('a retired one takes none of its history to the next organisation, and the first keeps its reports', async () => {
    const [first, second] = [await newOrg(), await newOrg()];
    const [firstAdmin, secondAdmin] = [await signInAs(first.admin), await signInAs(second.admin)];
    const load = await first.ship();
    const { serial } = load;
    await load.postEveryTenMinutes(5, 9);
    await expect(call(firstAdmin, 'retireTracker', { serial })).rejects.toThrow('Close');
    await load.act('close_trip');
    await call(firstAdmin, 'retireTracker', { serial });

    const next = await second.ship({}, { serial, start: load.at(-60) });
    const readingsOf = async (member, each) =>
      (await firstValue(recordingOf(member, serial, await each.trip()).listen)).readings;
    await expect(load.post({ temp_c: 5 })).rejects.toThrow('404');
    expect([await next.tracker(), await readingsOf(secondAdmin, next)]).toMatchObject([
      { trip_count: 1, last_reading_at: null },
      [],
    ]);
    expect((await firstValue(tripsOfTracker(secondAdmin, serial, 20).listen)).items).toMatchObject([
      { id: next.trip_id },
    ]);
    await next.postEveryTenMinutes(3, 3, 3, 3, 3, 3, 3, 3);
    expect(await readingsOf(firstAdmin, load)).toMatchObject([{ temp_c: 5 }, { temp_c: 9 }]);

    await next.act('close_trip');
    await call(secondAdmin, 'retireTracker', { serial });
    await first.register([serial]);
    await load.post({ temp_c: 6 });
    expect([(await load.tracker()).trip_count, (await load.readings()).length]).toEqual([1, 3]);
  });
});
