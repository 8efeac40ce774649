import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import * as z from 'zod/mini';
import { ingestKeySettingsSchema } from '../../../domain/rollout/ingestKey';
import { useCall } from '../../hooks/useCall';
import { useSubmit } from '../../hooks/useSubmit';
import { Button } from '../../primitives/Button';
import { FormField } from '../../primitives/FormField';
import { Notice } from '../../primitives/Notice';
import { KeyRoundIcon } from '../../theme/icons';
import { SerialField } from '../scanning/SerialField';
import { CopyField } from '../shell/CopyField';
import { Sheet } from '../shell/Sheet';
import { SubmitButton } from '../shell/SubmitButton';
import { EndpointField } from './EndpointField';

const blankAsNull = z.pipe(
  z.string(),
  z.transform((text) => text.trim() || null),
);
const typedSettings = z.pipe(
  z.object({ name: z.string(), serial: blankAsNull, temperature_field: blankAsNull }),
  ingestKeySettingsSchema,
);

export function NewKeySheet({ onClose }: { onClose: () => void }): ReactNode {
  const call = useCall();
  const [created, setCreated] = useState<{ key: string } | null>(null);
  const form = useForm({
    defaultValues: { name: '', serial: '', temperature_field: '' },
    resolver: standardSchemaResolver(typedSettings),
  });
  const submission = useSubmit(form, (settings) => call('createIngestKey', settings).then(setCreated));
  return (
    <Sheet title={created ? 'Key created' : 'New ingest key'} sticky={form.formState.isDirty} onClose={onClose}>
      {created ? (
        <>
          <Notice icon={KeyRoundIcon} text="Copy the key now. It is shown once." />
          <CopyField label="Ingest key" value={created.key} hint="Send it in the header Authorization: Bearer <key>." />
          <EndpointField />
          <Button label="Done" onPress={onClose} />
        </>
      ) : (
        <>
          <FormField control={form.control} name="name" label="Name" placeholder="What will send with it" />
          <FormField as={SerialField} control={form.control} name="serial" label="Only for this tracker (optional)" />
          <FormField
            control={form.control}
            name="temperature_field"
            label="Things Stack temperature field (optional)"
            placeholder="temperature"
            hint="Its name in decoded_payload, such as TempC_SHT."
            autoCapitalize="none"
            autoCorrect={false}
          />
          <SubmitButton label="Create key" submission={submission} />
        </>
      )}
    </Sheet>
  );
}
