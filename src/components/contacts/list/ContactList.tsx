import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useMemo, useRef } from 'react';
import { View } from 'react-native';

import { useInvalidateContacts } from '../../../contacts/contactCache';
import {
  buildListEntries,
  findLetterEntryIndex,
  type ContactSection,
  type ListEntry,
} from '../../../contacts/listEntries';
import type { ContactListView } from '../../../contacts/useContactList';
import type { ContactSelection } from '../../../contacts/useContactSelection';
import { createThemedStyles, spacing } from '../../../theme';
import { usePullToRefresh } from '../../system/usePullToRefresh';
import { Text } from '../../ui';
import { AlphabetRail, RAIL_WIDTH } from './AlphabetRail';
import { ContactListItem } from './ContactListItem';

/** A shorter list fits on about one screen. */
const MIN_ENTRY_COUNT_FOR_RAIL = 15;

interface ContactListProps {
  view: ContactListView;
  sections: ContactSection[];
  selection: ContactSelection;
}

export function ContactList({ view, sections, selection }: ContactListProps) {
  const styles = useStyles();
  const listRef = useRef<FlashListRef<ListEntry>>(null);
  const targetLetter = useRef<string | null>(null);
  const refreshProps = usePullToRefresh(useInvalidateContacts());
  const isSectioned = view.sort === 'name' && !view.filter.query;
  const entries = useMemo(() => buildListEntries(sections, isSectioned), [sections, isSectioned]);
  const hasRail = isSectioned && entries.length >= MIN_ENTRY_COUNT_FOR_RAIL;
  useScrollToTop(listRef);

  /** A jump takes several renders. Of the letters touched meanwhile, only the last is visited. */
  async function scrollToLetter(letter: string) {
    const isScrolling = targetLetter.current !== null;
    targetLetter.current = letter;
    if (isScrolling) {
      return;
    }
    let reachedLetter;
    while (reachedLetter !== targetLetter.current) {
      reachedLetter = targetLetter.current;
      const index = findLetterEntryIndex(entries, reachedLetter);
      // The default animation would render and fetch every page on the way.
      await listRef.current?.scrollToIndex({ index, animated: false });
    }
    targetLetter.current = null;
  }

  return (
    <>
      <FlashList
        {...refreshProps}
        ref={listRef}
        data={entries}
        getItemType={(entry) => entry.type}
        keyExtractor={(entry) => (entry.type === 'header' ? entry.letter : `${entry.contactIndex}`)}
        renderItem={({ item: entry }) => (
          <View style={hasRail && styles.besideRail}>
            {entry.type === 'header' ? (
              <LetterHeader letter={entry.letter} />
            ) : (
              <ContactListItem
                view={view}
                contactIndex={entry.contactIndex}
                hasDivider={entry.hasDivider}
                selectedIds={selection.selectedIds}
                setSelected={selection.setSelected}
              />
            )}
          </View>
        )}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        showsVerticalScrollIndicator={!hasRail}
      />
      {hasRail && <AlphabetRail onSelect={scrollToLetter} />}
    </>
  );
}

function LetterHeader({ letter }: { letter: string }) {
  const styles = useStyles();
  return (
    <View style={styles.header}>
      <Text
        role="heading"
        variant="footnote"
        weight="semibold"
        color="textSecondary"
        align="center"
        style={styles.letter}
      >
        {letter}
      </Text>
      <View style={styles.rule} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  besideRail: { paddingRight: RAIL_WIDTH },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 28,
    paddingLeft: spacing.lg,
  },
  letter: { width: 40 },
  rule: { flex: 1, height: 1, backgroundColor: colors.border },
}));
