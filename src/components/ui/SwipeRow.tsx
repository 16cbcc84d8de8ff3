import { createContext, use, useEffect, useRef, useState, type ReactNode } from 'react';
import { Pressable, StyleSheet, View, type AccessibilityProps } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { playHaptic } from '../../lib/haptics';
import { COMPACT_FONT_SCALE, spacing, tones, useTheme, type Tone } from '../../theme';
import { showActionSheet } from './dialogs';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

const ACTION_WIDTH = 72;

export interface SwipeAction {
  label: string;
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
  const swipeableRef = useRef<SwipeableMethods>(null);
  const [openItemId, setOpenItemId] = useState<string | null>(null);
  const isOpen = openItemId === itemId;
  const isRecycled = openItemId !== null && !isOpen;
  const actions = [...leftActions, ...rightActions];

  useEffect(() => {
    if (isRecycled) swipeableRef.current?.close();
  }, [isRecycled]);

  const state: SwipeRowState = {
    isOpen,
    showActions: () => {
      playHaptic('light');
      showActionSheet({ title, actions });
    },
    accessibilityProps: {
      accessibilityActions: actions.map(({ label }) => ({ name: label, label })),
      onAccessibilityAction: ({ nativeEvent }) =>
        actions.find(({ label }) => label === nativeEvent.actionName)?.onPress(),
    },
  };

  // A closed row reserves the width that Swipeable measures but mounts no buttons.
  function renderActions(sideActions: SwipeAction[], swipeable: SwipeableMethods) {
    return (
      <View style={[styles.actions, { width: sideActions.length * ACTION_WIDTH }]}>
        {isOpen &&
          sideActions.map((action) => (
            <ActionButton key={action.label} action={action} onClose={swipeable.close} />
          ))}
      </View>
    );
  }

  return (
    <Swipeable
      ref={swipeableRef}
      overshootLeft={false}
      overshootRight={false}
      renderLeftActions={(_progress, _translation, swipeable) =>
        renderActions(leftActions, swipeable)
      }
      renderRightActions={(_progress, _translation, swipeable) =>
        renderActions(rightActions, swipeable)
      }
      onSwipeableOpenStartDrag={() => setOpenItemId(itemId)}
      onSwipeableWillOpen={() => playHaptic('light')}
      onSwipeableClose={() => setOpenItemId(null)}
    >
      <SwipeRowContext value={actions.length > 0 ? state : null}>{children}</SwipeRowContext>
    </Swipeable>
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
  actions: { flexDirection: 'row' },
  action: { width: ACTION_WIDTH, alignItems: 'center', justifyContent: 'center', gap: spacing.xs },
  pressed: { opacity: 0.8 },
});
