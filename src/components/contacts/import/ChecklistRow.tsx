import { StyleSheet, View } from 'react-native';

import {
  getEntryDetail,
  getEntryTitle,
  type ImportEntry,
} from '../../../contacts/import/importEntries';
import { playHaptic } from '../../../lib/haptics';
import { spacing } from '../../../theme';
import { Avatar, CheckIndicator, ListRow, Tag, Text } from '../../ui';
import { TaggedContent } from '../TaggedContent';

interface ChecklistRowProps {
  entry: ImportEntry;
  isSelected: boolean;
  isSaved: boolean;
  onChange: (isSelected: boolean) => void;
}

export function ChecklistRow({ entry, isSelected, isSaved, onChange }: ChecklistRowProps) {
  const isUnusable = entry.skipReason !== undefined;
  const isChecked = isSelected && !isUnusable;
  const detail = entry.record.name ? getEntryDetail(entry) : '';
  const tag = isUnusable ? (
    <Tag label="No valid number" tone="warning" />
  ) : (
    isSaved && <Tag label="Already saved" tone="primary" />
  );

  function toggleEntry() {
    playHaptic('selection');
    onChange(!isSelected);
  }

  return (
    <ListRow
      role="checkbox"
      aria-checked={isChecked}
      disabled={isUnusable}
      onPress={toggleEntry}
      leading={
        <View style={styles.leading}>
          <CheckIndicator isChecked={isChecked} isDisabled={isUnusable} />
          <Avatar name={entry.record.name} colorKey={entry.id} size={40} />
        </View>
      }
    >
      <TaggedContent tag={tag}>
        <Text weight="medium" color={isUnusable ? 'textMuted' : 'text'} numberOfLines={1}>
          {getEntryTitle(entry)}
        </Text>
        {detail ? (
          <Text variant="footnote" color="textMuted" numberOfLines={1}>
            {detail}
          </Text>
        ) : null}
      </TaggedContent>
    </ListRow>
  );
}

const styles = StyleSheet.create({
  leading: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
});
