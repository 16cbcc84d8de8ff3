import { focusManager } from '@tanstack/react-query';
import { act, screen, waitFor } from '@testing-library/react-native';

import { buildRingingCall } from '../../dev/fakes/api/calls';
import { buildCampaign } from '../../dev/fakes/api/campaigns';
import { buildThread, CUSTOMER_NUMBER } from '../../dev/fakes/api/messaging';
import { buildVoicemail } from '../../dev/fakes/api/voicemails';
import { FAKE_PUSH_TOKEN } from '../../dev/fakes/FakePushService';
import { pressButton } from '../../dev/testing/press';
import { renderApp, setOnline } from '../../dev/testing/render';
import { createTestApp, type TestApp } from '../../dev/testing/testApp';
import type { PushData, PushMessage } from '../services/push';
import type { SystemCallService } from '../services/systemCalls';

const OTHER_NUMBER = '+14155550118';

let app: TestApp;

beforeEach(() => {
  app = createTestApp();
});

function buildPush(data: PushData): PushMessage {
  return { title: 'Title', body: 'Body', data };
}

function buildTextPush(remoteNumber = CUSTOMER_NUMBER): PushMessage {
  return buildPush({ type: 'message', threadId: buildThread({ remoteNumber }).id, remoteNumber });
}

function tapNotification(message: PushMessage) {
  return act(async () => app.services.push.openMessage(message));
}

function expectRegistration(expectedBody: object) {
  return waitFor(() =>
    expect(app.server.getRequests('post', '/devices').at(-1)?.body).toMatchObject(expectedBody),
  );
}

async function openConversation() {
  app.records.addMessage();
  await renderApp(app, 'Conversation', { remoteNumber: CUSTOMER_NUMBER });
  await screen.findByRole('article');
}

describe('registration', () => {
  test('the device token is sent at launch', async () => {
    await renderApp(app);

    await expectRegistration({ token: FAKE_PUSH_TOKEN, platform: 'android' });
  });

  test('the VoIP token is sent when it arrives', async () => {
    const systemCalls: SystemCallService = app.services.systemCalls;
    const onVoipToken = jest.spyOn(systemCalls, 'onVoipToken');
    await renderApp(app);

    await act(async () => onVoipToken.mock.lastCall?.[0]('voip-token'));

    await expectRegistration({ token: FAKE_PUSH_TOKEN, voipToken: 'voip-token' });
  });

  test('the first registration includes a VoIP token that is known at launch', async () => {
    const systemCalls: SystemCallService = app.services.systemCalls;
    jest.spyOn(systemCalls, 'onVoipToken').mockImplementation((handler) => {
      handler('voip-token');
      return () => {};
    });

    await renderApp(app);
    await expectRegistration({ token: FAKE_PUSH_TOKEN });

    const [firstRequest] = app.server.getRequests('post', '/devices');
    expect(firstRequest?.body).toMatchObject({ voipToken: 'voip-token' });
  });

  test('a replaced token is sent', async () => {
    await renderApp(app);
    await expectRegistration({ token: FAKE_PUSH_TOKEN });

    await act(async () => app.services.push.replaceToken('new-token'));

    await expectRegistration({ token: 'new-token' });
  });

  test('a failed registration is repeated after a reconnection', async () => {
    const register = jest.spyOn(app.services.push, 'register');
    register.mockRejectedValueOnce(new Error('SERVICE_NOT_AVAILABLE'));
    await renderApp(app);
    await waitFor(() => expect(register).toHaveBeenCalled());

    await setOnline(app, true);

    await expectRegistration({ token: FAKE_PUSH_TOKEN });
  });
});

describe('permission', () => {
  test('an owner with a number is asked', async () => {
    app.services.push.permission = 'undetermined';

    await renderApp(app);

    await waitFor(() => expect(app.services.push.permission).toBe('granted'));
  });

  test('an owner without a number is not asked yet', async () => {
    app = createTestApp({ account: { business: null, phoneNumber: null } });
    app.services.push.permission = 'undetermined';

    await renderApp(app);
    await screen.findByText('Step 1 of 3');

    expect(app.services.push.permission).toBe('undetermined');
  });

  test('the Inbox warning ends when the owner returns from Settings with it granted', async () => {
    app.services.push.permission = 'denied';
    await renderApp(app);
    await screen.findByText('Your line can’t ring');

    await act(async () => focusManager.setFocused(false));
    app.services.push.permission = 'granted';
    await act(async () => focusManager.setFocused(true));

    await waitFor(() => expect(screen.queryByText('Your line can’t ring')).not.toBeOnTheScreen());
  });
});

describe('a tap', () => {
  test('on a text opens its conversation', async () => {
    app.records.addMessage({ body: 'Free today?' });
    await renderApp(app);

    await tapNotification(buildTextPush());

    expect(await screen.findByRole('article', { name: /Free today\?/ })).toBeOnTheScreen();
  });

  test('that launches the app opens the conversation above the Inbox', async () => {
    app.records.addMessage();
    app.services.push.openMessage(buildTextPush());

    await renderApp(app);
    await screen.findByRole('article');
    await pressButton('Back');

    expect(await screen.findByRole('heading', { name: 'Messages' })).toBeOnTheScreen();
  });

  test('minimizes a call that would cover the new screen', async () => {
    app.records.calls.push(buildRingingCall());
    await renderApp(app);
    await pressButton('Answer');
    await screen.findByRole('timer');

    await tapNotification(buildTextPush());

    expect(await screen.findByRole('button', { name: /^Return to call/ })).toBeOnTheScreen();
  });

  test('declines a confirmation that was left open', async () => {
    await renderApp(app, 'CampaignForm', { campaign: buildCampaign() });
    await pressButton('Delete draft');
    const question = await screen.findByText('Delete “Spring tune-up”?');

    await tapNotification(buildTextPush());

    await waitFor(() => expect(question).not.toBeOnTheScreen());
    expect(app.server.getRequests('delete', '/campaigns/{id}')).toEqual([]);
  });

  test.each<[PushData, string]>([
    [{ type: 'missed_call', callId: 'call-1', remoteNumber: CUSTOMER_NUMBER }, 'No calls yet'],
    [{ type: 'voicemail', voicemailId: 'voicemail-1' }, 'The water heater is knocking.'],
    [{ type: 'campaign', campaignId: 'campaign-1' }, 'Spring tune-up'],
    [{ type: 'subscription' }, 'Subscription'],
  ])('on %j shows "%s"', async (data, expectedText) => {
    app.records.voicemails.push(buildVoicemail());
    app.records.campaigns.push(buildCampaign());
    await renderApp(app, 'SavedReplies');

    await tapNotification(buildPush(data));

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });
});

describe('display', () => {
  test('only a text in another thread than the open one gets a banner', async () => {
    await openConversation();

    app.services.push.emitMessage(buildTextPush());
    app.services.push.emitMessage(buildTextPush(OTHER_NUMBER));

    expect(app.services.push.deliveredMessages).toEqual([buildTextPush(OTHER_NUMBER)]);
  });

  test('the app badge is the sum of the unread counts', async () => {
    Object.assign(app.records.unreadCounts, { messages: 3, calls: 1, voicemails: 2 });

    await renderApp(app);

    await waitFor(() => expect(app.services.push.badgeCount).toBe(6));
  });

  test('a badge that a push left behind is corrected by unchanged counts', async () => {
    app.records.unreadCounts.messages = 1;
    await renderApp(app);
    await waitFor(() => expect(app.services.push.badgeCount).toBe(1));
    app.services.push.badgeCount = 2;

    await setOnline(app, true);

    await waitFor(() => expect(app.services.push.badgeCount).toBe(1));
  });

  test('notifications of a kind that has nothing unread are dismissed', async () => {
    const voicemailPush = buildPush({ type: 'voicemail', voicemailId: 'voicemail-1' });
    app.services.push.emitMessage(buildTextPush());
    app.services.push.emitMessage(voicemailPush);
    app.records.unreadCounts.voicemails = 1;

    await renderApp(app);

    await waitFor(() => expect(app.services.push.deliveredMessages).toEqual([voicemailPush]));
  });
});
