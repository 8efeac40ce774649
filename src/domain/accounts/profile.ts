import type { AlertType } from '../alerts/alert';
import type { TempUnit } from '../units/temperature';
import type { Millis } from '../units/time';
import type { Role } from './roles';

export interface Organisation {
  id: string;
  name: string;
  created_at: Millis;
}

/** The only fields of a profile that its user may write. */
export interface OwnSettings {
  display_name: string;
  temp_unit: TempUnit;
  push_enabled: boolean;
  push_token: string | null;
  muted_alert_types: AlertType[];
}

export interface UserProfile extends OwnSettings {
  /** The Firebase uid. */
  id: string;
  org_id: string;
  user_id: string;
  role: Role;
  must_change_password: boolean;
  /** In epoch seconds, like a token's `auth_time`. A password reset ends the sessions that began before it. */
  sessions_from: number;
}
