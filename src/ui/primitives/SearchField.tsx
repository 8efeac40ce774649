import type { ReactNode } from 'react';
import { CloseIcon, SearchIcon } from '../theme/icons';
import { Field } from './Field';
import { IconButton } from './IconButton';

interface Props {
  label: string;
  value: string;
  onChange: (text: string) => void;
}

export function SearchField({ label, value, onChange }: Props): ReactNode {
  const clear = <IconButton bare icon={CloseIcon} tone="muted" label="Clear search" onPress={() => onChange('')} />;
  return (
    <Field
      labelHidden
      label={label}
      placeholder={label}
      icon={SearchIcon}
      value={value}
      onChangeText={onChange}
      maxLength={200}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      trailing={value !== '' && clear}
    />
  );
}
