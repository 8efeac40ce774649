import { range } from 'd3-array';
import { beforeAll, describe, expect, test } from 'vitest';
import { postToIngest } from '../../dev/stack/http';
import { sweep } from '../../functions/src/sweep/sweep';
import { submitChange } from '../../src/data/services/changes';
import { traceOf } from '../../src/domain/readings/trace';
import { tripFigures } from '../../src/domain/reports/figures';
import { formatTemperature } from '../../src/domain/units/temperature';
import { plan } from '../support/memoryTracker';
import { minutesAgo } from '../support/organisation';
import { northOf, ROTTERDAM } from '../support/places';
import { newOrg, signInAs, stack, withoutTriggers } from './support/stack';

let org;
let operator;
beforeAll(async () => {
  org = await newOrg();
  operator = await signInAs(org.operator);
});

const change = (action) => submitChange(operator, action);
const shipAgain = ({ serial }) => change({ kind: 'create_shipment', serial, shipment: plan(), started_at: null });
const figuresOf = async (load) => tripFigures(await load.trip(), await load.readings(), load.at(30));

async function alertsFrom(load, ...temps) {
  const alerts = [];
  for (const temp_c of temps) alerts.push(...(await load.post({ temp_c, battery_pct: 90 })).alerts);
  return alerts;
}

async function postAt(load, ...pairs) {
  for (const [minutes, temp_c] of pairs) await load.post({ recorded_at: load.at(minutes), temp_c });
}

describe('in a range of 2 to 8 °C', () => {
  test('9, 9.5, 10 is one alert; then 5, 9 is a second', async () => {
    const load = await org.ship();
    expect(await alertsFrom(load, 9, 9.5, 10)).toEqual(['temp_high']);
    await alertsFrom(load, 5, 9);
    expect(await load.alertTypes()).toEqual(['temp_high', 'temp_high']);
  });

  test.each([
    [
      [9, 1],
      ['temp_high', 'temp_low'],
    ],
    [[2, 8], []],
    [[9, null, 9], ['temp_high']],
  ])('%j raises %j', async (temps, alerts) => {
    expect(await alertsFrom(await org.ship(), ...temps)).toEqual(alerts);
  });

  test('20 warm readings at once are 20 stored and one alert', async () => {
    const load = await org.ship();
    await Promise.all(range(20).map((index) => load.post({ temp_c: 9 + index })));
    expect((await load.readings()).map(({ temp_c }) => temp_c).sort((a, b) => a - b)).toEqual(range(9, 29));
    expect(await load.alertTypes()).toEqual(['temp_high']);
  });

  test('the same request twice is stored once, with one alert and one push', async () => {
    const alone = await newOrg();
    const token = await alone.giveToken('viewer');
    const load = await alone.ship();
    expect(await load.postEveryTenMinutes(9.5)).toEqual({
      stored: 1,
      duplicates: 0,
      refused: [],
      alerts: ['temp_high'],
    });
    expect(await load.postEveryTenMinutes(9.5)).toEqual({ stored: 0, duplicates: 1, refused: [], alerts: [] });
    await expect.poll(() => alone.stored('deliveries')).toEqual([]);
    expect(
      [await load.readings(), await load.alerts(), await alone.pushesTo(token)].map(({ length }) => length),
    ).toEqual([1, 1, 1]);
  });

  test('−19.88 and then no temperature shows −19.9 with its own time; a later 0 shows 0.0', async () => {
    const load = await org.ship();
    await load.post({ recorded_at: load.at(0), temp_c: -19.88 });
    await load.post({ recorded_at: load.at(10), battery_pct: 80 });
    const { latest, last_reading_at } = await load.tracker();
    expect([formatTemperature(latest.temp_c.value, 'C'), latest.temp_c.at, last_reading_at]).toEqual([
      '−19.9 °C',
      load.at(0),
      load.at(10),
    ]);
    await postAt(load, [20, 0]);
    expect(formatTemperature((await load.tracker()).latest.temp_c.value, 'C')).toBe('0.0 °C');
  });

  test('a late reading in range re-arms nothing, and the latest stays the latest', async () => {
    const load = await org.ship();
    await postAt(load, [20, 9], [0, 5], [30, 9]);
    expect([(await load.readings()).length, await load.alertTypes(), (await load.tracker()).latest.temp_c.at]).toEqual([
      3,
      ['temp_high'],
      load.at(30),
    ]);
  });

  test('a late 12 between two 5s raises one alert with its own time', async () => {
    const load = await org.ship();
    await postAt(load, [0, 5], [20, 5], [10, 12]);
    expect(await load.alerts()).toMatchObject([{ type: 'temp_high', value: '12', raised_at: load.at(10) }]);
    expect((await load.tracker()).latest.temp_c).toEqual({ at: load.at(20), value: 5 });
  });

  test('a reading dated 2099 is refused with its reason, and 9.5 now still alerts', async () => {
    const load = await org.ship();
    await expect(load.post({ recorded_at: '2099-01-01T00:00:00Z', temp_c: 5 })).rejects.toThrow(/400.*in the future/);
    expect((await load.tracker()).clock_fault_at).not.toBeNull();
    expect(await alertsFrom(load, 9.5)).toEqual(['temp_high']);
    expect(await load.tracker()).toMatchObject({ clock_fault_at: null, latest: { temp_c: { value: 9.5 } } });
  });

  test('a reading dated 7,168 days back is refused, and the trip’s duration is unchanged', async () => {
    const load = await org.ship();
    const response = await postToIngest(stack, org.key, {
      serial: load.serial,
      recorded_at: minutesAgo(7_168 * 1_440),
      temp_c: 5,
    });
    expect([response.status, (await response.json()).error]).toEqual([400, expect.stringContaining('400 days ago')]);
    expect(await figuresOf(load)).toMatchObject({ readings: 0, duration_min: 30 });
  });

  test.each([-127, 327.67, 4294967294])(
    'the error code %s keeps its position, and is no temperature',
    async (temp_c) => {
      const load = await org.ship();
      expect((await load.post({ temp_c, lat: 51.92, lng: 4.48 })).alerts).toEqual([]);
      expect(await load.readings()).toMatchObject([{ temp_c: null, lat: 51.92, lng: 4.48 }]);
    },
  );

  test('position 0,0 adds no distance, and its temperature is on the graph', async () => {
    const load = await org.ship();
    for (const [lat, lng] of [
      [50, 8],
      [0, 0],
      [50.01, 8],
    ])
      await load.post({ temp_c: 5, lat, lng });
    expect((await figuresOf(load)).distance_km).toBeCloseTo(1.11, 2);
    expect(traceOf(await load.readings(), plan()).lines.flat()).toHaveLength(3);
  });

  test('990, 1,010, 990, 1,010 m from the origin is one left_origin', async () => {
    const load = await org.ship();
    const answers = [];
    for (const metres of [990, 1_010, 990, 1_010])
      answers.push((await load.post({ temp_c: 5, ...northOf(ROTTERDAM, metres) })).alerts);
    expect(answers).toEqual([[], ['left_origin'], [], []]);
  });

  test('suspend, 9.5, resume, 9.6 is no alert and then one', async () => {
    const load = await org.ship();
    await alertsFrom(load, 5);
    await change(load.action('suspend_alerts'));
    expect(await alertsFrom(load, 9.5)).toEqual([]);
    await change(load.action('resume_alerts'));
    expect(await alertsFrom(load, 9.6)).toEqual(['temp_high']);
  });

  test('suspend, relaunch, new shipment, 9.5 alerts', async () => {
    const load = await org.ship();
    await change(load.action('suspend_alerts'));
    await change(load.action('relaunch'));
    await shipAgain(load);
    expect(await alertsFrom(load, 9.5)).toEqual(['temp_high']);
  });

  test('9, a maximum edited to 10, then 11 is two alerts', async () => {
    const load = await org.ship();
    await alertsFrom(load, 9);
    await change(load.action('edit_shipment', { shipment: plan({ temp_max: 10 }) }));
    await alertsFrom(load, 11);
    expect(await load.alerts()).toMatchObject([8, 10].map((temp_max) => ({ type: 'temp_high', temp_max })));
  });

  test('deleting an earlier trip’s shipment leaves the open trip watched', async () => {
    const load = await org.ship();
    await change(load.action('close_trip'));
    const trip_id = await shipAgain(load);
    await change(load.action('delete_shipment'));
    await alertsFrom(load, 9.5);
    expect(await load.alerts()).toMatchObject([{ type: 'temp_high', trip_id }]);
    expect(await load.tracker()).toMatchObject({ status: 'active', trip_count: 1 });
  });

  test('a position and then 9.5 with the same time are one reading, and alert', async () => {
    const load = await org.ship();
    await load.post({ recorded_at: load.at(5), lat: 51.92, lng: 4.48 });
    await postAt(load, [5, 9.5]);
    expect([await load.readings(), await load.alertTypes()]).toMatchObject([
      [{ temp_c: 9.5, lat: 51.92 }],
      ['temp_high'],
    ]);
  });

  test('9 at 01:55+01:00 and at 03:05+02:00 is 10 minutes out of range', async () => {
    const load = await org.ship({}, { start: minutesAgo(3 * 1_440) });
    const day = new Date(minutesAgo(1_440)).toISOString().slice(0, 10);
    await load.post({ recorded_at: `${day}T01:55+01:00`, temp_c: 9 }, { recorded_at: `${day}T03:05+02:00`, temp_c: 9 });
    expect((await figuresOf(load)).minutes_out_of_range).toBe(10);
  });
});

describe('the sweep', () => {
  async function silentLoad() {
    const world = await withoutTriggers();
    const load = await world.org.ship({}, { start: Date.now() });
    const report = (minutes, values) => world.store(load, [values], world.at(load.at(minutes)));
    const sweepAt = (minutes) => sweep(world.at(load.at(minutes))).then(load.alertTypes);
    return { load, report, sweepAt };
  }

  test('55, 65 and 120 minutes after the last reading finds none, one offline, still one', async () => {
    const { report, sweepAt } = await silentLoad();
    await report(60, { temp_c: 5 });
    expect([await sweepAt(115), await sweepAt(125), await sweepAt(180)]).toEqual([[], ['offline'], ['offline']]);
  });

  test('two silent hours at the origin, then 20 km away, is offline and then left_origin', async () => {
    const { load, report, sweepAt } = await silentLoad();
    await report(1, northOf(ROTTERDAM, 0));
    await sweepAt(65);
    await report(121, northOf(ROTTERDAM, 20_000));
    expect(await load.alertTypes()).toEqual(['offline', 'left_origin']);
  });

  test('a tracker that never reports is offline an hour after the start', async () => {
    const { sweepAt } = await silentLoad();
    expect([await sweepAt(59), await sweepAt(61)]).toEqual([[], ['offline']]);
  });

  test('a silence that falls due during suspension is raised after resuming', async () => {
    const { load, sweepAt } = await silentLoad();
    await load.act('suspend_alerts');
    expect(await sweepAt(90)).toEqual([]);
    await load.act('resume_alerts');
    expect(await sweepAt(95)).toEqual(['offline']);
  });
});
