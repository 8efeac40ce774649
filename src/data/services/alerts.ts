import { getDocsFromServer, query, startAfter, type QueryDocumentSnapshot } from 'firebase/firestore';
import type { Alert, AlertFilter } from '../../domain/alerts/alert';
import { MAX_ALERTS_PER_CHANGE } from '../../domain/changes/action';
import type { NamedQuery } from '../../domain/storage/queries';
import type { Millis } from '../../domain/units/time';
import type { Member } from '../firebase/client';
import { listenToQuery } from '../firebase/listen';
import { queryOf } from '../firebase/queries';
import { firstHundred, pageOf, type Page, type Source } from '../live/source';
import { submitChange } from './changes';

const NEWEST_WATCHED = 20;

function queryFor(orgId: string, { types, unacknowledgedOnly }: AlertFilter): NamedQuery {
  if (types.length === 0) return unacknowledgedOnly ? ['unacknowledgedAlerts', orgId, null] : ['alertsOfOrg', orgId];
  return unacknowledgedOnly ? ['unacknowledgedAlertsOfTypes', orgId, null, types] : ['alertsOfTypes', orgId, types];
}

export function alertsOfOrg({ db, orgId }: Member, filter: AlertFilter, size: number): Source<Page<Alert>> {
  const named = queryFor(orgId, filter);
  return {
    key: named.join(),
    variant: size,
    listen: listenToQuery(queryOf(db, named, size), pageOf<Alert>(size)),
    forCache: firstHundred,
  };
}

export function alertsOfTrip({ db, orgId }: Member, tripId: string, size: number): Source<Page<Alert>> {
  const listen = listenToQuery(queryOf(db, ['alertsOfTrip', orgId, tripId], size), pageOf<Alert>(size));
  return { key: `alertsOf/${tripId}`, variant: size, listen, forCache: firstHundred };
}

/** In the order in which the server stored them, so that an alert about an old reading is among them too. */
export function newestAlerts({ db, orgId }: Member): Source<Alert[]> {
  const listen = listenToQuery(queryOf(db, ['alertsAsStored', orgId], NEWEST_WATCHED), (alerts: Alert[]) => alerts);
  return { key: 'newestAlerts', listen };
}

/** Leaves out alerts stored after `seenUntil`, since nobody has seen those. */
export async function acknowledgeAll(
  member: Member,
  filter: AlertFilter,
  seenUntil: Millis,
  note: string | null,
): Promise<void> {
  const firstPage = queryOf(
    member.db,
    queryFor(member.orgId, { ...filter, unacknowledgedOnly: true }),
    MAX_ALERTS_PER_CHANGE,
  );
  let page: QueryDocumentSnapshot[] = [];
  do {
    page = (await getDocsFromServer(page.length > 0 ? query(firstPage, startAfter(page.at(-1))) : firstPage)).docs;
    const alert_ids = page.filter((alert) => alert.get('created_at') <= seenUntil).map(({ id }) => id);
    if (alert_ids.length > 0) await submitChange(member, { kind: 'acknowledge', alert_ids, note });
  } while (page.length === MAX_ALERTS_PER_CHANGE);
}
