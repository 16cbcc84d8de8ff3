import { useNavigation } from '@react-navigation/native';

import { useAccount } from '../../account/useAccount';
import { NumberCard } from '../../components/account/NumberCard';
import { SubscriptionCard } from '../../components/account/SubscriptionCard';
import { AvailabilityRow } from '../../components/availability/AvailabilityRow';
import { DoNotDisturbRow } from '../../components/availability/DoNotDisturbRow';
import { ConnectionBanner } from '../../components/system/ConnectionBanner';
import {
  LargeTitle,
  NoticeCard,
  ScrollScreen,
  SettingsGroup,
  SettingsRow,
} from '../../components/ui';

export function BusinessScreen() {
  const navigation = useNavigation();
  const { business } = useAccount();

  return (
    <ScrollScreen background="grouped" header={<LargeTitle title="Business" />}>
      <ConnectionBanner />
      <NumberCard />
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
      <SettingsGroup>
        <AvailabilityRow />
        <SettingsRow
          icon="settings"
          tone="neutral"
          title="Settings"
          subtitle="Greeting, subscription, account"
          onPress={() => navigation.navigate('Settings')}
        />
      </SettingsGroup>
    </ScrollScreen>
  );
}
