import { View } from 'react-native';

import type { CampaignPreview } from '../../../campaigns/models';
import { getAspectRatio } from '../../../messaging/attachments';
import type { Attachment } from '../../../messaging/models';
import { createThemedStyles, radii, spacing } from '../../../theme';
import { GROUP_GAP, MAX_BUBBLE_WIDTH } from '../../messaging/MessageBubble';
import { Card, Section, Text } from '../../ui';
import { CampaignImage } from '../CampaignImage';

const IMAGE_HEIGHT = 108;

interface SamplePreviewProps {
  sample: CampaignPreview['sample'];
  attachment: Attachment | null;
}

/** The exact text that the first recipient would get. */
export function SamplePreview({ sample, attachment }: SamplePreviewProps) {
  const styles = useStyles();
  return (
    <Section title="Preview" detail={`As ${sample.firstName ?? 'a customer'} sees it`}>
      <Card style={styles.card}>
        <View style={styles.message}>
          {attachment && (
            <CampaignImage
              attachment={attachment}
              style={[styles.image, { width: IMAGE_HEIGHT * getAspectRatio(attachment) }]}
            />
          )}
          <View style={[styles.bubble, attachment && styles.groupedBubble]}>
            <Text>{sample.body}</Text>
          </View>
        </View>
        <Text variant="footnote" color="textMuted">
          {sample.body.includes('Reply STOP')
            ? 'The STOP line is added to each person’s first text.'
            : 'New recipients also get “Reply STOP to opt out.”'}
        </Text>
      </Card>
    </Section>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { gap: 10 },
  message: { alignItems: 'flex-start', gap: GROUP_GAP, maxWidth: MAX_BUBBLE_WIDTH },
  image: {
    height: IMAGE_HEIGHT,
    minWidth: IMAGE_HEIGHT / 2,
    maxWidth: '100%',
    borderRadius: radii.card,
    borderBottomLeftRadius: spacing.tight,
  },
  bubble: {
    maxWidth: '100%',
    paddingHorizontal: 13,
    paddingVertical: spacing.sm,
    borderRadius: radii.card,
    borderBottomLeftRadius: spacing.tight,
    backgroundColor: colors.fill,
  },
  groupedBubble: { borderTopLeftRadius: spacing.tight },
}));
