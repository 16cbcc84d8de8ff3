import { View } from 'react-native';

import type { ImportSummary } from '../../../contacts/import/useImportContacts';
import { createThemedStyles, spacing } from '../../../theme';
import { Card, Text } from '../../ui';

export function ImportCounts({ summary }: { summary: ImportSummary }) {
  const styles = useStyles();
  const columns = [
    { label: 'Added', count: summary.addedCount, color: 'success' },
    { label: 'Merged', count: summary.merged.length, color: 'primaryText' },
    { label: 'Skipped', count: summary.skipped.length, color: 'warning' },
  ] as const;

  return (
    <Card isPadded={false} style={styles.card}>
      {columns.map(({ label, count, color }, index) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={`${count} ${label.toLowerCase()}`}
          style={[styles.column, index > 0 && styles.dividedColumn]}
        >
          <Text
            variant={count < 1000 ? 'largeTitle' : 'title1'}
            color={count > 0 ? color : 'textMuted'}
            numberOfLines={1}
            adjustsFontSizeToFit
          >
            {count.toLocaleString('en-US')}
          </Text>
          <Text
            variant="subhead"
            weight="medium"
            color="textSecondary"
            numberOfLines={1}
            adjustsFontSizeToFit
          >
            {label}
          </Text>
        </View>
      ))}
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { flexDirection: 'row', paddingVertical: spacing.lg },
  column: { flex: 1, alignItems: 'center', justifyContent: 'flex-end' },
  dividedColumn: { borderLeftWidth: 1, borderLeftColor: colors.border },
}));
