import { useState, type ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

export interface TouchableProps extends Omit<PressableProps, 'style' | 'children'> {
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** Whatever can be tapped: it shows that it is pressed, by size or, under reduced motion, by shade. */
export function Touchable({ style, ...rest }: TouchableProps): ReactNode {
  const [pressed, setPressed] = useState(false);
  const feedback = useReducedMotion()
    ? pressed && { opacity: 0.7 }
    : { transform: [{ scale: pressed ? 0.97 : 1 }], transitionProperty: 'transform' as const, transitionDuration: 120 };
  return (
    <AnimatedPressable
      role="button"
      onPressIn={() => setPressed(true)}
      onPressOut={() => setPressed(false)}
      style={[style, feedback]}
      {...rest}
    />
  );
}
