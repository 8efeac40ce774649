import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import type { IconShape } from '../theme/icons';
import { RADIUS, SPACE, TOUCH_TARGET } from '../theme/metrics';
import { tintOf } from '../theme/palette';
import { makeStyles } from '../theme/useTheme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  onPress: () => void;
  chosen?: boolean;
  icon?: IconShape;
}

export function Chip({ label, onPress, chosen, icon }: Props): ReactNode {
  const styles = useStyles();
  const tone = chosen ? 'accent' : 'secondary';
  return (
    <Touchable
      {...(chosen !== undefined && { role: 'checkbox', 'aria-checked': chosen })}
      onPress={onPress}
      style={styles.target}
    >
      <View style={[styles.chip, chosen && styles.chosen]}>
        {icon && <Icon shape={icon} tone={tone} size={14} />}
        <Text variant="label" tone={tone} numberOfLines={1}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

/** Scrolls sideways, out to the screen's edges. */
export function ChipRow({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={styles.rowContent}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = makeStyles((palette) => ({
  target: { minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET, maxWidth: 260, justifyContent: 'center' },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 14,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.dialog,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.card,
  },
  chosen: { borderColor: palette.accent, backgroundColor: tintOf(palette, 'accent') },
  row: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SPACE.gutter },
  rowContent: { gap: SPACE.sm, paddingHorizontal: SPACE.gutter },
}));
