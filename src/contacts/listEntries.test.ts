import { buildListEntries, findLetterEntryIndex } from './listEntries';

const SECTIONS = [
  { letter: 'A', contactCount: 2 },
  { letter: 'M', contactCount: 1 },
];

test('each section has a header, and its last contact has no divider', () => {
  expect(buildListEntries(SECTIONS, true)).toEqual([
    { type: 'header', letter: 'A' },
    { type: 'contact', contactIndex: 0, hasDivider: true },
    { type: 'contact', contactIndex: 1, hasDivider: false },
    { type: 'header', letter: 'M' },
    { type: 'contact', contactIndex: 2, hasDivider: false },
  ]);
});

test('a list without headers has one entry per contact', () => {
  expect(buildListEntries(SECTIONS, false)).toEqual(
    [0, 1, 2].map((contactIndex) => ({ type: 'contact', contactIndex, hasDivider: true })),
  );
});

test.each([
  ['its header', 'A', 0],
  ['the next header when it has no contact', 'C', 3],
  ['the last entry when no later letter has a contact', '#', 4],
])('a letter leads to %s', (_description, letter, expectedIndex) => {
  expect(findLetterEntryIndex(buildListEntries(SECTIONS, true), letter)).toBe(expectedIndex);
});
