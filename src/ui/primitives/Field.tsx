import { useState, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import type { IconShape } from '../theme/icons';
import { SPACE, TYPE } from '../theme/metrics';
import { makeStyles, usePalette, useScheme } from '../theme/useTheme';
import { FieldFrame, useFieldBox, type FieldFrameProps } from './FieldFrame';
import { Icon } from './Icon';

export interface FieldProps extends FieldFrameProps, TextInputProps {
  icon?: IconShape;
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
  onSubmitEditing?: () => void;
}

export function Field({ label, error, hint, labelHidden, icon, trailing, ...input }: FieldProps): ReactNode {
  const styles = useStyles();
  const [focused, setFocused] = useState(false);
  return (
    <FieldFrame label={label} error={error} hint={hint} labelHidden={labelHidden}>
      <View style={useFieldBox({ invalid: !!error, focused })}>
        {icon && <Icon shape={icon} tone="muted" size={18} />}
        <TextInput
          aria-label={label}
          placeholderTextColor={usePalette().muted}
          keyboardAppearance={useScheme()}
          {...input}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          style={[styles.input, !trailing && styles.alone, input.multiline && styles.multiline]}
        />
        {trailing}
      </View>
    </FieldFrame>
  );
}

const useStyles = makeStyles((palette) => ({
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    padding: 0,
    fontSize: TYPE.body.fontSize,
    color: palette.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  alone: { marginRight: SPACE.md },
  multiline: { height: 104, paddingVertical: SPACE.md, textAlignVertical: 'top' },
}));
