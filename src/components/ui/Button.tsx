import { Children, type ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import type { HapticEffect } from '../../lib/haptics';
import {
  getHitSlop,
  radii,
  sizes,
  spacing,
  useIsLargeText,
  useTheme,
  type ColorToken,
} from '../../theme';
import { Icon, type IconName } from './Icon';
import { PressableScale } from './PressableScale';
import { Text } from './Text';

interface ButtonPalette {
  background: ColorToken;
  foreground: ColorToken;
}

const palettes = {
  primary: { background: 'primary', foreground: 'onPrimary' },
  soft: { background: 'primarySoft', foreground: 'primaryText' },
  neutral: { background: 'fill', foreground: 'textSecondary' },
  surface: { background: 'surface', foreground: 'primaryText' },
  outline: { background: 'surface', foreground: 'text' },
  inverse: { background: 'text', foreground: 'background' },
  danger: { background: 'danger', foreground: 'onStatus' },
  dangerSoft: { background: 'dangerSoft', foreground: 'danger' },
  text: { background: 'transparent', foreground: 'primaryText' },
  onHero: { background: 'onHero', foreground: 'heroButtonText' },
  onHeroSoft: { background: 'heroFill', foreground: 'onHero' },
} as const satisfies Record<string, ButtonPalette>;

type ButtonVariant = keyof typeof palettes;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  size?: 'regular' | 'small';
  icon?: IconName;
  /** Shows a spinner and ignores presses. */
  isLoading?: boolean;
  isDisabled?: boolean;
  haptic?: HapticEffect;
  /** Replaces `label` as the accessible name. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

function getPalette(variant: ButtonVariant, isDisabled: boolean): ButtonPalette {
  if (!isDisabled) return palettes[variant];
  return { background: variant === 'text' ? 'transparent' : 'border', foreground: 'textMuted' };
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'regular',
  icon,
  isLoading = false,
  isDisabled = false,
  haptic,
  accessibilityLabel = label,
  style,
}: ButtonProps) {
  const { colors } = useTheme();
  const { background, foreground } = getPalette(variant, isDisabled);
  const isSmall = size === 'small';
  return (
    <PressableScale
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      haptic={haptic}
      hitSlop={isSmall ? getHitSlop(sizes.controlSmall) : undefined}
      onPress={() => onPress()}
      style={[
        styles.button,
        styles[size],
        { backgroundColor: colors[background] },
        variant === 'outline' && { borderWidth: 1, borderColor: colors.border },
        style,
      ]}
    >
      <View style={[styles.content, isSmall && styles.smallContent, isLoading && styles.hidden]}>
        {icon && <Icon isInline name={icon} size={isSmall ? 16 : 20} color={foreground} />}
        <Text
          variant={isSmall ? 'subhead' : 'headline'}
          weight="semibold"
          color={foreground}
          align="center"
          style={styles.label}
        >
          {label}
        </Text>
      </View>
      {isLoading && (
        <ActivityIndicator aria-hidden color={colors[foreground]} style={StyleSheet.absoluteFill} />
      )}
    </PressableScale>
  );
}

/** Lays out buttons side by side at equal widths, or stacked with large text. */
export function ButtonRow({ children }: { children: ReactNode }) {
  if (useIsLargeText()) return <View style={styles.stack}>{children}</View>;
  return (
    <View style={styles.row}>
      {Children.map(children, (child) => child && <View style={styles.rowItem}>{child}</View>)}
    </View>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', paddingVertical: spacing.tight },
  regular: { minHeight: sizes.control, paddingHorizontal: spacing.sm, borderRadius: radii.control },
  small: { minHeight: sizes.controlSmall, paddingHorizontal: spacing.md, borderRadius: radii.tile },
  content: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, maxWidth: '100%' },
  smallContent: { gap: spacing.tight },
  hidden: { opacity: 0 },
  label: { flexShrink: 1 },
  row: { flexDirection: 'row', alignSelf: 'stretch', gap: spacing.sm },
  stack: { alignSelf: 'stretch', gap: spacing.sm },
  rowItem: { flex: 1 },
});
