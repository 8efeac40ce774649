import { MINUTE } from '../units/time';
import type { Finding } from './alert';
import type { Evidence } from './breaches';
import type { AlertState } from './state';

// A gap of barely the limit can fall between two sweeps, and so must not hide a dead sensor too.
const CERTAIN_SILENCE = 1.5;

interface SensorOutcome extends Pick<AlertState, 'heard_at' | 'blind_since'> {
  fired: boolean;
  findings: Finding[];
}

/** Readings keep coming, but none has had a temperature for as long as the offline limit. */
export function judgeSensor(state: AlertState, { plan, fresh, suspended }: Evidence): SensorOutcome {
  const limit = plan.offline_limit_min * MINUTE;
  const findings: Finding[] = [];
  let { heard_at, blind_since } = state;
  let fired = state.fired.sensor_fault ?? false;

  for (const { recorded_at: at, temp_c } of fresh) {
    if (temp_c !== null) {
      if (blind_since !== null && at >= blind_since) {
        blind_since = at >= heard_at ? null : at;
        fired &&= heard_at - at >= limit;
      }
    } else if (at > heard_at) {
      // A silence before this reading is the offline rule's matter, and says nothing of the sensor.
      if (at - heard_at > CERTAIN_SILENCE * limit) blind_since = at;
      blind_since ??= at - heard_at < limit ? heard_at : at;
      if (!fired && !suspended && at - blind_since >= limit) {
        findings.push({ type: 'sensor_fault', value: String(plan.offline_limit_min), raised_at: at });
        fired = true;
      }
    }
    heard_at = Math.max(heard_at, at);
  }
  return { heard_at, blind_since, fired, findings };
}
