import {
  formatPartialNumber,
  formatPhoneNumber,
  parseEmergencyNumber,
  parsePhoneInput,
} from './phone';

describe('parsePhoneInput', () => {
  test.each([
    ['(415) 555-0104', '+14155550104'],
    ['1 415.555.0104', '+14155550104'],
    ['\u2068+1 415-555-0104\u2069', '+14155550104'],
    ['415\u202f555\u00a00104', '+14155550104'],
    ['415\u2011555\u20110104', '+14155550104'],
    ['+44 20 7946 0958', '+442079460958'],
  ])('reads %j as %s', (input, e164) => {
    expect(parsePhoneInput(input, 'US')).toEqual({ isValid: true, e164 });
  });

  test('accepts an area code that the metadata lacks', () => {
    expect(parsePhoneInput('861 555 0106', 'US')).toEqual({ isValid: true, e164: '+18615550106' });
  });

  test.each(['US', 'CA'])('asks for the area code of a local number in %s', (country) => {
    expect(parsePhoneInput('555-0104', country)).toEqual({
      isValid: false,
      error: 'Enter a valid number',
      hint: 'Include the area code',
    });
  });

  test.each(['', 'Maria', '41555', '415555010412', '9'.repeat(5000)])(
    'refuses input %#',
    (input) => {
      expect(parsePhoneInput(input, 'US')).toEqual({
        isValid: false,
        error: 'Enter a valid number',
      });
    },
  );
});

test.each([
  ['911', '911'],
  [' 9-1-1 ', '911'],
  ['112', '112'],
  ['988', '988'],
  ['411', '411'],
  ['111', null],
  ['9115550104', null],
])('parseEmergencyNumber(%j) is %j', (input, expected) => {
  expect(parseEmergencyNumber(input)).toBe(expected);
});

test.each([
  ['+14155550142', '(415) 555-0142'],
  ['+18615550106', '(861) 555-0106'],
  ['+442079460958', '+44 20 7946 0958'],
  ['72345', '72345'],
  ['ACME', 'ACME'],
  ['anonymous', 'Private number'],
])('formatPhoneNumber(%j) is %j', (remoteNumber, expected) => {
  expect(formatPhoneNumber(remoteNumber)).toBe(expected);
});

test.each([
  ['415555011', '(415) 555-011'],
  ['*67', '*67'],
])('formatPartialNumber(%j) is %j', (input, expected) => {
  expect(formatPartialNumber(input, 'US')).toBe(expected);
});
