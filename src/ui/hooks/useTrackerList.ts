import { useEffect, useMemo, useState } from 'react';
import {
  countByFilter,
  searchTrackers,
  TRACKER_FILTERS,
  type FilterCounts,
  type TrackerFilterName,
} from '../../domain/trackers/filters';
import { createRanker, inHeldOrder, type RankedTracker } from '../../domain/trackers/ranking';
import type { Tracker } from '../../domain/trackers/tracker';
import { useNow } from './useNow';

const SETTLE_MS = 700;
const rankTrackers = createRanker();

export interface TrackerList {
  all: RankedTracker[];
  shown: RankedTracker[];
  counts: FilterCounts;
}

export function useTrackerList(
  trackers: readonly Tracker[] | undefined,
  search: string,
  filter: TrackerFilterName,
): TrackerList {
  const now = useNow();
  const all = useMemo(() => rankTrackers(trackers ?? [], now), [trackers, now]);
  return useMemo(() => {
    const found = searchTrackers(all, search);
    return { all, shown: found.filter(TRACKER_FILTERS[filter].keeps), counts: countByFilter(found) };
  }, [all, search, filter]);
}

/** While `held`, and for a moment after, rows keep their places although their contents stay live. */
export function useSteadyOrder({ all, shown }: TrackerList, query: string, held: boolean): RankedTracker[] {
  const [order, setOrder] = useState<{ query: string; serials: string[] } | null>(null);
  if (order ? order.query !== query : held) setOrder({ query, serials: shown.map(({ tracker }) => tracker.serial) });
  useEffect(() => {
    if (held) return;
    const timer = setTimeout(() => setOrder(null), SETTLE_MS);
    return () => clearTimeout(timer);
  }, [held]);
  return useMemo(() => (order ? inHeldOrder(shown, all, order.serials) : shown), [shown, all, order]);
}
