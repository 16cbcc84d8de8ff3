import { TabBarLayoutContext } from '@react-navigation/bottom-tabs';
import { use, useState, type ComponentProps, type ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles, noOutline, spacing, useIsLargeText } from '../../theme';
import { BackgroundContext, type Background } from './BackgroundContext';

interface ScreenProps {
  /** `plain` is for lists and forms, `grouped` for cards. */
  background?: Background;
  /** Pinned above the content: a NavBar or a LargeTitle. */
  header?: ReactNode;
  /** Pinned below the content and kept above the keyboard. Its children are stacked. */
  footer?: ReactNode;
  /** `bar` draws the footer on a surface with a top border. */
  footerVariant?: 'plain' | 'bar';
  /** Horizontal margin of the footer and of a ScrollScreen's content. */
  margin?: number;
  children: ReactNode;
}

type KeyboardAwareScrollViewProps = ComponentProps<typeof KeyboardAwareScrollView>;

interface ScrollScreenProps extends ScreenProps {
  /** Secondary links below the footer. With large text they scroll, to leave the content room. */
  footerLinks?: ReactNode;
  /** Vertical gap between children. */
  gap?: number;
  contentStyle?: StyleProp<ViewStyle>;
  scrollRef?: KeyboardAwareScrollViewProps['ref'];
  refreshControl?: KeyboardAwareScrollViewProps['refreshControl'];
}

/** The tab bar already covers the bottom inset of a screen inside the tab navigator. */
function useBottomInset(): number {
  const { bottom } = useSafeAreaInsets();
  return use(TabBarLayoutContext) === undefined ? bottom : 0;
}

/** A screen whose content scrolls by itself, such as a list. It shrinks above the keyboard. */
export function Screen({
  background,
  header,
  footer,
  footerVariant,
  margin,
  children,
}: ScreenProps) {
  const styles = useStyles();
  return (
    <ScreenFrame background={background} header={header}>
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <View style={styles.fill}>{children}</View>
        {footer ? (
          <Footer footerVariant={footerVariant} margin={margin}>
            {footer}
          </Footer>
        ) : null}
      </KeyboardAvoidingView>
    </ScreenFrame>
  );
}

/** A scrolling screen for forms and cards. It keeps the focused field above the keyboard. */
export function ScrollScreen({
  background = 'plain',
  header,
  footer,
  footerVariant,
  footerLinks,
  margin = spacing.lg,
  gap = spacing.md,
  contentStyle,
  scrollRef,
  refreshControl,
  children,
}: ScrollScreenProps) {
  const styles = useStyles();
  const bottomInset = useBottomInset();
  const [footerHeight, setFooterHeight] = useState(0);
  const [viewportHeight, setViewportHeight] = useState(0);
  const [contentHeight, setContentHeight] = useState(0);
  const isOverflowing = Math.floor(contentHeight) > Math.ceil(viewportHeight);
  const isLargeText = useIsLargeText();
  // Without a footer, the content scrolls under the home indicator.
  const scrollInset = footer ? 0 : bottomInset;
  return (
    <ScreenFrame background={background} header={header}>
      <KeyboardAwareScrollView
        ref={scrollRef}
        bottomOffset={footerHeight + spacing.xxxl}
        keyboardShouldPersistTaps="handled"
        refreshControl={refreshControl}
        onLayout={
          footer ? (event) => setViewportHeight(event.nativeEvent.layout.height) : undefined
        }
        onContentSizeChange={footer ? (_width, height) => setContentHeight(height) : undefined}
        // A hardware keyboard can then scroll content that has no controls.
        tabIndex={0}
        style={[styles.scrollView, { marginBottom: -scrollInset }]}
        contentContainerStyle={[
          styles.content,
          { paddingHorizontal: margin, paddingBottom: scrollInset + spacing.lg, gap },
          contentStyle,
        ]}
      >
        {children}
        {isLargeText && footerLinks}
      </KeyboardAwareScrollView>
      {footer ? (
        <KeyboardStickyView
          // The keyboard lifts the footer over the content, which must not show through.
          style={styles[background]}
          offset={{ opened: bottomInset }}
          onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
        >
          {isOverflowing && <View style={styles.footerEdge} />}
          <Footer footerVariant={footerVariant} margin={margin}>
            {footer}
            {!isLargeText && footerLinks}
          </Footer>
        </KeyboardStickyView>
      ) : null}
    </ScreenFrame>
  );
}

function ScreenFrame({
  background = 'plain',
  header,
  children,
}: Pick<ScreenProps, 'background' | 'header' | 'children'>) {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const bottomInset = useBottomInset();
  return (
    <BackgroundContext value={background}>
      <View
        style={[styles.fill, styles[background], { paddingTop: top, paddingBottom: bottomInset }]}
      >
        {header}
        {children}
      </View>
    </BackgroundContext>
  );
}

function Footer({
  footerVariant,
  margin = spacing.lg,
  children,
}: Pick<ScreenProps, 'footerVariant' | 'margin' | 'children'>) {
  const styles = useStyles();
  const bottomInset = useBottomInset();
  return (
    <View
      style={[
        styles.footer,
        footerVariant === 'bar' && styles.footerBar,
        // The negative margin extends the footer's background under the home indicator.
        {
          paddingHorizontal: margin,
          paddingBottom: bottomInset + spacing.md,
          marginBottom: -bottomInset,
        },
      ]}
    >
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  fill: { flex: 1 },
  plain: { backgroundColor: colors.background },
  grouped: { backgroundColor: colors.backgroundGrouped },
  scrollView: { flex: 1, ...noOutline },
  content: { flexGrow: 1, paddingTop: spacing.sm },
  footer: { gap: spacing.sm, paddingTop: spacing.md },
  footerEdge: {
    position: 'absolute',
    left: 0,
    right: 0,
    height: 1,
    backgroundColor: colors.border,
  },
  footerBar: { backgroundColor: colors.surface, borderTopWidth: 1, borderTopColor: colors.border },
}));
