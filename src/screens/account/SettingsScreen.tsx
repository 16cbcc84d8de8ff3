import { useNavigation } from '@react-navigation/native';
import Constants from 'expo-constants';
import { StyleSheet, View } from 'react-native';

import { REGISTRATION_TAGS } from '../../account/registration';
import { summarizeSubscription } from '../../account/subscription';
import { useAccount, useBusinessNumber } from '../../account/useAccount';
import { AppearanceRow } from '../../components/account/AppearanceRow';
import { DeleteAccountRow } from '../../components/account/DeleteAccountRow';
import { LegalLinks } from '../../components/account/LegalLinks';
import { NotificationsRow } from '../../components/account/NotificationsRow';
import { NumberStatusTag } from '../../components/account/NumberStatusTag';
import { SignOutRow } from '../../components/account/SignOutRow';
import { ConnectionBanner } from '../../components/system/ConnectionBanner';
import {
  Logo,
  NavBar,
  ScrollScreen,
  SettingsGroup,
  SettingsRow,
  Tag,
  Text,
} from '../../components/ui';
import { GreetingRow } from '../../components/voicemail/GreetingRow';
import { formatPhoneNumber } from '../../lib/phone';
import { spacing } from '../../theme';

export function SettingsScreen() {
  const navigation = useNavigation();
  const { user, business, subscription } = useAccount();
  const number = useBusinessNumber();

  return (
    <ScrollScreen background="grouped" header={<NavBar title="Settings" />}>
      <ConnectionBanner />
      <SettingsGroup title="Your line">
        <SettingsRow
          icon="call"
          title={number ? formatPhoneNumber(number.e164) : 'No number'}
          subtitle={number?.locality}
          subtitleLineCount={1}
          trailing={<NumberStatusTag />}
          onPress={() => navigation.navigate('NumberDetails')}
        />
        <GreetingRow />
        <SettingsRow
          icon="ban"
          tone="danger"
          title="Blocked numbers"
          onPress={() => navigation.navigate('BlockedNumbers')}
        />
      </SettingsGroup>
      <SettingsGroup title="Business">
        <SettingsRow
          icon="card"
          tone="warning"
          title="Subscription"
          subtitle={summarizeSubscription(subscription)}
          onPress={() => navigation.navigate('Subscription')}
        />
        <SettingsRow
          icon="briefcase"
          tone="success"
          title="Registration"
          subtitle={business?.legalName}
          subtitleLineCount={1}
          trailing={<Tag {...REGISTRATION_TAGS[business?.registrationStatus ?? 'draft']} />}
          onPress={() => navigation.navigate('Registration')}
        />
      </SettingsGroup>
      <SettingsGroup title="App">
        <NotificationsRow />
        <AppearanceRow />
        <SettingsRow
          icon="download"
          title="Export data"
          onPress={() => navigation.navigate('Export')}
        />
      </SettingsGroup>
      <SettingsGroup title="Account" detail={user.email}>
        <SignOutRow />
        <DeleteAccountRow />
      </SettingsGroup>
      <LegalLinks>
        <View style={styles.version}>
          <Logo size={22} />
          <Text variant="footnote" color="textMuted">
            Shopbell {Constants.expoConfig?.version}
          </Text>
        </View>
      </LegalLinks>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  version: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.sm,
  },
});
