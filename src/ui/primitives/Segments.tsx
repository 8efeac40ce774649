import type { ReactNode } from 'react';
import { View } from 'react-native';
import { RADIUS, SPACE, TOUCH_TARGET } from '../theme/metrics';
import { tintOf } from '../theme/palette';
import { makeStyles } from '../theme/useTheme';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props<Value extends string> {
  label: string;
  options: Record<Value, string>;
  value: Value | null;
  onChange: (value: Value) => void;
  asTabs?: boolean;
}

export function Segments<Value extends string>({ label, options, value, onChange, asTabs }: Props<Value>): ReactNode {
  const styles = useStyles();
  return (
    <View role={asTabs ? 'tablist' : 'radiogroup'} aria-label={label} style={styles.track}>
      {(Object.keys(options) as Value[]).map((option) => {
        const chosen = option === value;
        return (
          <Touchable
            key={option}
            {...(asTabs ? { role: 'tab', 'aria-selected': chosen } : { role: 'radio', 'aria-checked': chosen })}
            onPress={() => onChange(option)}
            style={[styles.segment, chosen && styles.chosen]}
          >
            <Text variant="label" tone={chosen ? 'accent' : 'secondary'} centred>
              {options[option]}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = makeStyles((palette) => ({
  track: {
    flexDirection: 'row',
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.card,
  },
  segment: {
    flexGrow: 1,
    minWidth: TOUCH_TARGET,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: SPACE.sm,
    justifyContent: 'center',
    borderRadius: RADIUS.control - 1,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  chosen: { backgroundColor: tintOf(palette, 'accent'), borderColor: palette.accent },
}));
