import { useEffect } from 'react';
import type { ViewProps } from 'react-native';
import Animated, {
  ReduceMotion,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';

import { motion } from '../../theme';

interface FadeInViewProps extends ViewProps {
  /** Milliseconds before the fade starts. */
  delay?: number;
  /** Points by which the view rises. Reduce Motion sets it to 0. */
  offset?: number;
  initialOpacity?: number;
}

/** Fades in and rises on mount. */
export function FadeInView({
  delay = 0,
  offset = motion.enterOffset,
  initialOpacity = 0,
  style,
  ...viewProps
}: FadeInViewProps) {
  const initialOffset = useReducedMotion() ? 0 : offset;
  const progress = useSharedValue(0);

  useEffect(() => {
    const fade = withTiming(1, {
      duration: motion.enterDuration,
      reduceMotion: ReduceMotion.Never,
    });
    progress.set(withDelay(delay, fade, ReduceMotion.Never));
  }, [delay, progress]);

  const animatedStyle = useAnimatedStyle(() => ({
    opacity: initialOpacity + progress.get() * (1 - initialOpacity),
    transform: [{ translateY: (1 - progress.get()) * initialOffset }],
  }));

  return <Animated.View {...viewProps} style={[style, animatedStyle]} />;
}
