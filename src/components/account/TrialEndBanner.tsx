import { useNavigation } from '@react-navigation/native';
import moment from 'moment';
import type { StyleProp, ViewStyle } from 'react-native';

import { useAccount } from '../../account/useAccount';
import { formatDay, formatShortTime } from '../../lib/time';
import { useNow } from '../../lib/useNow';
import { Banner } from '../ui';

/** Warns on the trial's last day and the day before. Renders nothing at any other time. */
export function TrialEndBanner({ style }: { style?: StyleProp<ViewStyle> }) {
  const navigation = useNavigation();
  const { state, trialEndsAt } = useAccount().subscription;
  const now = useNow();
  const endOfTomorrow = moment(now).add(1, 'day').endOf('day');

  if (state !== 'trial' || !moment(trialEndsAt).isBetween(now, endOfTomorrow)) {
    return null;
  }
  return (
    <Banner
      tone="warning"
      icon="hourglass-outline"
      title={`Trial ends ${formatDay(trialEndsAt, now).toLowerCase()}`}
      message={`Your line pauses at ${formatShortTime(trialEndsAt)}.`}
      action={{ label: 'Subscribe', onPress: () => navigation.navigate('Subscription') }}
      style={style}
    />
  );
}
