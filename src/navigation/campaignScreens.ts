import { CampaignDetailScreen } from '../screens/campaigns/CampaignDetailScreen';
import { CampaignFormScreen } from '../screens/campaigns/CampaignFormScreen';
import { CampaignMessagesScreen } from '../screens/campaigns/CampaignMessagesScreen';
import { CampaignsScreen } from '../screens/campaigns/CampaignsScreen';

export const campaignScreens = {
  Campaigns: CampaignsScreen,
  CampaignForm: { screen: CampaignFormScreen, options: { animation: 'slide_from_bottom' } },
  CampaignDetail: CampaignDetailScreen,
  CampaignMessages: CampaignMessagesScreen,
} as const;
