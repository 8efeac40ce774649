import { GrpcStatus, type DocumentSnapshot, type Firestore, type WriteBatch } from 'firebase-admin/firestore';
import pRetry from 'p-retry';

const LOST_A_RACE: unknown[] = [
  GrpcStatus.FAILED_PRECONDITION,
  GrpcStatus.ALREADY_EXISTS,
  GrpcStatus.NOT_FOUND,
  GrpcStatus.ABORTED,
];

/**
 * Runs `attempt` and commits its writes, again from the start if a document that it guarded has changed.
 * Unlike a transaction it holds no lock while reading, so racing writers do not queue behind each other.
 */
export function atomically<Result>(db: Firestore, attempt: (batch: WriteBatch) => Promise<Result>): Promise<Result> {
  return pRetry(
    async () => {
      const batch = db.batch();
      const result = await attempt(batch);
      await batch.commit();
      return result;
    },
    {
      retries: 60,
      minTimeout: 10,
      maxTimeout: 400,
      factor: 1.4,
      randomize: true,
      shouldRetry: ({ error }) => 'code' in error && LOST_A_RACE.includes(error.code),
    },
  );
}

/** Writes these fields only if the document is still as it was read, or still missing. */
export function writeIfUnchanged(batch: WriteBatch, snapshot: DocumentSnapshot, fields: object): void {
  if (snapshot.updateTime) batch.update(snapshot.ref, { ...fields }, { lastUpdateTime: snapshot.updateTime });
  else batch.create(snapshot.ref, fields);
}
