import { StyleSheet, View } from 'react-native';

import { useLabelsById } from '../../contacts/useLabels';
import { spacing } from '../../theme';
import { LabelCaption, Text } from '../ui';

const MAX_LABEL_COUNT = 4;

export function CampaignLabels({ labelIds }: { labelIds: string[] }) {
  const labels = useLabelsById(labelIds);
  if (labels.length === 0) {
    return null;
  }
  return (
    <View style={styles.labels}>
      {labels.slice(0, MAX_LABEL_COUNT).map(({ id, name, color }) => (
        <LabelCaption key={id} name={name} color={color} />
      ))}
      {labels.length > MAX_LABEL_COUNT && (
        <Text variant="footnote" color="textMuted">
          +{labels.length - MAX_LABEL_COUNT} more
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  labels: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    flexShrink: 1,
    columnGap: spacing.md,
    rowGap: 2,
  },
});
