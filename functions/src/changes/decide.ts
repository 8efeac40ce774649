import { isDeepStrictEqual } from 'node:util';
import type { ActionOf } from '../../../src/domain/changes/action';
import { Problem } from '../../../src/domain/problem';
import { getDecisionBasis, needsReason, REASON_NEEDED, type Decision } from '../../../src/domain/reports/decision';
import { MAX_TRIP_RECORDS } from '../../../src/domain/trips/trip';
import { writeIfUnchanged } from '../store/atomically';
import { standingOf, type Applied, type ChangeContext } from './context';
import { holdTrip } from './heldTrip';

export async function decide(context: ChangeContext, action: ActionOf<'decide'>): Promise<Applied> {
  const { snapshot, trip, held } = await holdTrip(context, action);
  const { assessment } = trip;
  if (!assessment) throw new Problem('Close the trip before recording a decision');
  const { verdict, reading_count, minutes_out_of_range } = action;
  if (!isDeepStrictEqual(getDecisionBasis(assessment), { verdict, reading_count, minutes_out_of_range }))
    throw new Problem('New readings have changed the figures. Read the report again');
  if (needsReason(action.outcome, assessment.verdict) && !action.reason) throw new Problem(REASON_NEEDED, 'reason');
  if (trip.decisions.length >= MAX_TRIP_RECORDS)
    throw new Problem(`A trip takes at most ${MAX_TRIP_RECORDS} decisions`);

  const decision: Decision = {
    ...assessment,
    outcome: action.outcome,
    reason: action.reason || null,
    decided_by: context.author.id,
    decided_by_name: context.author.display_name,
    decided_at: context.madeAt,
  };
  writeIfUnchanged(context.batch, snapshot, { decisions: [...trip.decisions, decision] });
  const standing = standingOf(trip, held?.tracker);
  return { trip_ids: [trip.id], before: standing, after: standing };
}
