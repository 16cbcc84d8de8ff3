import type { Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { inputTextStyle, MAX_FONT_SCALE, typography, useTheme } from '../../theme';

export interface InputProps extends TextInputProps {
  ref?: Ref<TextInput>;
}

/** A themed TextInput without a box or a label. Pass `aria-label`. */
export function Input({ style, ...props }: InputProps) {
  const { colors, isDark } = useTheme();
  return (
    <TextInput
      placeholderTextColor={colors.textMuted}
      cursorColor={colors.primary}
      keyboardAppearance={isDark ? 'dark' : 'light'}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...props}
      style={[styles.input, { color: colors.text }, props.multiline && styles.multiline, style]}
    />
  );
}

const styles = StyleSheet.create({
  input: inputTextStyle,
  multiline: { lineHeight: typography.body.lineHeight, textAlignVertical: 'top' },
});
