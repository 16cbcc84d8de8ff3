import { StyleSheet, View } from 'react-native';

import { formatSendDuration } from '../../campaigns/campaignTexts';
import type { Campaign } from '../../campaigns/models';
import { spacing } from '../../theme';
import { ProgressBar, Text } from '../ui';

export function SendProgress({ campaign }: { campaign: Campaign }) {
  const { counts, remainingCount, remainingDurationSec, waitReason } = campaign;
  const recipientCount = campaign.recipientCount ?? 0;
  return (
    <View style={styles.progress}>
      <ProgressBar
        label="Sending progress"
        value={recipientCount - remainingCount}
        max={recipientCount}
      />
      <View style={styles.captions}>
        <Text variant="footnote" color="textMuted" isTabular>
          <Text weight="semibold" color="text">
            {counts.sent.toLocaleString('en-US')}
          </Text>{' '}
          of {recipientCount.toLocaleString('en-US')} sent
        </Text>
        {!waitReason && (
          <Text variant="footnote" color="textMuted">
            {formatSendDuration(remainingDurationSec)} left
          </Text>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  progress: { gap: spacing.sm, paddingTop: spacing.xs },
  captions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
});
