import { useState, type ReactNode } from 'react';
import { draftOf } from '../../../domain/shipments/draft';
import { mergePlanEdits, type ShipmentPlan } from '../../../domain/shipments/shipment';
import type { Trip } from '../../../domain/trips/trip';
import { useChange } from '../../hooks/useChange';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useUnit } from '../../hooks/useSession';
import { useSubmit } from '../../hooks/useSubmit';
import { showDone } from '../../hooks/useToast';
import { FormField } from '../../primitives/FormField';
import { IconNote } from '../../primitives/Notice';
import { Scroll } from '../../primitives/Scroll';
import { Section } from '../../primitives/Section';
import { SerialField } from '../scanning/SerialField';
import { Bar } from '../shell/Screen';
import { SubmitButton } from '../shell/SubmitButton';
import { FreeTrackers } from './FreeTrackers';
import { MoreOptions } from './MoreOptions';
import { RangeFields } from './RangeFields';
import { RouteFields } from './RouteFields';
import { TemplateChips } from './TemplateChips';
import { TemplateSaving } from './TemplateSaving';
import { useShipmentForm } from './useShipmentForm';

interface Props {
  serial: string;
  plan: ShipmentPlan | null;
  editing: Trip | null;
}

export function ShipmentForm({ serial, plan, editing }: Props): ReactNode {
  // The typed limits are in this unit, even if it is changed on another device meanwhile.
  const [unit] = useState(useUnit());
  const form = useShipmentForm({ ...draftOf(plan, unit), serial, started_at: null }, unit);
  const [originalPlan] = useState(plan);
  const change = useChange();
  const leave = useLeaveGuard(form.formState.isDirty);
  const submission = useSubmit(form, async (checked) => {
    if (editing && originalPlan) {
      // `editing.shipment` is live, so the merge keeps what a colleague saved while this form was open.
      const shipment = mergePlanEdits({ original: originalPlan, edited: checked.shipment, current: editing.shipment });
      await change({ kind: 'edit_shipment', serial, trip_id: editing.id, shipment });
    } else {
      await change({ kind: 'create_shipment', ...checked });
    }
    showDone(editing ? 'Shipment saved' : `Trip started on ${checked.serial}`);
    leave();
  });
  const part = { form, unit };

  return (
    <>
      <Scroll>
        {!plan && <TemplateChips {...part} />}
        <Section title="Shipment">
          <FormField control={form.control} name="name" label="Name" placeholder="What is being shipped" />
          {editing ? (
            <FormField
              control={form.control}
              name="serial"
              label="Tracker serial"
              hint="A shipment keeps its tracker."
              readOnly
            />
          ) : (
            <>
              <FormField as={SerialField} control={form.control} name="serial" label="Tracker serial" />
              <FreeTrackers {...part} />
            </>
          )}
        </Section>
        <RangeFields {...part} fixed={editing?.state === 'closed'} />
        <RouteFields {...part} />
        <MoreOptions {...part} canStartEarlier={!editing} />
        <TemplateSaving {...part} />
      </Scroll>
      <Bar footer>
        <IconNote
          tone="danger"
          text={Object.keys(form.formState.errors).length > 0 && 'Not saved yet. Check the marked fields.'}
        />
        <SubmitButton label="Save shipment" submission={submission} />
      </Bar>
    </>
  );
}
