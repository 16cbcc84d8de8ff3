import { PermissionStatus } from 'expo';
import {
  Contact,
  getPermissionsAsync,
  requestPermissionsAsync,
  type ContactField,
  type ContactsPermissionResponse,
} from 'expo-contacts';

import { nativeAddressBook } from './addressBook';

jest.mock('expo-contacts', () => ({
  Contact: { getAllDetails: jest.fn(), presentAccessPicker: jest.fn() },
  ContactField: {},
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
}));

type ReadFields = [
  ContactField.FULL_NAME,
  ContactField.COMPANY,
  ContactField.PHONES,
  ContactField.EMAILS,
];

function buildPermission(status: PermissionStatus): ContactsPermissionResponse {
  const granted = status === PermissionStatus.GRANTED;
  return { status, granted, canAskAgain: true, expires: 'never' };
}

test('the first request shows the system prompt', async () => {
  jest
    .mocked(getPermissionsAsync)
    .mockResolvedValue(buildPermission(PermissionStatus.UNDETERMINED));
  jest.mocked(requestPermissionsAsync).mockResolvedValue(buildPermission(PermissionStatus.GRANTED));

  expect(await nativeAddressBook.requestAccess()).toBe('granted');
});

test('an owner who declined is not prompted again', async () => {
  jest.mocked(getPermissionsAsync).mockResolvedValue(buildPermission(PermissionStatus.DENIED));
  jest.mocked(requestPermissionsAsync).mockResolvedValue(buildPermission(PermissionStatus.GRANTED));

  expect(await nativeAddressBook.requestAccess()).toBe('denied');
});

test('access to only some contacts is limited', async () => {
  jest.mocked(getPermissionsAsync).mockResolvedValue({
    ...buildPermission(PermissionStatus.GRANTED),
    accessPrivileges: 'limited',
  });

  expect(await nativeAddressBook.requestAccess()).toBe('limited');
});

test('a contact without a name is listed under its company', async () => {
  jest.mocked(Contact.getAllDetails<ReadFields>).mockResolvedValue([
    {
      id: '7',
      fullName: null,
      company: 'Bay Tile Co.',
      phones: [{ id: '1' }, { id: '2', number: '415.555.0100' }],
      emails: [{ id: '3', address: 'orders@example.com' }],
    },
  ]);

  expect(await nativeAddressBook.listEntries()).toEqual([
    { id: '7', name: 'Bay Tile Co.', phones: ['415.555.0100'], email: 'orders@example.com' },
  ]);
});
