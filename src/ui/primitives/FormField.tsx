import type { ReactNode } from 'react';
import { Controller, type Control, type FieldValues, type Path } from 'react-hook-form';
import { Field, type FieldProps } from './Field';

interface Props<Typed extends FieldValues, Checked> extends FieldProps {
  control: Control<Typed, unknown, Checked>;
  name: Path<Typed>;
  /** Fields whose errors a change to this one can clear. */
  checkedWith?: Path<Typed>[];
  /** A field with more to it, such as a password's eye or a serial's scan button. */
  as?: (props: FieldProps) => ReactNode;
}

export function FormField<Typed extends FieldValues, Checked>({
  control,
  name,
  checkedWith,
  as: Input = Field,
  ...rest
}: Props<Typed, Checked>): ReactNode {
  return (
    <Controller
      control={control}
      name={name}
      rules={{ deps: checkedWith }}
      render={({ field, fieldState }) => (
        <Input
          ref={field.ref}
          value={field.value}
          onChangeText={field.onChange}
          error={fieldState.error?.message}
          {...rest}
        />
      )}
    />
  );
}
