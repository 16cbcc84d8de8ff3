import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { getHitSlop, radii, spacing, useTheme, type ColorToken } from '../../theme';
import { Icon, type IconName } from './Icon';
import { LabelDot } from './LabelDot';
import { PressableScale } from './PressableScale';
import { Text } from './Text';

const CHIP_HEIGHT = 32;
const CHIP_HIT_SLOP = {
  top: getHitSlop(CHIP_HEIGHT),
  bottom: getHitSlop(CHIP_HEIGHT),
  left: 3,
  right: 3,
};

const palettes = {
  outline: { background: 'surface', border: 'border', foreground: 'text' },
  inverse: { background: 'text', border: 'text', foreground: 'background' },
  soft: { background: 'primarySoft', border: 'primarySoft', foreground: 'primaryText' },
  neutral: { background: 'fill', border: 'fill', foreground: 'textSecondary' },
} as const;

/**
 * - `filter`: one of a set, inverted while selected (role radio).
 * - `choice`: any of a set, checked while selected (role checkbox).
 * - `removable`: a chosen item with a cross; pressing removes it.
 * - `action`: a filled command. `outline`: a bordered command, or static text without `onPress`.
 */
type ChipVariant = 'filter' | 'choice' | 'removable' | 'action' | 'outline';

interface ChipProps {
  label: string;
  variant?: ChipVariant;
  isSelected?: boolean;
  onPress?: () => void;
  icon?: IconName;
  iconColor?: ColorToken;
  /** A label's hex color. */
  dotColor?: string;
  count?: number;
}

function getPalette(variant: ChipVariant, isSelected: boolean) {
  if (variant === 'action') return palettes.neutral;
  if (variant === 'removable') return palettes.soft;
  if (!isSelected) return palettes.outline;
  return variant === 'filter' ? palettes.inverse : palettes.soft;
}

function getAccessibilityProps(variant: ChipVariant, label: string, isSelected: boolean) {
  if (variant === 'filter') return { role: 'radio', 'aria-checked': isSelected } as const;
  if (variant === 'choice') return { role: 'checkbox', 'aria-checked': isSelected } as const;
  return { 'aria-label': variant === 'removable' ? `Remove ${label}` : label };
}

export function Chip({
  label,
  variant = 'outline',
  isSelected = false,
  onPress,
  icon,
  iconColor,
  dotColor,
  count,
}: ChipProps) {
  const { colors } = useTheme();
  const { background, border, foreground } = getPalette(variant, isSelected);
  const chipStyle = [
    styles.chip,
    { backgroundColor: colors[background], borderColor: colors[border] },
  ];
  const content = (
    <>
      {icon && <Icon isInline name={icon} size={14} color={iconColor ?? foreground} />}
      {dotColor ? <LabelDot color={dotColor} size={8} /> : null}
      <Text
        variant="footnote"
        weight="medium"
        color={foreground}
        numberOfLines={1}
        style={styles.label}
      >
        {label}
        {count !== undefined && <Text color={isSelected ? foreground : 'textMuted'}> {count}</Text>}
      </Text>
      {variant === 'choice' && isSelected && (
        <Icon isInline name="checkmark" size={14} color={foreground} />
      )}
      {variant === 'removable' && <Icon isInline name="close" size={14} color={foreground} />}
    </>
  );
  if (!onPress) return <View style={chipStyle}>{content}</View>;
  return (
    <PressableScale
      {...getAccessibilityProps(variant, label, isSelected)}
      haptic="selection"
      hitSlop={CHIP_HIT_SLOP}
      onPress={() => onPress()}
      style={chipStyle}
    >
      {content}
    </PressableScale>
  );
}

interface ChipContainerProps {
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** One horizontally scrolling line of chips, 48 points high, with the screen margins. */
export function ChipRow({ children, style }: ChipContainerProps) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={[styles.row, style]}
      contentContainerStyle={styles.rowContent}
    >
      {children}
    </ScrollView>
  );
}

/** Chips that wrap onto as many lines as they need. */
export function ChipGroup({ children, style }: ChipContainerProps) {
  return <View style={[styles.group, style]}>{children}</View>;
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 5,
    minWidth: 42,
    maxWidth: 260,
    minHeight: CHIP_HEIGHT,
    paddingHorizontal: 10,
    paddingVertical: 2,
    borderRadius: radii.full,
    borderWidth: 1,
  },
  label: { flexShrink: 1 },
  row: { flexGrow: 0, flexShrink: 0 },
  rowContent: { gap: spacing.tight, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  group: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    flexShrink: 1,
    alignItems: 'center',
    gap: spacing.sm,
  },
});
