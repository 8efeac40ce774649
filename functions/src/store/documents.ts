import { hash } from 'node:crypto';
import type { DocumentReference, Firestore, Query, QueryDocumentSnapshot } from 'firebase-admin/firestore';
import { QUERIES, type CollectionName, type NamedQuery, type QueryShape } from '../../../src/domain/storage/queries';

export function documentRef(db: Firestore, collection: CollectionName, id: string): DocumentReference {
  return db.collection(collection).doc(id);
}

/** An id for a document that is looked up by text which must not be stored, or which could hold anything. */
export function hashedId(text: string): string {
  return hash('sha256', text);
}

export async function readDocument<Data>(
  db: Firestore,
  collection: CollectionName,
  id: string,
): Promise<Data | undefined> {
  return (await documentRef(db, collection, id).get()).data() as Data | undefined;
}

export function queryOf(db: Firestore, ...[name, ...values]: NamedQuery): Query {
  const { collection, filters, order }: QueryShape = QUERIES[name];
  const filtered = filters.reduce<Query>(
    (query, [field, operator], index) => query.where(field, operator, values[index]),
    db.collection(collection),
  );
  return order ? filtered.orderBy(...order) : filtered;
}

export async function readAll<Data>(query: Query): Promise<Data[]> {
  return (await query.get()).docs.map((snapshot) => snapshot.data() as Data);
}

export async function* inPages(query: Query, pageSize: number): AsyncGenerator<QueryDocumentSnapshot[]> {
  let { docs } = await query.limit(pageSize).get();
  yield docs;
  while (docs.length === pageSize) {
    ({ docs } = await query.startAfter(docs.at(-1)).limit(pageSize).get());
    yield docs;
  }
}
