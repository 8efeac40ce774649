import { formatNumber } from '../units/numbers';
import { formatTemperature, fromCelsius, type TempUnit } from '../units/temperature';
import { DAY, formatDuration, HOUR, MINUTE, type Millis } from '../units/time';
import type { Outlook } from './outlook';

const STEADY_CELSIUS_PER_HOUR = 0.5;

export interface OutlookWords {
  rate: string | null;
  warning: string | null;
  arrival: string | null;
}

export function describeOutlook(
  { trend, progress, allowanceEndsAt }: Outlook,
  unit: TempUnit,
  now: Millis,
): OutlookWords {
  const formatEventTime = (time: Millis): string =>
    formatEstimatedDuration(time - now) + (time < (progress?.arrivesAt ?? 0) ? ', before arrival' : '');
  const crossing =
    trend?.crossing &&
    `Reaches ${formatTemperature(trend.crossing.limit_c, unit)} ${formatEventTime(trend.crossing.at)}`;
  const arrives =
    progress?.arrivesAt && progress.arrivesAt > now
      ? `, arrives ${formatEstimatedDuration(progress.arrivesAt - now)}`
      : '';
  return {
    rate: trend && describeRate(trend.celsiusPerHour, unit),
    warning: allowanceEndsAt === null ? (crossing ?? null) : `Allowance runs out ${formatEventTime(allowanceEndsAt)}`,
    arrival: progress && `${formatNumber(progress.kmLeft, progress.kmLeft < 10 ? 1 : 0)} km left${arrives}`,
  };
}

function describeRate(celsiusPerHour: number, unit: TempUnit): string {
  if (Math.abs(celsiusPerHour) < STEADY_CELSIUS_PER_HOUR) return 'Steady';
  const degrees = fromCelsius(Math.abs(celsiusPerHour), unit) - fromCelsius(0, unit);
  return `${celsiusPerHour > 0 ? 'Rising' : 'Falling'} ${degrees.toFixed(1)} °${unit}/h`;
}

function formatEstimatedDuration(durationMs: number): string {
  if (durationMs < 2.5 * MINUTE) return 'about now';
  const stepMs = getRoundingStep(durationMs);
  return `in about ${formatDuration(Math.round(durationMs / stepMs) * stepMs)}`;
}

/** A longer `durationMs` is less certain, so it is rounded more coarsely. */
function getRoundingStep(durationMs: number): number {
  if (durationMs < 2 * HOUR) return 5 * MINUTE;
  return durationMs < 3 * DAY ? HOUR : DAY;
}
