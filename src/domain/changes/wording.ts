import { rollups } from 'd3-array';
import { ROLE_LABELS } from '../accounts/roles';
import { ALERT_TITLES } from '../alerts/wording';
import { OUTCOME_LABELS } from '../reports/wording';
import { describeEdits, describeLimits } from '../shipments/wording';
import { formatDateTime } from '../units/clock';
import { countOf } from '../units/numbers';
import type { TempUnit } from '../units/temperature';
import { formatDuration, type Millis } from '../units/time';
import type { HistoryEntry } from './change';

export interface HistoryLine {
  id: string;
  at: Millis;
  author: string;
  title: string;
  details: string[];
}

const SERIALS_NAMED = 5;

/** Entries, given newest first, in words: as one trip's history, or with a null trip as the organisation's. */
export function describeHistory(
  entries: readonly HistoryEntry[],
  tripId: string | null,
  unit: TempUnit,
): HistoryLine[] {
  return entries.map((entry) => {
    const [title, ...details] = wordsFor(entry, entries, tripId, unit);
    const shipment = (entry.after?.trip ?? entry.before?.trip)?.shipment;
    const subject = !tripId && shipment && 'serial' in entry.action && `${shipment.name} · ${entry.action.serial}`;
    return {
      id: entry.id,
      at: entry.created_at,
      author: entry.author_name ?? '',
      title,
      details: [subject, ...details].filter((text): text is string => !!text),
    };
  });
}

function wordsFor(
  entry: HistoryEntry,
  all: readonly HistoryEntry[],
  tripId: string | null,
  unit: TempUnit,
): [string, ...(string | null)[]] {
  const { action, before } = entry;
  switch (action.kind) {
    case 'create_shipment':
      return [
        'Created the shipment',
        describeLimits(action.shipment, unit),
        action.started_at === null ? null : `With an earlier start: ${formatDateTime(action.started_at)}`,
      ];
    case 'edit_shipment':
      return [
        'Edited the shipment',
        ...describeEdits(before?.trip?.shipment ?? action.shipment, action.shipment, unit),
      ];
    case 'delete_shipment':
      return ['Deleted the shipment'];
    case 'close_trip':
      return ['Closed the trip'];
    case 'reopen_trip':
      return ['Reopened the trip'];
    case 'relaunch':
      return ['Relaunched the tracker', before?.trip?.state === 'open' ? 'This closed the trip' : null];
    case 'suspend_alerts':
      return ['Suspended alerts', describeSuspension(entry, action.trip_id, all)];
    case 'resume_alerts':
      return ['Resumed alerts'];
    case 'acknowledge': {
      const alerts = (entry.acknowledged ?? []).filter((alert) => !tripId || alert.trip_id === tripId);
      const kinds = rollups(
        alerts,
        (same) => same.length,
        ({ type }) => type,
      ).map(([type, count]) => ALERT_TITLES[type] + (count > 1 ? ` × ${count}` : ''));
      return [`Acknowledged ${countOf(alerts.length, 'alert')}`, kinds.join(', '), action.note && `“${action.note}”`];
    }
    case 'decide':
      return [`${OUTCOME_LABELS[action.outcome]} the load`, action.reason && `“${action.reason}”`];
    case 'invite_user':
      return [`Invited ${action.user_id}`, ROLE_LABELS[action.role]];
    case 'set_role':
      return [
        `Changed the role of ${action.user_id}`,
        `${ROLE_LABELS[action.previous_role]} → ${ROLE_LABELS[action.role]}`,
      ];
    case 'remove_user':
      return [`Removed ${action.user_id}`];
    case 'reset_password':
      return [`Reset the password of ${action.user_id}`];
    case 'register_trackers':
      return [
        `Registered ${countOf(action.serials.length, 'tracker')}`,
        action.serials.slice(0, SERIALS_NAMED).join(', ') +
          (action.serials.length > SERIALS_NAMED ? ' and others' : ''),
      ];
    case 'retire_tracker':
      return [`Retired tracker ${action.serial}`];
    case 'create_key':
      return ['Created an ingest key', action.name];
    case 'revoke_key':
      return ['Revoked an ingest key', action.name];
    case 'set_webhook':
      return ['Set the alert webhook', action.host];
    case 'remove_webhook':
      return ['Removed the alert webhook', action.host];
  }
}

function describeSuspension(start: HistoryEntry, tripId: string, all: readonly HistoryEntry[]): string {
  const resumed = all
    .filter(
      ({ action, created_at }) =>
        action.kind === 'resume_alerts' && action.trip_id === tripId && created_at >= start.created_at,
    )
    .at(-1);
  return resumed
    ? `For ${formatDuration(resumed.created_at - start.created_at)}, until ${formatDateTime(resumed.created_at)}`
    : 'Not resumed on this trip';
}
