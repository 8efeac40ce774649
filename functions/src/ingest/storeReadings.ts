import type { DocumentReference } from 'firebase-admin/firestore';
import type { AlertType } from '../../../src/domain/alerts/alert';
import type { Refusal } from '../../../src/domain/readings/merge';
import { receiveReadings } from '../../../src/domain/trackers/receive';
import type { Services } from '../services';
import { atomically } from '../store/atomically';
import { documentRef } from '../store/documents';
import { holdTracker, stageTracker } from '../store/trackers';
import { IngestError, type Translation } from './format';
import { checkedKey } from './keys';
import { parseReading } from './parseReading';
import { stageReassessments } from './reassess';

export interface Receipt {
  stored: number;
  duplicates: number;
  refused: Refusal[];
  alerts: AlertType[];
}

export class UnknownTracker extends IngestError {
  constructor() {
    super(404, 'No tracker with this serial is registered for this key');
  }
}

/** An ordinary reading costs one round of reads, the key and the tracker, and one commit. */
export function storeReadings(
  { db, now: clock }: Pick<Services, 'db' | 'now'>,
  keyRef: DocumentReference,
  serial: string | undefined,
  translation: Pick<Translation, 'readings'>,
): Promise<Receipt> {
  const trackerRefs = serial ? [documentRef(db, 'trackers', serial)] : [];
  return atomically(db, async (batch) => {
    const [keySnapshot, trackerSnapshot] = await db.getAll(keyRef, ...trackerRefs);
    const key = checkedKey(keySnapshot);
    const held = holdTracker(db, trackerSnapshot, key.org_id);
    if (!held || (key.serial ?? serial) !== serial) throw new UnknownTracker();

    const now = clock();
    const parsed = translation.readings(key).map((raw, index, all) => parseReading(raw, index, all.length === 1, now));
    const unreadable = parsed.filter((item) => 'reason' in item);
    const received = await receiveReadings(
      held.tracker,
      parsed.filter((item) => 'values' in item),
      held.log,
      now,
    );

    const wrongClock = unreadable.some((refusal) => refusal.wrongClock);
    if (wrongClock || received.stored > 0) {
      const tracker = wrongClock ? { ...received.tracker, clock_fault_at: now } : received.tracker;
      stageTracker(db, batch, held, { tracker, findings: received.findings }, now);
      await stageReassessments(db, batch, held, received.fresh, now);
    }
    return {
      stored: received.stored,
      duplicates: received.duplicates,
      refused: [...unreadable, ...received.refused]
        .map(({ index, reason }) => ({ index, reason }))
        .sort((a, b) => a.index - b.index),
      alerts: received.findings.map(({ type }) => type),
    };
  });
}
