import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import { Text } from './Text';

/** `color` is a label's hex color. */
export function LabelDot({ color, size = 7 }: { color: string; size?: number }) {
  return (
    <View style={{ width: size, height: size, borderRadius: size / 2, backgroundColor: color }} />
  );
}

/** A label's dot followed by its name. */
export function LabelCaption({ name, color }: { name: string; color: string }) {
  return (
    <View style={styles.caption}>
      <LabelDot color={color} />
      <Text variant="footnote" color="textMuted" numberOfLines={1} style={styles.name}>
        {name}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  caption: { flexDirection: 'row', flexShrink: 1, alignItems: 'center', gap: spacing.xs },
  name: { flexShrink: 1 },
});
