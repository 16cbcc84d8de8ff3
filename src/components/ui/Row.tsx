import type { ReactNode } from 'react';
import { Pressable, View, type StyleProp, type ViewProps, type ViewStyle } from 'react-native';

import { createThemedStyles, sizes, spacing, type ColorToken, type FontWeight } from '../../theme';
import { useSwipeRow } from './SwipeRow';
import { Text } from './Text';

export interface RowProps extends ViewProps {
  /** Without it the row is not interactive. */
  onPress?: () => void;
  onLongPress?: () => void;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** The base of every list row: margins, a pressed highlight and the actions of an enclosing SwipeRow. */
export function Row({ onPress, onLongPress, disabled, style, ...viewProps }: RowProps) {
  const styles = useStyles();
  const swipeRow = useSwipeRow();
  if (!onPress) return <View {...viewProps} style={[styles.row, style]} />;
  return (
    <Pressable
      role="button"
      {...swipeRow?.accessibilityProps}
      {...viewProps}
      disabled={disabled}
      // The release that ends a swipe is not a press.
      onPress={() => !swipeRow?.isOpen && onPress()}
      onLongPress={onLongPress ?? swipeRow?.showActions}
      style={({ pressed }) => [styles.row, (pressed || swipeRow?.isOpen) && styles.pressed, style]}
    />
  );
}

interface RowTextProps {
  title: ReactNode;
  subtitle?: ReactNode;
  titleColor?: ColorToken;
  titleWeight?: FontWeight;
  subtitleLineCount?: number;
}

/** A row's title and subtitle. It takes the remaining width. */
export function RowText({
  title,
  subtitle,
  titleColor,
  titleWeight = 'medium',
  subtitleLineCount,
}: RowTextProps) {
  const styles = useStyles();
  return (
    <View style={styles.text}>
      <Text weight={titleWeight} color={titleColor}>
        {title}
      </Text>
      {subtitle ? (
        <Text variant="footnote" color="textMuted" numberOfLines={subtitleLineCount}>
          {subtitle}
        </Text>
      ) : null}
    </View>
  );
}

/** Muted text at the end of a row. */
export function RowDetail({ children }: { children: ReactNode }) {
  const styles = useStyles();
  return (
    <Text variant="subhead" color="textMuted" align="right" style={styles.detail}>
      {children}
    </Text>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.control,
    paddingHorizontal: spacing.lg,
    paddingVertical: 10,
  },
  pressed: { backgroundColor: colors.fill },
  text: { flex: 1 },
  detail: { maxWidth: '42%' },
}));
