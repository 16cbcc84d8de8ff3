import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import type { HapticEffect } from '../../lib/haptics';
import { getHitSlop, radii, sizes, tones, useTheme, type ColorToken } from '../../theme';
import { Icon, type IconName } from './Icon';
import { PressableScale } from './PressableScale';

const variants = {
  plain: { background: 'transparent', foreground: 'primaryText', size: 40, iconSize: 24 },
  soft: { ...tones.primary, size: sizes.controlSmall, iconSize: 18 },
  primary: { ...tones.solid, size: sizes.controlSmall, iconSize: 20 },
  neutral: { ...tones.neutral, size: 32, iconSize: 18 },
  outline: { background: 'surface', foreground: 'text', size: 32, iconSize: 18 },
} as const;

interface IconButtonProps {
  icon: IconName;
  /** The accessible name. */
  label: string;
  onPress: () => void;
  onLongPress?: () => void;
  variant?: keyof typeof variants;
  /** The diameter. The touch target is at least 48 points for any value. */
  size?: number;
  iconSize?: number;
  color?: ColorToken;
  isDisabled?: boolean;
  haptic?: HapticEffect;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({
  icon,
  label,
  onPress,
  onLongPress,
  variant = 'plain',
  size = variants[variant].size,
  iconSize = variants[variant].iconSize,
  color = variants[variant].foreground,
  isDisabled,
  haptic,
  style,
}: IconButtonProps) {
  const { colors } = useTheme();
  const background = isDisabled && variant !== 'plain' ? 'border' : variants[variant].background;
  return (
    <PressableScale
      aria-label={label}
      disabled={isDisabled}
      haptic={haptic}
      hitSlop={getHitSlop(size)}
      onPress={() => onPress()}
      onLongPress={onLongPress}
      style={[
        styles.button,
        { width: size, height: size, backgroundColor: colors[background] },
        variant === 'outline' && { borderWidth: 1, borderColor: colors.border },
        style,
      ]}
    >
      <Icon name={icon} size={iconSize} color={isDisabled ? 'textMuted' : color} />
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.full },
});
