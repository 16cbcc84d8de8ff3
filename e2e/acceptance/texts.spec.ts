import { CUSTOMER, expect, test } from '../support/messaging';

test('acceptance 3: two texts outside office hours get exactly one auto-reply', async ({
  api,
  openApp,
  messagesPage,
  receiveText,
  listSentBodies,
}) => {
  const offHoursReply = 'We’re closed right now.';
  await api.POST('/contacts', { body: { name: 'Tom Becker', phones: [CUSTOMER.e164] } });
  await api.PUT('/availability', {
    body: { officeHoursEnabled: true, weekly: [], offHoursAction: 'auto_reply', offHoursReply },
  });
  await openApp();

  await receiveText('Are you open?');
  await receiveText('It’s about the heater.');
  await messagesPage.getRow('Tom Becker').click();

  await expect
    .poll(() => messagesPage.listBodies())
    .toEqual(['Are you open?', offHoursReply, 'It’s about the heater.']);
  await expect(messagesPage.getText('Auto-reply')).toHaveCount(1);
  await expect.poll(listSentBodies).toEqual([offHoursReply]);
});

test('acceptance 11: a text is queued in airplane mode and sent after reconnecting', async ({
  context,
  openApp,
  messagesPage,
  listSentBodies,
}) => {
  await openApp();
  await expect(messagesPage.getText('No conversations yet')).toBeVisible();
  await context.setOffline(true);

  await messagesPage.startConversation();
  await messagesPage.sendText('On my way');
  await expect(messagesPage.getText('Queued')).toBeVisible();
  expect(await listSentBodies()).toEqual([]);

  await context.setOffline(false);

  // The fake carrier's receipt follows within a second.
  await expect(messagesPage.getText(/^(Sent|Delivered) \d/)).toBeVisible();
  expect(await listSentBodies()).toEqual(['On my way']);
});
