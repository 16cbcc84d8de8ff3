import { useNavigation } from '@react-navigation/native';
import { Platform, View } from 'react-native';

import type { Campaign } from '../../../campaigns/models';
import { FIRST_NAME_PLACEHOLDER, splitByPlaceholder } from '../../../campaigns/placeholder';
import { createThemedStyles, spacing, useFontScale } from '../../../theme';
import { Card, PressableScale, Section, Text } from '../../ui';
import { CampaignImage } from '../CampaignImage';

/** iOS and Android put an inline view's bottom edge, not its text, on the baseline. */
const BASELINE_OFFSET = Platform.select({ native: 5, default: 0 });

export function MessageCard({ campaign: { body, attachment } }: { campaign: Campaign }) {
  const styles = useStyles();
  const navigation = useNavigation();
  return (
    <Section title="Message">
      <Card style={styles.card}>
        {/* An inline view is missing from copied text and from the default accessibility label. */}
        <Text
          selectable={!body.includes(FIRST_NAME_PLACEHOLDER)}
          aria-label={body}
          style={styles.body}
        >
          {splitByPlaceholder(body.trim()).map((segment, index) =>
            segment === FIRST_NAME_PLACEHOLDER ? <PlaceholderMark key={index} /> : segment,
          )}
        </Text>
        {attachment && (
          <PressableScale
            aria-label="View image"
            onPress={() => navigation.navigate('PhotoViewer', { images: [attachment], index: 0 })}
          >
            <CampaignImage attachment={attachment} style={styles.thumbnail} />
          </PressableScale>
        )}
      </Card>
    </Section>
  );
}

/** An inline view, because a nested Text cannot have rounded corners on a phone. */
function PlaceholderMark() {
  const styles = useStyles();
  const translateY = BASELINE_OFFSET * useFontScale();
  return (
    <View style={[styles.placeholder, { transform: [{ translateY }] }]}>
      <Text variant="subhead" weight="semibold" color="primaryText">
        {FIRST_NAME_PLACEHOLDER}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md },
  body: { flex: 1, textAlign: 'auto' },
  placeholder: {
    paddingHorizontal: spacing.tight,
    borderRadius: spacing.sm,
    backgroundColor: colors.primarySoft,
  },
  thumbnail: { width: 56, height: 56 },
}));
