import { useState, type ReactNode } from 'react';
import { Problem } from '../../../domain/problem';
import { checkPlan } from '../../../domain/shipments/draft';
import type { Template } from '../../../domain/shipments/template';
import { describeRoute } from '../../../domain/shipments/wording';
import { formatRange } from '../../../domain/units/temperature';
import { useOffline } from '../../hooks/useSession';
import { useTemplates } from '../../hooks/useTemplates';
import { showDone, showProblem } from '../../hooks/useToast';
import { useWrite } from '../../hooks/useWrite';
import { Button } from '../../primitives/Button';
import { IconButton } from '../../primitives/IconButton';
import { SettingsRow } from '../../primitives/SettingsRow';
import { BookmarkIcon, BookmarkPlusIcon, TrashIcon } from '../../theme/icons';
import { Sheet } from '../shell/Sheet';
import type { FormPart } from './useShipmentForm';

export function TemplateSaving({ form, unit }: FormPart): ReactNode {
  const templates = useTemplates();
  const offline = useOffline();
  const { busy, write } = useWrite();
  const [managing, setManaging] = useState(false);

  const save = (): void => {
    // A lot or order number belongs to one load.
    const { shipment, errors } = checkPlan({ ...form.getValues(), reference: '' }, unit);
    if (!shipment) return showProblem(new Problem(`The template is not complete. ${Object.values(errors)[0]}`));
    const namesake = templates.own.find((template) => template.shipment.name === shipment.name);
    const question = {
      icon: BookmarkIcon,
      title: 'Replace your template?',
      message: `You already have one called “${shipment.name}”.`,
      confirmLabel: 'Replace',
    };
    write(
      () => templates.save(shipment, namesake).then(() => showDone('Template saved for your organisation')),
      namesake && question,
    );
  };
  const remove = (template: Template): void => {
    const question = {
      icon: TrashIcon,
      title: 'Delete this template?',
      message: `Your colleagues lose “${template.shipment.name}” too.`,
      confirmLabel: 'Delete',
    };
    write(() => templates.remove(template), question);
  };

  return (
    <>
      <Button
        variant="outlined"
        icon={BookmarkPlusIcon}
        label="Save as template"
        disabled={offline}
        busy={busy}
        onPress={save}
      />
      {templates.own.length > 0 && <Button variant="ghost" label="Your templates" onPress={() => setManaging(true)} />}
      {managing && (
        <Sheet title="Your templates" onClose={() => setManaging(false)}>
          {templates.own.map((template) => (
            <SettingsRow
              key={template.id}
              icon={BookmarkIcon}
              title={template.shipment.name}
              subtitle={`${formatRange(template.shipment, unit)} · ${describeRoute(template.shipment)}`}
              trailing={
                <IconButton
                  bare
                  icon={TrashIcon}
                  tone="danger"
                  label={`Delete ${template.shipment.name}`}
                  onPress={() => remove(template)}
                />
              }
            />
          ))}
        </Sheet>
      )}
    </>
  );
}
