import { StatusBar } from 'expo-status-bar';
import { useEffect, useMemo, useRef, type PropsWithChildren } from 'react';
import { View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

import type { ActiveCall } from '../../calling/activeCall';
import { useCallController, useCallPresentation } from '../../calling/useCall';
import { getDisplayName } from '../../contacts/displayName';
import {
  COMPACT_FONT_SCALE,
  createThemedStyles,
  getHitSlop,
  radii,
  sizes,
  spacing,
} from '../../theme';
import { Icon, PressableScale, showToast, Text } from '../ui';
import { hangUpIconStyle } from './CallControl';
import { useCallStatusText } from './CallStatus';
import { describeDivertedCall } from './describeDivertedCall';

const BAR_HEIGHT = sizes.touchTarget;
const HANG_UP_HEIGHT = 32;

/** Adds the height of the minimized call bar to the top safe-area inset of the screens inside it. */
export function MinimizedCallInset({ children }: PropsWithChildren) {
  const insets = useSafeAreaInsets();
  const barHeight = useCallPresentation() === 'bar' ? BAR_HEIGHT : 0;
  const screenInsets = useMemo(
    () => ({ ...insets, top: insets.top + barHeight }),
    [barHeight, insets],
  );
  return <SafeAreaInsetsContext value={screenInsets}>{children}</SafeAreaInsetsContext>;
}

export function MinimizedCallBar({ call }: { call: ActiveCall }) {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const controller = useCallController();
  const statusText = useCallStatusText(call);
  const displayName = getDisplayName(call.contact, call.remoteNumber);
  useDivertedCallToast(call);

  return (
    <View style={[styles.bar, { paddingTop: top }]}>
      <StatusBar style="light" />
      <PressableScale
        aria-label={`Return to call with ${displayName}`}
        onPress={() => controller.session?.updateCall({ isMinimized: false })}
        style={styles.summary}
      >
        <Icon name={call.isMuted ? 'mic-off' : 'call'} size={18} color="onCall" />
        <Text
          variant="headline"
          color="onCall"
          numberOfLines={1}
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          style={styles.name}
        >
          {displayName}
        </Text>
        <Text color="onCall" isTabular maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
          {statusText}
        </Text>
      </PressableScale>
      {!call.end && (
        <PressableScale
          aria-label="Hang up"
          haptic="medium"
          hitSlop={getHitSlop(HANG_UP_HEIGHT)}
          onPress={() => controller.session?.hangUp()}
          style={styles.hangUp}
        >
          <Icon name="call" size={18} color="decline" style={hangUpIconStyle} />
        </PressableScale>
      )}
    </View>
  );
}

/** Announces a second caller once, unless the call screen has already shown its banner. */
function useDivertedCallToast({ divertedCall }: ActiveCall) {
  const announcedCallId = useRef(divertedCall?.id);
  useEffect(() => {
    if (!divertedCall || divertedCall.id === announcedCallId.current) return;
    announcedCallId.current = divertedCall.id;
    const { title, ...options } = describeDivertedCall(divertedCall);
    showToast(title, options);
  }, [divertedCall]);
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    backgroundColor: colors.answer,
  },
  summary: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    height: BAR_HEIGHT,
  },
  name: { flexShrink: 1 },
  hangUp: {
    width: sizes.control,
    height: HANG_UP_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    backgroundColor: colors.onCall,
  },
}));
