import { focusManager } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildContact, buildLabel } from '../../../dev/fakes/api/contacts';
import { pressButton, pressControl } from '../../../dev/testing/press';
import { renderApp } from '../../../dev/testing/render';
import { stallResponse } from '../../../dev/testing/stallResponse';
import { createTestApp } from '../../../dev/testing/testApp';
import type { AddressBookAccess } from '../../services/addressBook';

async function renderPhoneImport(access: AddressBookAccess = 'granted') {
  const app = createTestApp();
  app.records.contacts.push(buildContact());
  app.records.labels.push(buildLabel());
  app.services.addressBook.access = access;
  app.services.addressBook.entries = [
    { id: '1', name: 'Aunt June', phones: ['510-555-0122'] },
    { id: '2', name: 'Gary (drywall)', phones: ['555-0161'] },
    { id: '3', name: 'Maria', phones: ['415.555.0118'] },
    { id: '4', name: 'Yusuf Demir', phones: ['6285550147'] },
  ];
  await renderApp(app, 'ImportContacts', { source: 'device' });
  return app;
}

test('nothing is selected at first', async () => {
  await renderPhoneImport();

  expect(await screen.findByText('0 selected')).toBeOnTheScreen();
});

test('an entry whose number is saved is tagged', async () => {
  await renderPhoneImport();

  expect(await screen.findByRole('checkbox', { name: /Already saved/ })).toHaveTextContent(/Maria/);
});

test('an entry without a valid number cannot be selected', async () => {
  await renderPhoneImport();

  expect(await screen.findByRole('checkbox', { name: /Gary/ })).toBeDisabled();
});

test('only selected entries leave the phone', async () => {
  const app = await renderPhoneImport();
  await pressControl('checkbox', /Yusuf Demir/);

  await pressButton('Import 1 contact');

  await screen.findByText('Import complete');
  expect(app.server.getRequests('post', '/contacts/import')[0]?.body).toEqual({
    source: 'device',
    contacts: [{ externalId: '4', name: 'Yusuf Demir', phones: ['+16285550147'] }],
    labelIds: [],
  });
});

test('the chosen label is sent with the import', async () => {
  const app = await renderPhoneImport();
  await pressControl('checkbox', 'Select all');
  await pressButton('Add label');
  await pressControl('checkbox', 'Clients');
  await pressButton('Done');

  await pressButton('Import 3 contacts');

  await screen.findByText('3 contacts now have the label Clients.');
  expect(app.server.getRequests('post', '/contacts/import')).toMatchObject([
    { body: { labelIds: ['label-1'] } },
  ]);
});

test('Select all applies only to the entries that match the search', async () => {
  await renderPhoneImport();
  fireEvent.changeText(await screen.findByLabelText('Search 4 contacts'), '(628)');
  await waitFor(() => expect(screen.queryByText('Aunt June')).toBeNull());

  await pressControl('checkbox', 'Select all');

  expect(screen.getByText('1 selected')).toBeOnTheScreen();
});

test('the footer reports a running import', async () => {
  const app = await renderPhoneImport();
  app.server.handle('post', '/contacts/import', stallResponse);
  await pressControl('checkbox', 'Select all');

  await pressButton('Import 3 contacts');

  expect(await screen.findByText('Importing 3 contacts…')).toBeOnTheScreen();
});

test('Fix opens the form with a skipped entry filled in', async () => {
  await renderPhoneImport();
  await pressControl('checkbox', 'Select all');
  await pressButton('Import 3 contacts');
  await screen.findByText('Number has no area code');

  await pressButton('Fix Gary (drywall)');

  expect(await screen.findByLabelText('Name')).toHaveDisplayValue('Gary (drywall)');
  expect(screen.getByLabelText('Main number')).toHaveDisplayValue('555-0161');
});

test('a failed import keeps the selection and offers Retry', async () => {
  const app = await renderPhoneImport();
  app.server.rejectRoute('post', '/contacts/import', 503, 'service_unavailable');
  await pressControl('checkbox', 'Select all');

  await pressButton('Import 3 contacts');

  expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  expect(screen.getByText('3 selected')).toBeOnTheScreen();
});

test('limited access can be extended to more contacts', async () => {
  await renderPhoneImport('limited');
  await screen.findByLabelText('Search 3 contacts');

  await pressButton('Share more');

  expect(await screen.findByText('Yusuf Demir')).toBeOnTheScreen();
});

test('denied access links to Settings', async () => {
  const app = await renderPhoneImport('denied');

  await pressButton('Open Settings');

  expect(app.services.system.openSettings).toHaveBeenCalled();
});

test('access granted in Settings is noticed on return to the foreground', async () => {
  const app = await renderPhoneImport('denied');
  await screen.findByText('Contacts access is off');

  await act(async () => focusManager.setFocused(false));
  app.services.addressBook.access = 'granted';
  await act(async () => focusManager.setFocused(true));

  expect(await screen.findByText('Aunt June')).toBeOnTheScreen();
});
