import { chunk } from 'es-toolkit';
import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { tripFigures } from '../../src/domain/reports/figures';
import { memoryTracker, minute, reading } from '../support/memoryTracker';

const step = fc.record({
  after: fc.constantFrom(1, 5, 10, 10, 45, 200, 1_500, 3_000),
  temp: fc.constantFrom(null, -3.3, 1.99, 2, 5, 5, 8, 8.04, 12, 12),
  lat: fc.double({ min: 51, max: 53, noNaN: true }),
  light_open: fc.constantFrom(null, false, false, true),
});

const trips = fc.array(step, { minLength: 1, maxLength: 70, size: 'max' }).map((steps) => {
  let elapsed = 0;
  return steps.map(({ after, temp, lat, light_open }) =>
    reading((elapsed += after), temp, { lat, lng: 4.48, light_open }),
  );
});

/** The same readings in any order, some twice and some split into two messages, in batches of any size. */
const deliveries = trips.chain((readings) => {
  const messages = readings.flatMap((each, index) =>
    index % 4 === 0
      ? [
          { ...each, temp_c: null },
          { ...each, lat: null },
        ]
      : [each],
  );
  return fc
    .subarray(messages)
    .chain((repeats) => fc.shuffledSubarray([...messages, ...repeats], { minLength: messages.length + repeats.length }))
    .chain((shuffled) => fc.integer({ min: 1, max: 12 }).map((size) => ({ readings, batches: chunk(shuffled, size) })));
});

/** Worked out apart from the product's code. */
function runsWhere(readings, field, breaches) {
  const runs = [[]];
  for (const each of readings.filter((candidate) => candidate[field] !== null)) {
    if (breaches(each[field])) runs.at(-1).push(each.recorded_at);
    else runs.push([]);
  }
  return runs.filter((run) => run.length > 0);
}

const breachesOf = (readings, delay) => {
  const lasting = (runs) => runs.filter((run) => run.at(-1) - run[0] >= delay * 60_000);
  return {
    temp_high: lasting(runsWhere(readings, 'temp_c', (value) => value > 8)),
    temp_low: lasting(runsWhere(readings, 'temp_c', (value) => value < 2)),
    security_open: runsWhere(readings, 'light_open', (open) => open),
  };
};

async function delivered(batches, planFields) {
  const load = await memoryTracker(planFields);
  for (const batch of batches) await load.post(batch);
  return load;
}

test('any batching, order and repetition stores the same readings and gives the same figures', async () => {
  await fc.assert(
    fc.asyncProperty(deliveries, async ({ readings, batches }) => {
      const scrambled = await delivered(batches, { allowance_min: 600 });
      const tidy = await delivered([readings], { allowance_min: 600 });
      const { trip } = scrambled.tracker;
      const figures = tripFigures(trip, readings, minute(0));

      expect(scrambled.stored()).toEqual(readings);
      expect(tripFigures(trip, scrambled.stored(), minute(0))).toEqual(figures);
      expect(scrambled.tracker.latest).toEqual(tidy.tracker.latest);
      expect(trip.recent).toEqual(tidy.tracker.trip.recent);
      expect(trip.alert_state.out_of_range_ms / 60_000).toBe(figures.minutes_out_of_range);
      const isAllowanceUsed = figures.minutes_out_of_range >= 600;
      expect(trip.alert_state.fired.allowance_used).toBe(isAllowanceUsed);
      if (isAllowanceUsed) expect(scrambled.types()).toContain('allowance_used');
      expect(tidy.types().filter((type) => type === 'allowance_used')).toHaveLength(isAllowanceUsed ? 1 : 0);
    }),
  );
});

test('in any order, a request raises exactly the excursions that nobody has been told of', async () => {
  await fc.assert(
    fc.asyncProperty(deliveries, fc.constantFrom(0, 0, 30), async ({ batches }, delay) => {
      const load = await memoryTracker({ alert_delay_min: delay });
      const told = new Set();
      for (const batch of batches) {
        const { findings } = await load.post(batch);
        for (const [type, runs] of Object.entries(breachesOf(load.stored(), 0))) {
          const times = findings.filter((finding) => finding.type === type).map(({ raised_at }) => raised_at);
          const wasTold = (run) => run.some((time) => told.has(type + time));
          const due = breachesOf(load.stored(), delay)[type].filter((run) => !wasTold(run));
          expect(times.map((time) => runs.find((run) => run.includes(time)))).toEqual(due);
          for (const time of [...runs.filter(wasTold), ...due].flat()) told.add(type + time);
        }
      }
    }),
    { numRuns: 200 },
  );
});

test('in time order, any batch size gives exactly one alert per excursion, once it has lasted for the delay', async () => {
  await fc.assert(
    fc.asyncProperty(
      trips,
      fc.integer({ min: 1, max: 20 }),
      fc.constantFrom(0, 10, 30),
      async (readings, size, delay) => {
        const { findings } = await delivered(chunk(readings, size), { alert_delay_min: delay });
        for (const type of ['temp_high', 'temp_low']) {
          const expected = breachesOf(readings, delay)[type].map((run) =>
            run.find((time) => time - run[0] >= delay * 60_000),
          );
          expect(findings.filter((finding) => finding.type === type).map(({ raised_at }) => raised_at)).toEqual(
            expected,
          );
        }
      },
    ),
  );
});
