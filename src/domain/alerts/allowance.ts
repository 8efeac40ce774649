import { bisector } from 'd3-array';
import { byRecordedAt, type Reading } from '../readings/reading';
import { findExcursions, totalMilliseconds } from '../reports/excursions';
import type { Limits } from '../shipments/shipment';
import { MINUTE } from '../units/time';
import type { Finding } from './alert';
import type { Evidence } from './breaches';
import type { AlertState } from './state';

type Temperature = Pick<Reading, 'recorded_at' | 'temp_c'>;

interface AllowanceOutcome {
  out_of_range_ms: number;
  finding: Finding<'allowance_used'> | null;
}

export function isAllowanceUsed({ allowance_min }: Limits, outOfRangeMs: number): boolean {
  return allowance_min !== null && outOfRangeMs >= allowance_min * MINUTE;
}

/** Keeps the report's time out of range as a running total. A late temperature needs the whole trip as neighbours. */
export function judgeAllowance(state: AlertState, { plan, fresh, neighbours }: Evidence): AllowanceOutcome {
  const added = fresh.filter((reading) => reading.temp_c !== null);
  const oldest = added[0];
  if (plan.allowance_min === null || !oldest) return { out_of_range_ms: state.out_of_range_ms, finding: null };

  const newestAt = state.breaches.temp_high?.at ?? oldest.recorded_at;
  const late = oldest.recorded_at < newestAt;
  const carried = late ? 0 : state.out_of_range_ms;
  // The interval before the first added reading starts at the newest known one, whose own share is already carried.
  const counted: Temperature[] = late
    ? [...neighbours, ...added].sort(byRecordedAt)
    : [{ recorded_at: newestAt, temp_c: plan.temp_min }, ...added];
  const totalBy = (time: number): number =>
    carried +
    totalMilliseconds(
      findExcursions(
        counted.filter((reading) => reading.recorded_at <= time),
        plan,
      ),
    );

  const cause =
    added[bisector((reading: Reading) => totalBy(reading.recorded_at)).left(added, plan.allowance_min * MINUTE)];
  const total = totalBy(Infinity);
  const raised_at = cause?.recorded_at ?? newestAt;
  return {
    out_of_range_ms: total,
    finding: isAllowanceUsed(plan, total)
      ? { type: 'allowance_used', value: String(plan.allowance_min), raised_at }
      : null,
  };
}
