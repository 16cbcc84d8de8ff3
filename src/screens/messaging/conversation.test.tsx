import { focusManager } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as Clipboard from 'expo-clipboard';

import { buildExpiredAccount } from '../../../dev/fakes/api/account';
import { buildCall } from '../../../dev/fakes/api/calls';
import { buildThread, CUSTOMER_NUMBER } from '../../../dev/fakes/api/messaging';
import { buildVoicemail } from '../../../dev/fakes/api/voicemails';
import { renderConversation, sendMessage, typeMessage } from '../../../dev/testing/conversation';
import { pressButton, pressControl } from '../../../dev/testing/press';
import { renderApp, setOnline } from '../../../dev/testing/render';
import { stallResponse } from '../../../dev/testing/stallResponse';
import { createTestApp, type TestApp } from '../../../dev/testing/testApp';
import type { Message } from '../../messaging/models';
import { isThreadOpen } from '../../messaging/openThread';

jest.mock('expo-clipboard');

const THREAD_ID = buildThread().id;

let app: TestApp;

beforeEach(() => {
  app = createTestApp();
  focusManager.setFocused(true);
});

async function chooseBubbleAction(body: string, action: string) {
  fireEvent(await screen.findByText(body), 'longPress');
  await pressButton(action);
}

describe('bubbles', () => {
  test.each<[RegExp, Partial<Message>]>([
    [/^Queued/, { status: 'queued' }],
    [/^Sent \d/, { status: 'sent' }],
    [/^Delivered \d/, { status: 'delivered' }],
    [/can’t receive texts/, { status: 'failed', failureReason: 'invalid_destination' }],
    [/Retry could send it twice/, { status: 'failed', failureReason: 'outcome_unknown' }],
    [/Auto-reply · Do not disturb/, { status: 'sent', autoReplyKind: 'dnd' }],
    [/Campaign · Delivered/, { status: 'delivered', campaignId: 'campaign-1' }],
    [/You can still text them yourself/, { body: 'Cancel', keyword: 'opt_out' }],
  ])('a text is captioned %s', async (expectedCaption, message) => {
    app.records.addMessage(message);

    await renderConversation(app);

    expect(await screen.findByText(expectedCaption)).toBeOnTheScreen();
  });

  test('Copy puts the body on the clipboard', async () => {
    app.records.addMessage({ body: 'Gate code 4821' });
    await renderConversation(app);

    await chooseBubbleAction('Gate code 4821', 'Copy');

    expect(Clipboard.setStringAsync).toHaveBeenCalledWith('Gate code 4821');
  });

  test('a web address opens in the browser', async () => {
    app.records.addMessage({ body: 'See example.com/heater' });
    await renderConversation(app);

    await pressControl('link', 'example.com/heater');

    expect(app.services.system.openUrl).toHaveBeenCalledWith('https://example.com/heater');
  });

  test('Retry starts the attempt after the failed one', async () => {
    app.records.addMessage({ status: 'failed', attempt: 2 });
    await renderConversation(app);

    await pressButton('Retry');

    await screen.findByText(/^Sent \d/);
    expect(app.records.messages).toMatchObject([{ attempt: 3 }]);
  });

  test('a failed text can be deleted', async () => {
    app.records.addMessage({ status: 'failed', body: 'Same gate code?' });
    await renderConversation(app);

    await chooseBubbleAction('Same gate code?', 'Delete');

    expect(await screen.findByText('Start the conversation')).toBeOnTheScreen();
  });
});

test('a conversation that opens at a message requests the page around it', async () => {
  const { id } = app.records.addMessage({ body: 'Gate code 4821' });

  await renderApp(app, 'Conversation', { remoteNumber: CUSTOMER_NUMBER, messageId: id });

  await screen.findByText('Gate code 4821');
  expect(app.server.getRequests('get', '/threads/{id}/timeline')).toMatchObject([
    { query: { aroundMessageId: id } },
  ]);
});

test('a call and its voicemail appear in the conversation', async () => {
  const voicemail = buildVoicemail({ transcript: 'There’s a puddle.' });
  const call = buildCall({ outcome: 'voicemail', endReason: 'no_answer', voicemail });
  app.server.handle('get', '/threads/{id}/timeline', () => ({
    items: [{ type: 'call', call }],
    nextCursor: null,
    previousCursor: null,
  }));

  await renderConversation(app);

  expect(await screen.findByText('Missed call')).toBeOnTheScreen();
  expect(screen.getByText('There’s a puddle.')).toBeOnTheScreen();
});

describe('sending', () => {
  test('Send moves the trimmed draft to the server', async () => {
    await renderConversation(app);

    await sendMessage(' On my way\n');

    await screen.findByText(/^Sent \d/);
    expect(app.records.messages).toMatchObject([
      { remoteNumber: CUSTOMER_NUMBER, body: 'On my way' },
    ]);
    expect(screen.getByLabelText('Message')).toHaveDisplayValue('');
  });

  test('the bubble appears before the server answers', async () => {
    app.server.handle('post', '/messages', stallResponse);
    await renderConversation(app);

    await sendMessage('On my way');

    expect(screen.getByLabelText('You: On my way')).toBeOnTheScreen();
  });

  test('an accepted text shows as sent when the timeline cannot be read', async () => {
    app.server.rejectRoute('get', '/threads/{id}/timeline', 400, 'invalid_request');
    await renderConversation(app);
    await screen.findByText('Couldn’t load this conversation');

    await sendMessage('On my way');

    expect(await screen.findByText(/^Sent \d/)).toBeOnTheScreen();
  });

  test('a queued text can be deleted offline', async () => {
    await renderConversation(app);
    await setOnline(app, false);
    await sendMessage('On my way');

    await chooseBubbleAction('On my way', 'Delete');

    expect(screen.queryByText('On my way')).toBeNull();
  });

  test('the daily limit replaces "Not sent" under the bubble', async () => {
    app.server.rejectRoute('post', '/messages', 429, 'daily_limit_reached');
    await renderConversation(app);

    await sendMessage('On my way');

    await screen.findByText('Daily sending limit reached, try tomorrow.');
    expect(screen.queryByText('Not sent')).toBeNull();
  });

  test('a text to a destination that is not allowed offers no Retry', async () => {
    app.server.rejectRoute('post', '/messages', 400, 'destination_not_allowed');
    await renderConversation(app);

    await sendMessage('On my way');

    await screen.findByText(/can’t reach this number/);
    expect(screen.queryByRole('button', { name: 'Retry' })).toBeNull();
  });

  test('with an expired subscription, Send opens the paywall and keeps the draft', async () => {
    await renderConversation(createTestApp({ account: buildExpiredAccount() }));

    await sendMessage('On my way');
    await screen.findByText('Your line is paused');
    await pressButton('Close');

    expect(screen.getByLabelText('Message')).toHaveDisplayValue('On my way');
  });

  test('the counter counts an emoji as one character', async () => {
    await renderConversation(app);

    await typeMessage('🔧'.repeat(1600));

    expect(screen.getByText('1,600/1,600')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Send' })).toBeEnabled();
  });

  test('a sender that cannot be texted has no composer', async () => {
    app.records.addMessage({}, { canText: false });

    await renderConversation(app);

    await screen.findByText('You can’t text this sender');
    expect(screen.queryByLabelText('Message')).toBeNull();
  });
});

describe('the open thread', () => {
  const listReadRequests = () => app.server.getRequests('patch', '/threads/{id}');

  async function receiveText() {
    await act(async () => app.records.addMessage({ body: 'Hello?' }, { unreadCount: 1 }));
    await screen.findByLabelText('Customer: Hello?');
  }

  test('a text that arrives on screen is marked as read', async () => {
    await renderConversation(app);

    await receiveText();

    await waitFor(() => expect(listReadRequests()).toMatchObject([{ body: { read: true } }]));
  });

  test('a text that arrives in the background stays unread', async () => {
    await renderConversation(app);
    await act(async () => focusManager.setFocused(false));

    await receiveText();

    expect(listReadRequests()).toEqual([]);
  });

  test('the thread is open until the owner goes back', async () => {
    await renderConversation(app);
    await waitFor(() => expect(isThreadOpen(THREAD_ID)).toBe(true));

    await pressButton('Back');

    expect(isThreadOpen(THREAD_ID)).toBe(false);
  });
});
