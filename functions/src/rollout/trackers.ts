import type { DocumentReference, DocumentSnapshot, Firestore } from 'firebase-admin/firestore';
import { HttpsError } from 'firebase-functions/https';
import pMap from 'p-map';
import type { CallInput, CallOutputs } from '../../../src/domain/calls';
import type { Registration } from '../../../src/domain/rollout/serialList';
import { toTrackerDocument } from '../../../src/domain/trackers/document';
import { NO_TRACKER_FOUND } from '../../../src/domain/trackers/guestView';
import { MAX_TRACKERS_PER_ORG, newTracker } from '../../../src/domain/trackers/tracker';
import { relaunch } from '../../../src/domain/trips/transitions';
import { countOf } from '../../../src/domain/units/numbers';
import type { Handler } from '../callables';
import type { Services } from '../services';
import { atomically } from '../store/atomically';
import { auditEntry, type Author } from '../store/audit';
import { documentRef, queryOf } from '../store/documents';
import { holdTracker } from '../store/trackers';

function retiredRef(db: Firestore, orgId: string, serial: string): DocumentReference {
  return documentRef(db, 'retiredTrackers', `${orgId}_${serial}`);
}

export function registerTrackers(
  { db }: Pick<Services, 'db'>,
  input: CallInput<'registerTrackers'>,
  author: Author,
): Promise<CallOutputs['registerTrackers']> {
  const { org_id } = author;
  const serials = [...new Set(input.serials)];
  return atomically(db, async (batch) => {
    const [current, retired, owned] = await Promise.all([
      db.getAll(...serials.map((serial) => documentRef(db, 'trackers', serial))),
      db.getAll(...serials.map((serial) => retiredRef(db, org_id, serial))),
      queryOf(db, 'trackersOfOrg', org_id).count().get(),
    ]);

    const register = async (
      snapshot: DocumentSnapshot,
      earlier: DocumentSnapshot | undefined,
    ): Promise<Registration> => {
      if (snapshot.exists) return snapshot.get('org_id') === org_id ? 'already_yours' : 'taken';
      if (earlier?.exists) {
        // Its trips could be deleted while it was retired.
        const trips = await queryOf(db, 'tripsOfTracker', org_id, false, snapshot.id).count().get();
        batch.create(snapshot.ref, { ...earlier.data(), trip_count: trips.data().count }).delete(earlier.ref);
      } else {
        batch.create(snapshot.ref, toTrackerDocument(newTracker(snapshot.id, org_id)));
      }
      return 'registered';
    };
    const results = await pMap(
      current,
      async (snapshot, index) => ({ serial: snapshot.id, result: await register(snapshot, retired[index]) }),
      { concurrency: 25 },
    );

    const added = results.filter(({ result }) => result === 'registered').map(({ serial }) => serial);
    if (owned.data().count + added.length > MAX_TRACKERS_PER_ORG) {
      throw new HttpsError(
        'resource-exhausted',
        `An organisation has at most ${countOf(MAX_TRACKERS_PER_ORG, 'tracker')}. Retire some first`,
      );
    }
    if (added.length > 0) batch.create(...auditEntry(db, author, { kind: 'register_trackers', serials: added }));
    return results;
  });
}

/** Frees the serial. Trips and readings carry their organisation, so they stay with this one. */
export const retireTracker: Handler<'retireTracker'> = ({ db }, { serial }, caller) =>
  atomically(db, async (batch) => {
    const held = holdTracker(db, await documentRef(db, 'trackers', serial).get(), caller.org_id);
    if (!held) throw new HttpsError('not-found', NO_TRACKER_FOUND);
    if (held.tracker.status === 'active')
      throw new HttpsError('failed-precondition', 'Close this tracker’s trip before retiring it');
    batch
      .delete(held.snapshot.ref, { lastUpdateTime: held.snapshot.updateTime })
      .set(retiredRef(db, caller.org_id, serial), toTrackerDocument(relaunch(held.tracker)))
      .create(...auditEntry(db, caller, { kind: 'retire_tracker', serial }));
  });
