import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles, radii, spacing } from '../../theme';
import { PressableScale, Text } from '../ui';
import { useIsShortWindow } from './useIsShortWindow';

const KEY_ROWS = ['123', '456', '789', '*0#'];
const KEY_LETTERS: Record<string, string> = {
  2: 'ABC',
  3: 'DEF',
  4: 'GHI',
  5: 'JKL',
  6: 'MNO',
  7: 'PQRS',
  8: 'TUV',
  9: 'WXYZ',
  0: '+',
};
const KEY_NAMES: Record<string, string> = { '*': 'Star', '#': 'Pound' };

interface KeypadProps {
  /** `dialer` enters `+` on a long press of 0. `call` is drawn for the call gradient. */
  variant: 'dialer' | 'call';
  onKeyPress: (key: string) => void;
  /** The cells of an extra row below the keys. */
  children?: ReactNode;
}

export function useKeySize() {
  return { width: 84, height: useIsShortWindow() ? 52 : 72 };
}

export function Keypad({ variant, onKeyPress, children }: KeypadProps) {
  const styles = useStyles();
  const isShortWindow = useIsShortWindow();
  return (
    <View style={[styles.keypad, isShortWindow && styles.shortKeypad]}>
      {KEY_ROWS.map((row) => (
        <View key={row} style={styles.row}>
          {Array.from(row, (value) => (
            <Key key={value} value={value} variant={variant} onKeyPress={onKeyPress} />
          ))}
        </View>
      ))}
      {children ? <View style={styles.row}>{children}</View> : null}
    </View>
  );
}

function Key({ value, variant, onKeyPress }: KeypadProps & { value: string }) {
  const styles = useStyles();
  const keySize = useKeySize();
  const isDialer = variant === 'dialer';
  const hasPlus = isDialer && value === '0';
  const isSymbol = value in KEY_NAMES;
  return (
    <PressableScale
      aria-label={KEY_NAMES[value] ?? value}
      accessibilityHint={hasPlus ? 'Press and hold for plus' : undefined}
      haptic="light"
      onPress={() => onKeyPress(value)}
      onLongPress={hasPlus ? () => onKeyPress('+') : undefined}
      style={[styles.key, styles[variant], keySize]}
    >
      <Text
        variant="key"
        color={isDialer ? 'text' : 'onCall'}
        allowFontScaling={false}
        selectable={false}
        style={value === '*' && styles.star}
      >
        {value}
      </Text>
      {!isSymbol && (
        <Text
          variant="caption2"
          weight="semibold"
          color={isDialer ? 'textMuted' : 'onCallMuted'}
          allowFontScaling={false}
          selectable={false}
          style={styles.letters}
        >
          {KEY_LETTERS[value]}
        </Text>
      )}
    </PressableScale>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  keypad: { alignItems: 'center', gap: spacing.md },
  shortKeypad: { gap: spacing.tight },
  row: { flexDirection: 'row', gap: spacing.lg },
  key: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.sheet },
  dialer: { backgroundColor: colors.fill },
  call: { backgroundColor: colors.callFill },
  letters: { height: 14, letterSpacing: 1 },
  // Inter draws the asterisk small and at cap height.
  star: { transform: [{ translateY: 7 }, { scale: 1.35 }] },
}));
