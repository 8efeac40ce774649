import { Timestamp } from 'firebase-admin/firestore';
import { HttpsError, type Request } from 'firebase-functions/https';
import { fromTrackerDocument, type TrackerDocument } from '../../../src/domain/trackers/document';
import { guestViewOf, NO_TRACKER_FOUND } from '../../../src/domain/trackers/guestView';
import { HOUR, type Millis } from '../../../src/domain/units/time';
import type { Handler } from '../callables';
import type { Services } from '../services';
import { atomically, writeIfUnchanged } from '../store/atomically';
import { documentRef, hashedId, readDocument } from '../store/documents';
import { tooMany } from '../tooMany';

const LOOKUPS_PER_DEVICE = 30;
// Device ids can be made up, and many honest devices can share one address.
const LOOKUPS_PER_ADDRESS = 600;

export const guestLookup: Handler<'guestLookup', Pick<Request, 'headers'>> = async (
  services,
  { serial, device_id },
  { headers },
) => {
  // A caller can put anything at the front of this header; Google's front end appends the real address.
  const address = String(headers['x-forwarded-for']).split(',').at(-1)?.trim();
  await countLookup(services, [
    { subject: `device ${device_id}`, limit: LOOKUPS_PER_DEVICE },
    { subject: `address ${address}`, limit: LOOKUPS_PER_ADDRESS },
  ]);
  const document = await readDocument<TrackerDocument>(services.db, 'trackers', serial);
  if (!document) throw new HttpsError('not-found', NO_TRACKER_FOUND);
  return guestViewOf(fromTrackerDocument(document));
};

/** Counts a lookup against every limit over the last hour, or refuses it and counts nothing. */
function countLookup({ db, now }: Services, limits: { subject: string; limit: number }[]): Promise<unknown> {
  return atomically(db, (batch) =>
    Promise.all(
      limits.map(async ({ subject, limit }) => {
        const snapshot = await documentRef(db, 'rateLimits', hashedId(subject)).get();
        const times = ((snapshot.get('times') ?? []) as Millis[]).filter((time) => time > now() - HOUR);
        if (times.length >= limit) throw tooMany('lookups', Math.min(...times) + HOUR - now());
        writeIfUnchanged(batch, snapshot, { times: [...times, now()], expires_at: Timestamp.fromMillis(now() + HOUR) });
      }),
    ),
  );
}
