import { StyleSheet, View } from 'react-native';

import { describeCampaignTime, getCampaignName } from '../../../campaigns/campaignTexts';
import type { Campaign } from '../../../campaigns/models';
import type { BusinessClock } from '../../../campaigns/useBusinessClock';
import { spacing } from '../../../theme';
import { Text } from '../../ui';
import { CampaignLabels } from '../CampaignLabels';
import { CampaignStateTag } from '../CampaignStateTag';

export function CampaignHeading({ campaign, clock }: { campaign: Campaign; clock: BusinessClock }) {
  return (
    <View style={styles.heading}>
      <View style={styles.titleLine}>
        <Text role="heading" variant="title1" style={styles.title}>
          {getCampaignName(campaign)}
        </Text>
        <CampaignStateTag campaign={campaign} />
      </View>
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
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.tight,
  },
  title: { flexShrink: 1 },
  details: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md, rowGap: 2 },
});
