import { buildExcerpt } from './excerpt';

const OPENING = 'Hi Sam, it’s Tom Becker calling from Alder Street.';

test('an early match keeps the start of the text', () => {
  expect(buildExcerpt('The water is off.', 'water')).toBe('The water is off.');
});

test('a late match starts at a word shortly before it', () => {
  expect(buildExcerpt(`${OPENING} Our water heater knocks.`, 'WATER')).toBe(
    '…Alder Street. Our water heater knocks.',
  );
});

test('combining accents before the match do not shift the excerpt', () => {
  const text = `${'cafe\u0301 '.repeat(30)}has no hot water`;

  expect(buildExcerpt(text, 'water')).toBe('…cafe\u0301 has no hot water');
});

test('line breaks become spaces', () => {
  expect(buildExcerpt('Gate code:\n\n4821', '4821')).toBe('Gate code: 4821');
});

test('a text without the query is unchanged', () => {
  expect(buildExcerpt(OPENING, 'water')).toBe(OPENING);
});
