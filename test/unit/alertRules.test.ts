import { range } from 'd3-array';
import { chunk } from 'es-toolkit';
import { describe, expect, test } from 'vitest';
import { judgeSilence, offlineAlertDueAt } from '../../src/domain/alerts/silence';
import { closeTrip, reopenTrip } from '../../src/domain/trips/transitions';
import { editPlan, everyTenMinutes, memoryTracker, minute, reading } from '../support/memoryTracker';
import { BERLIN, northOf, ROTTERDAM } from '../support/places';

const atOrigin = northOf(ROTTERDAM, 0);

describe('late readings', () => {
  test('one that splits an alerted excursion leaves both halves alerted', async () => {
    const load = await memoryTracker();
    await load.postEach([
      reading(0, 9),
      reading(20, 9),
      reading(40, 9),
      reading(10, 5),
      reading(30, 9),
      reading(50, 9),
    ]);
    expect(load.types()).toEqual(['temp_high']);
  });

  test('one that extends an alerted excursion across silent days raises nothing', async () => {
    const load = await memoryTracker();
    await load.postEach([reading(0, 9), reading(6_000, 5), reading(5_990, 9)]);
    expect(load.types()).toEqual(['temp_high']);
  });

  test('one that makes an excursion as long as the delay raises it', async () => {
    const load = await memoryTracker({ alert_delay_min: 30 });
    await load.postEach([reading(0, 5), reading(20, 9), reading(40, 9), reading(50, 5)]);
    expect(load.types()).toEqual([]);
    await load.post([reading(10, 9)]);
    expect(load.types()).toEqual(['temp_high']);
  });

  test('one from before the trip is stored, and raises nothing', async () => {
    const load = await memoryTracker();
    await load.post([reading(-5, 22)]);
    expect([load.stored().length, load.types()]).toEqual([1, []]);
  });
});

describe('while alerts are suspended', () => {
  test('a rule re-arms', async () => {
    const load = await memoryTracker();
    await load.post([reading(0, 9)]);
    load.tracker.alerts_suspended = true;
    await load.postEach([reading(10, 5), reading(20, 9)]);
    load.tracker.alerts_suspended = false;
    await load.post([reading(30, 9)]);
    expect(load.findings.map(({ raised_at }) => raised_at)).toEqual([minute(0), minute(30)]);
  });

  test('arrival is recorded, and raised by the first reading after resuming', async () => {
    const load = await memoryTracker();
    load.tracker.alerts_suspended = true;
    await load.post([reading(10, 5, northOf(BERLIN, 999))]);
    expect([load.tracker.trip.arrived_at, load.types(), offlineAlertDueAt(load.tracker)]).toEqual([
      minute(10),
      [],
      null,
    ]);
    load.tracker.alerts_suspended = false;
    await load.postEach([reading(20, 5, northOf(BERLIN, 0)), reading(30, 5, northOf(BERLIN, 0))]);
    expect([load.tracker.trip.arrived_at, load.types()]).toEqual([minute(10), ['left_origin', 'arrived']]);
  });
});

test('each opening is one alert', async () => {
  const load = await memoryTracker();
  await load.postEach([true, null, true, false, true].map((light_open, index) => reading(index, 5, { light_open })));
  expect(load.findings.map(({ raised_at }) => raised_at)).toEqual([minute(0), minute(4)]);
});

test('the battery alerts at 15% and re-arms only above 25%', async () => {
  const load = await memoryTracker();
  await load.postEach([16, 15, 10, 25, 14, 26, 12].map((battery_pct, index) => reading(index, 5, { battery_pct })));
  expect(load.findings.map(({ type, value }) => `${type} ${value}`)).toEqual(['battery_low 15', 'battery_low 12']);
});

describe('sensor fault', () => {
  test('is raised once after an hour of readings without a temperature, and re-arms', async () => {
    const load = await memoryTracker();
    const blind = (from) => range(8).map((step) => reading(from + step * 10, null, atOrigin));
    await load.postEach([reading(0, 5), ...blind(10), reading(90, 5), ...blind(100)]);
    expect(load.findings).toMatchObject([60, 150].map((at) => ({ type: 'sensor_fault', raised_at: minute(at) })));
  });

  test('is not raised by a position that ends a silence', async () => {
    const load = await memoryTracker();
    await load.postEach([reading(0, 5), reading(120, null, atOrigin), reading(120, 5)]);
    expect(load.types()).toEqual([]);
  });
});

describe('offline', () => {
  test('follows the shipment’s own limit', async () => {
    const load = await memoryTracker({ offline_limit_min: 600 });
    expect(judgeSilence(load.tracker, minute(599))).toBeNull();
    expect(judgeSilence(load.tracker, minute(600)).findings).toEqual([
      { type: 'offline', value: '600', raised_at: minute(600) },
    ]);
  });

  test('is re-armed only by a fresh reading', async () => {
    const load = await memoryTracker();
    await load.commit((tracker) => judgeSilence(tracker, minute(65)));
    await load.post([reading(30, 5)], minute(200));
    expect(offlineAlertDueAt(load.tracker)).toBeNull();
    await load.post([reading(190, 5)], minute(200));
    expect(offlineAlertDueAt(load.tracker)).toBe(minute(250));
  });
});

describe('the allowance', () => {
  test('raises one alert, timed at the reading that used it up', async () => {
    const load = await memoryTracker({ allowance_min: 25 });
    await load.post(everyTenMinutes(5, 9, 5, 1, 1, 1, 1));
    expect(load.findings.filter(({ type }) => type === 'allowance_used')).toEqual([
      { type: 'allowance_used', value: '25', raised_at: minute(40) },
    ]);
  });

  test('re-arms when late readings reduce the total below it', async () => {
    const fixture = await memoryTracker({ allowance_min: 60 });
    await fixture.postEach([reading(0, 5), reading(120, 9), reading(110, 5), reading(170, 9)]);
    const allowanceAlerts = fixture.findings.filter(({ type }) => type === 'allowance_used');
    expect(allowanceAlerts.map(({ raised_at }) => raised_at)).toEqual([minute(120), minute(170)]);
  });

  test('added by an edit counts the minutes before it', async () => {
    const load = await memoryTracker();
    await load.post(everyTenMinutes(5, 9, 9));
    await editPlan(load, { allowance_min: 30 });
    await load.post([reading(30, 9)]);
    expect(load.types()).toEqual(['temp_high', 'allowance_used']);
  });
});

test('narrowed limits alert at the next reading, and a new destination can be arrived at', async () => {
  const load = await memoryTracker();
  await load.post([reading(0, 7, northOf(BERLIN, 0))]);
  await editPlan(load, { temp_max: 6, dest_lat: 53 });
  expect(load.tracker.trip.arrived_at).toBeNull();
  await load.post([reading(10, 7, { lat: 53, lng: BERLIN.lng })]);
  expect(load.types()).toEqual(['left_origin', 'arrived', 'temp_high', 'arrived']);
});

test('reopening judges what was recorded while closed, and gives the tracker a new hour', async () => {
  const load = await memoryTracker();
  await load.post([reading(0, 5)]);
  load.tracker = closeTrip(load.tracker, minute(5));
  await load.postEach([reading(10, 9), reading(20, 9)]);
  expect(load.types()).toEqual([]);
  await load.commit((tracker, log) => reopenTrip(tracker, log, minute(300)));
  expect(offlineAlertDueAt(load.tracker)).toBe(minute(360));
  await load.post([reading(301, 9)]);
  expect(load.findings).toEqual([{ type: 'temp_high', value: '9', raised_at: minute(10) }]);
});

test('past 10,000 readings in a day, one a minute is still taken and still alerts', async () => {
  const load = await memoryTracker();
  const flood = range(10_000).map((index) => ({ temp_c: 5, recorded_at: minute(0) + index * 100 }));
  for (const batch of chunk(flood, 2_000)) await load.post(batch);
  const next = await load.post([16.9, 17, 17.5, 18, 125].map((at) => reading(at, 9)));
  expect([next.stored, next.refused.map(({ index }) => index), load.types()]).toEqual([3, [0, 2], ['temp_high']]);
  expect(load.stored()).toHaveLength(10_003);
});

test('times that the server gives never collide', async () => {
  const load = await memoryTracker();
  for (const temp_c of [4, 5, 6]) await load.post([{ temp_c }], minute(1));
  expect(load.stored().map(({ recorded_at, temp_c }) => [recorded_at - minute(1), temp_c])).toEqual([
    [0, 4],
    [1, 5],
    [2, 6],
  ]);
});
