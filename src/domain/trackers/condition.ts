import { silentAfter } from '../alerts/silence';
import { outlookOf } from '../lookAhead/outlook';
import { DATA_GAP } from '../reports/figures';
import { formatAge } from '../units/clock';
import { formatDuration, MINUTE, type Millis } from '../units/time';
import type { Tracker } from './tracker';

/** A lower rank comes first in the list. */
export const CONDITIONS = {
  too_warm: { rank: 0, label: 'Too warm' },
  too_cold: { rank: 0, label: 'Too cold' },
  silent: { rank: 1, label: 'Silent' },
  opened: { rank: 1, label: 'Opened' },
  no_temperature: { rank: 1, label: 'No temperature' },
  warming: { rank: 2, label: 'Warming' },
  cooling: { rank: 2, label: 'Cooling' },
  waiting: { rank: 3, label: 'Waiting for a reading' },
  in_range: { rank: 3, label: 'In range' },
  arrived: { rank: 3, label: 'Arrived' },
  closed: { rank: 4, label: 'Closed' },
  idle: { rank: 5, label: 'Idle' },
} as const;

export type ConditionKind = keyof typeof CONDITIONS;

export interface Condition {
  kind: ConditionKind;
  /** When the trouble began. */
  since: Millis | null;
}

/** What holds for a tracker now, whether or not anyone was alerted: a suspension or a delay hides nothing here. */
export function conditionOf(tracker: Tracker, now: Millis): Condition {
  const { trip } = tracker;
  const untimed = (kind: ConditionKind): Condition => ({ kind, since: null });
  if (trip?.state !== 'open') return untimed(trip ? 'closed' : 'idle');

  const { breaches, heard_at, blind_since } = trip.alert_state;
  if (breaches.temp_high?.since) return { kind: 'too_warm', since: breaches.temp_high.since };
  if (breaches.temp_low?.since) return { kind: 'too_cold', since: breaches.temp_low.since };
  if (now >= silentAfter(trip)) return { kind: 'silent', since: heard_at };
  if (breaches.security_open?.since) return { kind: 'opened', since: breaches.security_open.since };
  if (blind_since && now - blind_since >= trip.shipment.offline_limit_min * MINUTE)
    return { kind: 'no_temperature', since: blind_since };

  // A long offline limit makes silence expected, but does not make an old temperature current.
  if (now - (breaches.temp_high?.at ?? 0) > DATA_GAP) return untimed('waiting');
  const { trend } = outlookOf(trip, now);
  if (trend?.crossing) return untimed(trend.celsiusPerHour > 0 ? 'warming' : 'cooling');
  return untimed(trip.arrived_at === null ? 'in_range' : 'arrived');
}

export function needsAttention({ kind }: Condition): boolean {
  return CONDITIONS[kind].rank <= CONDITIONS.warming.rank;
}

/** "Too warm for 25 min" */
export function describeCondition({ kind, since }: Condition, now: Millis): string {
  const { label } = CONDITIONS[kind];
  return since === null || now - since < MINUTE ? label : `${label} for ${formatDuration(now - since)}`;
}

export function describeLastReport({ last_reading_at }: Pick<Tracker, 'last_reading_at'>, now: Millis): string {
  return last_reading_at === null ? 'No report yet' : formatAge(last_reading_at, now);
}
