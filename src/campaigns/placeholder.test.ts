import { findUnknownPlaceholder, insertPlaceholder, splitByPlaceholder } from './placeholder';

test('each placeholder is a segment of its own', () => {
  expect(splitByPlaceholder('{first_name}, hi {first_name}!')).toEqual([
    '{first_name}',
    ', hi ',
    '{first_name}',
    '!',
  ]);
});

test.each([
  ['', 0, 0, '{first_name}'],
  ['Hi', 2, 2, 'Hi {first_name}'],
  ['Hi , welcome', 3, 3, 'Hi {first_name}, welcome'],
  ['Hi welcome', 3, 3, 'Hi {first_name} welcome'],
  ['Hi Maria!', 3, 8, 'Hi {first_name}!'],
])('inserting into "%s" at %i to %i gives "%s"', (body, start, end, expectedBody) => {
  expect(insertPlaceholder(body, { start, end })).toBe(expectedBody);
});

test.each(['{name}', '{First Name}', '{{first_name}}'])('%s is an unknown placeholder', (text) => {
  expect(findUnknownPlaceholder(`Hi {first_name} or ${text}!`)).toBe(text);
});

test('the first-name placeholder is known', () => {
  expect(findUnknownPlaceholder('Hi {first_name} :-}')).toBeUndefined();
});
