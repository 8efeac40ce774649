import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { HOUR, MINUTE } from '../../../domain/units/time';
import { Button } from '../../primitives/Button';
import { FormField } from '../../primitives/FormField';
import { Section } from '../../primitives/Section';
import { Toggle } from '../../primitives/Toggle';
import { ChevronDownIcon } from '../../theme/icons';
import { MomentField } from './MomentField';
import { fillIn, type FormPart } from './useShipmentForm';

const MINUTE_FIELDS = [
  {
    name: 'allowance_min',
    label: 'Allowance (minutes)',
    placeholder: 'None',
    hint: 'Total time out of range that the product can stand.',
  },
  {
    name: 'alert_delay_min',
    label: 'Alert delay (minutes)',
    placeholder: '0',
    hint: 'Alert only once an excursion has lasted this long. Reports still count every minute.',
  },
  {
    name: 'offline_limit_min',
    label: 'Offline limit (minutes)',
    placeholder: '60',
    hint: 'Raise it for flights and sea legs without signal.',
  },
] as const;
const FIELDS = ['reference', 'started_at', ...MINUTE_FIELDS.map(({ name }) => name)] as const;

export function MoreOptions({ form, canStartEarlier }: FormPart & { canStartEarlier: boolean }): ReactNode {
  const {
    control,
    formState: { errors },
  } = form;
  const [opened, setOpened] = useState(false);
  const values = useWatch({ control, name: FIELDS });
  const [, startedAt] = values;
  // A template can bring an alert delay with it, which must not be out of sight.
  if (values.some(Boolean) && !opened) setOpened(true);
  const startEarlier = (earlier: boolean): void =>
    fillIn(form, { started_at: earlier ? Math.floor((Date.now() - HOUR) / MINUTE) * MINUTE : null });

  if (!opened)
    return <Button variant="ghost" icon={ChevronDownIcon} label="More options" onPress={() => setOpened(true)} />;
  return (
    <Section title="More options">
      <FormField
        control={control}
        name="reference"
        label="Reference"
        placeholder="Lot or order number"
        autoCorrect={false}
      />
      {MINUTE_FIELDS.map((field) => (
        <FormField key={field.name} control={control} inputMode="numeric" {...field} />
      ))}
      {canStartEarlier && (
        <Toggle label="The trip started earlier" value={startedAt !== null} onChange={startEarlier} />
      )}
      {startedAt !== null && (
        <MomentField
          label="Start"
          value={startedAt}
          error={errors.started_at?.message}
          onChange={(started_at) => fillIn(form, { started_at })}
        />
      )}
    </Section>
  );
}
