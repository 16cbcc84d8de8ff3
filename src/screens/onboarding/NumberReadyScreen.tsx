import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';

import { describeTrialEnd, summarizeSubscription } from '../../account/subscription';
import { useAccount } from '../../account/useAccount';
import { NumberCard } from '../../components/account/NumberCard';
import { NextSteps } from '../../components/onboarding/NextSteps';
import { Button, LabelDot, ScrollScreen, StatusHeading, Text } from '../../components/ui';
import { playHaptic } from '../../lib/haptics';
import { useNow } from '../../lib/useNow';
import { spacing, useTheme } from '../../theme';

export function NumberReadyScreen() {
  const navigation = useNavigation();
  const { colors } = useTheme();
  const { subscription } = useAccount();
  const now = useNow();

  useEffect(() => playHaptic('success'), []);

  return (
    <ScrollScreen
      background="grouped"
      contentStyle={styles.content}
      footer={<Button label="Go to Messages" onPress={navigation.goBack} />}
    >
      <StatusHeading
        icon="checkmark"
        tone="success"
        title="Your number is ready"
        message="Put it on your van, your cards and your site."
      />
      <NumberCard />
      <View style={styles.status}>
        <LabelDot color={colors.success} size={8} />
        <Text variant="footnote" color="textSecondary" style={styles.statusText}>
          <Text weight="semibold" color="success">
            Active
          </Text>
          {' · '}
          {subscription.state === 'trial'
            ? describeTrialEnd(subscription.trialEndsAt, now)
            : summarizeSubscription(subscription)}
        </Text>
      </View>
      <NextSteps />
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: spacing.xl },
  status: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.tight,
    marginTop: spacing.xs,
  },
  statusText: { flexShrink: 1 },
});
