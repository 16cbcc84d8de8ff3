import { View } from 'react-native';

import type { Schemas } from '../../api/types';
import { createThemedStyles, radii, spacing, useIsLargeText } from '../../theme';
import { HeroCard, Icon, Text, useAnnouncement, type IconName } from '../ui';

const OUTCOMES: Record<Schemas['RoutingAction'], { title: string; icon: IconName }> = {
  ring: { title: 'Your phone rings', icon: 'call' },
  ring_silently: { title: 'It rings silently', icon: 'notifications-off' },
  screen: { title: 'Asked for a name', icon: 'shield-checkmark' },
  voicemail: { title: 'Sent to voicemail', icon: 'recording' },
  reject: { title: 'The call is blocked', icon: 'ban' },
  notify: { title: 'You’re notified', icon: 'notifications' },
  store_silently: { title: 'It arrives silently', icon: 'notifications-off' },
  hide: { title: 'The text is hidden', icon: 'ban' },
};

interface OutcomeCardProps {
  action: Schemas['RoutingAction'];
  explanation: string;
}

export function OutcomeCard({ action, explanation }: OutcomeCardProps) {
  const styles = useStyles();
  const { title, icon } = OUTCOMES[action];
  const isLargeText = useIsLargeText();
  useAnnouncement(title);
  return (
    <HeroCard contentStyle={isLargeText ? styles.stack : styles.row}>
      <View style={styles.tile}>
        <Icon name={icon} size={26} color="heroButtonText" />
      </View>
      <View style={styles.content}>
        <Text role="heading" variant="title1" color="onHero">
          {title}
        </Text>
        <Text variant="subhead" color="onHeroMuted">
          {explanation}
        </Text>
      </View>
    </HeroCard>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  stack: { gap: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 56,
    height: 56,
    borderRadius: radii.card,
    backgroundColor: colors.onHero,
  },
  content: { flexShrink: 1, gap: 2 },
}));
