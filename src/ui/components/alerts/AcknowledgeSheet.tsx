import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { MAX_NOTE_LENGTH } from '../../../domain/changes/action';
import { useSubmit } from '../../hooks/useSubmit';
import { FormField } from '../../primitives/FormField';
import { Text } from '../../primitives/Text';
import { Sheet } from '../shell/Sheet';
import { SubmitButton } from '../shell/SubmitButton';

interface Props {
  title: string;
  subject: string;
  acknowledge: (note: string | null) => Promise<unknown>;
  onClose: () => void;
}

export function AcknowledgeSheet({ title, subject, acknowledge, onClose }: Props): ReactNode {
  const form = useForm({ defaultValues: { note: '' } });
  const submission = useSubmit(form, ({ note }) => acknowledge(note.trim() || null).then(onClose));
  return (
    <Sheet title={title} sticky={form.formState.isDirty} onClose={onClose}>
      <Text variant="lead" tone="secondary">
        {subject}
      </Text>
      <FormField
        control={form.control}
        name="note"
        label="Note (optional)"
        placeholder="What was done about it"
        multiline
        maxLength={MAX_NOTE_LENGTH}
      />
      <SubmitButton label={title} submission={submission} />
    </Sheet>
  );
}
