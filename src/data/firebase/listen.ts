import { doc, onSnapshot, type DocumentData, type Firestore, type Query } from 'firebase/firestore';
import type { CollectionName } from '../../domain/storage/queries';
import type { Listen } from '../live/source';

// Without metadata changes the server's confirmation of an unchanged result never arrives.
const WITH_METADATA = { includeMetadataChanges: true };

/**
 * Passes on only what the server has confirmed: offline, Firestore reports an empty result and no error.
 * Only changed documents are parsed again, so the others keep their identity and their rows do not render.
 */
export function listenToQuery<Item, Value>(
  query: Query,
  combine: (items: Item[]) => Value,
  parse: (data: DocumentData, id: string) => Item = (data) => data as Item,
): Listen<Value> {
  return (observer) => {
    const items: Item[] = [];
    return onSnapshot(
      query,
      WITH_METADATA,
      (snapshot) => {
        for (const { oldIndex, newIndex, doc: changed } of snapshot.docChanges()) {
          if (oldIndex >= 0) items.splice(oldIndex, 1);
          if (newIndex >= 0) items.splice(newIndex, 0, parse(changed.data(), changed.id));
        }
        if (snapshot.metadata.fromCache) observer.unconfirmed();
        else if (!snapshot.metadata.hasPendingWrites) observer.next(combine([...items]));
      },
      observer.error,
    );
  };
}

export function listenToDocument<Value>(db: Firestore, collection: CollectionName, id: string): Listen<Value | null> {
  return (observer) =>
    onSnapshot(
      doc(db, collection, id),
      WITH_METADATA,
      (snapshot) => {
        if (snapshot.metadata.fromCache) observer.unconfirmed();
        else if (!snapshot.metadata.hasPendingWrites) observer.next((snapshot.data() as Value | undefined) ?? null);
      },
      observer.error,
    );
}
