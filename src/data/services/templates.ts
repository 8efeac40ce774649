import { collection, deleteDoc, doc, setDoc } from 'firebase/firestore';
import type { ShipmentPlan } from '../../domain/shipments/shipment';
import type { Template } from '../../domain/shipments/template';
import type { Member } from '../firebase/client';
import { listenToQuery } from '../firebase/listen';
import { queryOf } from '../firebase/queries';
import type { Source } from '../live/source';

const MOST_LISTED = 500;

export function templatesOfOrg({ db, orgId }: Member): Source<Template[]> {
  const byName = (templates: Template[]): Template[] =>
    templates.sort((a, b) => a.shipment.name.localeCompare(b.shipment.name));
  return { key: 'templates', listen: listenToQuery(queryOf(db, ['templatesOfOrg', orgId], MOST_LISTED), byName) };
}

export function saveTemplate(
  { db, uid, orgId }: Member,
  shipment: ShipmentPlan,
  id = doc(collection(db, 'templates')).id,
): Promise<void> {
  return setDoc(doc(db, 'templates', id), { id, org_id: orgId, created_by: uid, shipment } satisfies Template);
}

export function deleteTemplate({ db }: Member, id: string): Promise<void> {
  return deleteDoc(doc(db, 'templates', id));
}
