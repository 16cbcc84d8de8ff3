import { measureBodyLength } from './bodyLength';

const PREVIEWED = { body: 'Hi', preview: { longestBodyLength: 25 } };

test('characters typed since the preview are counted', () => {
  expect(measureBodyLength('Hi all', PREVIEWED)).toBe(29);
});

test('an empty body has length 0', () => {
  expect(measureBodyLength(' ', PREVIEWED)).toBe(0);
});

test('without a preview, the typed length is returned', () => {
  expect(measureBodyLength('Hi 🔧', undefined)).toBe(4);
});

test('a body that short first names shorten keeps its typed length', () => {
  const body = '{first_name}'.repeat(5);

  expect(measureBodyLength(body, { body, preview: { longestBodyLength: 33 } })).toBe(60);
});
