import { timeFormat } from 'd3-time-format';
import { formatDuration, MINUTE, type Millis } from './time';

function formatter(pattern: string): (time: Millis) => string {
  const format = timeFormat(pattern);
  return (time) => format(new Date(time));
}

// All in the device's time zone.
export const formatClock = formatter('%H:%M');
export const formatDay = formatter('%-d %b');
export const formatDate = formatter('%-d %b %Y');
export const formatDateTime = formatter('%-d %b %Y, %H:%M');

/** "14:05" today, "6 Jan, 14:05" this year, and with the year otherwise. */
export function formatMoment(time: Millis, now: Millis): string {
  if (formatDate(time) === formatDate(now)) return formatClock(time);
  const thisYear = new Date(time).getFullYear() === new Date(now).getFullYear();
  return thisYear ? `${formatDay(time)}, ${formatClock(time)}` : formatDateTime(time);
}

export function formatAge(time: Millis, now: Millis): string {
  return now - time < MINUTE ? 'just now' : `${formatDuration(now - time)} ago`;
}

export function timeZoneName(): string {
  return new Intl.DateTimeFormat().resolvedOptions().timeZone;
}
