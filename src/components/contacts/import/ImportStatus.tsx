import { StyleSheet } from 'react-native';

import { Text, useAnnouncement } from '../../ui';

/** Says what an import is doing right now. */
export function ImportStatus({ text }: { text: string }) {
  useAnnouncement(text);
  return (
    <Text
      variant="subhead"
      weight="medium"
      color="textSecondary"
      align="center"
      style={styles.text}
    >
      {text}
    </Text>
  );
}

const styles = StyleSheet.create({
  text: { paddingVertical: 10 },
});
