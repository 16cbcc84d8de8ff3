import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { BLOCKER_TEXTS, describeCampaignTime, describeWait } from '../../campaigns/campaignTexts';
import type { Campaign } from '../../campaigns/models';
import type { BusinessClock } from '../../campaigns/useBusinessClock';
import { formatCount } from '../../lib/formatCount';
import { spacing, type ColorToken } from '../../theme';
import { Card, Divider, Icon, Text, type IconName } from '../ui';
import { CampaignImage } from './CampaignImage';
import { CampaignLabels } from './CampaignLabels';
import { CampaignTitle } from './CampaignTitle';
import { COUNT_FIELDS } from './countFields';
import { SendProgress } from './SendProgress';

interface CampaignCardProps {
  campaign: Campaign;
  clock: BusinessClock;
}

export function CampaignCard({ campaign, clock }: CampaignCardProps) {
  const navigation = useNavigation();

  function openCampaign() {
    if (campaign.state === 'draft') {
      navigation.navigate('CampaignForm', { campaign });
    } else {
      navigation.navigate('CampaignDetail', { campaignId: campaign.id });
    }
  }

  return (
    <Card onPress={openCampaign} style={styles.card}>
      <View style={styles.heading}>
        <CampaignTitle campaign={campaign} variant="headline" numberOfLines={2} />
        <CampaignLabels labelIds={campaign.labelIds} />
      </View>
      {(campaign.state === 'sending' || !campaign.name) && <MessageExcerpt campaign={campaign} />}
      <StateSummary campaign={campaign} clock={clock} />
    </Card>
  );
}

function MessageExcerpt({ campaign: { attachment, body } }: { campaign: Campaign }) {
  return (
    <View style={styles.excerpt}>
      {attachment && <CampaignImage attachment={attachment} style={styles.thumbnail} />}
      <Text variant="subhead" color="textSecondary" numberOfLines={2} style={styles.fill}>
        {body.trim() || 'No message yet'}
      </Text>
    </View>
  );
}

function StateSummary({ campaign, clock }: CampaignCardProps) {
  const { state, startFailure, startedAt, recipientCount } = campaign;
  const time = describeCampaignTime(campaign, clock);
  const wait = describeWait(campaign, clock);

  if (state === 'sending') {
    return (
      <>
        <SendProgress campaign={campaign} />
        {wait && <Caption icon="pause-circle-outline" text={wait.title} color="warning" />}
      </>
    );
  }
  if (startedAt) {
    return (
      <>
        <Caption icon="paper-plane-outline" text={time} />
        <Counts counts={campaign.counts} />
      </>
    );
  }
  if (startFailure) {
    return (
      <Caption
        icon="alert-circle-outline"
        text={BLOCKER_TEXTS[startFailure].failure}
        color="danger"
      />
    );
  }
  if (state === 'scheduled') {
    return (
      <Caption
        icon="calendar-outline"
        text={`${time} · ${formatCount(recipientCount ?? 0, 'recipient')}`}
      />
    );
  }
  return (
    <Caption icon={state === 'draft' ? 'create-outline' : 'close-circle-outline'} text={time} />
  );
}

interface CaptionProps {
  icon: IconName;
  text: string;
  color?: ColorToken;
}

function Caption({ icon, text, color = 'textSecondary' }: CaptionProps) {
  return (
    <View style={styles.caption}>
      <Icon isInline name={icon} size={15} color={color} style={styles.captionIcon} />
      <Text variant="footnote" color={color} style={styles.fill}>
        {text}
      </Text>
    </View>
  );
}

function Counts({ counts }: Pick<Campaign, 'counts'>) {
  return (
    <View style={styles.results}>
      <Divider />
      <View style={styles.counts}>
        {COUNT_FIELDS.map(({ name, label }) => (
          <View key={name} style={styles.count}>
            <Text variant="title2">{counts[name].toLocaleString('en-US')}</Text>
            <Text variant="caption" color="textMuted">
              {label}
            </Text>
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: 10, marginBottom: spacing.md },
  heading: { gap: 3 },
  fill: { flex: 1 },
  excerpt: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  thumbnail: { width: 48, height: 48 },
  caption: { flexDirection: 'row', gap: spacing.tight },
  captionIcon: { marginTop: 1 },
  results: { gap: spacing.md, paddingTop: 2 },
  counts: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
  count: { flexGrow: 1, minWidth: '22%' },
});
