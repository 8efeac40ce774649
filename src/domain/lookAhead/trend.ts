import { max, mean, sum } from 'd3-array';
import { DATA_GAP } from '../reports/figures';
import { sideOfRange, type TempRange } from '../shipments/range';
import type { TempSample } from '../trackers/tracker';
import { HOUR, MINUTE, type Millis } from '../units/time';

// docs/look-ahead.md explains these values and gives their measured accuracy.
const FITTED_SAMPLES = 4;
const LEAST_SPACING = 2.5 * MINUTE;
const STILL_GOING = 0.8;
const NEAR_HORIZON = 15 * MINUTE;
const FAR_HORIZON = 30 * MINUTE;
const SUSTAINED_SAMPLES = 8;

export interface Trend {
  celsiusPerHour: number;
  /** Only where the readings support it. */
  crossing: { limit_c: number; at: Millis } | null;
}

export function estimateTrend(recent: readonly TempSample[], range: TempRange): Trend | null {
  const samples = spacedTail(recent);
  const fitted = samples.slice(-FITTED_SAMPLES);
  const [previous, latest] = fitted.slice(-2);
  if (fitted.length < FITTED_SAMPLES || !previous || !latest) return null;

  const slope = slopeOf(fitted);
  const direction = Math.sign(slope);
  const limit_c = direction > 0 ? range.temp_max : range.temp_min;
  const lastPace = direction * slopeOf([previous, latest]);
  const untilLimit = Math.abs(limit_c - latest[1]) / Math.min(Math.abs(slope), lastPace);

  const stillGoing = direction !== 0 && lastPace >= STILL_GOING * Math.abs(slope);
  // A cooling unit cycles: if it lately turned round beyond here and short of the limit, it probably will again.
  const earlierPeak = max(samples.slice(0, -FITTED_SAMPLES), ([, celsius]) => direction * celsius) ?? -Infinity;
  const turnedBefore = earlierPeak >= direction * latest[1] && earlierPeak <= direction * limit_c;
  const horizon = isSustained(samples, direction, lastPace) ? FAR_HORIZON : NEAR_HORIZON;

  const likely = sideOfRange(latest[1], range) === 'within' && stillGoing && !turnedBefore && untilLimit <= horizon;
  return { celsiusPerHour: slope * HOUR, crossing: likely ? { limit_c, at: latest[0] + untilLimit } : null };
}

/** The samples since the last gap, far enough apart that a sensor's rounding is not taken for a trend. */
function spacedTail(recent: readonly TempSample[]): TempSample[] {
  const tail: TempSample[] = [];
  for (const sample of [...recent].reverse()) {
    const step = tail[0] ? tail[0][0] - sample[0] : LEAST_SPACING;
    if (step > DATA_GAP) break;
    if (step >= LEAST_SPACING) tail.unshift(sample);
  }
  return tail;
}

function isSustained(samples: readonly TempSample[], direction: number, lastPace: number): boolean {
  const run = samples.slice(-SUSTAINED_SAMPLES);
  const oneWay = run.every(
    ([, celsius], index) => index === 0 || direction * (celsius - (run[index - 1]?.[1] ?? 0)) > 0,
  );
  return run.length === SUSTAINED_SAMPLES && oneWay && lastPace >= STILL_GOING * Math.abs(slopeOf(run));
}

/** Least squares, in degrees a millisecond. */
function slopeOf(samples: readonly TempSample[]): number {
  const meanAt = mean(samples, ([at]) => at) ?? 0;
  const first = samples[0]?.[1] ?? 0;
  return (
    sum(samples, ([at, celsius]) => (at - meanAt) * (celsius - first)) / sum(samples, ([at]) => (at - meanAt) ** 2)
  );
}
