import type { ReactNode } from 'react';
import { PasswordForm } from '../../components/accounts/PasswordForm';
import { Page } from '../../components/shell/Screen';
import { useAccount } from '../../hooks/useAccount';
import { Button } from '../../primitives/Button';
import { Scroll } from '../../primitives/Scroll';
import { Text } from '../../primitives/Text';
import { NARROW_COLUMN, SPACE } from '../../theme/metrics';

export function FirstPasswordScreen(): ReactNode {
  const { signOut } = useAccount();
  return (
    <Page>
      <Scroll contentContainerStyle={[NARROW_COLUMN, { paddingTop: SPACE.huge }]}>
        <Text role="heading" variant="title">
          Choose your password
        </Text>
        <Text tone="secondary">You signed in with a one-time password. Replace it with your own to go on.</Text>
        <PasswordForm />
        <Button variant="ghost" label="Sign out" onPress={signOut} />
      </Scroll>
    </Page>
  );
}
