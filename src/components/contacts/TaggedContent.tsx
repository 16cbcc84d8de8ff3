import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';

/** Lines of text beside a Tag, which moves below them when they would be cut off. */
export function TaggedContent({ tag, children }: { tag: ReactNode; children: ReactNode }) {
  return (
    <View style={styles.container}>
      <View style={styles.lines}>{children}</View>
      {tag}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
  },
  lines: { flexGrow: 1, flexShrink: 1 },
});
