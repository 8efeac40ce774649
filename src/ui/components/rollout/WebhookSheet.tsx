import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { webhookSettingsSchema } from '../../../domain/rollout/webhook';
import { useCall } from '../../hooks/useCall';
import { useSubmit } from '../../hooks/useSubmit';
import { Button } from '../../primitives/Button';
import { FormField } from '../../primitives/FormField';
import { CopyField } from '../shell/CopyField';
import { Sheet } from '../shell/Sheet';
import { SubmitButton } from '../shell/SubmitButton';

export function WebhookSheet({ onClose }: { onClose: () => void }): ReactNode {
  const call = useCall();
  const [saved, setSaved] = useState<{ secret: string } | null>(null);
  const form = useForm({ defaultValues: { url: '' }, resolver: standardSchemaResolver(webhookSettingsSchema) });
  const submission = useSubmit(form, (settings) => call('setWebhook', settings).then(setSaved));
  return (
    <Sheet title={saved ? 'Webhook saved' : 'Webhook address'} sticky={form.formState.isDirty} onClose={onClose}>
      {saved ? (
        <>
          <CopyField
            label="Signing secret"
            value={saved.secret}
            hint="Shown once. A receiver needs it only to check signatures."
          />
          <Button label="Done" onPress={onClose} />
        </>
      ) : (
        <>
          <FormField
            control={form.control}
            name="url"
            label="Address"
            placeholder="https://"
            inputMode="url"
            autoCapitalize="none"
            autoCorrect={false}
            onSubmitEditing={submission.submit}
          />
          <SubmitButton label="Save" submission={submission} />
        </>
      )}
    </Sheet>
  );
}
