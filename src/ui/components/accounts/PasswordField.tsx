import { useState, type ReactNode } from 'react';
import { Field, type FieldProps } from '../../primitives/Field';
import { IconButton } from '../../primitives/IconButton';
import { EyeIcon, EyeOffIcon, LockIcon } from '../../theme/icons';

export function PasswordField(props: FieldProps): ReactNode {
  const [shown, setShown] = useState(false);
  const eye = (
    <IconButton
      bare
      icon={shown ? EyeOffIcon : EyeIcon}
      tone="muted"
      label={shown ? 'Hide what is typed' : 'Show what is typed'}
      onPress={() => setShown(!shown)}
    />
  );
  return (
    <Field
      icon={LockIcon}
      secureTextEntry={!shown}
      autoCapitalize="none"
      autoCorrect={false}
      trailing={eye}
      {...props}
    />
  );
}
