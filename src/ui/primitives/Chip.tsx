import { Children, type ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import type { IconShape } from '../theme/icons';
import { COLUMN, RADIUS, SPACE, TOUCH_TARGET } from '../theme/metrics';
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

const MAX_WRAPPED_CHIP_COUNT = 12;

/** Scrolls horizontally on a phone. In a wide window it wraps instead, because a mouse cannot swipe. */
export function ChipRow({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  const isWideWindow = useWindowDimensions().width >= COLUMN.maxWidth;
  if (isWideWindow && Children.count(children) <= MAX_WRAPPED_CHIP_COUNT)
    return <View style={styles.wrappedRow}>{children}</View>;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={isWideWindow}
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
  wrappedRow: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.sm },
  rowContent: { gap: SPACE.sm, paddingHorizontal: SPACE.gutter },
}));
