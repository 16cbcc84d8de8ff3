import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildContact, buildLabel } from '../../../dev/fakes/api/contacts';
import { pressButton, pressControl } from '../../../dev/testing/press';
import { renderApp } from '../../../dev/testing/render';
import { createTestApp } from '../../../dev/testing/testApp';

async function renderNewContactForm(app = createTestApp()) {
  await renderApp(app, 'ContactForm', {});
  return app;
}

async function fillField(label: string, text: string) {
  const field = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(field, text));
  await act(async () => fireEvent(field, 'blur'));
}

test('a new contact is saved with its number in E.164 form', async () => {
  const app = await renderNewContactForm();
  await fillField('Name', ' Maria Alvarez ');
  await fillField('Main number', '415.555.0118');

  await pressButton('Save');

  await screen.findByRole('heading', { name: 'Maria Alvarez' });
  expect(app.records.contacts).toMatchObject([{ name: 'Maria Alvarez', phones: ['+14155550118'] }]);
});

test('an unknown number fills in the form', async () => {
  await renderApp(createTestApp(), 'ContactForm', { phone: '+14155550177' });

  expect(await screen.findByLabelText('Main number')).toHaveDisplayValue('(415) 555-0177');
});

test('an incomplete number is marked when its field loses focus', async () => {
  await renderNewContactForm();

  await fillField('Main number', '(415) 555-018');

  expect(await screen.findByText('Enter a valid number')).toBeOnTheScreen();
});

test('a seven-digit number asks for the area code', async () => {
  await renderNewContactForm();

  await fillField('Main number', '555-0118');

  expect(await screen.findByText('Include the area code')).toBeOnTheScreen();
});

test('a number that is already saved leads to its contact', async () => {
  const app = createTestApp();
  app.records.contacts.push(buildContact());
  await renderNewContactForm(app);
  await fillField('Main number', '4155550118');
  await screen.findByText('Maria Alvarez already has this number');

  await pressButton('Open that contact');

  expect(await screen.findByRole('heading', { name: 'Maria Alvarez' })).toBeOnTheScreen();
});

test('a save with a duplicate number is reported only at its field', async () => {
  const app = await renderNewContactForm();
  app.server.rejectRoute('post', '/contacts', 409, 'number_already_saved');
  await fillField('Main number', '4155550118');
  await waitFor(() => expect(app.server.getRequests('get', '/number-flags')).toHaveLength(1));
  app.records.contacts.push(buildContact());

  await pressButton('Save');

  await screen.findByText('Maria Alvarez already has this number');
  expect(screen.getAllByText(/already has this number/)).toHaveLength(1);
});

test('a label created in the form is chosen', async () => {
  await renderNewContactForm();
  await pressButton('New label');
  await fillField('Label name', 'Leads');

  await pressButton('Save label');

  expect(await screen.findByRole('checkbox', { name: 'Leads', checked: true })).toBeOnTheScreen();
});

test('a chosen label that another phone deletes is left out of the contact', async () => {
  const app = createTestApp();
  app.records.labels.push(buildLabel());
  await renderNewContactForm(app);
  await fillField('Main number', '4155550118');
  await pressControl('checkbox', 'Clients');
  app.records.labels.pop();
  await act(async () => app.server.emitEvent({ type: 'labels_changed' }));
  await waitFor(() => expect(screen.queryByRole('checkbox')).toBeNull());

  await pressButton('Save');

  await waitFor(() => expect(app.records.contacts).toMatchObject([{ labelIds: [] }]));
});

test('a failed save keeps what was typed', async () => {
  const app = await renderNewContactForm();
  app.server.rejectRoute('post', '/contacts', 409, 'contact_limit_reached');
  await fillField('Main number', '4155550118');

  await pressButton('Save');

  await screen.findByText(/up to 50,000 contacts/);
  expect(screen.getByLabelText('Main number')).toHaveDisplayValue('(415) 555-0118');
});

test('Cancel asks before discarding edits', async () => {
  await renderNewContactForm();
  await fillField('Name', 'Maria');

  await pressButton('Cancel');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  await pressButton('Keep editing');
});

test('Cancel closes an unchanged form at once', async () => {
  await renderNewContactForm();

  await pressButton('Cancel');

  await waitFor(() => expect(screen.queryByLabelText('Main number')).toBeNull());
});

describe('an edit of a contact that another phone deletes', () => {
  async function editDeletedContact(contact = buildContact()) {
    const app = createTestApp();
    app.records.contacts.push(contact);
    await renderApp(app, 'ContactSheet', { contactId: 'contact-1' });
    await pressButton('Edit');
    await fillField('Notes', 'Gate code 4471');
    app.records.contacts.pop();
    await act(async () => app.server.emitEvent({ type: 'contacts_changed' }));
    await screen.findByText('Deleted on another phone');
    return app;
  }

  test('keeps what was typed', async () => {
    await editDeletedContact();

    expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Gate code 4471');
  });

  test('stays a VIP when it is added again', async () => {
    const app = await editDeletedContact(buildContact({ vip: true }));

    await pressButton('Save');

    await waitFor(() => expect(app.records.contacts).toMatchObject([{ vip: true }]));
  });

  test('is saved as a new contact, whose sheet opens', async () => {
    await editDeletedContact();

    await pressButton('Save');

    expect(await screen.findByRole('heading', { name: 'Maria Alvarez' })).toBeOnTheScreen();
    expect(screen.getByText('Gate code 4471')).toBeOnTheScreen();
  });
});
