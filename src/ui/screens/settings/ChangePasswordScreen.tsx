import type { ReactNode } from 'react';
import { PasswordForm } from '../../components/accounts/PasswordForm';
import { PushedScreen } from '../../components/shell/Screen';
import type { ScreenProps } from '../../navigation/routes';
import { Scroll } from '../../primitives/Scroll';

export function ChangePasswordScreen({ navigation }: ScreenProps<'ChangePassword'>): ReactNode {
  return (
    <PushedScreen title="Change password">
      <Scroll>
        <PasswordForm onChanged={() => navigation.isFocused() && navigation.goBack()} />
      </Scroll>
    </PushedScreen>
  );
}
