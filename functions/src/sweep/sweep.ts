import { Timestamp, type Query, type QueryDocumentSnapshot } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';
import pMap from 'p-map';
import { SECOND } from '../../../src/domain/units/time';
import { settleChange } from '../changes/settleChange';
import { deliver } from '../delivery/deliver';
import type { Services } from '../services';
import { inPages, queryOf } from '../store/documents';
import { raiseOffline } from './raiseOffline';

const TRIGGER_HEAD_START = 30 * SECOND;
const PAGE_SIZE = 500;

/** Raises the offline alerts that are due, then picks up the changes and deliveries that a trigger left undone. */
export async function sweep(services: Services): Promise<void> {
  const { db, now } = services;
  const overdue = Timestamp.fromMillis(now() - TRIGGER_HEAD_START);
  const failures = [
    ...(await workThrough(queryOf(db, 'trackersDueOffline', now()), 25, (tracker) => raiseOffline(services, tracker))),
    // One at a time, in the order in which they were made.
    ...(await workThrough(queryOf(db, 'changesMadeBefore', 'pending', overdue), 1, ({ id }) =>
      settleChange(services, id),
    )),
    ...(await workThrough(queryOf(db, 'deliveriesDue', now()), 25, ({ id }) => deliver(services, id))),
  ];
  if (failures.length > 0) throw new AggregateError(failures, 'The sweep left work for the next one');
}

/** One failing document must not keep the sweep from the others. */
async function workThrough(
  query: Query,
  concurrency: number,
  work: (snapshot: QueryDocumentSnapshot) => Promise<void>,
): Promise<unknown[]> {
  const failures: unknown[] = [];
  const attempt = (snapshot: QueryDocumentSnapshot): Promise<void> =>
    work(snapshot).catch((error: unknown) => {
      logger.error('The sweep failed on a document', error, { path: snapshot.ref.path });
      failures.push(error);
    });
  for await (const page of inPages(query, PAGE_SIZE)) await pMap(page, attempt, { concurrency });
  return failures;
}
