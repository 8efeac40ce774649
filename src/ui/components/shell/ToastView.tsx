import type { ReactNode } from 'react';
import Animated, { FadeInUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { hideToast, useToast } from '../../hooks/useToast';
import { Summary } from '../../primitives/SettingsRow';
import { Touchable } from '../../primitives/Touchable';
import { RADIUS, SPACE } from '../../theme/metrics';
import { makeStyles } from '../../theme/useTheme';

// A toast starts below the header, so that it never covers Back.
const HEADER_HEIGHT = 56;

export function ToastView(): ReactNode {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const { toast } = useToast();
  if (!toast) return null;
  const press = (): void => {
    hideToast();
    toast.onPress?.();
  };
  return (
    <Animated.View role="alert" entering={FadeInUp.duration(120)} style={[styles.anchor, { top: top + HEADER_HEIGHT }]}>
      <Touchable onPress={press} style={styles.toast}>
        <Summary icon={toast.icon} tone={toast.tone} title={toast.title} subtitle={toast.body} />
      </Touchable>
    </Animated.View>
  );
}

const useStyles = makeStyles((palette) => ({
  anchor: {
    position: 'absolute',
    alignSelf: 'center',
    width: '100%',
    maxWidth: 480,
    padding: SPACE.sm,
    pointerEvents: 'box-none',
  },
  toast: {
    flexDirection: 'row',
    padding: SPACE.md,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.raised,
    boxShadow: `0 6px 24px ${palette.scrim}`,
  },
}));
