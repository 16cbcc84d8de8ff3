import { FlashList, type ListRenderItemInfo } from '@shopify/flash-list';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { listContactMatches } from '../../contacts/contactMatches';
import { getMainPhone } from '../../contacts/displayName';
import { summarizeMessage } from '../../messaging/messageTexts';
import {
  listMatchedSections,
  listSearchEntries,
  MAX_RESULT_COUNT,
  SECTION_TITLES,
  type SearchEntry,
  type SearchResults,
  type SearchScope,
} from '../../search/searchEntries';
import { spacing } from '../../theme';
import { MessageResultRow } from '../messaging/MessageResultRow';
import { Chip, ChipRow, SectionHeader, Text } from '../ui';
import { VoicemailRow } from '../voicemail/VoicemailRow';
import { ContactResultRow } from './ContactResultRow';
import { buildExcerpt } from './excerpt';

interface SearchResultListProps {
  query: string;
  results: SearchResults;
  /** The query as an E.164 number, when it is one and no contact matches. */
  unsavedNumber?: string;
}

export function SearchResultList({ query, results, unsavedNumber }: SearchResultListProps) {
  const [chosenScope, setChosenScope] = useState<SearchScope>('all');
  const sections = listMatchedSections(results);
  const scope = sections.find((section) => section === chosenScope) ?? 'all';
  const entries = listSearchEntries(results, scope === 'all' ? sections : [scope]);

  function renderEntry({ item: entry, index }: ListRenderItemInfo<SearchEntry>) {
    const rowProps = { query, hasDivider: entries[index + 1]?.type === entry.type };
    switch (entry.type) {
      case 'header': {
        const title = SECTION_TITLES[entry.section];
        const action = {
          label: 'See all',
          accessibilityLabel: `See all in ${title}`,
          onPress: () => setChosenScope(entry.section),
        };
        return (
          <SectionHeader
            title={title}
            action={entry.hasMore ? action : undefined}
            style={styles.header}
          />
        );
      }
      case 'contact': {
        const { contact } = entry;
        const phone = listContactMatches([contact], query)[0]?.phone ?? getMainPhone(contact);
        return <ContactResultRow {...rowProps} contact={contact} remoteNumber={phone} />;
      }
      case 'message': {
        const { message } = entry;
        const excerpt = buildExcerpt(summarizeMessage(message), query);
        const text = message.direction === 'out' ? `You: ${excerpt}` : excerpt;
        return <MessageResultRow {...rowProps} message={message} text={text} />;
      }
      case 'voicemail': {
        const transcript = buildExcerpt(entry.voicemail.transcript ?? '', query);
        return <VoicemailRow voicemail={{ ...entry.voicemail, transcript }} query={query} />;
      }
      case 'limitNote':
        return (
          <Text variant="footnote" color="textMuted" align="center" style={styles.note}>
            These are the first {MAX_RESULT_COUNT}. Type more to narrow them down.
          </Text>
        );
    }
  }

  return (
    <>
      {sections.length > 0 && (
        <ChipRow>
          <Chip
            variant="filter"
            label="All"
            isSelected={scope === 'all'}
            onPress={() => setChosenScope('all')}
          />
          {sections.map((section) => (
            <Chip
              key={section}
              variant="filter"
              label={SECTION_TITLES[section]}
              count={results[section].length}
              isSelected={scope === section}
              onPress={() => setChosenScope(section)}
            />
          ))}
        </ChipRow>
      )}
      {unsavedNumber && (
        <ContactResultRow remoteNumber={unsavedNumber} query={query} hasDivider={false} />
      )}
      <FlashList
        // The key returns the list to its top.
        key={`${scope}/${query}`}
        data={entries}
        keyExtractor={(entry) => entry.key}
        getItemType={(entry) => entry.type}
        renderItem={renderEntry}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
      />
    </>
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: spacing.lg },
  note: { padding: spacing.lg },
});
