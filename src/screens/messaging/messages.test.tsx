import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { ScreenStackItem } from 'react-native-screens';

import { buildExpiredAccount } from '../../../dev/fakes/api/account';
import { buildPage } from '../../../dev/fakes/api/InMemoryServer';
import { buildAttachment, CUSTOMER_NUMBER } from '../../../dev/fakes/api/messaging';
import { renderConversation, sendMessage } from '../../../dev/testing/conversation';
import { pressButton, pressControl } from '../../../dev/testing/press';
import { renderApp, renderTab, setOnline } from '../../../dev/testing/render';
import { createTestApp } from '../../../dev/testing/testApp';
import * as threadActions from '../../components/messaging/threadActions';
import type { Message } from '../../messaging/models';

const CUSTOMER_ROW = /\(415\) 555-0177/;

async function runRowAction(actionName: string, name = CUSTOMER_ROW) {
  const row = await screen.findByRole('button', { name });
  await act(
    async () => void fireEvent(row, 'accessibilityAction', { nativeEvent: { actionName } }),
  );
}

describe('without conversations', () => {
  test('the filter chips are hidden', async () => {
    await renderTab(createTestApp(), 'Messages');

    expect(await screen.findByText('No conversations yet')).toBeVisible();
    expect(screen.queryByRole('radio')).toBeNull();
  });

  test('New text opens the paywall when the subscription is expired', async () => {
    await renderTab(createTestApp({ account: buildExpiredAccount() }), 'Messages');
    await screen.findByText('No conversations yet');

    await pressButton('New text');

    expect(await screen.findByText('Your line is paused')).toBeVisible();
  });

  test('a failed load can be retried', async () => {
    const app = createTestApp();
    app.server.rejectRoute('get', '/threads', 400, 'invalid_request');
    await renderTab(app, 'Messages');
    await screen.findByText('Couldn’t load your messages');

    app.server.handle('get', '/threads', () => buildPage([]));
    await pressButton('Retry');

    expect(await screen.findByText('No conversations yet')).toBeVisible();
  });
});

describe('rows', () => {
  test.each<[string, Partial<Message>]>([
    ['You: All set', { status: 'delivered' }],
    ['Not sent · All set', { status: 'failed' }],
    ['Auto-reply sent', { status: 'sent', autoReplyKind: 'dnd' }],
    ['Photo · All set', { attachments: [buildAttachment()] }],
    ['File', { body: '', attachments: [buildAttachment({ kind: 'file' })] }],
  ])('a row previews "%s"', async (expectedPreview, message) => {
    const app = createTestApp();
    app.records.addMessage({ body: 'All\nset', ...message });

    await renderTab(app, 'Messages');

    expect(await screen.findByText(expectedPreview)).toBeVisible();
  });

  test('an unread row previews the customer’s text instead of the auto-reply to it', async () => {
    const app = createTestApp();
    app.records.addMessage(
      { status: 'sent', autoReplyKind: 'dnd' },
      { unreadCount: 1, unreadText: 'Free today?' },
    );

    await renderTab(app, 'Messages');

    expect(await screen.findByText('Free today?')).toBeVisible();
  });

  test('a draft to a number without texts has a row', async () => {
    await renderApp(createTestApp(), 'Conversation', { remoteNumber: CUSTOMER_NUMBER });

    fireEvent.changeText(await screen.findByLabelText('Message'), 'The repipe comes to');
    await pressButton('Back');

    expect(await screen.findByText('Draft · The repipe comes to')).toBeVisible();
  });

  test('a new text renders only its own row', async () => {
    const app = createTestApp();
    for (const remoteNumber of [CUSTOMER_NUMBER, '+14155550118', '+14155550125']) {
      app.records.addMessage({ remoteNumber });
    }
    await renderTab(app, 'Messages');
    await screen.findByRole('button', { name: CUSTOMER_ROW });
    const rowRenders = jest.spyOn(threadActions, 'buildSwipeActions');

    await act(async () => app.records.addMessage({ body: 'Hello?', at: '2026-03-09T18:00:00Z' }));
    await screen.findByText('Hello?');

    expect(rowRenders.mock.calls.map(([thread]) => thread.remoteNumber)).toEqual([CUSTOMER_NUMBER]);
  });

  test('a swipe back shows the current rows before it ends', async () => {
    const app = createTestApp();
    await renderConversation(app);
    await sendMessage('On my way');
    await screen.findByText(/^Sent \d/);

    const [tabsScreen] = screen.UNSAFE_getAllByType(ScreenStackItem);
    act(() => tabsScreen?.props.onWillAppear());

    expect(await screen.findByText('You: On my way', { includeHiddenElements: true })).toBeTruthy();
  });

  test('a new text updates the tab’s badge', async () => {
    const app = createTestApp();
    await renderTab(app, 'Messages');
    await screen.findByText('No conversations yet');

    app.records.unreadCounts.messages = 1;
    await act(async () => app.records.addMessage({}, { unreadCount: 1 }));

    expect(await screen.findByRole('tab', { name: 'Messages, 1 unread' })).toBeVisible();
  });
});

describe('row actions', () => {
  test('Unread adds the badge', async () => {
    const app = createTestApp();
    app.records.addMessage();
    await renderTab(app, 'Messages');

    await runRowAction('Unread');

    expect(await screen.findByLabelText('1 unread')).toBeVisible();
  });

  test('a failed Read restores the badge', async () => {
    const app = createTestApp();
    app.records.addMessage({}, { unreadCount: 3 });
    app.server.rejectRoute('patch', '/threads/{id}', 503, 'service_unavailable');
    await renderTab(app, 'Messages');

    await runRowAction('Read');

    await screen.findByText(/having trouble/);
    expect(await screen.findByLabelText('3 unread')).toBeVisible();
  });

  test('Block is confirmed by a toast', async () => {
    const app = createTestApp();
    app.records.addMessage();
    await renderTab(app, 'Messages');
    await runRowAction('Block');

    await pressButton('Block');

    expect(await screen.findByText('(415) 555-0177 is blocked')).toBeOnTheScreen();
  });

  test('a long press names the Unread action in full', async () => {
    const app = createTestApp();
    app.records.addMessage();
    await renderTab(app, 'Messages');

    fireEvent(await screen.findByRole('button', { name: CUSTOMER_ROW }), 'longPress');

    expect(await screen.findByText('Mark as unread')).toBeOnTheScreen();
  });

  test('No reply needed clears needsReply', async () => {
    const app = createTestApp();
    app.records.addMessage({}, { needsReply: true });
    await renderTab(app, 'Messages');

    await runRowAction('No reply needed');

    await waitFor(() =>
      expect(app.server.getRequests('patch', '/threads/{id}')).toMatchObject([
        { body: { needsReply: false } },
      ]),
    );
  });
});

describe('filters', () => {
  async function renderEmptyFilter() {
    const app = createTestApp();
    app.records.addMessage();
    await renderTab(app, 'Messages');
    await screen.findByRole('button', { name: CUSTOMER_ROW });
    app.server.handle('get', '/threads', () => buildPage([]));
    await pressControl('radio', 'Needs reply');
    await screen.findByText('Nothing in “Needs reply”');
    return app;
  }

  test('a chip is sent to the server as a filter', async () => {
    const app = await renderEmptyFilter();

    expect(app.server.getRequests('get', '/threads').at(-1)?.query).toEqual({
      filter: 'needs_reply',
    });
  });

  test('Clear filter shows all rows again', async () => {
    await renderEmptyFilter();

    await pressButton('Clear filter');

    expect(await screen.findByRole('button', { name: CUSTOMER_ROW })).toBeVisible();
  });
});

test('offline, the rows stay below a banner', async () => {
  const app = createTestApp();
  app.records.addMessage();
  await renderTab(app, 'Messages');
  await screen.findByRole('button', { name: CUSTOMER_ROW });

  await setOnline(app, false);

  expect(screen.getByText('Texts will send when you’re back online.')).toBeVisible();
  expect(screen.getByRole('button', { name: CUSTOMER_ROW })).toBeVisible();
});

test('with notifications denied, a warning opens Settings', async () => {
  const app = createTestApp();
  jest.spyOn(app.services.push, 'getPermission').mockResolvedValue('denied');
  await renderTab(app, 'Messages');
  await screen.findByText('Your line can’t ring');

  await pressButton('Settings');

  expect(app.services.system.openSettings).toHaveBeenCalled();
});
