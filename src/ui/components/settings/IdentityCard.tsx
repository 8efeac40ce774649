import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import * as z from 'zod/mini';
import { displayNameSchema } from '../../../domain/accounts/credentials';
import { ROLE_LABELS } from '../../../domain/accounts/roles';
import { useSaveSettings } from '../../hooks/useAccount';
import { useUser } from '../../hooks/useSession';
import { useSubmit } from '../../hooks/useSubmit';
import { Badge } from '../../primitives/Badge';
import { Card } from '../../primitives/Card';
import { FormField } from '../../primitives/FormField';
import { IconTile } from '../../primitives/Icon';
import { IconButton } from '../../primitives/IconButton';
import { Column, Row } from '../../primitives/Stack';
import { Text } from '../../primitives/Text';
import { PencilIcon, UserIcon } from '../../theme/icons';
import { ROLE_TONES } from '../../theme/looks';
import { Sheet } from '../shell/Sheet';
import { SubmitButton } from '../shell/SubmitButton';

export function IdentityCard(): ReactNode {
  const { display_name, user_id, role } = useUser().profile;
  const [renaming, setRenaming] = useState(false);
  return (
    <Card>
      <Row gap="md">
        <IconTile shape={UserIcon} size={56} />
        <Column fill gap="xs">
          <Text variant="subheading" numberOfLines={2}>
            {display_name}
          </Text>
          <Row wrap>
            <Badge tone={ROLE_TONES[role]} label={ROLE_LABELS[role]} />
            <Text variant="small" tone="secondary">
              {user_id}
            </Text>
          </Row>
        </Column>
        <IconButton
          bare
          icon={PencilIcon}
          tone="secondary"
          label="Change your name"
          onPress={() => setRenaming(true)}
        />
      </Row>
      {renaming && <NameSheet name={display_name} onClose={() => setRenaming(false)} />}
    </Card>
  );
}

function NameSheet({ name, onClose }: { name: string; onClose: () => void }): ReactNode {
  const save = useSaveSettings();
  const form = useForm({
    defaultValues: { display_name: name },
    resolver: standardSchemaResolver(z.object({ display_name: displayNameSchema })),
  });
  const submission = useSubmit(form, (settings) => save(settings).then(onClose));
  return (
    <Sheet title="Your name" sticky={form.formState.isDirty} onClose={onClose}>
      <FormField
        control={form.control}
        name="display_name"
        label="Name"
        hint="Shown beside what you acknowledge and decide."
        autoCapitalize="words"
        onSubmitEditing={submission.submit}
      />
      <SubmitButton label="Save" submission={submission} />
    </Sheet>
  );
}
