import type { DocumentReference, DocumentSnapshot, Firestore } from 'firebase-admin/firestore';
import type { IngestKey } from '../../../src/domain/rollout/ingestKey';
import { documentRef, hashedId } from '../store/documents';
import { IngestError } from './format';

export function keyRefOf(db: Firestore, authorization: string | undefined): DocumentReference {
  const key = /^Bearer +(\S+)$/i.exec(authorization ?? '')?.[1];
  if (!key) throw new IngestError(401, 'Send an ingest key as "Authorization: Bearer <key>"');
  return documentRef(db, 'ingestKeys', hashedId(key));
}

export function checkedKey(snapshot: DocumentSnapshot | undefined): IngestKey {
  if (!snapshot?.exists) throw new IngestError(401, 'This ingest key is wrong or was revoked');
  return snapshot.data() as IngestKey;
}
