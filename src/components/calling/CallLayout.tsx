import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAccount } from '../../account/useAccount';
import {
  COMPACT_FONT_SCALE,
  createThemedStyles,
  noOutline,
  radii,
  sizes,
  spacing,
  useTheme,
} from '../../theme';
import { BellMark, IconButton, Text } from '../ui';
import { useIsShortWindow } from './useIsShortWindow';

interface CallLayoutProps {
  onMinimize?: () => void;
  /** Pinned to the bottom, so that they stay reachable when the content scrolls. */
  controls: ReactNode;
  children: ReactNode;
}

/** The gradient, line label and safe areas that every call screen shares. */
export function CallLayout({ onMinimize, controls, children }: CallLayoutProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const gap = useIsShortWindow() ? spacing.md : spacing.xl;
  return (
    <LinearGradient
      colors={[colors.callStart, colors.callEnd]}
      locations={[0, 0.8]}
      style={[
        styles.screen,
        { paddingTop: insets.top + spacing.sm, paddingBottom: insets.bottom + gap },
      ]}
    >
      <View style={styles.header}>
        <View style={[styles.headerSide, onMinimize && styles.buttonSide]}>
          {onMinimize && (
            <IconButton
              icon="chevron-down"
              label="Minimize call"
              color="onCall"
              onPress={onMinimize}
            />
          )}
        </View>
        <LineLabel />
        <View style={styles.headerSide} />
      </View>
      <ScrollView
        tabIndex={0}
        style={noOutline}
        alwaysBounceVertical={false}
        contentContainerStyle={[
          styles.content,
          { gap, paddingTop: gap, paddingBottom: gap - spacing.sm },
        ]}
      >
        {children}
      </ScrollView>
      <View style={[styles.controls, { gap }]}>{controls}</View>
    </LinearGradient>
  );
}

function LineLabel() {
  const styles = useStyles();
  const { business } = useAccount();
  return (
    <View style={styles.lineLabel}>
      <BellMark size={20} />
      <Text
        variant="subhead"
        color="onCallMuted"
        numberOfLines={1}
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        style={styles.lineText}
      >
        <Text weight="semibold" color="onCall">
          {business?.displayName}
        </Text>
        {' · Business line'}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.sm,
  },
  headerSide: { flex: 1 },
  buttonSide: { minWidth: 40 },
  lineLabel: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    flexShrink: 1,
    minHeight: sizes.controlSmall,
    paddingHorizontal: spacing.md,
    borderRadius: radii.full,
    backgroundColor: colors.callFill,
  },
  lineText: { flexShrink: 1 },
  content: { flexGrow: 1, paddingHorizontal: spacing.xl },
  controls: { paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
}));
