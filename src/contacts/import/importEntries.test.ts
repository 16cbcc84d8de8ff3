import { buildImportEntries, buildImportEntry, describeSkipReason } from './importEntries';

test.each([
  '415.555.0118',
  '1 (415) 555-0118',
  '(415) 555-0118 x204',
  '415-555-0118 ext. 2',
  '4155550118,,204',
  '4155550118;204',
  'tel:+1-415-555-0118',
  'tel:4155550118;ext=204',
  '+1\u00a0(415)\u00a0555\u20110118',
  '\u202d+1 415\u202f555 0118\u202c',
])('the saved number %j is usable', (phone) => {
  expect(buildImportEntry({ phones: [phone] }, '1', 'US').validPhones).toEqual(['+14155550118']);
});

test.each(['+44 (0)20 7946 0958', '011 44 20 7946 0958'])(
  'the foreign number %j is usable',
  (phone) => {
    expect(buildImportEntry({ phones: [phone] }, '1', 'US').validPhones).toEqual(['+442079460958']);
  },
);

test.each([
  [[], 'No phone number'],
  [['555-0161'], 'Number has no area code'],
  [['72345'], 'Short code, not a phone number'],
  [['*86'], 'Not a valid number'],
])('an entry with the numbers %j is skipped as "%s"', (phones, expectedText) => {
  expect(describeSkipReason(buildImportEntry({ phones }, '1', 'US'))).toBe(expectedText);
});

test('entries are sorted by name, with unnamed ones last', async () => {
  const records = ['', 'Zoe', 'Élodie', 'dana'].map((name) => ({ name, phones: [] }));

  const entries = await buildImportEntries(records, 'US');

  expect(entries.map(({ record }) => record.name)).toEqual(['dana', 'Élodie', 'Zoe', '']);
});
