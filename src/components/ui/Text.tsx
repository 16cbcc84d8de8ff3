import { createContext, use } from 'react';
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';

import {
  fonts,
  MAX_FONT_SCALE,
  typography,
  useTheme,
  type ColorToken,
  type FontWeight,
  type TextVariant,
} from '../../theme';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorToken;
  weight?: FontWeight;
  align?: 'left' | 'center' | 'right';
  /** Uses digits of equal width, for timers and counters. */
  isTabular?: boolean;
}

/** The default `maxFontSizeMultiplier` of every Text below it. A bar lowers it. */
export const MaxFontScaleContext = createContext(MAX_FONT_SCALE);

const IsNestedContext = createContext(false);

/** Defaults to `body` in the `text` color. A nested Text inherits what it does not set. */
export function Text({ variant, color, weight, align, isTabular, style, ...props }: TextProps) {
  const { colors } = useTheme();
  const isNested = use(IsNestedContext);
  const maxFontScale = use(MaxFontScaleContext);
  return (
    <IsNestedContext value>
      <NativeText
        maxFontSizeMultiplier={isNested ? undefined : maxFontScale}
        {...props}
        style={[
          !isNested && [styles.body, styles.root, { color: colors.text }],
          variant && styles[variant],
          color && { color: colors[color] },
          weight && { fontFamily: fonts[weight] },
          align && { textAlign: align },
          isTabular && styles.tabular,
          style,
        ]}
      />
    </IsNestedContext>
  );
}

const styles = StyleSheet.create({
  ...typography,
  root: { textAlign: 'left' },
  tabular: { fontVariant: ['tabular-nums'] },
});
