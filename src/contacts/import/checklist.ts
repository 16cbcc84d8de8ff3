import { getQueryTerms } from '../../lib/textMatching';
import { getQueryDigits } from '../contactMatches';
import { updateSelection } from '../selection';
import type { ImportEntry, ImportSource } from './importEntries';

export const MAX_IMPORT_COUNT = 10_000;

export function isAlreadySaved(entry: ImportEntry, savedNumbers?: ReadonlySet<string>): boolean {
  return entry.validPhones.some((phone) => savedNumbers?.has(phone));
}

/** Keeps the entries whose name has every word of `query`, or whose number has its digits. */
export function filterEntries(entries: ImportEntry[], query: string): ImportEntry[] {
  const digits = getQueryDigits(query);
  const terms = getQueryTerms(query);
  return entries.filter(
    ({ foldedName, validPhones }) =>
      terms.every((term) => foldedName.includes(term)) ||
      (digits !== '' && validPhones.some((phone) => phone.includes(digits))),
  );
}

/** Square holds only customers, so they start selected. A phone also holds personal contacts. */
export function buildInitialSelection(
  source: ImportSource,
  entries: ImportEntry[],
): ReadonlySet<string> {
  const isPreselected = source === 'square' && entries.length <= MAX_IMPORT_COUNT;
  return new Set(isPreselected ? entries.map(({ id }) => id) : []);
}

/** The state of "Select all" for the listed `entries`. */
export function getSelectAllState(
  entries: ImportEntry[],
  selectedIds: ReadonlySet<string>,
): boolean | 'mixed' {
  const usableEntries = entries.filter((entry) => !entry.skipReason);
  const selectedCount = usableEntries.filter((entry) => selectedIds.has(entry.id)).length;
  if (selectedCount === 0) {
    return false;
  }
  return selectedCount >= Math.min(usableEntries.length, MAX_IMPORT_COUNT) || 'mixed';
}

/**
 * Adds `entries` to the selection, including the unusable ones, which the result then lists as
 * skipped. Of more than one import can take, it prefers those that are not saved yet.
 */
export function selectEntries(
  entries: ImportEntry[],
  selectedIds: ReadonlySet<string>,
  savedNumbers?: ReadonlySet<string>,
): Set<string> {
  const getRank = (entry: ImportEntry) => Number(isAlreadySaved(entry, savedNumbers));
  const usableEntries = entries
    .filter((entry) => !entry.skipReason)
    .sort((a, b) => getRank(a) - getRank(b))
    .slice(0, MAX_IMPORT_COUNT);
  const ids = [...usableEntries, ...entries.filter((entry) => entry.skipReason)].map(
    ({ id }) => id,
  );
  return updateSelection(selectedIds, ids, true);
}
