import { fromTrackerDocument, type TrackerDocument } from '../../domain/trackers/document';
import { createRanker } from '../../domain/trackers/ranking';
import { MAX_TRACKERS_PER_ORG, type Tracker } from '../../domain/trackers/tracker';
import { MINUTE } from '../../domain/units/time';
import type { Member } from '../firebase/client';
import { listenToQuery } from '../firebase/listen';
import { queryOf } from '../firebase/queries';
import type { Source } from '../live/source';

const MAX_CACHED_TRACKERS = 600;
const rankTrackers = createRanker();

export interface Fleet {
  trackers: Tracker[];
  /** More than there are `trackers` in the offline copy of a large fleet, which keeps the most urgent. */
  total: number;
}

export function fleet({ db, orgId }: Member): Source<Fleet> {
  return {
    key: 'trackers',
    listen: listenToQuery(
      queryOf(db, ['trackersOfOrg', orgId], MAX_TRACKERS_PER_ORG),
      (trackers: Tracker[]) => ({ trackers, total: trackers.length }),
      (data) => fromTrackerDocument(data as TrackerDocument),
    ),
    forCache: truncateForCache,
  };
}

function truncateForCache({ trackers, total }: Fleet): Fleet {
  if (total <= MAX_CACHED_TRACKERS) return { trackers, total };
  // Rounding lets every cache write within one minute reuse the memoised entries.
  const minuteStart = Math.floor(Date.now() / MINUTE) * MINUTE;
  const urgentEntries = rankTrackers(trackers, minuteStart).slice(0, MAX_CACHED_TRACKERS);
  return { trackers: urgentEntries.map(({ tracker }) => tracker), total };
}
