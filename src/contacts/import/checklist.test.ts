import { filterEntries, getSelectAllState, MAX_IMPORT_COUNT, selectEntries } from './checklist';
import { buildImportEntry, type ImportEntry } from './importEntries';

const UNUSABLE_ENTRY = buildImportEntry({ phones: [] }, 'unusable', 'US');

function buildEntries(entryCount: number): ImportEntry[] {
  return Array.from({ length: entryCount }, (_, index) => {
    const phones = [`+1415${2_000_000 + index}`];
    return { id: String(index), record: { phones }, foldedName: '', validPhones: phones };
  });
}

test.each([
  [[], false],
  [['0'], 'mixed'],
  [['0', '1'], true],
])('with %j of two usable entries selected, Select all is %j', (selectedIds, expectedState) => {
  const entries = [...buildEntries(2), UNUSABLE_ENTRY];

  expect(getSelectAllState(entries, new Set(selectedIds))).toBe(expectedState);
});

test('selecting more than one import takes leaves out the saved entries first', () => {
  const entries = buildEntries(MAX_IMPORT_COUNT + 1);

  const selectedIds = selectEntries(entries, new Set(), new Set(['+14152000000']));

  expect(entries.filter(({ id }) => !selectedIds.has(id))).toEqual([entries[0]]);
});

test.each(['elodie', 'ROY élo', '(415) 555'])('the query "%s" finds only Élodie Roy', (query) => {
  const entry = buildImportEntry({ name: 'Élodie Roy', phones: ['4155550118'] }, '1', 'US');

  expect(filterEntries([entry, ...buildEntries(1)], query)).toEqual([entry]);
});
