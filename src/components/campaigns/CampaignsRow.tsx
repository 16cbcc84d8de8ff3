import { useNavigation } from '@react-navigation/native';

import { summarizeCampaigns } from '../../campaigns/campaignTexts';
import { useCampaigns } from '../../campaigns/useCampaigns';
import { SettingsRow } from '../ui';

export function CampaignsRow() {
  const navigation = useNavigation();
  const { items } = useCampaigns();
  return (
    <SettingsRow
      icon="megaphone"
      title="Campaigns"
      subtitle={summarizeCampaigns(items)}
      onPress={() => navigation.navigate('Campaigns')}
    />
  );
}
