import { useState, type PropsWithChildren } from 'react';
import { View } from 'react-native';

import { useAccount, useBusinessNumber } from '../../account/useAccount';
import { formatPhoneNumber } from '../../lib/phone';
import { createThemedStyles, sizes, spacing, useIsLargeText } from '../../theme';
import { FieldError, IconButton, Input, Text } from '../ui';

interface RecipientFieldsProps {
  value: string;
  onChangeText: (text: string) => void;
  onSubmit: () => void;
  error?: string;
  hint?: string;
}

/** The From and To lines of a new text. */
export function RecipientFields({ onSubmit, error, hint, ...inputProps }: RecipientFieldsProps) {
  const styles = useStyles();
  const [hasKeypad, setHasKeypad] = useState(false);

  return (
    <>
      <View style={styles.field}>
        <FieldLine label="From">
          <Sender />
        </FieldLine>
      </View>
      <View style={styles.field}>
        <FieldLine label="To">
          <Input
            aria-label="To"
            placeholder="Name or number"
            autoFocus
            autoCapitalize="words"
            autoCorrect={false}
            inputMode={hasKeypad ? 'tel' : 'text'}
            enterKeyHint="next"
            submitBehavior="submit"
            onSubmitEditing={onSubmit}
            {...inputProps}
            style={styles.input}
          />
          <IconButton
            variant="soft"
            icon={hasKeypad ? 'text' : 'keypad'}
            label={hasKeypad ? 'Use the keyboard' : 'Use the keypad'}
            onPress={() => setHasKeypad(!hasKeypad)}
          />
        </FieldLine>
        {error ? (
          <View style={styles.error}>
            <FieldError message={error} />
            {hint ? (
              <Text variant="footnote" color="textMuted">
                {hint}
              </Text>
            ) : null}
          </View>
        ) : null}
      </View>
    </>
  );
}

/** The business name and number. Only the name is ever shortened, and large text omits it. */
function Sender() {
  const styles = useStyles();
  const { business } = useAccount();
  const businessNumber = useBusinessNumber();
  const isLargeText = useIsLargeText();
  const hasName = !isLargeText || !businessNumber;

  return (
    <View accessible style={styles.sender}>
      {hasName && (
        <Text color="textSecondary" numberOfLines={1} style={styles.senderName}>
          {business?.displayName}
        </Text>
      )}
      {businessNumber && (
        <Text color="textSecondary" style={hasName ? styles.senderNumber : styles.senderName}>
          {hasName && '· '}
          {formatPhoneNumber(businessNumber.e164)}
        </Text>
      )}
    </View>
  );
}

function FieldLine({ label, children }: PropsWithChildren<{ label: string }>) {
  const styles = useStyles();
  return (
    <View style={styles.line}>
      <Text color="textMuted" style={styles.label}>
        {label}
      </Text>
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  field: { paddingHorizontal: spacing.lg, borderBottomWidth: 1, borderBottomColor: colors.border },
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, minHeight: 44 },
  label: { minWidth: 44 },
  sender: { flex: 1, flexDirection: 'row', gap: spacing.xs },
  senderName: { flexShrink: 1 },
  senderNumber: { flexShrink: 0 },
  input: { flex: 1, minHeight: sizes.control },
  error: { gap: spacing.xs, paddingBottom: spacing.sm },
}));
