import { randomBytes } from 'node:crypto';
import { HttpsError } from 'firebase-functions/https';
import type { CallInput } from '../../../src/domain/calls';
import type { IngestKey } from '../../../src/domain/rollout/ingestKey';
import type { TrackerDocument } from '../../../src/domain/trackers/document';
import { NO_TRACKER_FOUND } from '../../../src/domain/trackers/guestView';
import type { Handler } from '../callables';
import type { Services } from '../services';
import { auditEntry, type Author } from '../store/audit';
import { documentRef, hashedId, queryOf, readAll, readDocument } from '../store/documents';

const MOST_KEYS = 1_000;

export const listIngestKeys: Handler<'listIngestKeys'> = async ({ db }, _input, caller) => {
  const keys = await readAll<IngestKey>(queryOf(db, 'keysOfOrg', caller.org_id));
  return keys.sort((a, b) => b.created_at - a.created_at);
};

export const createIngestKey: Handler<'createIngestKey'> = async (services, settings, caller) => {
  const { db } = services;
  if (
    settings.serial &&
    (await readDocument<TrackerDocument>(db, 'trackers', settings.serial))?.org_id !== caller.org_id
  ) {
    throw new HttpsError('not-found', NO_TRACKER_FOUND, { field: 'serial' });
  }
  const existing = await queryOf(db, 'keysOfOrg', caller.org_id).count().get();
  if (existing.data().count >= MOST_KEYS)
    throw new HttpsError('resource-exhausted', 'An organisation has at most 1,000 keys. Revoke one first');
  const key = `cwk_${randomBytes(24).toString('hex')}`;
  await storeIngestKey(services, key, settings, caller);
  return { key };
};

export async function storeIngestKey(
  { db, now }: Pick<Services, 'db' | 'now'>,
  key: string,
  settings: CallInput<'createIngestKey'>,
  author: Author,
): Promise<void> {
  const stored: IngestKey = {
    ...settings,
    id: hashedId(key),
    org_id: author.org_id,
    last_characters: key.slice(-4),
    created_at: now(),
  };
  await db
    .batch()
    .create(documentRef(db, 'ingestKeys', stored.id), stored)
    .create(...auditEntry(db, author, { kind: 'create_key', name: settings.name }))
    .commit();
}

export const revokeIngestKey: Handler<'revokeIngestKey'> = async ({ db }, { id }, caller) => {
  const key = await readDocument<IngestKey>(db, 'ingestKeys', id);
  if (key?.org_id !== caller.org_id) throw new HttpsError('not-found', 'This key no longer exists');
  await db
    .batch()
    .delete(documentRef(db, 'ingestKeys', id))
    .create(...auditEntry(db, caller, { kind: 'revoke_key', name: key.name }))
    .commit();
};
