import { collection, limit, orderBy, query, where, type Firestore, type Query } from 'firebase/firestore';
import { QUERIES, type NamedQuery, type QueryShape } from '../../domain/storage/queries';

export function queryOf(db: Firestore, [name, ...values]: NamedQuery, most?: number): Query {
  const shape: QueryShape = QUERIES[name];
  return query(
    collection(db, shape.collection),
    ...shape.filters.map(([field, operator], index) => where(field, operator, values[index])),
    ...(shape.order ? [orderBy(...shape.order)] : []),
    ...(most ? [limit(most)] : []),
  );
}
