import { View } from 'react-native';

import type { CampaignPreview } from '../../../campaigns/models';
import { getAspectRatio } from '../../../messaging/attachments';
import type { Attachment } from '../../../messaging/models';
import { createThemedStyles, radii, spacing } from '../../../theme';
import { GROUP_GAP, MAX_BUBBLE_WIDTH } from '../../messaging/MessageBubble';
import { Card, Section, Text } from '../../ui';
import { CampaignImage } from '../CampaignImage';

/** A landscape image is cropped to this, which keeps the text below it in view. Others are square. */
const LANDSCAPE_ASPECT_RATIO = 7 / 3;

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
              style={[styles.image, getAspectRatio(attachment) > 1 && styles.landscapeImage]}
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
    width: '100%',
    aspectRatio: 1,
    borderRadius: radii.card,
    borderBottomLeftRadius: spacing.tight,
  },
  landscapeImage: { aspectRatio: LANDSCAPE_ASPECT_RATIO },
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
