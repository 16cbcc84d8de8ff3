import { appendDialKey, toDialInput } from './dialInput';

describe('appendDialKey', () => {
  test('a plus sign is ignored after the first character', () => {
    expect(appendDialKey('41', '+')).toBe('41');
  });

  test('input stops growing at 19 characters', () => {
    expect(appendDialKey('1'.repeat(19), '2')).toBe('1'.repeat(19));
  });
});

test.each([
  ['\u2068+1 415-555-0104\u2069', 'US', '4155550104'],
  ['Call me at (415) 555-0104, thanks', 'US', '4155550104'],
  ['415.555.0104 ext. 12', 'US', '4155550104'],
  ['+44 20 7946 0958', 'US', '+442079460958'],
  ['+14155550104', 'GB', '+14155550104'],
  ['555-0104', 'US', '5550104'],
  ['no digits', 'US', ''],
])('toDialInput converts %j in %s to %j', (text, country, expectedInput) => {
  expect(toDialInput(text, country)).toBe(expectedInput);
});
