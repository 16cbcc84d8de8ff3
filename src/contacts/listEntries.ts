export const INDEX_LETTERS = Array.from('ABCDEFGHIJKLMNOPQRSTUVWXYZ#');

export interface ContactSection {
  letter: string;
  contactCount: number;
}

/** A row of the contact list. A contact row loads its own data by `contactIndex`. */
export type ListEntry =
  | { type: 'header'; letter: string }
  | { type: 'contact'; contactIndex: number; hasDivider: boolean };

export function countContacts(sections: ContactSection[]): number {
  return sections.reduce((sum, section) => sum + section.contactCount, 0);
}

/** Lays out the whole list from its section counts, before any contact is loaded. */
export function buildListEntries(sections: ContactSection[], hasHeaders: boolean): ListEntry[] {
  const entries: ListEntry[] = [];
  let contactIndex = 0;
  for (const { letter, contactCount } of sections) {
    if (hasHeaders) {
      entries.push({ type: 'header', letter });
    }
    for (let remainingCount = contactCount; remainingCount > 0; remainingCount--) {
      const hasDivider = !hasHeaders || remainingCount > 1;
      entries.push({ type: 'contact', contactIndex: contactIndex++, hasDivider });
    }
  }
  return entries;
}

/** Returns the index of the header of `letter`, or else of the next header, or else the last index. */
export function findLetterEntryIndex(entries: ListEntry[], letter: string): number {
  const acceptedLetters = INDEX_LETTERS.slice(INDEX_LETTERS.indexOf(letter));
  const headerIndex = entries.findIndex(
    (entry) => entry.type === 'header' && acceptedLetters.includes(entry.letter),
  );
  return headerIndex === -1 ? entries.length - 1 : headerIndex;
}
