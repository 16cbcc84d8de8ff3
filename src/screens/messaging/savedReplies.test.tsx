import { fireEvent, screen } from '@testing-library/react-native';

import { renderConversation, typeMessage } from '../../../dev/testing/conversation';
import { pressButton } from '../../../dev/testing/press';
import { renderApp } from '../../../dev/testing/render';
import { createTestApp, type TestApp } from '../../../dev/testing/testApp';

const REPLY = { id: 'reply-1', title: 'Rates', body: 'Service calls are $95.' };

let app: TestApp;

beforeEach(() => {
  app = createTestApp();
  app.records.savedReplies.push(REPLY);
});

async function saveReply(title: string, body: string) {
  fireEvent.changeText(await screen.findByLabelText('Name'), title);
  fireEvent.changeText(screen.getByLabelText('Reply text'), body);
  await pressButton('Save reply');
}

test('a reply is inserted after the typed text', async () => {
  await renderConversation(app);
  await typeMessage('Hi Maria.');
  await pressButton('Saved replies');

  await pressButton(/Rates/);

  expect(screen.getByLabelText('Message')).toHaveDisplayValue('Hi Maria. Service calls are $95.');
});

test('a new reply appears in the list', async () => {
  await renderApp(app, 'SavedReplies');
  await pressButton('New saved reply');

  await saveReply('On my way', 'About 20 minutes out.');

  expect(await screen.findByRole('button', { name: /On my way/ })).toBeOnTheScreen();
});

test('an edit replaces the reply', async () => {
  await renderApp(app, 'SavedReplies');
  await pressButton(/Rates/);

  await saveReply('Rates', 'Service calls are $110.');

  await screen.findByText('Service calls are $110.');
  expect(screen.queryByText(REPLY.body)).toBeNull();
});

test('deleting the last reply shows the empty state', async () => {
  await renderApp(app, 'SavedReplies');
  await pressButton(/Rates/);

  await pressButton('Delete reply');
  await pressButton('Delete');

  expect(await screen.findByText('No saved replies yet')).toBeOnTheScreen();
});

test('a blank name is refused', async () => {
  await renderApp(app, 'SavedReplyForm', {});

  await saveReply('  ', 'About 20 minutes out.');

  expect(await screen.findByText('Enter a name')).toBeOnTheScreen();
});

test('a failed save keeps the input', async () => {
  app.server.rejectRoute('post', '/saved-replies', 503, 'service_unavailable');
  await renderApp(app, 'SavedReplyForm', {});

  await saveReply('On my way', 'About 20 minutes out.');

  await screen.findByText(/having trouble/);
  expect(screen.getByLabelText('Reply text')).toHaveDisplayValue('About 20 minutes out.');
});
