import type { Role } from '../../domain/accounts/roles';
import type { AlertType } from '../../domain/alerts/alert';
import type { Outcome } from '../../domain/reports/decision';
import type { Verdict } from '../../domain/reports/verdict';
import type { RangeSide } from '../../domain/shipments/range';
import type { ConditionKind } from '../../domain/trackers/condition';
import * as Icons from './icons';
import type { Tone } from './palette';

/** A colour never stands alone, so each state has an icon too. */
export interface Look {
  tone: Tone;
  icon: Icons.IconShape;
}

export const ALERT_LOOKS: Record<AlertType, Look> = {
  temp_high: { tone: 'danger', icon: Icons.ThermometerSunIcon },
  temp_low: { tone: 'cold', icon: Icons.ThermometerSnowflakeIcon },
  security_open: { tone: 'warning', icon: Icons.PackageOpenIcon },
  allowance_used: { tone: 'danger', icon: Icons.HourglassIcon },
  offline: { tone: 'warning', icon: Icons.RadioOffIcon },
  sensor_fault: { tone: 'warning', icon: Icons.TriangleAlertIcon },
  battery_low: { tone: 'warning', icon: Icons.BatteryLowIcon },
  arrived: { tone: 'good', icon: Icons.FlagIcon },
  left_origin: { tone: 'accent', icon: Icons.TruckIcon },
};

export const CONDITION_LOOKS: Record<ConditionKind, Look> = {
  too_warm: ALERT_LOOKS.temp_high,
  too_cold: ALERT_LOOKS.temp_low,
  silent: ALERT_LOOKS.offline,
  opened: ALERT_LOOKS.security_open,
  no_temperature: ALERT_LOOKS.sensor_fault,
  warming: { tone: 'warning', icon: Icons.TrendingUpIcon },
  cooling: { tone: 'warning', icon: Icons.TrendingDownIcon },
  waiting: { tone: 'muted', icon: Icons.HourglassIcon },
  in_range: { tone: 'good', icon: Icons.ThermometerIcon },
  arrived: ALERT_LOOKS.arrived,
  closed: { tone: 'muted', icon: Icons.PackageCheckIcon },
  idle: { tone: 'muted', icon: Icons.RadioIcon },
};

export const VERDICT_LOOKS: Record<Verdict, Look> = {
  within_limits: { tone: 'good', icon: Icons.ShieldCheckIcon },
  within_allowance: { tone: 'warning', icon: Icons.HourglassIcon },
  excursion: { tone: 'danger', icon: Icons.ShieldAlertIcon },
  incomplete: { tone: 'warning', icon: Icons.CircleDashedIcon },
};

export const SIDE_TONES: Record<RangeSide, Tone> = { above: 'danger', below: 'cold', within: 'accent' };
export const OUTCOME_TONES: Record<Outcome, Tone> = { released: 'good', quarantined: 'warning', rejected: 'danger' };
export const ROLE_TONES: Record<Role, Tone> = { admin: 'accent', operator: 'good', viewer: 'muted' };
