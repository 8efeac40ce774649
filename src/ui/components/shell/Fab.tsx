import type { ReactNode } from 'react';
import { useOffline } from '../../hooks/useSession';
import { whenConnected } from '../../hooks/useTask';
import { Icon } from '../../primitives/Icon';
import { Touchable } from '../../primitives/Touchable';
import { PlusIcon } from '../../theme/icons';
import { RADIUS, SPACE } from '../../theme/metrics';
import { glowOf } from '../../theme/palette';
import { makeStyles } from '../../theme/useTheme';

export const FAB_SIZE = 56;

export function Fab({ label, onPress }: { label: string; onPress: () => void }): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      onPress={whenConnected(onPress)}
      style={[styles.fab, useOffline() ? styles.offline : styles.ready]}
    >
      <Icon shape={PlusIcon} tone="onAccent" size={26} />
    </Touchable>
  );
}

const useStyles = makeStyles((palette) => ({
  fab: {
    position: 'absolute',
    right: SPACE.gutter,
    bottom: SPACE.lg,
    width: FAB_SIZE,
    height: FAB_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.round,
  },
  ready: { backgroundColor: palette.accent, boxShadow: glowOf(palette.accent) },
  offline: { backgroundColor: palette.muted },
}));
