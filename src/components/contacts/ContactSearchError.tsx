import { StyleSheet, View } from 'react-native';

import { getErrorText } from '../../api/errorTexts';
import { spacing } from '../../theme';
import { Button, Text } from '../ui';

interface ContactSearchErrorProps {
  error: Error;
  onRetry: () => void;
}

/** A failure of `useContactSearch`. It has no illustration, so that it fits above the keyboard. */
export function ContactSearchError({ error, onRetry }: ContactSearchErrorProps) {
  return (
    <View style={styles.container}>
      <View role="alert" style={styles.texts}>
        <Text variant="headline" align="center">
          Couldn’t search your contacts
        </Text>
        <Text variant="subhead" color="textMuted" align="center">
          {getErrorText(error)}
        </Text>
      </View>
      <Button size="small" icon="refresh" label="Retry" onPress={() => onRetry()} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', gap: spacing.lg, padding: spacing.xl },
  texts: { gap: spacing.xs },
});
