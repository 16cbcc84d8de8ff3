import { screen, waitFor } from '@testing-library/react-native';

import { buildCampaign } from '../../dev/fakes/api/campaigns';
import { buildContact } from '../../dev/fakes/api/contacts';
import { buildVoicemail } from '../../dev/fakes/api/voicemails';
import { renderRoutes } from '../../dev/testing/render';
import { createTestApp } from '../../dev/testing/testApp';
import { RootStack } from './RootStack';
import { Tabs } from './Tabs';

const campaign = buildCampaign();
const contact = buildContact();
const voicemail = buildVoicemail();

/** The parameters of the routes that require any. */
const ROUTE_PARAMS: Record<string, object | undefined> = {
  AutoReply: { field: 'dndReply' },
  CampaignDetail: { campaignId: campaign.id },
  CampaignMessages: { campaignId: campaign.id, kind: 'replies' },
  CodeEntry: { email: 'sam@example.com' },
  ContactSheet: { contactId: contact.id },
  Conversation: { remoteNumber: '+14155550118' },
  PhotoViewer: { images: [], index: 0 },
  VoicemailDetail: { voicemailId: voicemail.id },
} satisfies Partial<ReactNavigation.RootParamList>;

const { groups } = RootStack.config;

function createOnboardedApp() {
  const app = createTestApp();
  app.records.campaigns.push({ ...campaign });
  app.records.contacts.push({ ...contact });
  app.records.voicemails.push({ ...voicemail });
  return app;
}

async function expectNamedButtons() {
  await waitFor(() => {
    screen.getAllByRole('button').forEach((button) => expect(button).toHaveAccessibleName());
  });
}

describe.each([
  ['sign-in', groups.SignIn, () => createTestApp({ isSignedIn: false })],
  [
    'onboarding',
    groups.Onboarding,
    () => createTestApp({ account: { business: null, phoneNumber: null } }),
  ],
  ['main', groups.Main, createOnboardedApp],
])('%s screen', (_groupName, { screens }, createApp) => {
  test.each(Object.keys(screens))('%s renders and names its buttons', async (name) => {
    await renderRoutes(createApp(), [{ name, params: ROUTE_PARAMS[name] ?? {} }]);

    await expectNamedButtons();
  });
});

test.each(Object.keys(Tabs.config.screens))(
  'the %s tab renders and names its buttons',
  async (name) => {
    await renderRoutes(createOnboardedApp(), [{ name: 'Tabs', params: { screen: name } }]);

    await expectNamedButtons();
  },
);
