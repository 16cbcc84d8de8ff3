import { useEffect } from 'react';
import { useWindowDimensions, type LayoutChangeEvent } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import {
  Easing,
  ReduceMotion,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { motion } from '../../theme';

const DRAG_ACTIVATION_DISTANCE = 8;
const DISMISS_DISTANCE = 96;
const DISMISS_VELOCITY = 800;

/** Animates a sheet in and out, and calls `onDismiss` when it is dragged down. Reduce Motion fades instead. */
export function useSheetMotion(isVisible: boolean, onDismiss: () => void) {
  const isMotionReduced = useReducedMotion();
  const sheetHeight = useSharedValue(useWindowDimensions().height);
  const progress = useSharedValue(0);
  const dragOffset = useSharedValue(0);

  useEffect(() => {
    progress.set(
      withTiming(isVisible ? 1 : 0, {
        duration: isVisible ? motion.sheetDuration : motion.exitDuration,
        easing: Easing.out(Easing.cubic),
        reduceMotion: ReduceMotion.Never,
      }),
    );
  }, [isVisible, progress]);

  const dragGesture = Gesture.Pan()
    .activeOffsetY(DRAG_ACTIVATION_DISTANCE)
    .onUpdate((event) => dragOffset.set(Math.max(0, event.translationY)))
    .onEnd((event) => {
      // The offset resets in both cases, because `onDismiss` may keep the sheet open.
      dragOffset.set(withTiming(0, { duration: motion.sheetDuration }));
      if (event.translationY > DISMISS_DISTANCE || event.velocityY > DISMISS_VELOCITY) {
        scheduleOnRN(onDismiss);
      }
    });

  const scrimStyle = useAnimatedStyle(() => ({ opacity: progress.get() }));
  const sheetStyle = useAnimatedStyle(() => {
    const slideOffset = isMotionReduced ? 0 : (1 - progress.get()) * sheetHeight.get();
    return {
      opacity: isMotionReduced ? progress.get() : 1,
      transform: [{ translateY: slideOffset + dragOffset.get() }],
    };
  });

  function handleSheetLayout(event: LayoutChangeEvent) {
    sheetHeight.set(event.nativeEvent.layout.height);
  }

  return { dragGesture, scrimStyle, sheetStyle, handleSheetLayout };
}
