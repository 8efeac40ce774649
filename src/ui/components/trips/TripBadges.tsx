import type { ReactNode } from 'react';
import { isOutdated } from '../../../domain/reports/report';
import { OUTCOME_LABELS, VERDICT_LABELS } from '../../../domain/reports/wording';
import { TRIP_STATE_LABELS, type Trip } from '../../../domain/trips/trip';
import { Badge } from '../../primitives/Badge';
import { OUTCOME_TONES, VERDICT_LOOKS } from '../../theme/looks';

export function TripBadges({
  trip: { state, deleted, assessment, decisions, replaced_limits },
}: {
  trip: Trip;
}): ReactNode {
  const decision = decisions.at(-1);
  return (
    <>
      <Badge
        tone={state === 'open' ? 'accent' : 'muted'}
        label={deleted ? 'Deleted' : `${TRIP_STATE_LABELS[state]} trip`}
      />
      {assessment && <Badge tone={VERDICT_LOOKS[assessment.verdict].tone} label={VERDICT_LABELS[assessment.verdict]} />}
      {assessment && replaced_limits.length > 0 && <Badge tone="warning" label="Limits edited" />}
      {decision && <Badge tone={OUTCOME_TONES[decision.outcome]} label={OUTCOME_LABELS[decision.outcome]} />}
      {decision && (!assessment || isOutdated(decision, assessment)) && <Badge tone="warning" label="Changed since" />}
    </>
  );
}
