import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useState, type ReactNode } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { invitationSchema } from '../../../domain/accounts/credentials';
import type { CallInput, OneTimePassword } from '../../../domain/calls';
import { useCall } from '../../hooks/useCall';
import { useSubmit } from '../../hooks/useSubmit';
import { FormField } from '../../primitives/FormField';
import { Sheet } from '../shell/Sheet';
import { SubmitButton } from '../shell/SubmitButton';
import { OneTimePasswordView } from './OneTimePasswordView';
import { RoleField } from './RoleField';

const BLANK: CallInput<'inviteUser'> = { display_name: '', user_id: '', role: 'viewer' };

export function InviteSheet({ onClose }: { onClose: () => void }): ReactNode {
  const call = useCall();
  const [issued, setIssued] = useState<OneTimePassword | null>(null);
  const form = useForm({ defaultValues: BLANK, resolver: standardSchemaResolver(invitationSchema) });
  const submission = useSubmit(form, (invitation) => call('inviteUser', invitation).then(setIssued));
  return (
    <Sheet title={issued ? 'User invited' : 'Invite a user'} sticky={form.formState.isDirty} onClose={onClose}>
      {issued ? (
        <OneTimePasswordView issued={issued} onDone={onClose} />
      ) : (
        <>
          <FormField control={form.control} name="display_name" label="Name" autoCapitalize="words" />
          <FormField
            control={form.control}
            name="user_id"
            label="User ID"
            hint="What they sign in with."
            autoCapitalize="none"
            autoCorrect={false}
          />
          <Controller
            control={form.control}
            name="role"
            render={({ field }) => <RoleField value={field.value} onChange={field.onChange} />}
          />
          <SubmitButton label="Invite" submission={submission} />
        </>
      )}
    </Sheet>
  );
}
