import { useNavigation } from '@react-navigation/native';

import { useAccount } from '../../account/useAccount';
import { BusinessTools } from '../../components/account/BusinessTools';
import { NumberCard } from '../../components/account/NumberCard';
import { SubscriptionCard } from '../../components/account/SubscriptionCard';
import { DoNotDisturbRow } from '../../components/availability/DoNotDisturbRow';
import { ConnectionBanner } from '../../components/system/ConnectionBanner';
import { LargeTitle, NoticeCard, ScrollScreen, SettingsGroup } from '../../components/ui';

export function BusinessScreen() {
  const navigation = useNavigation();
  const { business, phoneNumber, subscription } = useAccount();
  const isSuspendedByOperator =
    phoneNumber?.status === 'suspended' && subscription.state !== 'expired';

  return (
    <ScrollScreen background="grouped" header={<LargeTitle title="Business" />}>
      <ConnectionBanner />
      <NumberCard />
      {isSuspendedByOperator && (
        <NoticeCard
          tone="danger"
          icon="ban"
          title="Your account is suspended"
          message="You can’t call or text. Contact support to restore your line."
        />
      )}
      {business?.registrationStatus === 'rejected' && (
        <NoticeCard
          tone="danger"
          icon="alert-circle"
          title="Registration rejected"
          message="Campaigns stay locked until it’s approved."
          action={{ label: 'See why', onPress: () => navigation.navigate('Registration') }}
        />
      )}
      <SettingsGroup>
        <DoNotDisturbRow />
      </SettingsGroup>
      <SubscriptionCard />
      <BusinessTools />
    </ScrollScreen>
  );
}
