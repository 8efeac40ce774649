import type { Reading, StoredReading } from '../readings/reading';
import { sideOfRange, type RangeSide } from '../shipments/range';
import type { ShipmentPlan } from '../shipments/shipment';
import { MINUTE, type Millis } from '../units/time';
import type { Finding } from './alert';
import type { BreachState, BreachType } from './state';

export const BATTERY_LOW_PCT = 15;
const BATTERY_RECOVERED_PCT = 25;

export interface BreachRule {
  type: BreachType;
  /** Its bit in `StoredReading.alerted`. Stored, so never renumbered. */
  bit: number;
  /** Null when the reading says nothing either way. */
  breached(reading: Reading, plan: ShipmentPlan): boolean | null;
  delay(plan: ShipmentPlan): number;
  value(reading: Reading): string;
}

function temperatureRule(type: BreachType, bit: number, side: RangeSide): BreachRule {
  return {
    type,
    bit,
    breached: ({ temp_c }, plan) => (temp_c === null ? null : sideOfRange(temp_c, plan) === side),
    delay: (plan) => plan.alert_delay_min * MINUTE,
    value: ({ temp_c }) => String(temp_c),
  };
}

export const BREACH_RULES: BreachRule[] = [
  temperatureRule('temp_high', 1, 'above'),
  temperatureRule('temp_low', 2, 'below'),
  { type: 'security_open', bit: 4, breached: ({ light_open }) => light_open, delay: () => 0, value: () => 'open' },
  {
    type: 'battery_low',
    bit: 8,
    breached: ({ battery_pct }) => {
      if (battery_pct === null || (battery_pct > BATTERY_LOW_PCT && battery_pct <= BATTERY_RECOVERED_PCT)) return null;
      return battery_pct <= BATTERY_LOW_PCT;
    },
    delay: () => 0,
    value: ({ battery_pct }) => String(battery_pct),
  },
];

export interface Evidence {
  plan: ShipmentPlan;
  suspended: boolean;
  /** The values that the rules have not seen yet, in time order. */
  fresh: readonly Reading[];
  /** The trip's stored readings, from far enough before the oldest late one. */
  neighbours: readonly StoredReading[];
}

interface Sample {
  at: Millis;
  breached: boolean;
  alerted: boolean;
  /** Missing on samples that the rule has judged before. */
  fresh?: Reading;
}

type Breach = [Sample, ...Sample[]];

export interface BreachOutcome {
  state: BreachState | undefined;
  findings: Finding[];
  /** The times of the readings that are part of an alerted breach. */
  alertedTimes: Millis[];
}

export function hasLateValue(
  rule: BreachRule,
  state: BreachState | undefined,
  evidence: Pick<Evidence, 'plan' | 'fresh'>,
): boolean {
  const oldest = evidence.fresh.find((reading) => rule.breached(reading, evidence.plan) !== null);
  return state !== undefined && oldest !== undefined && oldest.recorded_at < state.at;
}

/** One alert per unbroken run of breaching readings, whichever of them arrives first. */
export function judgeBreaches(rule: BreachRule, state: BreachState | undefined, evidence: Evidence): BreachOutcome {
  const known = knownSamples(rule, state, evidence);
  // Before fresh readings can split a breach, so that both halves stay alerted.
  breachesIn(known).forEach(spreadAlerted);

  const fresh = samplesOf(rule, evidence.plan, evidence.fresh, (reading) => ({ alerted: false, fresh: reading }));
  const samples = inTimeOrder([...known, ...fresh]);
  const breaches = breachesIn(samples);
  const findings: Finding[] = [];
  for (const breach of breaches) {
    const unheard = !evidence.suspended && !breach.some((sample) => sample.alerted);
    const cause = unheard ? causeOfAlert(breach, rule.delay(evidence.plan)) : undefined;
    if (cause) {
      findings.push({ type: rule.type, value: rule.value(cause), raised_at: cause.recorded_at });
      breach[0].alerted = true;
    }
    spreadAlerted(breach);
  }

  const newest = samples.at(-1);
  const since = newest?.breached ? (breaches.at(-1)?.[0].at ?? null) : null;
  return {
    state: newest && { at: newest.at, since, alerted: newest.breached && newest.alerted },
    findings,
    alertedTimes: samples.filter((sample) => sample.alerted).map((sample) => sample.at),
  };
}

function knownSamples(rule: BreachRule, state: BreachState | undefined, evidence: Evidence): Sample[] {
  if (!state) return [];
  const { at, since, alerted } = state;
  const remembered = [since ?? at, at].map((time) => ({ at: time, breached: since !== null, alerted }));
  if (!hasLateValue(rule, state, evidence)) return remembered;
  const stored = samplesOf(rule, evidence.plan, evidence.neighbours, (reading) => ({
    alerted: (reading.alerted & rule.bit) !== 0,
  }));
  return inTimeOrder([...stored, ...remembered]);
}

function samplesOf<Source extends Reading>(
  rule: BreachRule,
  plan: ShipmentPlan,
  readings: readonly Source[],
  describe: (reading: Source) => Pick<Sample, 'alerted' | 'fresh'>,
): Sample[] {
  return readings.flatMap((reading) => {
    const breached = rule.breached(reading, plan);
    return breached === null ? [] : { at: reading.recorded_at, breached, ...describe(reading) };
  });
}

function inTimeOrder(samples: Sample[]): Sample[] {
  return samples.sort((a, b) => a.at - b.at);
}

function breachesIn(samples: readonly Sample[]): Breach[] {
  const breaches: Breach[] = [];
  samples.forEach((sample, index) => {
    if (!sample.breached) return;
    if (samples[index - 1]?.breached) breaches.at(-1)?.push(sample);
    else breaches.push([sample]);
  });
  return breaches;
}

function spreadAlerted(breach: Breach): void {
  if (breach.some((sample) => sample.alerted)) for (const sample of breach) sample.alerted = true;
}

/** The fresh reading with which a breach has lasted for the delay. A late one can do that by moving its start. */
function causeOfAlert(breach: Breach, delay: number): Reading | undefined {
  const overdue = breach.filter((sample) => sample.at - breach[0].at >= delay);
  if (overdue.length === 0) return undefined;
  return [...overdue, ...breach].find((sample) => sample.fresh)?.fresh;
}
