import { useState } from 'react';
import type { FieldValues, Path, UseFormReturn } from 'react-hook-form';
import { requireConnection, useTask, type Progress } from './useTask';

export interface Submission {
  submit: () => void;
  progress: Progress;
  /** A failure that belongs to no field. */
  failure: string | null;
}

/** Checks a form and saves it once. A failure goes beside its field if it has one, and keeps what was typed. */
export function useSubmit<Typed extends FieldValues, Checked>(
  form: UseFormReturn<Typed, unknown, Checked>,
  save: (checked: Checked) => Promise<unknown>,
): Submission {
  const [failure, setFailure] = useState<string | null>(null);
  const { progress, run } = useTask(({ field, message }) => {
    if (field && field in form.getValues()) form.setError(field as Path<Typed>, { message }, { shouldFocus: true });
    else setFailure(message);
  });
  const submit = (): void => {
    setFailure(null);
    void run(async () => {
      requireConnection();
      await form.handleSubmit(save)();
    });
  };
  return { submit, progress, failure };
}
