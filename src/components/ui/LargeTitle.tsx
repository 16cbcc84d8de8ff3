import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { COMPACT_FONT_SCALE, spacing } from '../../theme';
import { MaxFontScaleContext, Text } from './Text';

interface LargeTitleProps {
  title: string;
  /** A Pill or small Buttons. It wraps below the title when the row is too narrow. */
  trailing?: ReactNode;
}

export function LargeTitle({ title, trailing }: LargeTitleProps) {
  return (
    <MaxFontScaleContext value={COMPACT_FONT_SCALE}>
      <View style={styles.bar}>
        <Text role="heading" variant="largeTitle">
          {title}
        </Text>
        {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
      </View>
    </MaxFontScaleContext>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.tight,
    paddingHorizontal: spacing.lg,
    paddingVertical: 9,
  },
  trailing: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, maxWidth: '100%' },
});
