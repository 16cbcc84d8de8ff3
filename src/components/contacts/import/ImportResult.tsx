import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { StyleSheet, View } from 'react-native';

import type { ImportSummary } from '../../../contacts/import/useImportContacts';
import { useLabelsById } from '../../../contacts/useLabels';
import { formatCount } from '../../../lib/formatCount';
import { spacing } from '../../../theme';
import { Button, Screen, SectionHeader, StatusHeading, Text } from '../../ui';
import { CardSegment } from '../CardSegment';
import { ImportCounts } from './ImportCounts';
import { MergedSection } from './MergedSection';
import { SkippedRow } from './SkippedRow';

export function ImportResult({ summary }: { summary: ImportSummary }) {
  const navigation = useNavigation();
  const { merged, skipped, labelIds } = summary;

  function openContacts() {
    navigation.navigate('Tabs', { screen: 'Contacts' }, { pop: true });
  }

  return (
    <Screen background="grouped" footer={<Button label="View contacts" onPress={openContacts} />}>
      <FlashList
        data={skipped}
        keyExtractor={(entry) => entry.id}
        renderItem={({ item: entry, index }) => (
          <CardSegment index={index} rowCount={skipped.length}>
            <SkippedRow entry={entry} />
          </CardSegment>
        )}
        ListHeaderComponent={
          <View style={styles.header}>
            <View style={styles.heading}>
              <StatusHeading
                icon="checkmark"
                tone="success"
                title="Import complete"
                message={<ResultSentence summary={summary} />}
              />
            </View>
            <ImportCounts summary={summary} />
            {merged.length > 0 && <MergedSection merged={merged} labelIds={labelIds} />}
            {skipped.length > 0 && <SectionHeader title="Skipped" />}
          </View>
        }
        contentContainerStyle={styles.content}
      />
    </Screen>
  );
}

function ResultSentence({ summary: { contactCount, labelIds } }: { summary: ImportSummary }) {
  const labels = useLabelsById(labelIds);
  if (labels.length === 0) {
    return `${formatCount(contactCount, 'contact is', 'contacts are')} ready to call and text.`;
  }
  return (
    <>
      {formatCount(contactCount, 'contact now has', 'contacts now have')} the{' '}
      {labels.length === 1 ? 'label' : 'labels'}{' '}
      <Text weight="semibold" color="text">
        {labels.map((label) => label.name).join(', ')}
      </Text>
      .
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  header: { gap: spacing.md },
  heading: { paddingTop: spacing.xl, paddingBottom: spacing.md },
});
