import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { StyleSheet } from 'react-native';

import { isUnpaidTrial } from '../../account/subscription';
import { useAccount, useBusinessNumber } from '../../account/useAccount';
import { BillingButton } from '../../components/account/BillingButton';
import { PlanCard } from '../../components/account/PlanCard';
import { PurchaseLinks } from '../../components/account/PurchaseLinks';
import { ReleaseNotice } from '../../components/account/ReleaseNotice';
import {
  confirmAction,
  Heading,
  IconButton,
  NavBar,
  ScrollScreen,
  showToast,
  TextLink,
} from '../../components/ui';
import { useServices } from '../../services/useServices';
import { spacing } from '../../theme';

const EMERGENCY_NUMBER = '911';

/** Opens in place of any outbound action while the subscription is expired. */
export function PaywallScreen() {
  const navigation = useNavigation();
  const { system } = useServices();
  const { subscription } = useAccount();
  const isExpired = subscription.state === 'expired';
  const cause = isUnpaidTrial(subscription)
    ? 'Your free trial has ended'
    : 'Your subscription has expired';
  const hasNumber = useBusinessNumber() !== null;

  // The server can refuse an action, and so open this screen, before the cached state is expired.
  const wasExpired = useRef(false);
  useEffect(() => {
    if (wasExpired.current && !isExpired && hasNumber) {
      showToast('Your line is back on');
      navigation.goBack();
    }
    wasExpired.current = isExpired;
  }, [hasNumber, isExpired, navigation]);

  async function callEmergencyNumber() {
    const isConfirmed = await confirmAction({
      icon: 'medkit',
      title: `Call ${EMERGENCY_NUMBER}?`,
      message: 'Emergency calls use your phone’s own dialer and your personal number.',
      confirmLabel: `Call ${EMERGENCY_NUMBER}`,
      isDestructive: true,
    });
    if (isConfirmed) {
      await system.openPhoneDialer(EMERGENCY_NUMBER);
    }
  }

  return (
    <ScrollScreen
      margin={spacing.xl}
      gap={spacing.lg}
      header={
        <NavBar
          leading="none"
          trailing={
            <IconButton variant="neutral" icon="close" label="Close" onPress={navigation.goBack} />
          }
        >
          <TextLink
            icon="medkit-outline"
            label="Emergency call"
            color="danger"
            onPress={callEmergencyNumber}
            style={styles.emergencyLink}
          />
        </NavBar>
      }
      footer={<BillingButton />}
      footerLinks={<PurchaseLinks />}
    >
      <Heading
        icon="pause"
        tone="warning"
        title="Your line is paused"
        message={
          hasNumber
            ? `${cause}. Calls go to voicemail, and you can’t call or text.`
            : `${cause}, so you can’t call or text.`
        }
      />
      <ReleaseNotice />
      <PlanCard />
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  emergencyLink: { alignSelf: 'flex-start', marginLeft: spacing.sm },
});
