import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { RADIUS, SPACE, TOUCH_TARGET } from '../theme/metrics';
import { makeStyles } from '../theme/useTheme';
import { Text } from './Text';

interface Props {
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
  /** Shown in place of the bare label. */
  children?: ReactNode;
}

/** The whole row is the switch, which a thumb hits more easily than the knob. */
export function Toggle({ label, value, onChange, children }: Props): ReactNode {
  const styles = useStyles();
  return (
    <Pressable
      role="switch"
      aria-label={label}
      aria-checked={value}
      onPress={() => onChange(!value)}
      style={({ pressed }) => [styles.row, pressed && styles.pressed]}
    >
      {children ?? <Text variant="row">{label}</Text>}
      <View style={[styles.track, value && styles.trackOn]}>
        <View style={[styles.knob, value && styles.knobOn]} />
      </View>
    </Pressable>
  );
}

const useStyles = makeStyles((palette) => ({
  row: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACE.md,
  },
  pressed: { opacity: 0.7 },
  track: {
    width: 48,
    padding: 2,
    borderRadius: RADIUS.round,
    borderWidth: 1,
    borderColor: palette.muted,
    backgroundColor: palette.input,
  },
  trackOn: { alignItems: 'flex-end', borderColor: palette.accent, backgroundColor: palette.accent },
  knob: { width: 22, height: 22, borderRadius: RADIUS.round, backgroundColor: palette.muted },
  knobOn: { backgroundColor: palette.onAccent },
}));
