import {
  collection,
  doc,
  getDocFromServer,
  serverTimestamp,
  setDoc,
  type DocumentData,
  type DocumentReference,
  type FieldValue,
  type Timestamp,
} from 'firebase/firestore';
import type { Action } from '../../domain/changes/action';
import type { Change, HistoryEntry } from '../../domain/changes/change';
import { Problem } from '../../domain/problem';
import type { NamedQuery } from '../../domain/storage/queries';
import type { Member } from '../firebase/client';
import { listenToDocument, listenToQuery } from '../firebase/listen';
import { queryOf } from '../firebase/queries';
import { firstValue, pageOf, type Page, type Source } from '../live/source';

/** Asks the server for a change and waits for its answer. Gives the change's id, which a new trip takes too. */
export async function submitChange({ db, uid, orgId }: Member, action: Action): Promise<string> {
  const ref = doc(collection(db, 'changes'));
  const request: Change<FieldValue> = {
    org_id: orgId,
    author_id: uid,
    created_at: serverTimestamp(),
    audience: 'members',
    status: 'pending',
    action,
  };
  const isSettled = (change: Change | null): boolean => change !== null && change.status !== 'pending';
  const listening = new AbortController();
  // Listening starts first, so that the answer needs no round trip of its own.
  const [answer] = await Promise.all([
    firstValue(listenToDocument<Change>(db, 'changes', ref.id), isSettled, listening.signal),
    createChangeDocument(ref, request),
  ]).finally(() => listening.abort());
  if (answer?.status === 'refused') throw new Problem(answer.reason ?? 'The change was refused', answer.field);
  return ref.id;
}

async function createChangeDocument(ref: DocumentReference, request: Change<FieldValue>): Promise<void> {
  try {
    await setDoc(ref, request);
  } catch (error) {
    // If an acknowledgement is lost, the SDK resends the committed write, and the rules deny it as an update.
    const snapshot = await getDocFromServer(ref);
    if (!snapshot.exists()) throw error;
  }
}

/** Applied changes, newest first: one trip's, or with no trip the whole organisation's, which only admins may read. */
export function history({ db, orgId }: Member, tripId: string | null, size: number): Source<Page<HistoryEntry>> {
  const named: NamedQuery = tripId ? ['changesOfTrip', orgId, 'members', tripId] : ['changesOfOrg', orgId, 'applied'];
  return {
    key: `history/${tripId}`,
    variant: size,
    listen: listenToQuery(queryOf(db, named, size), pageOf<HistoryEntry>(size), entryOf),
  };
}

function entryOf(data: DocumentData, id: string): HistoryEntry {
  const change = data as Change<Timestamp>;
  return { ...change, id, created_at: Math.floor(change.created_at.toMillis()) };
}
