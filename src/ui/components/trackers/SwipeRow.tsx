import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { Icon } from '../../primitives/Icon';
import { Text } from '../../primitives/Text';
import { Touchable } from '../../primitives/Touchable';
import type { IconShape } from '../../theme/icons';
import { RADIUS, SPACE } from '../../theme/metrics';

const ACTION_WIDTH = 84;
const SETTLE = { duration: 160 };

export type SwipeSide = 'leading' | 'trailing';

export interface SwipeAction {
  label: string;
  icon: IconShape;
  colour: string;
  onPress: () => void;
}

interface Props {
  /** Swiping right reveals the leading actions, and swiping left the trailing ones. */
  actions: Record<SwipeSide, SwipeAction[]>;
  open: SwipeSide | null;
  onOpen: (side: SwipeSide | null) => void;
  onPress: () => void;
  children: ReactNode;
}

export function SwipeRow({ actions, open, onOpen, onPress, children }: Props): ReactNode {
  const offset = useSharedValue(0);
  const dragged = useSharedValue(false);
  const furthestRight = actions.leading.length * ACTION_WIDTH;
  const furthestLeft = -actions.trailing.length * ACTION_WIDTH;
  useEffect(() => {
    if (!open) offset.set(0);
  }, [open, offset]);

  const pan = Gesture.Pan()
    .activeOffsetX([-12, 12])
    .failOffsetY([-12, 12])
    .onBegin(() => dragged.set(false))
    .onStart(() => dragged.set(true))
    .onChange(({ changeX }) => {
      const next = clamp(offset.get() + changeX, furthestLeft, furthestRight);
      if (next !== 0 && Math.sign(next) !== Math.sign(offset.get()))
        scheduleOnRN(onOpen, next > 0 ? 'leading' : 'trailing');
      offset.set(next);
    })
    .onEnd(({ translationX }) => {
      const at = offset.get();
      const staysOpen = Math.abs(at) > ACTION_WIDTH / 3 && Math.sign(translationX) === Math.sign(at);
      if (staysOpen) offset.set(withTiming(at > 0 ? furthestRight : furthestLeft, SETTLE));
      else offset.set(withTiming(0, SETTLE, (finished) => finished && scheduleOnRN(onOpen, null)));
    });
  const sliding = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));

  const press = (): void => {
    // A browser ends a drag with a click on the row.
    if (dragged.get()) dragged.set(false);
    else if (open) onOpen(null);
    else onPress();
  };
  const choose = (action: SwipeAction | undefined): void => {
    onOpen(null);
    action?.onPress();
  };
  const every = [...actions.leading, ...actions.trailing];

  return (
    <View style={styles.frame}>
      {open && (
        <View style={[styles.actions, styles[open]]}>
          {actions[open].map((action) => (
            <Touchable
              key={action.label}
              onPress={() => choose(action)}
              style={[styles.action, { backgroundColor: action.colour }]}
            >
              <Icon shape={action.icon} tone="onFill" />
              <Text variant="badge" tone="onFill" centred>
                {action.label}
              </Text>
            </Touchable>
          ))}
        </View>
      )}
      <GestureDetector gesture={pan} touchAction="pan-y">
        <Animated.View style={sliding}>
          <Touchable
            onPress={press}
            accessibilityActions={every.map(({ label }) => ({ name: label, label }))}
            onAccessibilityAction={({ nativeEvent }) =>
              choose(every.find(({ label }) => label === nativeEvent.actionName))
            }
          >
            {children}
          </Touchable>
        </Animated.View>
      </GestureDetector>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { borderRadius: RADIUS.row, overflow: 'hidden' },
  actions: { position: 'absolute', top: 0, bottom: 0, flexDirection: 'row' },
  leading: { left: 0 },
  trailing: { right: 0 },
  action: {
    width: ACTION_WIDTH - SPACE.xs,
    marginHorizontal: 2,
    padding: SPACE.sm,
    gap: SPACE.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.row,
  },
});
