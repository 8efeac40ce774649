import { MINUTE, type Millis } from '../units/time';
import type { Finding } from './alert';
import { isAllowanceUsed, judgeAllowance } from './allowance';
import { BREACH_RULES, judgeBreaches, type Evidence } from './breaches';
import { findArrival, findDeparture } from './geofences';
import { judgeSensor } from './sensorFault';
import type { AlertState } from './state';

export interface Evaluation {
  state: AlertState;
  findings: Finding[];
  /** When a fresh reading was first at the destination, whether or not alerts are suspended. */
  arrived_at: Millis | null;
  /** The `alerted` bits to set, by reading time. */
  alertedBits: Map<Millis, number>;
}

/** Every alert rule that readings can trigger. Under suspension a rule can re-arm, but never counts as fired. */
export function evaluateAlerts(state: AlertState, evidence: Evidence, now: Millis): Evaluation {
  const sensor = judgeSensor(state, evidence);
  const findings = [...sensor.findings];
  const breaches: AlertState['breaches'] = {};
  const alertedBits = new Map<Millis, number>();
  for (const rule of BREACH_RULES) {
    const outcome = judgeBreaches(rule, state.breaches[rule.type], evidence);
    if (outcome.state) breaches[rule.type] = outcome.state;
    findings.push(...outcome.findings);
    for (const time of outcome.alertedTimes) alertedBits.set(time, (alertedBits.get(time) ?? 0) | rule.bit);
  }

  const backOnline =
    sensor.heard_at > state.heard_at && now - sensor.heard_at < evidence.plan.offline_limit_min * MINUTE;
  const fired = { ...state.fired, sensor_fault: sensor.fired, offline: !backOnline && state.fired.offline === true };
  const arrival = findArrival(evidence);
  const allowance = judgeAllowance(state, evidence);
  // A late in-range reading shortens the interval that the next reading owns, so the total can decrease.
  if (!isAllowanceUsed(evidence.plan, allowance.out_of_range_ms)) fired.allowance_used = false;
  for (const finding of [findDeparture(evidence), arrival, allowance.finding]) {
    if (!finding || evidence.suspended || fired[finding.type]) continue;
    fired[finding.type] = true;
    findings.push(finding);
  }

  return {
    state: {
      breaches,
      fired,
      watched_from: state.watched_from,
      heard_at: sensor.heard_at,
      blind_since: sensor.blind_since,
      out_of_range_ms: allowance.out_of_range_ms,
    },
    findings: findings.sort((a, b) => a.raised_at - b.raised_at),
    arrived_at: arrival?.raised_at ?? null,
    alertedBits,
  };
}
