import type { ReactNode } from 'react';
import type { IconShape } from '../theme/icons';
import { CONTROL_HEIGHT, RADIUS, SPACE } from '../theme/metrics';
import { makeStyles } from '../theme/useTheme';
import { Icon } from './Icon';
import { Spinner } from './Spinner';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

const INKS = { accent: 'onAccent', outlined: 'text', ghost: 'accent', danger: 'onFill' } as const;

export interface ButtonProps extends Omit<TouchableProps, 'onPress'> {
  label: string;
  onPress: () => void;
  variant?: keyof typeof INKS;
  icon?: IconShape;
  busy?: boolean;
  /** Shares a row evenly with its siblings. */
  fill?: boolean;
}

export function Button({
  label,
  onPress,
  variant = 'accent',
  icon,
  busy,
  disabled,
  fill,
  style,
  ...rest
}: ButtonProps): ReactNode {
  const styles = useStyles();
  const ink = INKS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={() => onPress()}
      style={[styles.base, styles[variant], fill && styles.fill, disabled && styles.disabled, style]}
      {...rest}
    >
      {busy ? <Spinner tone={ink} /> : icon && <Icon shape={icon} tone={ink} size={18} />}
      <Text variant="strong" tone={ink} centred>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = makeStyles((palette) => ({
  base: {
    minHeight: CONTROL_HEIGHT,
    borderRadius: RADIUS.control,
    paddingHorizontal: SPACE.lg,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.sm,
  },
  accent: { backgroundColor: palette.accent },
  outlined: { backgroundColor: palette.raised, borderWidth: 1, borderColor: palette.border },
  ghost: {},
  danger: { backgroundColor: palette.dangerFill },
  fill: { flexGrow: 1, flexShrink: 1, paddingHorizontal: SPACE.sm },
  disabled: { opacity: 0.45 },
}));
