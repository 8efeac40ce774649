import type { Role } from '../accounts/roles';
import type { AlertType } from '../alerts/alert';
import type { Tracker } from '../trackers/tracker';
import type { TripOutline } from '../trips/trip';
import type { Millis } from '../units/time';
import type { Action } from './action';

/** What the server appends when an admin manages users, trackers, keys or the webhook. */
export type AdminAction =
  | { kind: 'invite_user'; user_id: string; role: Role }
  | { kind: 'set_role'; user_id: string; previous_role: Role; role: Role }
  | { kind: 'remove_user' | 'reset_password'; user_id: string }
  | { kind: 'register_trackers'; serials: string[] }
  | { kind: 'retire_tracker'; serial: string }
  | { kind: 'create_key' | 'revoke_key'; name: string }
  | { kind: 'set_webhook' | 'remove_webhook'; host: string };

/** A trip and its tracker on one side of an applied change. */
export interface Standing {
  trip: TripOutline | null;
  tracker: Pick<Tracker, 'status' | 'alerts_suspended'> | null;
}

/**
 * A document of `changes`: a request while pending, and an entry of the audit trail once applied.
 * The app writes the required fields, with `created_at` as the server's time; the server adds the rest.
 */
export interface Change<Time = Millis> {
  org_id: string;
  author_id: string;
  created_at: Time;
  audience: 'members' | 'admins';
  status: 'pending' | 'applied' | 'refused';
  action: Action | AdminAction;
  author_name?: string;
  settled_at?: Millis;
  /** Why it was refused, in words for the user, and the field of the form that they belong beside. */
  reason?: string;
  field?: string | null;
  /** The trips whose history shows it. */
  trip_ids?: string[];
  before?: Standing;
  after?: Standing;
  /** The alerts that it acknowledged, without those that somebody else already had. */
  acknowledged?: { trip_id: string; type: AlertType }[];
}

export interface HistoryEntry extends Change {
  id: string;
}
