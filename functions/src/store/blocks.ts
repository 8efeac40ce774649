import { FieldValue, type Firestore, type WriteBatch } from 'firebase-admin/firestore';
import { BLOCK_FORMAT, blockId, type ReadingBlock } from '../../../src/domain/readings/block';
import { ReadingLog } from '../../../src/domain/readings/log';
import type { Tracker } from '../../../src/domain/trackers/tracker';
import { documentRef, queryOf, readAll } from './documents';

export function openLog(db: Firestore, tracker: Tracker): ReadingLog {
  const { org_id, serial } = tracker;
  return new ReadingLog(tracker, (firstDay, lastDay) =>
    readAll<ReadingBlock>(queryOf(db, 'blocksBetween', org_id, serial, firstDay, lastDay)),
  );
}

export function stageBlocks(db: Firestore, batch: WriteBatch, { org_id, serial }: Tracker, log: ReadingLog): void {
  for (const { day, run, mode } of log.writes()) {
    const ref = documentRef(db, 'readings', blockId(org_id, serial, day));
    if (mode === 'append') batch.update(ref, { runs: FieldValue.arrayUnion(run) });
    else batch.set(ref, { format: BLOCK_FORMAT, org_id, tracker_id: serial, day, runs: [run] } satisfies ReadingBlock);
  }
}
