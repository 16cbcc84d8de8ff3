import Ionicons from '@expo/vector-icons/Ionicons';
import { use } from 'react';
import type { StyleProp, TextStyle } from 'react-native';

import { useTheme, type ColorToken } from '../../theme';
import { MaxFontScaleContext } from './Text';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorToken;
  /** The accessible name. Without it the icon is decorative and hidden from screen readers. */
  label?: string;
  /** Grows with the text size, for an icon that sits on a line of text. */
  isInline?: boolean;
  style?: StyleProp<TextStyle>;
}

const MAX_INLINE_SCALE = 1.6;

export function Icon({
  name,
  size = 20,
  color = 'text',
  label,
  isInline = false,
  style,
}: IconProps) {
  const { colors } = useTheme();
  const maxScale = Math.min(use(MaxFontScaleContext), MAX_INLINE_SCALE);
  return (
    <Ionicons
      name={name}
      size={size}
      color={colors[color]}
      style={style}
      allowFontScaling={isInline}
      maxFontSizeMultiplier={maxScale}
      role={label ? 'img' : undefined}
      aria-label={label}
      aria-hidden={!label}
    />
  );
}
