import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { useLabelsById } from '../../../contacts/useLabels';
import { spacing, useIsLargeText } from '../../../theme';
import { Chip, Text } from '../../ui';
import { AddLabelButton } from '../labels/AddLabelButton';
import type { LabelChoicesProps } from '../labels/LabelChoices';
import { LabelPickerSheet } from '../labels/LabelPickerSheet';

export function ImportLabels({ labelIds, onChange }: LabelChoicesProps) {
  const labels = useLabelsById(labelIds);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const isLargeText = useIsLargeText();
  return (
    <View style={styles.row}>
      <Text variant="subhead" weight="medium">
        {isLargeText ? 'Label' : 'Label them as'}
      </Text>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        style={styles.scroller}
        contentContainerStyle={styles.chips}
      >
        {labels.map((label) => (
          <Chip
            key={label.id}
            variant="removable"
            label={label.name}
            dotColor={label.color}
            onPress={() => onChange(labelIds.filter((id) => id !== label.id))}
          />
        ))}
        <AddLabelButton
          label="Add label"
          isCompact={labels.length > 0}
          onPress={() => setIsPickerOpen(true)}
        />
      </ScrollView>
      <LabelPickerSheet
        isVisible={isPickerOpen}
        labelIds={labelIds}
        onChange={onChange}
        onClose={() => setIsPickerOpen(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // The negative margin cancels the padding that holds the chips' touch targets.
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, marginVertical: -spacing.xs },
  scroller: { flex: 1 },
  chips: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.tight,
    paddingVertical: spacing.sm,
  },
});
