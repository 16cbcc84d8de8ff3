import { useNavigation } from '@react-navigation/native';
import moment from 'moment';
import type { StyleProp, ViewStyle } from 'react-native';

import { useAccount } from '../../account/useAccount';
import { formatDate, formatDay, formatShortTime } from '../../lib/time';
import { useNow } from '../../lib/useNow';
import { Banner } from '../ui';

/** Warns that the line will pause: during grace, and on the trial's last two days. */
export function SubscriptionBanner({ style }: { style?: StyleProp<ViewStyle> }) {
  const navigation = useNavigation();
  const { state, trialEndsAt, expiresAt } = useAccount().subscription;
  const now = useNow();
  const endOfTomorrow = moment(now).add(1, 'day').endOf('day');
  const openSubscription = () => navigation.navigate('Subscription');

  if (state === 'grace') {
    return (
      <Banner
        tone="warning"
        icon="card-outline"
        title="Payment overdue"
        message={`Your line pauses on ${formatDate(expiresAt)}.`}
        action={{ label: 'Update', onPress: openSubscription }}
        style={style}
      />
    );
  }
  if (state !== 'trial' || !moment(trialEndsAt).isBetween(now, endOfTomorrow)) {
    return null;
  }
  return (
    <Banner
      tone="warning"
      icon="hourglass-outline"
      title={`Trial ends ${formatDay(trialEndsAt, now).toLowerCase()}`}
      message={`Your line pauses at ${formatShortTime(trialEndsAt)}.`}
      action={{ label: 'Subscribe', onPress: openSubscription }}
      style={style}
    />
  );
}
