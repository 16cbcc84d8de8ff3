import { focusManager } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import moment from 'moment';

import { buildCall } from '../../../dev/fakes/api/calls';
import { pressButton, pressControl } from '../../../dev/testing/press';
import { renderTab } from '../../../dev/testing/render';
import { createTestApp } from '../../../dev/testing/testApp';
import type { Call } from '../../calling/activeCall';

async function renderCalls(...calls: Call[]) {
  const app = createTestApp();
  app.records.calls.push(...calls);
  app.records.unreadCounts.calls = calls.filter((call) => !call.read).length;
  await renderTab(app, 'Calls');
  return app;
}

afterEach(() => focusManager.setFocused(undefined));

test('the empty tab opens the dialer', async () => {
  await renderCalls();
  await screen.findByText('No calls yet');

  await pressButton('Dial');

  expect(await screen.findByText('Calling from (415) 555-0142')).toBeOnTheScreen();
});

test('each day has one heading', async () => {
  const yesterday = moment().subtract(1, 'day').toISOString();

  await renderCalls(
    buildCall({ id: '1' }),
    buildCall({ id: '2', at: yesterday }),
    buildCall({ id: '3', at: yesterday }),
  );

  expect(await screen.findAllByText(/^(Today|Yesterday)$/)).toHaveLength(2);
});

test('Call back calls the number of the row', async () => {
  const call = buildCall();
  const { server } = await renderCalls(call);

  await pressButton(/Incoming/);
  await pressButton('Call back');

  await waitFor(() =>
    expect(server.getRequests('post', '/calls')).toMatchObject([
      { body: { remoteNumber: call.remoteNumber } },
    ]),
  );
});

test('Add contact opens the form with the number', async () => {
  await renderCalls(buildCall());

  await pressButton(/Incoming/);
  await pressButton('Add contact');

  expect(await screen.findByDisplayValue('(415) 555-0118')).toBeOnTheScreen();
});

test('a caller can be taken out of "Needs reply"', async () => {
  const call = buildCall({ outcome: 'missed' });
  const { server } = await renderCalls(call);
  fireEvent.press(await screen.findByText('Needs reply'));

  await pressButton(/Missed/);
  await pressButton('No reply needed');

  await waitFor(() =>
    expect(server.getRequests('patch', '/threads/{id}')).toMatchObject([
      { path: { id: call.threadId }, body: { needsReply: false } },
    ]),
  );
});

test('likely spam can also be blocked', async () => {
  await renderCalls(buildCall({ routingReason: 'spam', outcome: 'blocked' }));

  await pressButton(/Likely spam/);

  expect(screen.getByRole('button', { name: 'Block' })).toBeOnTheScreen();
});

test('a private number cannot be called back', async () => {
  await renderCalls(buildCall({ remoteNumber: 'anonymous' }));

  await pressButton(/Private number/);

  expect(screen.getByRole('button', { name: 'View history' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Call back' })).toBeNull();
});

test('a missed call is marked as read on leaving the tab', async () => {
  const call = buildCall({ outcome: 'missed', read: false });
  await renderCalls(call);
  await screen.findByRole('tab', { name: 'Calls, 1 unread' });
  expect(call.read).toBe(false);

  await pressControl('tab', 'Messages');

  await waitFor(() => expect(call.read).toBe(true));
});

test('a missed call is marked as read on leaving the app', async () => {
  const call = buildCall({ outcome: 'missed', read: false });
  await renderCalls(call);
  await screen.findByRole('tab', { name: 'Calls, 1 unread' });

  await act(async () => focusManager.setFocused(false));

  await waitFor(() => expect(call.read).toBe(true));
});
