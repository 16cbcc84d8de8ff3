import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { countDaysUntil, getPurchaseVerb, TRIAL_DAY_COUNT } from '../../account/subscription';
import { useAccount } from '../../account/useAccount';
import { formatCount } from '../../lib/formatCount';
import { formatDate } from '../../lib/time';
import { useNow } from '../../lib/useNow';
import { spacing } from '../../theme';
import { Card, NoticeCard, ProgressBar, Text, TextLink } from '../ui';

/** The subscription on the Business tab. A paid one needs no attention, so it shows nothing. */
export function SubscriptionCard() {
  const navigation = useNavigation();
  const { subscription } = useAccount();
  const { state, trialEndsAt, expiresAt } = subscription;
  const now = useNow();
  const openSubscription = () => navigation.navigate('Subscription');

  switch (state) {
    case 'active':
      return null;
    case 'trial':
      return <TrialCard dayCount={countDaysUntil(trialEndsAt, now)} onManage={openSubscription} />;
    case 'grace':
      return (
        <NoticeCard
          tone="warning"
          icon="card"
          title="Your payment is overdue"
          message={`Your line pauses on ${formatDate(expiresAt)}.`}
          action={{ label: 'Update payment', onPress: openSubscription }}
        />
      );
    case 'expired':
    case 'none':
      return (
        <NoticeCard
          tone="warning"
          icon="pause-circle"
          title="Your line is paused"
          message="You need a subscription to call and text."
          action={{ label: getPurchaseVerb(subscription), onPress: openSubscription }}
        />
      );
  }
}

function TrialCard({ dayCount, onManage }: { dayCount: number; onManage: () => void }) {
  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <Text variant="subhead" color="textSecondary" style={styles.summary}>
          <Text weight="semibold" color="text">
            {dayCount === 0 ? 'Last day' : `${formatCount(dayCount, 'day')} left`}
          </Text>{' '}
          in your free trial
        </Text>
        <TextLink label="Manage" accessibilityLabel="Manage subscription" onPress={onManage} />
      </View>
      <ProgressBar
        label="Trial days used"
        value={Math.max(1, TRIAL_DAY_COUNT - dayCount)}
        max={TRIAL_DAY_COUNT}
        isSegmented
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingTop: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  summary: { flex: 1 },
});
