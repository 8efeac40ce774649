import { fromTrackerDocument, type TrackerDocument } from '../../domain/trackers/document';
import { mostUrgentFirst } from '../../domain/trackers/ranking';
import { MAX_TRACKERS_PER_ORG, type Tracker } from '../../domain/trackers/tracker';
import type { Member } from '../firebase/client';
import { listenToQuery } from '../firebase/listen';
import { queryOf } from '../firebase/queries';
import type { Source } from '../live/source';

const MOST_CACHED = 600;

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
    forCache: ({ trackers, total }) => ({
      trackers:
        total > MOST_CACHED
          ? mostUrgentFirst(trackers, Date.now())
              .slice(0, MOST_CACHED)
              .map(({ tracker }) => tracker)
          : trackers,
      total,
    }),
  };
}
