import { expect, test } from './fixtures';
import {
  createCampaign,
  createClients,
  generateClients,
  getBusinessTime,
  MARIA,
  MARIA_NUMBER,
  TOM,
  TOM_NUMBER,
} from './records';

test.describe('with two clients', () => {
  test.beforeEach(async ({ api, openApp, campaignsPage }) => {
    await createClients(api, [MARIA, TOM]);
    await openApp();
    await campaignsPage.openList();
    await campaignsPage.fillNewCampaign('Tune-ups are $79.');
  });

  test('a scheduled campaign is sent at its time', async ({ simulator, campaignsPage }) => {
    await campaignsPage.getButton('Schedule').click();
    await campaignsPage.getSheetButton('Schedule for tomorrow, 10 AM').click();
    await expect(campaignsPage.getText('Tomorrow at 10:00 AM')).toBeVisible();

    await simulator.setClock(getBusinessTime(10, 1));

    await expect(campaignsPage.getCount('Delivered 2')).toBeVisible();
  });

  test('a cancelled schedule sends nothing', async ({ owner, simulator, campaignsPage }) => {
    await campaignsPage.getButton('Schedule').click();
    await campaignsPage.getSheetButton('Schedule for tomorrow, 10 AM').click();

    await campaignsPage.getButton('Don’t send').click();
    await campaignsPage.getSheetButton('Cancel campaign').click();
    await expect(campaignsPage.getText('Canceled')).toBeVisible();

    // A campaign that starts and finishes after the cancelled time shows that the sender has run.
    await simulator.setClock(getBusinessTime(11, 1));
    await campaignsPage.getButton('Duplicate').click();
    await campaignsPage.messageField.fill('Later offer');
    await campaignsPage.sendNow();
    await expect(campaignsPage.getCount('Delivered 2')).toBeVisible();
    const expectedText = { body: 'Later offer\nReply STOP to opt out.' };
    expect(await simulator.listSentTexts(owner.e164)).toMatchObject([expectedText, expectedText]);
  });

  test('a send in quiet hours can wait for 9 AM', async ({ simulator, campaignsPage }) => {
    await simulator.setClock(getBusinessTime(21));

    await campaignsPage.getButton('Send now').click();
    await campaignsPage.getSheetButton('Send at 9 AM').click();

    await expect(campaignsPage.getText('Tomorrow at 9:00 AM')).toBeVisible();
  });

  test('a saved draft is edited and sent after a restart', async ({ page, api, campaignsPage }) => {
    await campaignsPage.nameField.fill('Spring offer');
    await campaignsPage.getButton('Save draft').click();
    await expect(campaignsPage.getText('Draft')).toBeVisible();
    await page.reload();

    await campaignsPage.openList();
    await campaignsPage.getButton(/Spring offer/).click();
    await campaignsPage.messageField.fill('Tune-ups are $69.');
    await campaignsPage.sendNow();

    await expect(campaignsPage.getText('Done')).toBeVisible();
    const { data: campaigns } = await api.GET('/campaigns');
    expect(campaigns?.items).toMatchObject([{ name: 'Spring offer', body: 'Tune-ups are $69.' }]);
  });

  test('a duplicate is a new draft with the same content', async ({ page, api, campaignsPage }) => {
    await campaignsPage.getButton('Image').click();
    const fileChooser = page.waitForEvent('filechooser');
    await campaignsPage.getSheetButton('Choose from library').click();
    await (await fileChooser).setFiles('assets/icon.png');
    await expect(campaignsPage.getButton('Remove image')).toBeVisible();
    await campaignsPage.sendNow();
    await expect(campaignsPage.getText('Done')).toBeVisible();

    await campaignsPage.getButton('Duplicate').click();
    await campaignsPage.getButton('Save draft').click();

    await expect(campaignsPage.getText('Draft')).toBeVisible();
    const expectedContent = { body: 'Tune-ups are $79.', attachment: { kind: 'image' } };
    expect((await api.GET('/campaigns')).data?.items).toMatchObject([
      { ...expectedContent, state: 'draft' },
      { ...expectedContent, state: 'done' },
    ]);
  });

  test('First name is inserted at the cursor', async ({ campaignsPage }) => {
    await campaignsPage.messageField.fill('Hello!');
    await campaignsPage.messageField.press('ArrowLeft');

    await campaignsPage.getButton('First name').click();

    await expect(campaignsPage.messageField).toHaveValue('Hello {first_name}!');
  });

  test('an approval unlocks the open form', async ({ owner, simulator, campaignsPage }) => {
    await simulator.updateOwner(owner, { registrationStatus: 'pending' });
    await expect(campaignsPage.getText('Registration is pending')).toBeVisible();
    await expect(campaignsPage.getButton('Send now')).toBeDisabled();

    await simulator.updateOwner(owner, { registrationStatus: 'approved' });

    await expect(campaignsPage.getButton('Send now')).toBeEnabled();
  });

  test('a refused recipient is listed, and the other is texted', async ({
    simulator,
    campaignsPage,
  }) => {
    await simulator.setFaults({ rejectedNumbers: [MARIA_NUMBER] });

    await campaignsPage.sendNow();

    await expect(campaignsPage.getButton(/Maria Alvarez.*can’t receive texts/)).toBeVisible();
    await expect(campaignsPage.getCount('Delivered 1')).toBeVisible();
  });

  test('a reply opens its conversation', async ({ page, owner, simulator, campaignsPage }) => {
    await campaignsPage.sendNow();
    await expect(campaignsPage.getCount('Sent 2')).toBeVisible();
    await simulator.sendText({ from: TOM_NUMBER, to: owner.e164, body: 'Book me in' });

    await campaignsPage.getButton(/Tom Becker.*Book me in/).click();

    await expect(page.getByRole('article', { name: 'Book me in' })).toBeVisible();
  });
});

test('a sending campaign stops when it is cancelled', async ({ api, openApp, campaignsPage }) => {
  await createCampaign(api, { labelIds: [await generateClients(api, 500)] }, {});
  await openApp();
  await campaignsPage.openList();
  await campaignsPage.getButton(/[1-9]\d* of 500 sent.*minutes left/).click();

  await campaignsPage.getButton('Cancel campaign').click();
  await campaignsPage.getSheetButton('Stop sending').click();

  await expect(campaignsPage.getText(/Canceled after sending \d+ of 500 texts/)).toBeVisible();
});
