import { CampaignDetailScreen } from '../screens/campaigns/CampaignDetailScreen';
import { CampaignFormScreen } from '../screens/campaigns/CampaignFormScreen';
import { CampaignMessagesScreen } from '../screens/campaigns/CampaignMessagesScreen';
import { CampaignsScreen } from '../screens/campaigns/CampaignsScreen';
import { getModalOptions } from './transitions';

export const campaignScreens = {
  Campaigns: CampaignsScreen,
  CampaignForm: { screen: CampaignFormScreen, options: getModalOptions },
  CampaignDetail: CampaignDetailScreen,
  CampaignMessages: CampaignMessagesScreen,
} as const;
