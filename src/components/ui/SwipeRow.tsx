import { createContext, use, type ReactNode } from 'react';
import { Pressable, StyleSheet, View, type AccessibilityProps } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';

import { playHaptic } from '../../lib/haptics';
import { COMPACT_FONT_SCALE, spacing, tones, useTheme, type Tone } from '../../theme';
import { showActionSheet } from './dialogs';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { useSwipeMotion } from './useSwipeMotion';

const ACTION_WIDTH = 72;

export interface SwipeAction {
  label: string;
  /** Replaces `label` in the long-press sheet and for screen readers, where more words fit. */
  menuLabel?: string;
  icon: IconName;
  tone: Exclude<Tone, 'solid'>;
  onPress: () => void;
}

interface SwipeRowProps {
  /** The ID of the row's record. A recycled list cell closes when it changes. */
  itemId: string;
  /** The title of the sheet that a long press opens. */
  title?: string;
  /** Revealed by swiping right. */
  leftActions?: SwipeAction[];
  /** Revealed by swiping left. */
  rightActions?: SwipeAction[];
  /** A Row or ListRow with `onPress`. */
  children: ReactNode;
}

interface SwipeRowState {
  isOpen: boolean;
  showActions: () => void;
  accessibilityProps: AccessibilityProps;
}

const SwipeRowContext = createContext<SwipeRowState | null>(null);

export function useSwipeRow(): SwipeRowState | null {
  return use(SwipeRowContext);
}

/** Adds actions to a row. They are reachable by swipe, by long press and as accessibility actions. */
export function SwipeRow({
  itemId,
  title,
  leftActions = [],
  rightActions = [],
  children,
}: SwipeRowProps) {
  const { isOpen, swipeGesture, rowStyle, closeRow } = useSwipeMotion(
    itemId,
    leftActions.length * ACTION_WIDTH,
    rightActions.length * ACTION_WIDTH,
  );
  const actions = [...leftActions, ...rightActions];

  const state: SwipeRowState = {
    isOpen,
    showActions: () => {
      playHaptic('light');
      showActionSheet({
        title,
        actions: actions.map((action) => ({ ...action, label: action.menuLabel ?? action.label })),
      });
    },
    accessibilityProps: {
      accessibilityActions: actions.map(({ label, menuLabel = label }) => ({
        name: label,
        label: menuLabel,
      })),
      onAccessibilityAction: ({ nativeEvent }) =>
        actions.find(({ label }) => label === nativeEvent.actionName)?.onPress(),
    },
  };

  function renderActions(sideActions: SwipeAction[]) {
    return (
      <View style={styles.side}>
        {sideActions.map((action) => (
          <ActionButton key={action.label} action={action} onClose={closeRow} />
        ))}
      </View>
    );
  }

  return (
    <View style={styles.container}>
      {isOpen && (
        <View style={[StyleSheet.absoluteFill, styles.actions]}>
          {renderActions(leftActions)}
          {renderActions(rightActions)}
        </View>
      )}
      <GestureDetector gesture={swipeGesture} touchAction="pan-y">
        <Animated.View style={rowStyle}>
          <SwipeRowContext value={actions.length > 0 ? state : null}>{children}</SwipeRowContext>
          {isOpen && (
            <Pressable
              role="button"
              aria-label="Hide actions"
              onPress={closeRow}
              style={StyleSheet.absoluteFill}
            />
          )}
        </Animated.View>
      </GestureDetector>
    </View>
  );
}

function ActionButton({ action, onClose }: { action: SwipeAction; onClose: () => void }) {
  const { colors } = useTheme();
  const { background, foreground } =
    action.tone === 'primary'
      ? tones.solid
      : ({ background: tones[action.tone].foreground, foreground: 'onStatus' } as const);

  function handlePress() {
    onClose();
    action.onPress();
  }

  return (
    <Pressable
      role="button"
      onPress={handlePress}
      style={({ pressed }) => [
        styles.action,
        { backgroundColor: colors[background] },
        pressed && styles.pressed,
      ]}
    >
      <Icon name={action.icon} color={foreground} />
      <Text
        variant="caption"
        weight="semibold"
        color={foreground}
        align="center"
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
      >
        {action.label}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  container: { overflow: 'hidden' },
  actions: { flexDirection: 'row', justifyContent: 'space-between' },
  side: { flexDirection: 'row' },
  action: { width: ACTION_WIDTH, alignItems: 'center', justifyContent: 'center', gap: spacing.xs },
  pressed: { opacity: 0.8 },
});
