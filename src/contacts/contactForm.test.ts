import { buildFormValues, createContactFormSchema } from './contactForm';
import type { Contact } from './types';

function parseForm(fields: Partial<Contact>, country = 'US') {
  const values = buildFormValues({ phones: ['4155550118'], ...fields }, country);
  return createContactFormSchema(country).safeParse(values);
}

function listErrorPaths(fields: Partial<Contact>): string[] {
  return parseForm(fields).error?.issues.map((issue) => issue.path.join('.')) ?? [];
}

test('an empty field beside a valid number is ignored', () => {
  expect(parseForm({ phones: [' ', '415.555.0118'] }).data?.phones).toEqual(['+14155550118']);
});

test('a form without any number marks its first number field', () => {
  expect(listErrorPaths({ phones: ['', ''] })).toEqual(['phones.0.value']);
});

test('an incomplete number marks its own field', () => {
  expect(listErrorPaths({ phones: ['4155550118', '(415) 555-018'] })).toEqual(['phones.1.value']);
});

test('a business outside North America keeps a contact’s +1 number', () => {
  expect(parseForm({ phones: ['+14155550118'] }, 'GB').data?.phones).toEqual(['+14155550118']);
});

test('a blank e-mail address is no address', () => {
  expect(parseForm({ email: ' ' }).data?.email).toBeNull();
});

test('notes are limited to 5,000 code points', () => {
  expect(listErrorPaths({ notes: '🔧'.repeat(5000) })).toEqual([]);
  expect(listErrorPaths({ notes: '🔧'.repeat(5001) })).toEqual(['notes']);
});
