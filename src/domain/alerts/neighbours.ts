import type { ReadingLog } from '../readings/log';
import { without } from '../readings/merge';
import type { Reading, StoredReading } from '../readings/reading';
import type { CurrentTrip } from '../trackers/tracker';
import { HOUR, type Millis } from '../units/time';
import { BREACH_RULES, hasLateValue, type BreachRule } from './breaches';

const FIRST_LOOK_BACK = 6 * HOUR;

/** The stored readings that the rules need beside late ones: a few hours where that settles it, else the whole trip. */
export async function neighboursOf(
  fresh: readonly Reading[],
  trip: CurrentTrip,
  log: ReadingLog,
): Promise<StoredReading[]> {
  const { shipment: plan, started_at } = trip;
  const lateRules = BREACH_RULES.filter((rule) =>
    hasLateValue(rule, trip.alert_state.breaches[rule.type], { plan, fresh }),
  );
  const oldest = fresh[0]?.recorded_at;
  if (oldest === undefined || lateRules.length === 0) return [];

  const freshByTime = new Map(fresh.map((reading) => [reading.recorded_at, reading]));
  const storedSince = async (from: Millis): Promise<StoredReading[]> =>
    (await log.read(from)).map((reading) => without(reading, freshByTime.get(reading.recorded_at)));
  if (plan.allowance_min !== null || oldest - FIRST_LOOK_BACK <= started_at) return storedSince(started_at);

  const near = await storedSince(oldest - FIRST_LOOK_BACK);
  // Nothing matters before a reading that is in range, or that people were told of.
  const isSettled = (rule: BreachRule): boolean =>
    near.some(
      (reading) =>
        reading.recorded_at < oldest && (rule.breached(reading, plan) === false || (reading.alerted & rule.bit) !== 0),
    );
  return lateRules.every(isSettled) ? near : storedSince(started_at);
}
