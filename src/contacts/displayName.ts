import { formatPhoneNumber } from '../lib/phone';
import type { Contact } from './types';

/** The contact's name, or the formatted number when there is no contact or it has no name. */
export function getDisplayName(
  contact: { name: string } | null | undefined,
  remoteNumber: string,
): string {
  return contact?.name || formatPhoneNumber(remoteNumber);
}

export function getMainPhone(contact: Contact): string {
  // The server stores no contact without a number.
  return contact.phones[0] ?? '';
}

export function getContactName(contact: Contact): string {
  return getDisplayName(contact, getMainPhone(contact));
}

export function getPhoneLabel(phoneIndex: number): 'Main' | 'Other' {
  return phoneIndex === 0 ? 'Main' : 'Other';
}
