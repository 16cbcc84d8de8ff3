import type { AddressBookAccess } from '../../src/services/addressBook';
import { buildAddressBookEntries, FakeAddressBook } from '../fakes/FakeAddressBook';
import { ADDRESS_BOOK_KEY } from './storageKeys';

export interface AddressBookOptions {
  access?: AddressBookAccess;
  /** Replaces the sample entries with this many generated ones. */
  entryCount?: number;
}

const { access, entryCount }: AddressBookOptions = JSON.parse(
  localStorage.getItem(ADDRESS_BOOK_KEY) ?? '{}',
);

export const previewAddressBook = new FakeAddressBook(
  access,
  entryCount === undefined ? undefined : buildAddressBookEntries(entryCount),
);
