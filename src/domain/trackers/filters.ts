import { silentAfter } from '../alerts/silence';
import { containsWords, wordsOf } from '../text/search';
import { needsAttention, type ConditionKind } from './condition';
import type { RankedTracker } from './ranking';

interface TrackerFilter {
  label: string;
  keeps: (entry: RankedTracker) => boolean;
}

function inCondition(label: string, ...kinds: ConditionKind[]): TrackerFilter {
  return { label, keeps: ({ condition }) => kinds.includes(condition.kind) };
}

// `condition` holds only the most urgent state, so these two predicates also read the rule state.
function isSilent({ tracker: { trip }, condition, rankedAt }: RankedTracker): boolean {
  return condition.kind === 'no_temperature' || (trip?.state === 'open' && rankedAt >= silentAfter(trip));
}

function isOpened({ tracker: { trip } }: RankedTracker): boolean {
  return trip?.state === 'open' && Boolean(trip.alert_state.breaches.security_open?.since);
}

export const TRACKER_FILTERS = {
  all: { label: 'All', keeps: () => true },
  attention: { label: 'Attention', keeps: ({ condition }) => needsAttention(condition) },
  active: { label: 'Active', keeps: ({ tracker }) => tracker.status === 'active' },
  closed: inCondition('Closed', 'closed'),
  idle: inCondition('Idle', 'idle'),
  out_of_range: inCondition('Out of range', 'too_warm', 'too_cold'),
  silent: { label: 'Silent', keeps: isSilent },
  opened: { label: 'Opened', keeps: isOpened },
  drifting: inCondition('Drifting', 'warming', 'cooling'),
  suspended: { label: 'Suspended', keeps: ({ tracker }) => tracker.alerts_suspended },
} satisfies Record<string, TrackerFilter>;

export type TrackerFilterName = keyof typeof TRACKER_FILTERS;
export type FilterCounts = Record<TrackerFilterName, number>;

export function countByFilter(entries: readonly RankedTracker[]): FilterCounts {
  const counts = Object.entries(TRACKER_FILTERS).map(([name, { keeps }]) => [name, entries.filter(keeps).length]);
  return Object.fromEntries(counts) as FilterCounts;
}

export function searchTrackers(entries: readonly RankedTracker[], typed: string): RankedTracker[] {
  const words = wordsOf(typed);
  return entries.filter(({ text }) => containsWords(text, words));
}
