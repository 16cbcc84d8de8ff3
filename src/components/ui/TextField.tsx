import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { countCodePoints } from '../../lib/textLength';
import { sizes, spacing } from '../../theme';
import { Field, useFieldBoxStyle, type FieldProps } from './Field';
import { Input, type InputProps } from './Input';

export interface TextFieldProps extends InputProps, FieldProps {
  /** Shows a "12/30" counter of code points. It never truncates the input. */
  counterLimit?: number;
  leading?: ReactNode;
  trailing?: ReactNode;
}

/** Formats a character counter, such as "92/1,600". */
export function formatLengthCounter(length: number, limit: number): string {
  return `${length.toLocaleString('en-US')}/${limit.toLocaleString('en-US')}`;
}

/** Formats the character counter of `text`, which is counted in Unicode code points. */
export function formatCounter(text: string, limit: number): string {
  return formatLengthCounter(countCodePoints(text), limit);
}

export function TextField({
  label,
  isLabelHidden,
  detail,
  hint,
  error,
  containerStyle,
  onContainerLayout,
  counterLimit,
  leading,
  trailing,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const [isFocused, setIsFocused] = useState(false);
  const boxStyle = useFieldBoxStyle({ isFocused, hasError: Boolean(error) });
  return (
    <Field
      label={label}
      isLabelHidden={isLabelHidden}
      detail={counterLimit ? formatCounter(inputProps.value ?? '', counterLimit) : detail}
      hint={hint}
      error={error}
      containerStyle={containerStyle}
      onContainerLayout={onContainerLayout}
    >
      <View style={boxStyle}>
        {leading}
        <Input
          aria-label={label}
          accessibilityHint={error ?? hint}
          {...inputProps}
          style={[styles.input, inputProps.multiline && styles.multiline, style]}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
        />
        {trailing}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  input: { flex: 1, minHeight: sizes.touchTarget },
  multiline: { minHeight: 92, maxHeight: 220, paddingTop: spacing.md, paddingBottom: spacing.md },
});
