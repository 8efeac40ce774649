import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { signInSchema } from '../../../domain/accounts/credentials';
import { PasswordField } from '../../components/accounts/PasswordField';
import { PushedScreen } from '../../components/shell/Screen';
import { SubmitButton } from '../../components/shell/SubmitButton';
import { useAccount } from '../../hooks/useAccount';
import { useSubmit } from '../../hooks/useSubmit';
import { Card } from '../../primitives/Card';
import { FormField } from '../../primitives/FormField';
import { Scroll } from '../../primitives/Scroll';
import { Text } from '../../primitives/Text';
import { UserIcon } from '../../theme/icons';
import { NARROW_COLUMN, SPACE } from '../../theme/metrics';

export function SignInScreen(): ReactNode {
  const { signIn } = useAccount();
  const form = useForm({
    defaultValues: { user_id: '', password: '' },
    resolver: standardSchemaResolver(signInSchema),
  });
  const submission = useSubmit(form, ({ user_id, password }) => signIn(user_id, password));
  return (
    <PushedScreen title="Welcome back">
      <Scroll contentContainerStyle={NARROW_COLUMN}>
        <Text variant="display" tone="accent" centred style={styles.wordmark}>
          Coldwake
        </Text>
        <Card style={styles.card}>
          <FormField
            control={form.control}
            name="user_id"
            label="User ID"
            icon={UserIcon}
            autoCapitalize="none"
            autoCorrect={false}
            autoComplete="username"
            enterKeyHint="next"
            onSubmitEditing={() => form.setFocus('password')}
          />
          <FormField
            as={PasswordField}
            control={form.control}
            name="password"
            label="Password"
            autoComplete="current-password"
            enterKeyHint="go"
            onSubmitEditing={submission.submit}
          />
          <SubmitButton label="Sign in" submission={submission} />
        </Card>
        <Text variant="small" tone="muted" centred>
          Forgot your password? An admin of your organisation can reset it.
        </Text>
      </Scroll>
    </PushedScreen>
  );
}

const styles = StyleSheet.create({
  wordmark: { marginVertical: SPACE.xl },
  card: { padding: SPACE.gutter, gap: SPACE.lg },
});
