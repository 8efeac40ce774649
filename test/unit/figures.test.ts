import { range, sum } from 'd3-array';
import * as fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { findExcursions } from '../../src/domain/reports/excursions';
import { assessTrip } from '../../src/domain/reports/verdict';
import { explainVerdict, formatPercentInRange } from '../../src/domain/reports/wording';
import { everyTenMinutes, minute, plan, reading } from '../support/memoryTracker';

function assess(readings, fields = {}, closedAt = readings.at(-1).recorded_at) {
  return assessTrip({ started_at: minute(0), closed_at: closedAt, shipment: plan(fields) }, readings, minute(9_999));
}

test('a reading out of range owns the interval before it', () => {
  expect(assess(everyTenMinutes(5, 9, 9)).figures).toMatchObject({
    minutes_out_of_range: 20,
    max_c: 9,
    percent_in_range: 0,
  });
  expect(assess(everyTenMinutes(5, 9, 1, null, 1, 5)).figures).toMatchObject({
    minutes_above: 10,
    minutes_below: 30,
    excursions: 2,
    percent_in_range: 20,
    mean_c: 4.2,
  });
});

test('20 °C for 2 h, 2 °C for 4 h and 25 °C for 1 h have a mean kinetic temperature of 15.7 °C', () => {
  const readings = range(420).map((at) => reading(at, at < 120 ? 20 : at < 360 ? 2 : 25));
  expect(assess(readings).figures.mkt_c.toFixed(1)).toBe('15.7');
});

test('time without data runs from the start to the close, in stretches of over 60 minutes', () => {
  const readings = [reading(61, 5), reading(121, 5), reading(150, null), reading(200, 5)];
  expect(assess(readings, {}, minute(300)).figures).toMatchObject({
    minutes_without_data: 61 + 79 + 100,
    percent_in_range: 20,
    duration_min: 300,
  });
});

test('openings are counted once each', () => {
  const readings = [true, null, true, false, true].map((light_open, at) => reading(at, 5, { light_open }));
  expect(assess(readings).figures.openings).toBe(2);
});

test('the excursions’ minutes add up to the minutes out of range', () => {
  fc.assert(
    fc.property(fc.array(fc.constantFrom(1, 5, 9), { minLength: 1, maxLength: 50 }), (temps) => {
      const readings = everyTenMinutes(...temps);
      const expected = 10 * temps.slice(1).filter((temp) => temp !== 5).length;
      expect(sum(findExcursions(readings, plan()), ({ start, end }) => end - start) / 60_000).toBe(expected);
      expect(assess(readings).figures.minutes_out_of_range).toBe(expected);
    }),
  );
});

describe('verdict', () => {
  const sixSilentHours = (...temps) => [...everyTenMinutes(...temps), reading(temps.length * 10 + 350, 5)];
  test.each([
    ['on the limits', everyTenMinutes(2, 8), null, 'within_limits', 'Every reading was within 2.0 to 8.0 °C'],
    ['out at the first reading only', everyTenMinutes(9, 5), null, 'excursion', 'at its first reading'],
    ['in range with six silent hours', sixSilentHours(5, 5), null, 'incomplete', 'no temperature for 360 min'],
    ['without temperatures', everyTenMinutes(null, null), null, 'incomplete', 'No temperature was recorded'],
    ['out of range and silent', sixSilentHours(5, 9), null, 'excursion', 'no temperature for 360 min'],
    [
      'out for exactly the allowance',
      everyTenMinutes(5, 9, 9),
      20,
      'within_allowance',
      'within the allowance of 20 min',
    ],
    ['out beyond the allowance', everyTenMinutes(5, 9, 9), 19, 'excursion', 'beyond the allowance of 19 min'],
    ['within the allowance but silent', sixSilentHours(5, 9), 60, 'incomplete', 'outside 2.0 to 8.0 °C for 10 min'],
  ])('of a load %s', (_name, readings, allowance_min, verdict, reason) => {
    const assessment = assess(readings, { allowance_min });
    expect(assessment.verdict).toBe(verdict);
    expect(explainVerdict(assessment, plan({ allowance_min }), 'C')).toContain(reason);
  });
});

test.each([
  { temperatures: [25, 5, 5], expected: '99.9%' },
  { temperatures: [5, 5, 5], expected: '100%' },
])('time in range for $temperatures is shown as $expected', ({ temperatures, expected }) => {
  expect(formatPercentInRange(assess(everyTenMinutes(...temperatures)).figures)).toBe(expected);
});
