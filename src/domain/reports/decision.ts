import type { Millis } from '../units/time';
import type { Assessment, Verdict } from './verdict';

export const OUTCOMES = ['released', 'quarantined', 'rejected'] as const;
export type Outcome = (typeof OUTCOMES)[number];

/** A person's decision on a closed trip, with the verdict and figures as they stood. */
export interface Decision extends Assessment {
  outcome: Outcome;
  reason: string | null;
  decided_by: string;
  decided_by_name: string;
  decided_at: Millis;
}

export const REASON_NEEDED = 'Give a reason for this decision';

export function needsReason(outcome: Outcome, verdict: Verdict): boolean {
  return outcome !== 'released' || verdict !== 'within_limits';
}

interface DecisionBasis {
  verdict: Verdict;
  reading_count: number;
  minutes_out_of_range: number;
}

/** Returns the values that a `decide` change carries. The server refuses it if they differ from the stored assessment. */
export function getDecisionBasis({ verdict, figures }: Assessment): DecisionBasis {
  return { verdict, reading_count: figures.readings, minutes_out_of_range: figures.minutes_out_of_range };
}
