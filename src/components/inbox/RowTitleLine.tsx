import { StyleSheet, View } from 'react-native';

import type { ContactSummary } from '../../contacts/types';
import { spacing, useIsLargeText, type ColorToken } from '../../theme';
import { ContactTitle } from '../contacts/ContactTitle';
import { Text } from '../ui';

interface RowTitleLineProps {
  contact: ContactSummary | null | undefined;
  remoteNumber: string;
  time: string;
  isUnread: boolean;
  color?: ColorToken;
}

/** The name and time of an Inbox row. With large text, the time moves below the name. */
export function RowTitleLine({ time, isUnread, ...titleProps }: RowTitleLineProps) {
  const isLargeText = useIsLargeText();
  return (
    <View style={!isLargeText && styles.line}>
      <ContactTitle
        {...titleProps}
        weight={isUnread ? 'semibold' : 'medium'}
        numberOfLines={isLargeText ? 2 : 1}
      />
      <Text
        variant="footnote"
        weight={isUnread ? 'semibold' : 'regular'}
        color={isUnread ? 'primaryText' : 'textMuted'}
        style={styles.time}
      >
        {time}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  time: { flexShrink: 0 },
});
