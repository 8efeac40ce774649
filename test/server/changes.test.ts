import { range } from 'd3-array';
import { beforeAll, describe, expect, test } from 'vitest';
import { firstValue } from '../../src/data/live/source';
import { acknowledgeAll } from '../../src/data/services/alerts';
import { history, submitChange } from '../../src/data/services/changes';
import { recordingOf } from '../../src/data/services/trips';
import { describeHistory } from '../../src/domain/changes/wording';
import { getDecisionBasis } from '../../src/domain/reports/decision';
import { buildReport, isOutdated } from '../../src/domain/reports/report';
import { describeLimitEdit } from '../../src/domain/reports/wording';
import { plan } from '../support/memoryTracker';
import { minutesAgo } from '../support/organisation';
import { newOrg, signInAs } from './support/stack';

let org;
let operator;
let admin;
beforeAll(async () => {
  org = await newOrg();
  operator = await signInAs(org.operator);
  admin = await signInAs(org.admin);
});

const change = (action) => submitChange(operator, action);
const creation = (serial, started_at = null, fields = {}) => ({
  kind: 'create_shipment',
  serial,
  shipment: plan(fields),
  started_at,
});

async function reportOn(load) {
  const trip = await load.trip();
  const { readings, trace } = await firstValue(recordingOf(operator, load.serial, trip).listen);
  return buildReport(trip, { readings, lines: trace.lines }, null, Date.now());
}

describe('trips', () => {
  test('close, reopen and relaunch move the tracker through its states', async () => {
    const load = await org.ship();
    const after = async (kind) => {
      await change(load.action(kind));
      return [(await load.tracker()).status, (await load.trip()).state];
    };
    expect(await after('close_trip')).toEqual(['closed', 'closed']);
    await expect(after('close_trip')).rejects.toThrow('already closed');
    expect(await after('reopen_trip')).toEqual(['active', 'open']);
    expect(await after('relaunch')).toEqual(['idle', 'closed']);
    await expect(after('reopen_trip')).rejects.toThrow('relaunched');
  });

  test('of two operators starting a trip on one tracker at once, one wins and the other is told why', async () => {
    const load = await org.ship();
    await load.act('relaunch');
    const results = await Promise.allSettled(
      [operator, admin].map((member) => submitChange(member, creation(load.serial))),
    );
    expect(results.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected']);
    expect(results.find(({ reason }) => reason).reason).toMatchObject({
      field: 'serial',
      message: 'This tracker already has an open trip: Vaccines',
    });
    expect((await load.tracker()).trip_count).toBe(2);
  });

  test('an earlier start judges the readings since, but cannot reach into the previous trip', async () => {
    const load = await org.ship();
    await load.act('relaunch');
    const start = (await load.trip()).closed_at + 1;
    expect((await load.post({ temp_c: 12 })).alerts).toEqual([]);
    await expect(change(creation(load.serial, minutesAgo(10)))).rejects.toMatchObject({ field: 'started_at' });
    const trip_id = await change(creation(load.serial, start));
    expect(await load.alerts()).toMatchObject([{ type: 'temp_high', trip_id }]);
  });

  test('the server runs the form’s check too', async () => {
    const load = await org.ship();
    await expect(
      change(load.action('edit_shipment', { shipment: plan({ temp_min: 8, temp_max: 2 }) })),
    ).rejects.toThrow('minimum must be lower');
    await expect(change(creation('ZZZ00000'))).rejects.toThrow('No tracker found');
  });

  test('a closed trip can be renamed, but its limits are fixed', async () => {
    const load = await org.ship();
    await load.act('close_trip');
    await expect(change(load.action('edit_shipment', { shipment: plan({ allowance_min: 600 }) }))).rejects.toThrow(
      'only while the trip is open',
    );
    await change(load.action('edit_shipment', { shipment: plan({ name: 'Insulin' }) }));
    expect([(await load.tracker()).trip.shipment.name, (await load.trip()).search_terms.includes('insu')]).toEqual([
      'Insulin',
      true,
    ]);
  });

  test('deleting the current shipment idles the tracker, and keeps the records', async () => {
    const load = await org.ship();
    await load.postEveryTenMinutes(5);
    await change(load.action('delete_shipment'));
    expect([await load.tracker(), await load.trip(), await load.readings()]).toMatchObject([
      { status: 'idle', trip_count: 0 },
      { state: 'closed', deleted: true },
      [{ temp_c: 5 }],
    ]);
  });

  test('no change reaches another organisation’s tracker, trip or alert', async () => {
    const theirs = await (await newOrg()).ship();
    await theirs.postEveryTenMinutes(9);
    const snapshot = () => Promise.all([theirs.tracker(), theirs.trip(), theirs.alerts()]);
    const before = await snapshot();
    const actions = [
      ...['close_trip', 'reopen_trip', 'relaunch', 'suspend_alerts', 'resume_alerts', 'delete_shipment'].map((kind) =>
        theirs.action(kind),
      ),
      theirs.action('edit_shipment', { shipment: plan({ temp_max: 30 }) }),
      theirs.action('decide', {
        outcome: 'released',
        reason: 'Fine',
        verdict: 'excursion',
        reading_count: 1,
        minutes_out_of_range: 0,
      }),
      creation(theirs.serial),
      { kind: 'acknowledge', alert_ids: [before[2][0].id], note: null },
    ];
    for (const action of actions)
      await expect(submitChange(admin, action)).rejects.toThrow(/no longer exists|No tracker found/);
    expect(await snapshot()).toEqual(before);
  });
});

test('acknowledging all goes through every page, keeps an earlier name, and leaves what came later', async () => {
  const alone = await newOrg();
  const load = await alone.ship();
  await load.post(...range(450).map((index) => ({ recorded_at: load.at(0) + index, temp_c: index % 2 ? 9 : 1 })));
  const [first] = await load.alerts();
  await alone.applyAt(Date.now(), { kind: 'acknowledge', alert_ids: [first.id], note: null });
  await load.post({ temp_c: 1 });
  await acknowledgeAll(
    await signInAs(alone.admin),
    { types: [], unacknowledgedOnly: false },
    first.created_at,
    'Probe replaced',
  );
  expect((await load.alerts()).map((alert) => alert.acknowledged_by_name)).toEqual([
    'Dispatch desk',
    ...range(449).map(() => 'Quality lead'),
    null,
  ]);
});

describe('reports', () => {
  test('a load that warmed while alerts were suspended is an Excursion, with the suspension in its history', async () => {
    const load = await org.ship();
    await change(load.action('suspend_alerts'));
    await load.postEveryTenMinutes(5, 9.5, 5);
    await submitChange(admin, load.action('resume_alerts'));
    await change(load.action('close_trip'));
    expect([await load.alerts(), (await reportOn(load)).verdict, (await load.trip()).assessment.verdict]).toEqual([
      [],
      'excursion',
      'excursion',
    ]);
    const { items } = await firstValue(history(operator, load.trip_id, 50).listen);
    expect(describeHistory(items, load.trip_id, 'C')).toMatchObject([
      { title: 'Closed the trip', author: 'Dispatch desk' },
      { title: 'Resumed alerts', author: 'Quality lead' },
      { title: 'Suspended alerts', details: [expect.stringMatching(/^For \d+ min, until/)] },
      { title: 'Created the shipment' },
    ]);
  });

  test('limits widened after an excursion stand beside the verdict', async () => {
    const load = await org.ship();
    await load.postEveryTenMinutes(5, 9, 9);
    await change(load.action('edit_shipment', { shipment: plan({ temp_max: 10 }) }));
    const { verdict, limitEdits } = await reportOn(load);
    expect(verdict).toBe('within_limits');
    expect(describeLimitEdit(limitEdits[0], 'C')).toMatch(
      /^Dispatch desk widened.*2\.0 to 8\.0 °C became 2\.0 to 10\.0 °C.*Excursion, 20 min out of range/,
    );
  });
});

describe('a decision', () => {
  async function createClosedTrip(temperatures = [5, 5, 5]) {
    const fixture = await org.ship();
    await fixture.postEveryTenMinutes(...temperatures);
    await fixture.act('close_trip');
    return fixture;
  }

  async function createDecideAction(fixture, outcome, reason = null) {
    return fixture.action('decide', { outcome, reason, ...getDecisionBasis(await reportOn(fixture)) });
  }

  async function submitDecision(fixture, outcome, reason = null) {
    return change(await createDecideAction(fixture, outcome, reason));
  }

  test('is refused on an open trip', async () => {
    await expect(submitDecision(await org.ship(), 'rejected', 'Damaged')).rejects.toThrow('Close the trip');
  });

  test('to reject needs a reason', async () => {
    await expect(submitDecision(await createClosedTrip(), 'rejected', ' ')).rejects.toThrow('Give a reason');
  });

  test('to release an excursion needs a reason', async () => {
    await expect(submitDecision(await createClosedTrip([5, 9]), 'released')).rejects.toThrow('Give a reason');
  });

  test.each([
    { changed: 'the verdict', temperatures: [5, 5, 5] },
    { changed: 'only the figures', temperatures: [5, 8.5, 5] },
  ])('is refused when a late reading has changed $changed', async ({ temperatures }) => {
    const fixture = await createClosedTrip(temperatures);
    const action = await createDecideAction(fixture, 'released', 'Acceptable');
    await fixture.post({ recorded_at: fixture.at(15), temp_c: 30 });
    await expect(change(action)).rejects.toThrow('changed the figures');
  });

  test('becomes outdated after a late reading', async () => {
    const fixture = await createClosedTrip();
    await submitDecision(fixture, 'released');
    const [decision] = (await fixture.trip()).decisions;
    expect(isOutdated(decision, await reportOn(fixture))).toBe(false);
    await fixture.post({ recorded_at: fixture.at(15), temp_c: 12 });
    expect(isOutdated(decision, await reportOn(fixture))).toBe(true);
  });

  test('keeps its author and figures when a later decision is recorded', async () => {
    const fixture = await createClosedTrip();
    await submitDecision(fixture, 'released');
    await fixture.post({ recorded_at: fixture.at(15), temp_c: 12 });
    await submitDecision(fixture, 'quarantined', 'Late peak');
    expect((await fixture.trip()).decisions).toMatchObject([
      { outcome: 'released', figures: { max_c: 5 }, decided_by_name: 'Dispatch desk' },
      { outcome: 'quarantined', figures: { max_c: 12, minutes_out_of_range: 5 } },
    ]);
  });

  test('prevents deleting the shipment', async () => {
    const fixture = await createClosedTrip();
    await submitDecision(fixture, 'released');
    await expect(change(fixture.action('delete_shipment'))).rejects.toThrow('cannot be deleted');
  });
});
