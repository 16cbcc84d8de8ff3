import { StyleSheet, View } from 'react-native';

import { describeCampaignTime } from '../../../campaigns/campaignTexts';
import type { Campaign } from '../../../campaigns/models';
import type { BusinessClock } from '../../../campaigns/useBusinessClock';
import { spacing } from '../../../theme';
import { Text } from '../../ui';
import { CampaignLabels } from '../CampaignLabels';
import { CampaignTitle } from '../CampaignTitle';

const MAX_LARGE_NAME_LENGTH = 30;

export function CampaignHeading({ campaign, clock }: { campaign: Campaign; clock: BusinessClock }) {
  return (
    <View style={styles.heading}>
      <CampaignTitle
        campaign={campaign}
        role="heading"
        variant={campaign.name.length > MAX_LARGE_NAME_LENGTH ? 'title2' : 'title1'}
      />
      <View style={styles.details}>
        {campaign.state !== 'scheduled' && (
          <Text variant="footnote" color="textMuted">
            {describeCampaignTime(campaign, clock)}
          </Text>
        )}
        <CampaignLabels labelIds={campaign.labelIds} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: spacing.tight, marginTop: -spacing.sm, paddingBottom: spacing.xs },
  details: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md, rowGap: 2 },
});
