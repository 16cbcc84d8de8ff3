import type { Schemas } from '../api/types';

export type SearchResults = Schemas['SearchResults'];
export type SearchSection = keyof SearchResults;
export type SearchScope = SearchSection | 'all';

export type SearchEntry = { key: string } & (
  | { type: 'header'; section: SearchSection; hasMore: boolean }
  | { type: 'contact'; contact: Schemas['Contact'] }
  | { type: 'message'; message: Schemas['MessageWithContact'] }
  | { type: 'voicemail'; voicemail: Schemas['Voicemail'] }
  | { type: 'limitNote' }
);

/** The server's limit for each section. */
export const MAX_RESULT_COUNT = 50;
/** The rows of each section while several sections share the list. */
const SUMMARY_ROW_COUNT = 3;

export const SECTION_TITLES: Record<SearchSection, string> = {
  contacts: 'Contacts',
  messages: 'Messages',
  voicemails: 'Voicemail',
};

/** The sections that have results, in display order. */
export function listMatchedSections(results: SearchResults): SearchSection[] {
  const sections = ['contacts', 'messages', 'voicemails'] as const;
  return sections.filter((section) => results[section].length > 0);
}

function listRows(
  { contacts, messages, voicemails }: SearchResults,
  section: SearchSection,
): SearchEntry[] {
  switch (section) {
    case 'contacts':
      return contacts.map((contact) => ({ key: contact.id, type: 'contact', contact }));
    case 'messages':
      return messages.map((message) => ({ key: message.id, type: 'message', message }));
    case 'voicemails':
      return voicemails.map((voicemail) => ({ key: voicemail.id, type: 'voicemail', voicemail }));
  }
}

/** Flattens `sections` for one list. A single section is complete, and several are summarized. */
export function listSearchEntries(
  results: SearchResults,
  sections: SearchSection[],
): SearchEntry[] {
  return sections.flatMap((section) => {
    const rows = listRows(results, section);
    const visibleRows = sections.length > 1 ? rows.slice(0, SUMMARY_ROW_COUNT) : rows;
    const entries: SearchEntry[] = [
      { key: section, type: 'header', section, hasMore: visibleRows.length < rows.length },
      ...visibleRows,
    ];
    if (visibleRows.length === MAX_RESULT_COUNT) {
      entries.push({ key: 'limitNote', type: 'limitNote' });
    }
    return entries;
  });
}
