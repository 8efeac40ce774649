import type { ReactNode } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { MAX_NOTE_LENGTH } from '../../../domain/changes/action';
import { Problem } from '../../../domain/problem';
import { getDecisionBasis, needsReason, REASON_NEEDED, type Outcome } from '../../../domain/reports/decision';
import type { Assessment } from '../../../domain/reports/verdict';
import { explainVerdict, OUTCOME_LABELS, VERDICT_LABELS } from '../../../domain/reports/wording';
import type { Trip } from '../../../domain/trips/trip';
import { useChange } from '../../hooks/useChange';
import { useUnit } from '../../hooks/useSession';
import { useSubmit } from '../../hooks/useSubmit';
import { showDone } from '../../hooks/useToast';
import { FieldFrame } from '../../primitives/FieldFrame';
import { FormField } from '../../primitives/FormField';
import { Notice } from '../../primitives/Notice';
import { Segments } from '../../primitives/Segments';
import { VERDICT_LOOKS } from '../../theme/looks';
import { Sheet } from '../shell/Sheet';
import { SubmitButton } from '../shell/SubmitButton';

export function DecisionSheet({
  trip,
  assessment,
  onClose,
}: {
  trip: Trip;
  assessment: Assessment;
  onClose: () => void;
}): ReactNode {
  const change = useChange();
  const unit = useUnit();
  const { verdict } = assessment;
  // No outcome is chosen beforehand: the app never decides.
  const form = useForm({ defaultValues: { outcome: null as Outcome | null, reason: '' } });
  const submission = useSubmit(form, async ({ outcome, reason: typed }) => {
    const reason = typed.trim() || null;
    if (!outcome) throw new Problem('Choose a decision', 'outcome');
    if (!reason && needsReason(outcome, verdict)) throw new Problem(REASON_NEEDED, 'reason');
    await change({
      kind: 'decide',
      serial: trip.tracker_id,
      trip_id: trip.id,
      outcome,
      reason,
      ...getDecisionBasis(assessment),
    });
    onClose();
    showDone('Decision recorded');
  });

  return (
    <Sheet title="Decide on this load" sticky={form.formState.isDirty} onClose={onClose}>
      <Notice
        {...VERDICT_LOOKS[verdict]}
        text={`${VERDICT_LABELS[verdict]}. ${explainVerdict(assessment, trip.shipment, unit)}`}
      />
      <Controller
        control={form.control}
        name="outcome"
        render={({ field, fieldState }) => (
          <FieldFrame label="Decision" error={fieldState.error?.message}>
            <Segments label="Decision" options={OUTCOME_LABELS} value={field.value} onChange={field.onChange} />
          </FieldFrame>
        )}
      />
      <FormField
        control={form.control}
        name="reason"
        label="Reason"
        multiline
        maxLength={MAX_NOTE_LENGTH}
        hint="Kept for good, with your name, the time and these figures."
      />
      <SubmitButton label="Record decision" submission={submission} />
    </Sheet>
  );
}
