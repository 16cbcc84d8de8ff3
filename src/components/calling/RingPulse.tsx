import { useEffect, type ReactNode } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { createThemedStyles, motion, radii } from '../../theme';

/** Surrounds an avatar with two pulsing rings, each `ringWidth` points wide. */
export function RingPulse({ ringWidth, children }: { ringWidth: number; children: ReactNode }) {
  const styles = useStyles();
  const scale = useSharedValue(1);

  useEffect(() => {
    scale.set(withRepeat(withTiming(0.9, { duration: motion.ringPeriod / 2 }), -1, true));
  }, [scale]);

  const pulseStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  return (
    <View style={{ padding: 2 * ringWidth }}>
      <Animated.View style={[styles.ring, pulseStyle]}>
        <View style={[styles.ring, { margin: ringWidth }]} />
      </Animated.View>
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  ring: {
    position: 'absolute',
    inset: 0,
    borderRadius: radii.full,
    backgroundColor: colors.callSurface,
  },
}));
