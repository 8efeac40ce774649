import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDialog } from '../../hooks/useDialog';
import { IconButton } from '../../primitives/IconButton';
import { Scroll } from '../../primitives/Scroll';
import { Row } from '../../primitives/Stack';
import { Text } from '../../primitives/Text';
import { CloseIcon } from '../../theme/icons';
import { COLUMN, RADIUS, SPACE } from '../../theme/metrics';
import { makeStyles } from '../../theme/useTheme';
import { Overlays } from './Overlays';

interface Props {
  title: string;
  onClose: () => void;
  /** Fills the screen, and leaves scrolling to its content. */
  tall?: boolean;
  /** A stray tap outside does not close it, since it holds typed text or something shown once. */
  sticky?: boolean;
  children: ReactNode;
}

export function Sheet({ title, onClose, tall, sticky, children }: Props): ReactNode {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  const isDialogOpen = useDialog(({ asked }) => asked !== null);
  const isScreenFocused = useIsFocused();
  // A tapped alert pushes a screen while the sheet is open, and a native modal would stay above that screen.
  if (!isScreenFocused) return null;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType={isMotionReduced ? 'none' : 'fade'}
      aria-label={title}
      aria-hidden={isDialogOpen}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={[styles.scrim, { paddingTop: top + SPACE.xl }]}>
        <View style={StyleSheet.absoluteFill} onStartShouldSetResponder={() => !sticky} onResponderRelease={onClose} />
        <View style={[styles.sheet, tall && styles.tall, { paddingBottom: bottom }]}>
          <View style={styles.handle} />
          <Row spread style={styles.header}>
            <Text role="heading" variant="subheading" numberOfLines={2}>
              {title}
            </Text>
            <IconButton bare icon={CloseIcon} label="Close" onPress={onClose} />
          </Row>
          {tall ? children : <Scroll>{children}</Scroll>}
        </View>
      </KeyboardAvoidingView>
      <Overlays />
    </Modal>
  );
}

const useStyles = makeStyles((palette) => ({
  scrim: { flex: 1, justifyContent: 'flex-end', backgroundColor: palette.scrim },
  sheet: {
    ...COLUMN,
    flexShrink: 1,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: palette.border,
    backgroundColor: palette.card,
  },
  tall: { flex: 1 },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    marginTop: SPACE.sm,
    borderRadius: RADIUS.round,
    backgroundColor: palette.border,
  },
  header: { paddingLeft: SPACE.gutter, paddingRight: SPACE.sm, paddingVertical: SPACE.xs },
}));
