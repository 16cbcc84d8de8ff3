import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildContact, buildLabel } from '../../../dev/fakes/api/contacts';
import { pressButton, pressControl } from '../../../dev/testing/press';
import { renderTab, setOnline } from '../../../dev/testing/render';
import { rejectStalledResponses, stallResponse } from '../../../dev/testing/stallResponse';
import { createTestApp } from '../../../dev/testing/testApp';

async function renderContacts() {
  const app = createTestApp();
  app.records.labels.push(buildLabel());
  app.records.contacts.push(
    buildContact({ id: 'ana', name: 'Ana Ruiz', phones: ['+14155550100'], optedOut: true }),
    buildContact({ id: 'brad', name: 'Brad Nolan', phones: ['+14155550195'], blocked: true }),
    buildContact({ id: 'maria', labelIds: ['label-1'] }),
  );
  await renderTab(app, 'Contacts');
  await screen.findByText('Ana Ruiz');
  return app;
}

function enterSearchText(text: string) {
  fireEvent.changeText(screen.getByLabelText('Search name, number or note'), text);
}

test('contacts are listed under their initials', async () => {
  await renderContacts();

  expect(screen.getAllByRole('heading', { name: /^[ABM]$/ })).toHaveLength(3);
});

test.each([
  ['an opted-out', /Ana Ruiz/, /Opted out/],
  ['a blocked', /Brad Nolan/, /Blocked/],
])('%s contact is tagged', async (_description, name, expectedTag) => {
  await renderContacts();

  expect(screen.getByRole('button', { name })).toHaveTextContent(expectedTag);
});

test('a label chip filters the list', async () => {
  await renderContacts();

  await pressControl('radio', 'Clients');

  await screen.findByText('1 contact');
  expect(screen.queryByText('Ana Ruiz')).toBeNull();
});

test('deleting the label of the filter shows every contact again', async () => {
  const app = await renderContacts();
  await pressControl('radio', 'Clients');
  await screen.findByText('1 contact');

  app.records.labels.pop();
  await act(async () => app.server.emitEvent({ type: 'labels_changed' }));

  expect(await screen.findByText('3 contacts')).toBeOnTheScreen();
});

test('a search without a match can be cleared', async () => {
  await renderContacts();
  enterSearchText('zz');
  await screen.findByText('Nobody matches “zz”');

  await pressButton('Clear');

  expect(await screen.findByText('Ana Ruiz')).toBeOnTheScreen();
});

test('a search shows the part of a long note that matches', async () => {
  const app = await renderContacts();
  const notes = 'Prefers mornings, and the side door has a keypad: 4471';
  app.records.contacts.push(
    buildContact({ id: 'tom', name: 'Tom', phones: ['+14155550125'], notes }),
  );

  enterSearchText('keypad');

  expect(await screen.findByText(/^….*keypad: 4471$/)).toBeOnTheScreen();
});

test('a search says that it needs a connection', async () => {
  await setOnline(await renderContacts(), false);

  enterSearchText('maria');

  expect(await screen.findByText('This view needs a connection')).toBeOnTheScreen();
});

test('sorting by date created requests that order', async () => {
  const { server } = await renderContacts();

  await pressButton('Sort: Name');
  await pressControl('radio', /Date created/);

  await screen.findByText('Sort: Date created');
  expect(server.getRequests('get', '/contacts').at(-1)?.query.sort).toBe('created');
});

test('a short list has no alphabet index', async () => {
  await renderContacts();

  expect(screen.queryByLabelText('Jump to letter')).toBeNull();
});

test('sorting by last activity removes the alphabet index', async () => {
  const app = createTestApp();
  app.records.contacts.push(...Array.from('ABCDEFGH', (name) => buildContact({ id: name, name })));
  await renderTab(app, 'Contacts');
  await screen.findByLabelText('Jump to letter');

  await pressButton('Sort: Name');
  await pressControl('radio', /Last activity/);

  await screen.findByText('Sort: Last activity');
  expect(screen.queryByLabelText('Jump to letter')).toBeNull();
});

test.each([
  ['Add labels', 'Add to 2 contacts', 'addLabelIds'],
  ['Remove labels', 'Remove from 2 contacts', 'removeLabelIds'],
])('"%s" applies to the selected contacts', async (actionLabel, confirmLabel, fieldName) => {
  const app = await renderContacts();
  fireEvent(screen.getByRole('button', { name: /Ana Ruiz/ }), 'longPress');
  await pressControl('checkbox', /Maria Alvarez/);

  await pressButton(actionLabel);
  await pressControl('checkbox', 'Clients');
  await pressButton(confirmLabel);

  await waitFor(() =>
    expect(app.server.getRequests('post', '/contacts/labels')[0]?.body).toEqual({
      contactIds: ['ana', 'maria'],
      [fieldName]: ['label-1'],
    }),
  );
});

describe('a label chosen for a selection', () => {
  async function chooseLabel() {
    const app = await renderContacts();
    fireEvent(screen.getByRole('button', { name: /Ana Ruiz/ }), 'longPress');
    await pressButton('Add labels');
    await pressControl('checkbox', 'Clients');
    return app;
  }

  test('it is no longer chosen once it is deleted', async () => {
    const app = await chooseLabel();

    app.records.labels.pop();
    await act(async () => app.server.emitEvent({ type: 'labels_changed' }));

    await waitFor(() => expect(screen.getByLabelText('Add to 1 contact')).toBeDisabled());
  });

  test('a failure after the selection has ended is reported', async () => {
    const app = await chooseLabel();
    app.server.handle('post', '/contacts/labels', stallResponse);
    await pressButton('Add to 1 contact');
    await pressButton('Close');
    await pressButton('Done');

    rejectStalledResponses();

    expect(await screen.findByText(/^No connection\./)).toBeOnTheScreen();
  });
});

test('Select all selects every contact of the filter', async () => {
  await renderContacts();
  await pressButton('Select');

  await pressButton('Select all');

  expect(await screen.findByText('3 selected')).toBeOnTheScreen();
});

test('an empty list offers both imports', async () => {
  await renderTab(createTestApp(), 'Contacts');

  expect(await screen.findByRole('button', { name: 'Import from Square' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Import from phone' })).toBeOnTheScreen();
});

test('without Square on the server, Import goes straight to the phone', async () => {
  const app = createTestApp();
  app.records.config.isSquareAvailable = false;
  app.records.contacts.push(buildContact());
  await renderTab(app, 'Contacts');
  await screen.findByText('Maria Alvarez');

  await pressButton('Import');

  expect(await screen.findByRole('checkbox', { name: 'Select all' })).toBeOnTheScreen();
});

test('a failed load offers Retry', async () => {
  const app = createTestApp();
  app.server.rejectRoute('get', '/contacts/sections', 500, 'internal');

  await renderTab(app, 'Contacts');

  expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
});
