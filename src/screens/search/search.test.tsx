import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildContact } from '../../../dev/fakes/api/contacts';
import { buildVoicemail } from '../../../dev/fakes/api/voicemails';
import { pressButton, pressControl } from '../../../dev/testing/press';
import { renderApp, setOnline } from '../../../dev/testing/render';
import { createTestApp, type TestApp } from '../../../dev/testing/testApp';
import { SEARCH_LABEL } from '../../search/useSearch';

let app: TestApp;

beforeEach(async () => {
  app = createTestApp();
  await renderApp(app);
  await pressButton(SEARCH_LABEL);
});

async function typeQuery(query: string) {
  fireEvent.changeText(await screen.findByPlaceholderText('Search'), query);
}

function addMessageResult(body: string) {
  const message = app.records.addMessage({ body });
  app.records.searchResults.messages.push({ ...message, contact: null });
  return message;
}

function addResultOfEachKind() {
  app.records.searchResults.contacts.push(buildContact({ name: 'Nina Waters' }));
  app.records.searchResults.voicemails.push(buildVoicemail({ transcript: 'No hot water.' }));
  addMessageResult('The water is off.');
}

test('one query lists contacts, texts and voicemails', async () => {
  addResultOfEachKind();

  await typeQuery('water');

  expect(await screen.findByText('Nina Waters')).toBeOnTheScreen();
  expect(screen.getByText('The water is off.')).toBeOnTheScreen();
  expect(screen.getByText('No hot water.')).toBeOnTheScreen();
});

test('a chip limits the results to its kind', async () => {
  addResultOfEachKind();
  await typeQuery('water');

  await pressControl('radio', 'Voicemail 1');

  expect(await screen.findByText('No hot water.')).toBeOnTheScreen();
  expect(screen.queryByText('Nina Waters')).not.toBeOnTheScreen();
});

test('See all reveals the rows beyond the first three of a section', async () => {
  addResultOfEachKind();
  ['water 2', 'water 3', 'water 4'].forEach(addMessageResult);
  await typeQuery('water');
  await screen.findByText('water 3');
  expect(screen.queryByText('water 4')).not.toBeOnTheScreen();

  await pressButton('See all in Messages');

  expect(await screen.findByText('water 4')).toBeOnTheScreen();
});

test('a text opens its conversation at that message', async () => {
  const message = addMessageResult('The water is off.');
  await typeQuery('water');

  await pressButton(/The water is off/);

  await screen.findByRole('article');
  const [request] = app.server.getRequests('get', '/threads/{id}/timeline').slice(-1);
  expect(request?.query).toMatchObject({ aroundMessageId: message.id });
});

test('a contact is texted at the number that matched', async () => {
  app.records.searchResults.contacts.push(
    buildContact({ phones: ['+14155550118', '+14155550183'] }),
  );
  await typeQuery('0183');

  await pressButton('Text Maria Alvarez');

  await waitFor(() =>
    expect(app.server.getRequests('post', '/threads')[0]?.body).toEqual({
      remoteNumber: '+14155550183',
    }),
  );
});

test('a full number that no contact has can be called', async () => {
  await typeQuery('415.555.0199');

  expect(await screen.findByRole('button', { name: 'Call (415) 555-0199' })).toBeOnTheScreen();
});

test('an oversized query is cut to 200 code points', async () => {
  await typeQuery(` ${'🔧'.repeat(300)}`);

  await screen.findByText('No results');
  expect(app.server.getRequests('get', '/search')[0]?.query).toEqual({ query: '🔧'.repeat(200) });
});

test('a query without results is named and can be cleared', async () => {
  await typeQuery('zebra');
  await screen.findByText('Nothing matches “zebra”.');

  await pressButton('Clear');

  expect(screen.getByPlaceholderText('Search')).toHaveDisplayValue('');
});

test('a deleted voicemail leaves the results', async () => {
  app.records.searchResults.voicemails.push(buildVoicemail({ transcript: 'No hot water.' }));
  await typeQuery('water');
  await screen.findByText('No hot water.');

  app.records.searchResults.voicemails = [];
  await act(async () =>
    app.server.emitEvent({
      type: 'voicemail_changed',
      voicemailId: 'voicemail-1',
      threadId: 'thread-1',
    }),
  );

  expect(await screen.findByText('No results')).toBeOnTheScreen();
});

test('a query typed offline runs after reconnecting', async () => {
  addResultOfEachKind();
  await setOnline(app, false);
  await typeQuery('water');
  await screen.findByText('Your results will appear when you’re back online.');

  await setOnline(app, true);

  expect(await screen.findByText('Nina Waters')).toBeOnTheScreen();
});

test('a failed search offers Retry', async () => {
  app.server.rejectRoute('get', '/search', 429, 'rate_limited');

  await typeQuery('water');

  expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
});
