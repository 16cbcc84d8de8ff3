import type { ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import Animated, {
  interpolate,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { playHaptic, type HapticEffect } from '../../lib/haptics';
import { motion } from '../../theme';

export interface PressableScaleProps extends Omit<PressableProps, 'style' | 'children'> {
  haptic?: HapticEffect;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

const PRESSED_OPACITY = 0.8;

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

/** A button that shrinks and dims while pressed. With Reduce Motion it only dims. */
export function PressableScale({
  haptic,
  style,
  onPress,
  onPressIn,
  onPressOut,
  ...props
}: PressableScaleProps) {
  const pressedScale = useReducedMotion() ? 1 : motion.pressScale;
  const progress = useSharedValue(0);
  const pressedStyle = useAnimatedStyle(() => ({
    opacity: interpolate(progress.get(), [0, 1], [1, PRESSED_OPACITY]),
    transform: [{ scale: interpolate(progress.get(), [0, 1], [1, pressedScale]) }],
  }));

  return (
    <AnimatedPressable
      role="button"
      {...props}
      style={[style, pressedStyle]}
      onPress={(event) => {
        if (haptic) playHaptic(haptic);
        onPress?.(event);
      }}
      onPressIn={(event) => {
        progress.set(withTiming(1, { duration: motion.pressDuration }));
        onPressIn?.(event);
      }}
      onPressOut={(event) => {
        progress.set(withTiming(0, { duration: motion.pressDuration }));
        onPressOut?.(event);
      }}
    />
  );
}
