import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildBusiness } from '../../../dev/fakes/api/account';
import { buildCampaign } from '../../../dev/fakes/api/campaigns';
import { createCampaignApp } from '../../../dev/testing/campaigns';
import { UPLOADED_ATTACHMENT } from '../../../dev/testing/imageServices';
import { pressButton, pressControl } from '../../../dev/testing/press';
import { renderApp, setOnline } from '../../../dev/testing/render';
import type { TestApp } from '../../../dev/testing/testApp';
import type { Campaign } from '../../campaigns/models';

let app: TestApp;

beforeEach(() => {
  app = createCampaignApp();
});

/** Opens the form for a new campaign whose fields are already filled in. */
async function renderFilledForm() {
  await renderApp(app, 'CampaignForm', { template: buildCampaign() });
  await screen.findByText('As Maria sees it');
}

async function renderEditForm(overrides?: Partial<Campaign>) {
  app.records.campaigns.push(buildCampaign(overrides));
  await renderApp(app, 'CampaignForm', { campaign: buildCampaign(overrides) });
  await screen.findByText('As Maria sees it');
}

function typeMessage(body: string) {
  return act(async () => fireEvent.changeText(screen.getByLabelText('Campaign message'), body));
}

async function confirmSend(buttonName: string) {
  await screen.findByText(/agreed to get promotions/);
  await waitFor(() => expect(screen.queryAllByRole('button', { busy: true })).toHaveLength(0));
  await pressButton(buttonName);
}

function listSendRequests() {
  return app.server.getRequests('post', '/campaigns/{id}/send').map(({ body }) => body);
}

describe('editing', () => {
  test('a draft is saved with its labels and message', async () => {
    await renderApp(app, 'CampaignForm', {});
    await pressButton('Add labels');
    await pressControl('checkbox', 'Clients');
    await pressButton('Done');
    await typeMessage('Hi');
    await pressButton('First name');

    await pressButton('Save draft');

    await screen.findByText('Draft saved');
    expect(app.records.campaigns).toMatchObject([
      { state: 'draft', labelIds: ['label-1'], body: 'Hi {first_name}' },
    ]);
  });

  test('the recipient list names who is skipped and why', async () => {
    Object.assign(app.records.campaignPreview, {
      optedOutCount: 1,
      excluded: [
        {
          contactId: 'contact-2',
          name: 'Greg Olsen',
          remoteNumber: '+14155550188',
          labelCount: 1,
          exclusionReason: 'opted_out',
        },
      ],
    });
    await renderFilledForm();

    await pressButton(/Skips 1 opted out/);
    await pressControl('radio', 'Skipped · 1');

    expect(screen.getByText('Greg Olsen')).toBeOnTheScreen();
    expect(screen.getByText('Opted out')).toBeOnTheScreen();
  });

  test('a picked image is uploaded and saved', async () => {
    await renderFilledForm();
    await pressButton('Image');
    await pressButton(/Choose from library/);
    await screen.findByRole('button', { name: 'Remove image' });

    await pressButton('Save draft');

    await screen.findByText('Draft saved');
    expect(app.records.campaigns).toMatchObject([{ attachmentId: UPLOADED_ATTACHMENT.id }]);
  });

  test('a corrupt image is explained', async () => {
    app.services.images.encodeJpeg.mockRejectedValue(new Error('decoding failed'));
    await renderFilledForm();

    await pressButton('Image');
    await pressButton(/Choose from library/);

    expect(await screen.findByText(/This photo can’t be opened/)).toBeOnTheScreen();
  });

  test('a removed image is left out of the saved campaign', async () => {
    await renderEditForm({ attachment: UPLOADED_ATTACHMENT });
    await pressButton('Remove image');

    await pressButton('Save draft');

    await screen.findByText('Draft saved');
    expect(app.server.getRequests('post', '/campaigns')[0]?.body).not.toHaveProperty(
      'attachmentId',
    );
  });

  test('the counter includes the STOP line', async () => {
    app.records.campaignPreview.longestBodyLength = 1613;

    await renderEditForm({ body: 'a'.repeat(1590) });

    expect(screen.getByText('1,613/1,600')).toBeOnTheScreen();
  });

  test('a message above 1,600 characters is not saved', async () => {
    await renderFilledForm();
    await typeMessage('é'.repeat(1601));

    await pressButton('Save draft');

    expect(await screen.findByText('Use 1,600 characters or fewer')).toBeOnTheScreen();
    expect(app.records.campaigns).toEqual([]);
  });

  test('a failed save keeps the message', async () => {
    await renderFilledForm();
    await typeMessage('Closed on Monday');
    await setOnline(app, false);

    await pressButton('Save draft');

    await screen.findByText('No connection. Check your internet and try again.');
    expect(screen.getByLabelText('Campaign message')).toHaveDisplayValue('Closed on Monday');
  });

  test('a save after a lost response repeats the campaign ID', async () => {
    app.server.handle('post', '/campaigns', () => Promise.reject(new TypeError('connection lost')));
    await renderFilledForm();
    await pressButton('Save draft');
    await screen.findByText(/^No connection\./);

    await pressButton('Save draft');

    await waitFor(() => expect(app.server.getRequests('post', '/campaigns')).toHaveLength(2));
    const [firstRequest, secondRequest] = app.server.getRequests('post', '/campaigns');
    expect(firstRequest?.body).toHaveProperty('id', expect.any(String));
    expect(secondRequest?.body).toEqual(firstRequest?.body);
  });

  test('a draft that another phone deleted during the edit is saved again', async () => {
    await renderEditForm();
    await typeMessage('Closed on Monday');
    app.records.campaigns.pop();

    await pressButton('Save draft');

    await screen.findByText('Draft saved');
    expect(app.records.campaigns).toMatchObject([{ body: 'Closed on Monday' }]);
  });

  test('leaving with changes asks first', async () => {
    await renderFilledForm();
    await typeMessage('Closed on Monday');

    await pressButton('Cancel');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });

  test('an edit of a scheduled campaign keeps its time', async () => {
    await renderEditForm({ state: 'scheduled', scheduledAt: '2027-03-11T18:00:00Z' });
    await typeMessage('Closed on Monday');

    await pressButton('Save');

    expect(await screen.findByText('Thu, Mar 11 at 10:00 AM')).toBeOnTheScreen();
    expect(screen.getByText('Closed on Monday')).toBeOnTheScreen();
  });

  test('a deleted draft leaves the list', async () => {
    await renderEditForm();

    await pressButton('Delete draft');
    await pressButton('Delete');

    expect(await screen.findByText('No campaigns yet')).toBeOnTheScreen();
  });
});

describe('sending', () => {
  test('Send now sends nothing before the count is confirmed', async () => {
    await renderFilledForm();

    await pressButton('Send now');

    expect(await screen.findByText('Send to 1 customer?')).toBeOnTheScreen();
    expect(app.records.campaigns).toEqual([]);
  });

  test('a confirmed send opens the campaign', async () => {
    await renderFilledForm();
    await pressButton('Send now');

    await confirmSend('Send now');

    expect(await screen.findByText('Sending')).toBeOnTheScreen();
    expect(listSendRequests()).toEqual([{}]);
  });

  test.each([
    ['Send at 9 AM', { scheduledAt: '2027-03-10T17:00:00Z' }],
    ['Send now anyway', { ignoreQuietHours: true }],
  ])('when quiet hours began during the edit, "%s" requests %j', async (name, expectedRequest) => {
    await renderFilledForm();
    app.records.campaignPreview.quietHoursEndAt = '2027-03-10T17:00:00Z';
    await pressButton('Send now');

    await confirmSend(name);

    await waitFor(() => expect(listSendRequests()).toEqual([expectedRequest]));
  });

  test('a schedule is sent as a time in the business zone', async () => {
    await renderFilledForm();
    await pressButton('Schedule');
    await pressControl('radio', 'Thursday, March 11');

    await confirmSend('Schedule for Thursday, 10 AM');

    await waitFor(() =>
      expect(listSendRequests()).toEqual([{ scheduledAt: '2027-03-11T18:00:00.000Z' }]),
    );
  });

  test('a time in the past cannot be scheduled', async () => {
    await renderFilledForm();
    await pressButton('Schedule');

    await pressControl('radio', 'Today');

    expect(screen.getByText('That time has already passed')).toBeOnTheScreen();
    expect(
      await screen.findByRole('button', { name: /Schedule for today/, busy: false }),
    ).toBeDisabled();
  });

  test('repeating a failed send creates no second campaign', async () => {
    app.server.rejectRoute('post', '/campaigns/{id}/send', 503, 'service_unavailable');
    await renderFilledForm();
    await pressButton('Send now');
    await confirmSend('Send now');
    await screen.findByText(/Shopbell is having trouble/);

    await confirmSend('Send now');

    await waitFor(() => expect(listSendRequests()).toHaveLength(2));
    expect(app.records.campaigns).toHaveLength(1);
  });

  test('more than 1,000 recipients disable sending', async () => {
    Object.assign(app.records.campaignPreview, {
      recipientCount: 1001,
      blocker: 'too_many_recipients',
    });

    await renderFilledForm();

    expect(screen.getByText('1,001 recipients')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Send now' })).toBeDisabled();
  });

  test.each([
    ['pending', 'Registration is pending'],
    ['rejected', 'Registration isn’t approved'],
  ] as const)('a %s registration disables sending', async (registrationStatus, expectedTitle) => {
    app = createCampaignApp({ account: { business: buildBusiness({ registrationStatus }) } });
    app.records.campaignPreview.blocker = 'registration_not_approved';

    await renderFilledForm();

    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Send now' })).toBeDisabled();
    expect(screen.getByRole('button', { name: 'Schedule' })).toBeDisabled();
  });
});
