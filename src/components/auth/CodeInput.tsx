import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { CODE_LENGTH } from '../../auth/useEmailSignIn';
import { COMPACT_FONT_SCALE, createThemedStyles, spacing } from '../../theme';
import { Input, Text, useFieldBoxStyle } from '../ui';

interface CodeInputProps {
  code: string;
  onChange: (code: string) => void;
  hasError: boolean;
}

/** One box per digit, under a transparent input so that pasting and autofill work. */
export function CodeInput({ code, onChange, hasError }: CodeInputProps) {
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);

  return (
    <View>
      <View aria-hidden style={styles.boxes}>
        {Array.from({ length: CODE_LENGTH }, (_, index) => (
          <DigitBox
            key={index}
            digit={code[index]}
            isFocused={isFocused && index === code.length}
            hasError={hasError}
          />
        ))}
      </View>
      <Input
        aria-label="6-digit code"
        value={code}
        onChangeText={(text) => onChange(text.replace(/\D/g, '').slice(0, CODE_LENGTH))}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        autoFocus
        autoComplete="one-time-code"
        inputMode="numeric"
        caretHidden
        style={[StyleSheet.absoluteFill, styles.input]}
      />
    </View>
  );
}

function DigitBox({
  digit,
  isFocused,
  hasError,
}: {
  digit?: string;
  isFocused: boolean;
  hasError: boolean;
}) {
  const styles = useStyles();
  return (
    <View style={[useFieldBoxStyle({ isFocused, hasError }), styles.box]}>
      {isFocused ? (
        <View style={styles.caret} />
      ) : (
        <Text variant="title1" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
          {digit}
        </Text>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  boxes: { flexDirection: 'row', gap: spacing.sm },
  box: { flex: 1, height: 60, justifyContent: 'center', paddingHorizontal: 0 },
  caret: { width: 2, height: 22, backgroundColor: colors.primary },
  // iOS ignores touches on a view whose opacity is 0.01 or less.
  input: { color: colors.transparent, opacity: 0.02 },
}));
