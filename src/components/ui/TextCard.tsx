import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import { Card } from './Card';
import { FieldError } from './Field';
import { Input, type InputProps } from './Input';
import { Text } from './Text';

interface TextCardProps extends InputProps {
  /** The accessible name of the input. */
  label: string;
  /** Controls at the bottom left, such as "Hear it". */
  actions?: ReactNode;
  /** Muted text at the bottom right, such as the result of `formatCounter`. */
  detail?: string;
  error?: string;
}

/** A card that is one multiline editor, for greetings, auto-replies and saved replies. */
export function TextCard({ label, actions, detail, error, style, ...inputProps }: TextCardProps) {
  return (
    <Card style={styles.card}>
      <Input aria-label={label} multiline {...inputProps} style={[styles.input, style]} />
      {error ? <FieldError message={error} /> : null}
      <View style={styles.footer}>
        <View style={styles.actions}>{actions}</View>
        <Text variant="footnote" color="textMuted">
          {detail}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  input: { minHeight: 130, maxHeight: 260, lineHeight: 26 },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  actions: { flexDirection: 'row', gap: spacing.sm },
});
