import type { ReactNode } from 'react';
import { Pressable, View, type StyleProp, type ViewProps, type ViewStyle } from 'react-native';

import {
  createThemedStyles,
  sizes,
  spacing,
  useIsLargeText,
  type ColorToken,
  type FontWeight,
} from '../../theme';
import { useSwipeRow } from './SwipeRow';
import { Text } from './Text';

/** With large text, a row's title keeps this width, which fits a word such as "Notifications". */
const MIN_LARGE_TITLE_WIDTH = 200;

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
  /** Muted text at the end of the row, or below the subtitle with large text. */
  detail?: string;
  /** A Tag or a control after the text. With large text it wraps below when it does not fit. */
  children?: ReactNode;
}

/** A row's title and subtitle. It takes the remaining width. */
export function RowText({
  title,
  subtitle,
  titleColor,
  titleWeight = 'medium',
  subtitleLineCount,
  detail,
  children,
}: RowTextProps) {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const detailText = detail ? <RowDetail>{detail}</RowDetail> : null;
  return (
    <View style={[styles.content, isLargeText && styles.wrappingContent]}>
      <View style={isLargeText ? styles.largeText : styles.text}>
        <Text weight={titleWeight} color={titleColor}>
          {title}
        </Text>
        {subtitle ? (
          <Text
            variant="footnote"
            color="textMuted"
            numberOfLines={subtitleLineCount && subtitleLineCount * (isLargeText ? 2 : 1)}
          >
            {subtitle}
          </Text>
        ) : null}
        {isLargeText && detailText}
      </View>
      {!isLargeText && detailText}
      {children}
    </View>
  );
}

/** Muted text at the end of a row. */
export function RowDetail({ children }: { children: ReactNode }) {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  return (
    <Text
      variant="subhead"
      color="textMuted"
      style={isLargeText ? styles.largeDetail : styles.detail}
    >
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
  content: { flex: 1, flexDirection: 'row', alignItems: 'center', columnGap: spacing.md },
  wrappingContent: { flexWrap: 'wrap', rowGap: spacing.xs },
  text: { flex: 1 },
  largeText: { flexGrow: 1, flexShrink: 1, flexBasis: MIN_LARGE_TITLE_WIDTH },
  detail: { maxWidth: '50%', textAlign: 'right' },
  largeDetail: { flexShrink: 1 },
}));
