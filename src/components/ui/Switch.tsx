import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { createThemedStyles, getHitSlop, motion, radii } from '../../theme';
import { PressableScale } from './PressableScale';

const TRACK_WIDTH = 50;
const TRACK_HEIGHT = 30;
const THUMB_SIZE = 24;
const OFF_THUMB_SCALE = 0.75;

interface SwitchProps {
  /** The accessible name. */
  label: string;
  value: boolean;
  onValueChange: (value: boolean) => void;
  isDisabled?: boolean;
}

export function Switch({ label, value, onValueChange, isDisabled }: SwitchProps) {
  return (
    <PressableScale
      role="switch"
      aria-label={label}
      aria-checked={value}
      disabled={isDisabled}
      haptic="selection"
      hitSlop={getHitSlop(TRACK_HEIGHT)}
      onPress={() => onValueChange(!value)}
    >
      <SwitchIndicator value={value} isDisabled={isDisabled} />
    </PressableScale>
  );
}

/** The track and thumb alone, for a row that is itself the switch. */
export function SwitchIndicator({ value, isDisabled }: Pick<SwitchProps, 'value' | 'isDisabled'>) {
  const styles = useStyles();
  const thumbStyle = useAnimatedStyle(() => {
    const timing = { duration: motion.toggleDuration };
    return {
      transform: [
        { translateX: withTiming(value ? TRACK_WIDTH - TRACK_HEIGHT : 0, timing) },
        { scale: withTiming(value ? 1 : OFF_THUMB_SCALE, timing) },
      ],
    };
  });
  return (
    <View style={[styles.track, value && styles.onTrack, isDisabled && styles.disabled]}>
      <Animated.View style={[styles.thumb, value && styles.onThumb, thumbStyle]} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: {
    width: TRACK_WIDTH,
    height: TRACK_HEIGHT,
    padding: 2,
    borderRadius: radii.full,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.fill,
  },
  onTrack: { borderColor: colors.primary, backgroundColor: colors.primary },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: radii.full,
    backgroundColor: colors.outline,
  },
  onThumb: { backgroundColor: colors.onPrimary },
  disabled: { opacity: 0.5 },
}));
