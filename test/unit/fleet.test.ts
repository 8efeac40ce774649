import { range } from 'd3-array';
import { describe, expect, test } from 'vitest';
import { outlookOf } from '../../src/domain/lookAhead/outlook';
import { describeOutlook } from '../../src/domain/lookAhead/wording';
import { conditionOf, describeCondition } from '../../src/domain/trackers/condition';
import { countByFilter, searchTrackers } from '../../src/domain/trackers/filters';
import { createRanker } from '../../src/domain/trackers/ranking';
import { newTracker } from '../../src/domain/trackers/tracker';
import { narrowestTerm, searchTermsOf, tripMatches } from '../../src/domain/trips/search';
import { everyTenMinutes, memoryTracker, minute, plan, reading } from '../support/memoryTracker';
import { BERLIN, northOf } from '../support/places';

const rankTrackers = createRanker();

async function trackerWith(readings, fields = {}, serial = undefined) {
  const load = await memoryTracker(fields, serial);
  await load.post(readings);
  return load.tracker;
}

describe('the list', () => {
  test('puts out of range first, then silent or opened, then drifting, then the rest', async () => {
    const trackers = [
      newTracker('IDLE0001', 'org'),
      await trackerWith([reading(70, 5)]),
      await trackerWith(everyTenMinutes(4, 4, 4, 4, 4.6, 5.6, 6.6, 7.6)),
      await trackerWith([reading(5, 5)]),
      await trackerWith([reading(60, 5, { light_open: true })]),
      await trackerWith([reading(30, 9), reading(70, 9)], { alert_delay_min: 120 }),
      await trackerWith([reading(70, 1)]),
    ];
    const ranked = rankTrackers(trackers, minute(70));
    expect(ranked.map(({ condition }) => describeCondition(condition, minute(70)))).toEqual([
      'Too cold',
      'Too warm for 40 min',
      'Opened for 10 min',
      'Silent for 1 h 5 min',
      'Warming',
      'In range',
      'Idle',
    ]);
    expect(countByFilter(ranked)).toMatchObject({
      all: 7,
      attention: 5,
      active: 6,
      out_of_range: 2,
      silent: 1,
      opened: 1,
      drifting: 1,
      idle: 1,
    });
  });

  test('keeps an unchanged tracker’s entry when another ranker runs with a different time', () => {
    const trackers = [newTracker('IDLE0001', 'org')];
    const [expectedEntry] = rankTrackers(trackers, minute(0));
    const rankForCache = createRanker();
    rankForCache(trackers, minute(1));
    expect(rankTrackers(trackers, minute(0))[0]).toBe(expectedEntry);
  });

  test('counts a warm, opened and silent tracker under all three filters', async () => {
    const tracker = await trackerWith([reading(0, 9, { light_open: true })]);
    expect(countByFilter(rankTrackers([tracker], minute(300)))).toMatchObject({
      out_of_range: 1,
      opened: 1,
      silent: 1,
    });
  });

  test('never calls an old temperature in range', async () => {
    const atSea = await trackerWith([reading(0, 5)], { offline_limit_min: 600 });
    expect([60, 61, 600].map((at) => conditionOf(atSea, minute(at)).kind)).toEqual(['in_range', 'waiting', 'silent']);
  });

  test.each([' abc-12345 ', 'arzte', 'SÖHNE ärz', 'lot-77', 'ワクチン'])(
    '"%s" finds the tracker and its trip',
    async (typed) => {
      const fields = { name: 'Ärzte & Söhne 冷蔵ワクチン', reference: 'LOT7731' };
      const ranked = rankTrackers(
        [await trackerWith([reading(0, 5)], fields), newTracker('XYZ99999', 'org')],
        minute(0),
      );
      const search_terms = searchTermsOf('ABC12345', plan(fields));
      expect(searchTrackers(ranked, typed).map(({ tracker }) => tracker.serial)).toEqual(['ABC12345']);
      expect(search_terms).toContain(narrowestTerm(typed));
      expect([tripMatches({ search_terms }, typed), tripMatches({ search_terms }, `${typed} fish`)]).toEqual([
        true,
        false,
      ]);
    },
  );
});

describe('estimates', () => {
  const wordsFor = async (readings, fields = {}, later = 0, unit = 'C') => {
    const now = readings.at(-1).recorded_at + later * 60_000;
    return describeOutlook(outlookOf((await trackerWith(readings, fields)).trip, now), unit, now);
  };
  const approaching = (temperatureAt) =>
    range(8).map((step) => reading(step * 10, temperatureAt(step), northOf(BERLIN, 190_000 - step * 10_000)));

  test('a steady climb reaches the limit before arrival', async () => {
    expect(await wordsFor(approaching((step) => 4.2 + step * 0.4))).toEqual({
      rate: 'Rising 2.4 °C/h',
      warning: 'Reaches 8.0 °C in about 25 min, before arrival',
      arrival: '120 km left, arrives in about 2 h',
    });
  });

  test('a rate in °F is a difference, not a temperature', async () => {
    expect((await wordsFor(everyTenMinutes(6, 5.5, 5, 4.5), {}, 0, 'F')).rate).toBe('Falling 5.4 °F/h');
  });

  test('the allowance would go before arrival', async () => {
    expect(
      (
        await wordsFor(
          approaching(() => 9),
          { allowance_min: 100 },
        )
      ).warning,
    ).toBe('Allowance runs out in about 30 min, before arrival');
  });

  test.each([
    ['a cycling cooling unit', everyTenMinutes(6, 7, 7.8, 6, 4.6, 5.6, 6.6, 7.6)],
    ['a climb that is levelling off', everyTenMinutes(5, 6.5, 7.5, 7.8)],
  ])('%s gets no warning', async (_name, readings) => {
    expect(await wordsFor(readings)).toMatchObject({ rate: expect.stringContaining('Rising'), warning: null });
  });

  test.each([
    ['three readings', everyTenMinutes(5, 6, 7), 0],
    ['readings across a gap', [reading(0, 4), reading(10, 5), reading(100, 6), reading(110, 7)], 0],
    ['stale readings', approaching((step) => 4.2 + step * 0.4), 61],
  ])('nothing is estimated from %s', async (_name, readings, later) => {
    expect(await wordsFor(readings, {}, later)).toEqual({ rate: null, warning: null, arrival: null });
  });

  test('a parked load has a distance but no arrival time', async () => {
    expect((await wordsFor(range(4).map((step) => reading(step * 20, 5, northOf(BERLIN, 50_000))))).arrival).toBe(
      '50 km left',
    );
  });
});
