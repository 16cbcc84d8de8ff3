import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLabelsById } from '../../../contacts/useLabels';
import { spacing } from '../../../theme';
import { AddLabelButton } from '../../contacts/labels/AddLabelButton';
import { LabelPickerSheet } from '../../contacts/labels/LabelPickerSheet';
import { Chip, ChipGroup, DetailRow } from '../../ui';
import { ROW_LABEL_WIDTH } from './NameRow';

const MAX_CHIP_COUNT = 4;

interface LabelsRowProps {
  labelIds: string[];
  onChange: (labelIds: string[]) => void;
}

export function LabelsRow({ labelIds, onChange }: LabelsRowProps) {
  const labels = useLabelsById(labelIds);
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const openPicker = () => setIsPickerVisible(true);

  return (
    <>
      <DetailRow label="To" labelWidth={ROW_LABEL_WIDTH}>
        <ChipGroup style={styles.chips}>
          {labels.slice(0, MAX_CHIP_COUNT).map((label) => (
            <View key={label.id} style={styles.chip}>
              <Chip
                variant="removable"
                label={label.name}
                dotColor={label.color}
                onPress={() => onChange(labelIds.filter((id) => id !== label.id))}
              />
            </View>
          ))}
          {labels.length > MAX_CHIP_COUNT && (
            <Chip label={`${labels.length - MAX_CHIP_COUNT} more`} onPress={openPicker} />
          )}
          <AddLabelButton label="Add labels" isCompact={labels.length > 0} onPress={openPicker} />
        </ChipGroup>
      </DetailRow>
      <LabelPickerSheet
        isVisible={isPickerVisible}
        onClose={() => setIsPickerVisible(false)}
        labelIds={labelIds}
        onChange={onChange}
      />
    </>
  );
}

const styles = StyleSheet.create({
  chips: { flex: 1, columnGap: spacing.tight },
  chip: { maxWidth: '100%' },
});
