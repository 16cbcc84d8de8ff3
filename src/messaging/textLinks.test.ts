import { splitLinks } from './textLinks';

test('a phone number links to its E.164 value', () => {
  expect(splitLinks('Call (415) 555-0125.', 'US')).toEqual([
    { text: 'Call ' },
    { text: '(415) 555-0125', target: { phoneNumber: '+14155550125' } },
    { text: '.' },
  ]);
});

test('a web address without a scheme links to HTTPS', () => {
  expect(splitLinks('example.com/rates', 'US')).toEqual([
    { text: 'example.com/rates', target: { url: 'https://example.com/rates' } },
  ]);
});

test('a phone number inside a web address is part of the address', () => {
  const url = 'https://example.com/?phone=415-555-0125';

  expect(splitLinks(url, 'US')).toEqual([{ text: url, target: { url } }]);
});

test.each(['Order 2291 comes to $2,400 on 3/9/2026', 'file:///etc/hosts', 'javascript:alert(1)'])(
  '"%s" has no link',
  (text) => {
    expect(splitLinks(text, 'US')).toEqual([{ text }]);
  },
);
