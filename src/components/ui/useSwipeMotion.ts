import { useEffect, useId } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { clamp, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { create } from 'zustand';

import { playHaptic } from '../../lib/haptics';
import { motion } from '../../theme';

const ACTIVATION_DISTANCE = 12;
/** A release is projected this many seconds ahead, so that a short flick opens the row. */
const PROJECTION_SECONDS = 0.1;

/** At most one row is open in the whole app. */
const useOpenRowStore = create<{ rowKey: string | null }>(() => ({ rowKey: null }));

function markRowOpen(rowKey: string) {
  useOpenRowStore.setState({ rowKey });
}

function markRowClosed(rowKey: string) {
  if (useOpenRowStore.getState().rowKey === rowKey) useOpenRowStore.setState({ rowKey: null });
}

/**
 * Drags a row between `-rightWidth` and `leftWidth`. Gesture Handler's Swipeable is not used,
 * because its transparent right-hand layer covers the left-hand buttons.
 */
export function useSwipeMotion(itemId: string, leftWidth: number, rightWidth: number) {
  const rowKey = `${useId()}/${itemId}`;
  const isOpen = useOpenRowStore((state) => state.rowKey === rowKey);
  const offset = useSharedValue(0);

  useEffect(() => {
    if (!isOpen) return;
    // Runs when another row opens, or when the list recycles this cell for another item.
    return () => {
      offset.set(withTiming(0, { duration: motion.toggleDuration }));
      markRowClosed(rowKey);
    };
  }, [isOpen, offset, rowKey]);

  function closeRow() {
    offset.set(
      withTiming(0, { duration: motion.exitDuration }, (isFinished) => {
        if (isFinished) scheduleOnRN(markRowClosed, rowKey);
      }),
    );
  }

  const swipeGesture = Gesture.Pan()
    .enabled(leftWidth + rightWidth > 0)
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onStart(() => scheduleOnRN(markRowOpen, rowKey))
    .onChange((event) => offset.set(clamp(offset.get() + event.changeX, -rightWidth, leftWidth)))
    .onEnd((event) => {
      const openOffset = offset.get() > 0 ? leftWidth : -rightWidth;
      const projectedOffset = offset.get() + event.velocityX * PROJECTION_SECONDS;
      if (offset.get() !== 0 && projectedOffset / openOffset > 0.5) {
        offset.set(withTiming(openOffset, { duration: motion.exitDuration }));
        scheduleOnRN(playHaptic, 'light');
      } else {
        scheduleOnRN(closeRow);
      }
    });

  const rowStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));

  return { isOpen, swipeGesture, rowStyle, closeRow };
}
