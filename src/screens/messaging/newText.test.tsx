import { fireEvent, screen } from '@testing-library/react-native';

import { buildContact } from '../../../dev/fakes/api/contacts';
import { sendMessage, typeMessage } from '../../../dev/testing/conversation';
import { pressButton, pressControl } from '../../../dev/testing/press';
import { renderApp, renderTab, setOnline } from '../../../dev/testing/render';
import { createTestApp } from '../../../dev/testing/testApp';

async function renderNewText(recipient: string) {
  await renderApp(createTestApp(), 'NewText');
  fireEvent.changeText(await screen.findByLabelText('To'), recipient);
}

test.each([
  ['', 'Choose a contact or enter a number'],
  ['415', 'Enter a valid number'],
  ['555-0101', 'Include the area code'],
  ['911', "Text to 911 isn't available. Call instead."],
  ['988', "Text to 988 isn't available. Call instead."],
])('sending to "%s" shows "%s" and keeps the draft', async (recipient, expectedError) => {
  await renderNewText(recipient);

  await sendMessage('On my way');

  expect(screen.getByText(expectedError)).toBeOnTheScreen();
  expect(screen.getByLabelText('Message')).toHaveDisplayValue('On my way');
});

test('a failed contact search is reported as an error', async () => {
  const app = createTestApp();
  app.server.rejectRoute('get', '/contacts', 503, 'service_unavailable');

  await renderApp(app, 'NewText');

  expect(await screen.findByText('Couldn’t search your contacts')).toBeOnTheScreen();
});

test('choosing a recipient moves the draft to the conversation', async () => {
  await renderNewText('415 555 0101');
  await typeMessage('On my way');

  await pressButton('Text (415) 555-0101');

  await screen.findByText('Not in contacts');
  expect(screen.getByLabelText('Message')).toHaveDisplayValue('On my way');
});

test('Cancel discards a typed text only after a confirmation', async () => {
  await renderNewText('');
  await typeMessage('On my way');

  await pressButton('Cancel');
  await pressButton('Discard');
  await screen.findByText('No conversations yet');
  await pressButton('New text');

  expect(await screen.findByLabelText('Message')).toHaveDisplayValue('');
});

test('offline, a cached contact is suggested', async () => {
  const app = createTestApp();
  app.records.contacts.push(buildContact({ name: 'Abby Lindgren' }));
  await renderTab(app, 'Contacts');
  await screen.findByText('Abby Lindgren');
  await pressControl('tab', 'Messages');
  await screen.findByText('No conversations yet');
  await setOnline(app, false);
  await pressButton('New text');

  fireEvent.changeText(await screen.findByLabelText('To'), 'abby');

  expect(await screen.findByText('1 match')).toBeOnTheScreen();
});
