import { useNavigation } from '@react-navigation/native';

import type { Campaign } from '../../../campaigns/models';
import { FIRST_NAME_PLACEHOLDER, splitByPlaceholder } from '../../../campaigns/placeholder';
import { createThemedStyles, spacing } from '../../../theme';
import { Card, PressableScale, Section, Text } from '../../ui';
import { CampaignImage } from '../CampaignImage';

export function MessageCard({ campaign: { body, attachment } }: { campaign: Campaign }) {
  const styles = useStyles();
  const navigation = useNavigation();
  return (
    <Section title="Message">
      <Card style={styles.card}>
        <Text selectable style={styles.body}>
          {splitByPlaceholder(body.trim()).map((segment, index) =>
            segment === FIRST_NAME_PLACEHOLDER ? (
              <Text key={index} weight="medium" color="primaryText" style={styles.placeholder}>
                {segment}
              </Text>
            ) : (
              segment
            ),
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

const useStyles = createThemedStyles(({ colors }) => ({
  card: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md },
  body: { flex: 1, textAlign: 'auto' },
  placeholder: { backgroundColor: colors.primarySoft },
  thumbnail: { width: 56, height: 56 },
}));
