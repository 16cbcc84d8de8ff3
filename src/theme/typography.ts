import type { TextStyle } from 'react-native';

import { noOutline } from './metrics';

/** Each weight is a separate font family. Set `fontFamily`, never `fontWeight`. */
export const fonts = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
} as const;

export type FontWeight = keyof typeof fonts;

export const typography = {
  display: { fontFamily: fonts.semibold, fontSize: 36, lineHeight: 44, letterSpacing: -0.8 },
  largeTitle: { fontFamily: fonts.bold, fontSize: 32, lineHeight: 38, letterSpacing: -0.9 },
  key: { fontFamily: fonts.medium, fontSize: 30, lineHeight: 34, letterSpacing: 0 },
  title1: { fontFamily: fonts.bold, fontSize: 26, lineHeight: 32, letterSpacing: -0.65 },
  title2: { fontFamily: fonts.semibold, fontSize: 20, lineHeight: 26, letterSpacing: -0.4 },
  headline: { fontFamily: fonts.semibold, fontSize: 16, lineHeight: 22, letterSpacing: -0.2 },
  body: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 22, letterSpacing: -0.18 },
  subhead: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 20, letterSpacing: -0.1 },
  footnote: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18, letterSpacing: -0.05 },
  caption: { fontFamily: fonts.medium, fontSize: 12, lineHeight: 16, letterSpacing: 0 },
  caption2: { fontFamily: fonts.medium, fontSize: 11, lineHeight: 14, letterSpacing: 0 },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;

/**
 * Base style of a TextInput. It has no `lineHeight`, which misaligns single-line input on iOS,
 * and no outline, because the surrounding field draws the focus ring.
 */
export const inputTextStyle = {
  fontFamily: fonts.regular,
  fontSize: typography.body.fontSize,
  letterSpacing: typography.body.letterSpacing,
  minWidth: 0,
  padding: 0,
  ...noOutline,
} as const satisfies TextStyle;

/** The default `maxFontSizeMultiplier`. */
export const MAX_FONT_SCALE = 2;
/** `maxFontSizeMultiplier` for text in bars and controls whose size is fixed. */
export const COMPACT_FONT_SCALE = 1.3;
