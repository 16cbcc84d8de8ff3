import { act, screen, waitFor } from '@testing-library/react-native';

import { buildContact, buildLabel } from '../../../dev/fakes/api/contacts';
import { buildPage } from '../../../dev/fakes/api/InMemoryServer';
import { buildMessage } from '../../../dev/fakes/api/messaging';
import { pressButton, pressControl } from '../../../dev/testing/press';
import { renderApp } from '../../../dev/testing/render';
import { rejectStalledResponses, stallResponse } from '../../../dev/testing/stallResponse';
import { createTestApp } from '../../../dev/testing/testApp';
import type { Contact } from '../../contacts/types';

async function renderSheet(overrides?: Partial<Contact>) {
  const app = createTestApp();
  const contact = buildContact(overrides);
  app.records.contacts.push(contact);
  app.records.labels.push(buildLabel());
  await renderApp(app, 'ContactSheet', { contactId: contact.id });
  await screen.findByText('No calls or texts yet');
  return { ...app, contact };
}

test.each(['VIP', 'Mute', 'Block'])('the %s switch moves before the response', async (name) => {
  const { server } = await renderSheet();
  server.handle('patch', '/contacts/{id}', stallResponse);

  await pressControl('switch', name);

  expect(await screen.findByRole('switch', { name, checked: true })).toBeOnTheScreen();
});

test('a switch moves back when its request fails', async () => {
  const { server } = await renderSheet();
  server.rejectRoute('patch', '/contacts/{id}', 503, 'service_unavailable');

  await pressControl('switch', 'VIP');

  await screen.findByText(/Shopbell is having trouble/);
  expect(await screen.findByRole('switch', { name: 'VIP', checked: false })).toBeOnTheScreen();
});

test('a label is added from the header', async () => {
  const { contact } = await renderSheet();

  await pressButton('Add label');
  await pressControl('checkbox', 'Clients');

  await waitFor(() => expect(contact.labelIds).toEqual(['label-1']));
});

test('the owner can record an opt-out', async () => {
  const { contact } = await renderSheet();

  await pressButton('More');
  await pressButton(/Record an opt-out/);

  await waitFor(() => expect(contact.optedOut).toBe(true));
});

test('an opt-out that the owner recorded can be undone', async () => {
  const { contact } = await renderSheet({ optedOut: true });

  await pressButton('Undo opt-out');

  await waitFor(() => expect(contact.optedOut).toBe(false));
});

test('a customer’s own opt-out has no undo', async () => {
  await renderSheet({ optedOut: true, optedOutByCustomer: true });

  expect(screen.getByText(/can text START/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Undo opt-out' })).toBeNull();
});

test('E-mail opens the mail app', async () => {
  const { services } = await renderSheet({ email: 'maria@example.com' });

  await pressButton('E-mail');

  expect(services.system.composeEmail).toHaveBeenCalledWith('maria@example.com');
});

test('a new text appears in the timeline', async () => {
  const { server } = await renderSheet();
  const message = buildMessage();
  server.handle('get', '/contacts/{id}/timeline', () => ({
    ...buildPage([{ type: 'message' as const, message }]),
    previousCursor: null,
  }));

  const { id: messageId, threadId } = message;
  await act(async () => server.emitEvent({ type: 'message_changed', messageId, threadId }));

  expect(await screen.findByText('Maria texted')).toBeOnTheScreen();
});

test('a contact that another phone deletes says so', async () => {
  const { records, server } = await renderSheet();

  records.contacts.pop();
  await act(async () => server.emitEvent({ type: 'contacts_changed' }));

  expect(await screen.findByText('This contact was deleted')).toBeOnTheScreen();
});

test('a deletion that fails after the owner went back is reported', async () => {
  const { server } = await renderSheet();
  server.handle('delete', '/contacts/{id}', stallResponse);
  await pressButton('More');
  await pressButton('Delete contact');
  await pressButton('Delete');
  await pressButton('Back');

  rejectStalledResponses();

  expect(await screen.findByText(/^No connection\./)).toBeOnTheScreen();
});
