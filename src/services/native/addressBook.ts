import { Contact, ContactField, getPermissionsAsync, requestPermissionsAsync } from 'expo-contacts';

import type { AddressBookService } from '../addressBook';

export const nativeAddressBook: AddressBookService = {
  async requestAccess() {
    let permission = await getPermissionsAsync();
    if (permission.status === 'undetermined') {
      permission = await requestPermissionsAsync();
    }
    if (!permission.granted) {
      return 'denied';
    }
    return permission.accessPrivileges === 'limited' ? 'limited' : 'granted';
  },

  async listEntries() {
    const contacts = await Contact.getAllDetails([
      ContactField.FULL_NAME,
      ContactField.COMPANY,
      ContactField.PHONES,
      ContactField.EMAILS,
    ]);
    return contacts.map(({ id, fullName, company, phones, emails }) => ({
      id,
      name: fullName || company || '',
      phones: phones.flatMap((phone) => phone.number ?? []),
      email: emails.find((email) => email.address)?.address,
    }));
  },

  async extendAccess() {
    await Contact.presentAccessPicker();
  },
};
