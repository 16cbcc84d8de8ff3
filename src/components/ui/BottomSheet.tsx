import { NavigationContext } from '@react-navigation/native';
import { use, useEffect, useState, type ReactNode } from 'react';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import {
  createThemedStyles,
  motion,
  noOutline,
  radii,
  shadows,
  spacing,
  useIsLargeText,
  type Tone,
} from '../../theme';
import { BackgroundContext } from './BackgroundContext';
import type { IconName } from './Icon';
import { IconButton } from './IconButton';
import { IconTile } from './IconTile';
import { ModalLayer } from './ModalLayer';
import { Text } from './Text';
import { confirmDiscard, SheetGuardContext } from './useDiscardGuard';
import { useSheetMotion } from './useSheetMotion';

interface SheetHeaderProps {
  title?: string;
  subtitle?: string;
  icon?: IconName;
  tone?: Tone;
  /** Replaces the close button beside the title. */
  headerTrailing?: ReactNode;
  onClose: () => void;
}

export interface BottomSheetProps extends SheetHeaderProps {
  isVisible: boolean;
  /** The accessible name of a sheet without a `title`. */
  accessibilityLabel?: string;
  /** Stacked buttons pinned below the content. */
  footer?: ReactNode;
  /** False leaves the screen behind the sheet undimmed. */
  hasScrim?: boolean;
  /**
   * False omits the padded ScrollView, for content that is a list. Use a FlashList: on iOS, a
   * FlatList counts as nested in any ScrollView that renders the sheet.
   */
  isScrollable?: boolean;
  isFullHeight?: boolean;
  /** Reports the sheet's height, bottom inset included, after each layout. */
  onHeightChange?: (height: number) => void;
  children?: ReactNode;
}

/** A modal sheet that fits its content and rises above the keyboard. Its children mount on each opening. */
export function BottomSheet(props: BottomSheetProps) {
  // The last visible props are retained so that the content does not change during the exit animation.
  const [visibleProps, setVisibleProps] = useState<BottomSheetProps | null>(null);
  if (props.isVisible && visibleProps !== props) setVisibleProps(props);
  const isExiting = !props.isVisible && visibleProps !== null;

  useEffect(() => {
    if (!isExiting) return;
    const timer = setTimeout(() => setVisibleProps(null), motion.exitDuration);
    return () => clearTimeout(timer);
  }, [isExiting]);

  return visibleProps && <Sheet {...visibleProps} isVisible={props.isVisible} />;
}

function Sheet({
  isVisible,
  accessibilityLabel,
  footer,
  hasScrim = true,
  isScrollable = true,
  isFullHeight,
  onHeightChange,
  children,
  ...headerProps
}: BottomSheetProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { title, onClose } = headerProps;
  const [hasUnsavedChanges, setHasUnsavedChanges] = useState(false);

  async function dismissSheet() {
    if (!hasUnsavedChanges || (await confirmDiscard())) onClose();
  }

  const { dragGesture, scrimStyle, sheetStyle, handleSheetLayout } = useSheetMotion(
    isVisible,
    dismissSheet,
  );
  const navigation = use(NavigationContext);

  // A tapped notification can open another screen, which the sheet would otherwise cover.
  useEffect(
    () => (isVisible ? navigation?.addListener('blur', () => onClose()) : undefined),
    [isVisible, navigation, onClose],
  );

  return (
    <ModalLayer label={accessibilityLabel ?? title} onRequestClose={dismissSheet}>
      <View aria-hidden={!isVisible} style={[styles.fill, !isVisible && styles.inert]}>
        <Animated.View style={[StyleSheet.absoluteFill, hasScrim && styles.scrim, scrimStyle]}>
          <Pressable
            role="button"
            aria-label="Dismiss"
            onPress={dismissSheet}
            style={styles.backdrop}
          />
        </Animated.View>
        <KeyboardAvoidingView
          behavior="padding"
          keyboardVerticalOffset={-insets.bottom}
          pointerEvents="box-none"
          style={[styles.container, { paddingTop: insets.top + spacing.lg }]}
        >
          <Animated.View
            onLayout={(event) => {
              handleSheetLayout(event);
              onHeightChange?.(event.nativeEvent.layout.height);
            }}
            style={[
              styles.sheet,
              isFullHeight && styles.fill,
              { paddingBottom: insets.bottom + spacing.md },
              sheetStyle,
            ]}
          >
            <BackgroundContext value="plain">
              <GestureDetector gesture={dragGesture}>
                <View collapsable={false}>
                  <View style={styles.handle} />
                  {title ? <SheetHeader {...headerProps} onClose={dismissSheet} /> : null}
                </View>
              </GestureDetector>
              <SheetGuardContext value={setHasUnsavedChanges}>
                {isScrollable ? (
                  <ScrollView
                    alwaysBounceVertical={false}
                    keyboardShouldPersistTaps="handled"
                    contentContainerStyle={styles.content}
                  >
                    {children}
                  </ScrollView>
                ) : (
                  children
                )}
              </SheetGuardContext>
              {footer ? <View style={styles.footer}>{footer}</View> : null}
            </BackgroundContext>
          </Animated.View>
        </KeyboardAvoidingView>
      </View>
    </ModalLayer>
  );
}

function SheetHeader({ title, subtitle, icon, tone, headerTrailing, onClose }: SheetHeaderProps) {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  return (
    <View style={styles.header}>
      {icon && !isLargeText && <IconTile icon={icon} tone={tone} size={48} />}
      <View style={styles.fill}>
        <Text role="heading" variant="title2" numberOfLines={2}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="subhead" color="textMuted">
            {subtitle}
          </Text>
        ) : null}
      </View>
      {headerTrailing ?? (
        <IconButton variant="neutral" icon="close" label="Close" onPress={onClose} />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  fill: { flex: 1 },
  inert: { pointerEvents: 'none' },
  scrim: { backgroundColor: colors.scrim },
  backdrop: { flex: 1, ...noOutline },
  container: { flex: 1, justifyContent: 'flex-end', overflow: 'hidden' },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
    ...shadows.sheet,
  },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 5,
    marginTop: spacing.sm,
    marginBottom: spacing.md,
    borderRadius: radii.full,
    backgroundColor: colors.border,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.sm,
  },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingTop: spacing.xs },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingTop: spacing.lg },
}));
