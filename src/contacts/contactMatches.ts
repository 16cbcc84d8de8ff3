import type { Contact } from './types';

/** Digits, phone punctuation and the invisible characters of a pasted number. */
const PHONE_QUERY_PATTERN = /^[\d\s+()./\p{Pd}\p{Cf}]*$/u;

/** One number of a contact that a search found. */
export interface ContactMatch {
  contact: Contact;
  phone: string;
}

/** The digits of a query that is part of a number, or an empty string for any other query. */
export function getQueryDigits(query: string): string {
  return PHONE_QUERY_PATTERN.test(query) ? query.replace(/\D/g, '') : '';
}

/** Lists the numbers of `contacts` that contain a numeric `query`, or all of them for a name. */
export function listContactMatches(contacts: Contact[], query: string): ContactMatch[] {
  const digits = getQueryDigits(query);
  return contacts.flatMap((contact) =>
    contact.phones
      .filter((phone) => phone.includes(digits) || contact.name.includes(digits))
      .map((phone) => ({ contact, phone })),
  );
}
