/** `limited`: the owner shares only the contacts that they picked (iOS 18 and later). */
export type AddressBookAccess = 'granted' | 'limited' | 'denied';

export interface AddressBookEntry {
  id: string;
  name: string;
  /** As the address book holds them, valid or not. */
  phones: string[];
  email?: string;
}

/** Read-only access to the phone's own contacts. */
export interface AddressBookService {
  /** Shows the system prompt only if the owner has never answered it. */
  requestAccess(): Promise<AddressBookAccess>;
  listEntries(): Promise<AddressBookEntry[]>;
  /** With `limited` access, opens the system picker that shares more contacts. */
  extendAccess(): Promise<void>;
}
