import { Timestamp } from 'firebase-admin/firestore';
import { describe, expect, test, vi } from 'vitest';
import { settleChange } from '../../functions/src/changes/settleChange';
import { deliver } from '../../functions/src/delivery/deliver';
import { raiseOffline } from '../../functions/src/sweep/raiseOffline';
import { sweep } from '../../functions/src/sweep/sweep';
import { plan } from '../support/memoryTracker';
import { minutesAgo } from '../support/organisation';
import { withoutTriggers } from './support/stack';

const never = () => new Promise(() => {});

describe('a push', () => {
  async function alerted() {
    const send = vi.fn(async () => {});
    const world = await withoutTriggers({ pushSender: { send } });
    await world.org.giveToken('viewer');
    await world.org.giveToken('admin');
    const load = await world.org.ship();
    await world.store(load, [{ temp_c: 9.5 }]);
    const [{ id }] = await world.direct.db.collection('deliveries').listDocuments();
    const tokens = () => send.mock.calls.map(([token]) => token);
    return {
      ...world,
      load,
      send,
      tokens,
      trigger: () => deliver(world.direct, id),
      sweepIn: (minutes) => sweep(world.at(minutesAgo(-minutes))),
    };
  }

  test.each([
    ['throws', () => Promise.reject(new Error('down'))],
    ['hangs', never],
  ])('whose sender %s is sent again to that user alone', async (_name, failure) => {
    const { load, send, tokens, trigger, sweepIn } = await alerted();
    send.mockImplementationOnce(failure);
    await trigger();
    const [failed, served] = tokens();
    await sweepIn(5);
    await sweepIn(10);
    expect([tokens(), await load.alertTypes()]).toEqual([[failed, served, failed], ['temp_high']]);
  });

  test('that was cut off is sent once its lease has run out', async () => {
    const { direct, tokens, trigger, sweepIn } = await alerted();
    const { getAll } = direct.db;
    const cutOff = vi
      .spyOn(direct.db, 'getAll')
      .mockImplementation((...refs) =>
        refs[0].parent.id === 'alerts' ? Promise.reject(new Error('killed')) : getAll.apply(direct.db, refs),
      );
    await expect(trigger()).rejects.toThrow('killed');
    cutOff.mockRestore();
    await sweepIn(1);
    expect(tokens()).toHaveLength(0);
    await sweepIn(5);
    expect(tokens()).toHaveLength(2);
  });

  test('whose trigger is delivered twice is sent once', async () => {
    const { tokens, trigger } = await alerted();
    await Promise.all([trigger(), trigger()]);
    await trigger();
    expect(tokens()).toHaveLength(2);
  });
});

async function withChanges() {
  const world = await withoutTriggers();
  const { db } = world.direct;
  const ask = (action, madeAt = Date.now()) =>
    db.collection('changes').add({
      org_id: world.org.id,
      author_id: world.org.operator.id,
      created_at: Timestamp.fromMillis(madeAt),
      audience: 'members',
      status: 'pending',
      action,
    });
  const settle = (change) => settleChange(world.direct, change.id).then(async () => (await change.get()).data());

  /** Lets `other` commit between the next writer's read and its commit. */
  const interruptNextCommit = (other) => {
    const batch = db.batch();
    const commit = batch.commit.bind(batch);
    batch.commit = () => other().then(commit);
    vi.spyOn(db, 'batch').mockReturnValueOnce(batch);
  };
  return { ...world, load: await world.org.ship(), ask, settle, interruptNextCommit };
}

describe('a change', () => {
  test('whose trigger is delivered twice is applied once', async () => {
    const { load, ask, settle } = await withChanges();
    await load.act('relaunch');
    const change = await ask({ kind: 'create_shipment', serial: load.serial, shipment: plan(), started_at: null });
    await Promise.all([settle(change), settle(change)]);
    expect([(await settle(change)).status, (await load.tracker()).trip_count]).toEqual(['applied', 2]);
  });

  test('whose trigger never ran is picked up by the sweep', async () => {
    const { load, ask, at } = await withChanges();
    const change = await ask(load.action('close_trip'));
    await sweep(at(minutesAgo(-5)));
    expect((await change.get()).data()).toMatchObject({
      status: 'applied',
      before: { trip: { state: 'open' } },
      after: { trip: { state: 'closed' } },
    });
  });

  test('that closes a trip late excludes readings recorded after the request', async () => {
    const { load, ask, settle, store } = await withChanges();
    const requestTime = Date.now();
    const change = await ask(load.action('close_trip'), requestTime);
    await store(load, [
      { recorded_at: requestTime - 1, temp_c: 5 },
      { recorded_at: requestTime + 1, temp_c: 19 },
    ]);
    await settle(change);
    expect((await load.trip()).assessment.verdict).toBe('within_limits');
  });

  test('that arrives after a newer one is refused', async () => {
    const { load, ask, settle } = await withChanges();
    const older = await ask(load.action('suspend_alerts'));
    await settle(await ask(load.action('suspend_alerts'), Date.now() + 1));
    await settle(await ask(load.action('resume_alerts'), Date.now() + 2));
    expect([(await settle(older)).status, (await load.tracker()).alerts_suspended]).toEqual(['refused', false]);
  });

  test('whose author was demoted meanwhile is refused', async () => {
    const { direct, org, load, ask, settle } = await withChanges();
    const change = await ask(load.action('close_trip'));
    await direct.db.doc(`users/${org.operator.id}`).update({ role: 'viewer' });
    expect([(await settle(change)).status, (await load.trip()).state]).toEqual(['refused', 'open']);
  });
});

describe('a reading', () => {
  test('that lands while the sweep runs is kept, and nothing goes offline', async () => {
    const { direct, load, at, store } = await withChanges();
    const later = at(minutesAgo(-65));
    const queried = await direct.db.doc(`trackers/${load.serial}`).get();
    await store(load, [{ temp_c: 5 }], later);
    await raiseOffline(later, queried);
    expect([await load.alertTypes(), (await load.tracker()).last_reading_at]).toEqual([[], later.now()]);
  });

  test('that lands while its trip is being closed alerts, and is in the verdict', async () => {
    const { load, ask, settle, store, interruptNextCommit } = await withChanges();
    const closing = await ask(load.action('close_trip'));
    interruptNextCommit(() => store(load, [{ recorded_at: load.at(20), temp_c: 12 }]));
    await settle(closing);
    expect([await load.alertTypes(), (await load.trip()).assessment.verdict]).toEqual([['temp_high'], 'excursion']);
  });

  test('whose trip closes while it is being stored does not reopen it, and is in the verdict', async () => {
    const { load, store, interruptNextCommit } = await withChanges();
    interruptNextCommit(() => load.act('close_trip'));
    await store(load, [{ recorded_at: load.at(20), temp_c: 12 }]);
    expect([(await load.tracker()).status, await load.alertTypes(), (await load.trip()).assessment.verdict]).toEqual([
      'closed',
      [],
      'excursion',
    ]);
  });
});
