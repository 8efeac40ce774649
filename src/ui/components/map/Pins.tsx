import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '../../primitives/Icon';
import { Text } from '../../primitives/Text';
import type { IconShape } from '../../theme/icons';
import type { Look } from '../../theme/looks';
import { RADIUS, TOUCH_TARGET } from '../../theme/metrics';
import { withOpacity } from '../../theme/palette';
import { makeStyles, usePalette } from '../../theme/useTheme';

const LABEL_HEIGHT = 16;

/** A tracker, or with a count a cluster of them. */
export function TrackerPin({ tone, icon, count }: Look & { count?: number }): ReactNode {
  const styles = useStyles();
  const colour = usePalette()[tone];
  return (
    <View style={[styles.halo, { backgroundColor: withOpacity(colour, 0.25) }]}>
      <View style={[styles.disc, { backgroundColor: colour }]}>
        <Icon shape={icon} tone="onAccent" size={16} />
        {count !== undefined && (
          <Text variant="label" tone="onAccent">
            {count}
          </Text>
        )}
      </View>
    </View>
  );
}

export function PlacePin({ icon }: { icon: IconShape }): ReactNode {
  return (
    <View style={useStyles().place}>
      <Icon shape={icon} tone="text" size={13} />
    </View>
  );
}

/** Its dot is at its centre, which is what a map puts on the town. */
export function TownLabel({ name }: { name: string }): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.town}>
      <View style={styles.townDot} />
      <Text variant="caption" tone="secondary" allowFontScaling={false} style={styles.townName}>
        {name}
      </Text>
    </View>
  );
}

const useStyles = makeStyles((palette) => ({
  halo: { minWidth: TOUCH_TARGET, height: TOUCH_TARGET, padding: 7, borderRadius: RADIUS.round },
  disc: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    paddingHorizontal: 7,
    borderRadius: RADIUS.round,
  },
  place: {
    padding: 4,
    borderRadius: RADIUS.round,
    borderWidth: 1.5,
    borderColor: palette.text,
    backgroundColor: palette.card,
  },
  town: { alignItems: 'center', paddingTop: LABEL_HEIGHT },
  townDot: { width: 4, height: 4, borderRadius: RADIUS.round, backgroundColor: palette.muted },
  townName: {
    lineHeight: LABEL_HEIGHT,
    paddingHorizontal: 2,
    borderRadius: 4,
    backgroundColor: withOpacity(palette.map.land, 0.7),
  },
}));
