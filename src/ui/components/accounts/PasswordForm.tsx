import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import * as z from 'zod/mini';
import { newPasswordSchema, signInSchema, WRONG_CREDENTIALS } from '../../../domain/accounts/credentials';
import { Problem } from '../../../domain/problem';
import { useAccount } from '../../hooks/useAccount';
import { useUser } from '../../hooks/useSession';
import { useSubmit } from '../../hooks/useSubmit';
import { showDone } from '../../hooks/useToast';
import { Card } from '../../primitives/Card';
import { FormField } from '../../primitives/FormField';
import { Column } from '../../primitives/Stack';
import { SubmitButton } from '../shell/SubmitButton';
import { PasswordField } from './PasswordField';

export function PasswordForm({ onChanged }: { onChanged?: () => void }): ReactNode {
  const { user_id, must_change_password } = useUser().profile;
  const [needsCurrent] = useState(!must_change_password);
  const account = useAccount();
  const schema = z
    .object({
      current: needsCurrent ? signInSchema.shape.password : z.string(),
      password: newPasswordSchema,
      repeated: z.string(),
    })
    .check(
      z.refine(({ password, repeated }) => password === repeated.trim(), {
        path: ['repeated'],
        error: 'The two passwords differ',
      }),
    );
  const form = useForm({
    defaultValues: { current: '', password: '', repeated: '' },
    resolver: standardSchemaResolver(schema),
  });

  const submission = useSubmit(form, async ({ current, password }) => {
    if (needsCurrent) {
      await account.signIn(user_id, current).catch((problem: Problem) => {
        throw problem.message === WRONG_CREDENTIALS
          ? new Problem('This is not your current password', 'current')
          : problem;
      });
    }
    await account.changePassword(user_id, password);
    showDone('Password changed');
    onChanged?.();
  });
  const field = { as: PasswordField, control: form.control };

  return (
    <Card>
      <Column gap="lg">
        {needsCurrent && (
          <FormField {...field} name="current" label="Current password" autoComplete="current-password" />
        )}
        <FormField
          {...field}
          name="password"
          label="New password"
          hint="At least 10 characters."
          autoComplete="new-password"
        />
        <FormField
          {...field}
          name="repeated"
          label="Repeat it"
          autoComplete="new-password"
          onSubmitEditing={submission.submit}
        />
        <SubmitButton label="Set password" submission={submission} />
      </Column>
    </Card>
  );
}
