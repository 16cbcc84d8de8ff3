import { useNavigation } from '@react-navigation/native';

import { REGISTRATION_TAGS } from '../../account/registration';
import { useAccount } from '../../account/useAccount';
import { RegistrationDetails } from '../../components/account/RegistrationDetails';
import { ConnectionBanner } from '../../components/system/ConnectionBanner';
import { Button, NavBar, NoticeCard, ScrollScreen, StatusHeading } from '../../components/ui';

const LOCKED_MESSAGE = 'Campaigns stay locked until it’s approved.';

const HEADINGS = {
  draft: {
    icon: 'alert',
    title: 'Registration not sent',
    message: 'We couldn’t reach the carriers. Send it again to unlock campaigns.',
  },
  pending: { icon: 'hourglass', title: 'Registration in review', message: LOCKED_MESSAGE },
  approved: {
    icon: 'checkmark',
    title: 'Registration approved',
    message: 'You can send texts and campaigns.',
  },
  rejected: { icon: 'alert', title: 'Registration rejected', message: LOCKED_MESSAGE },
} as const;

export function RegistrationScreen() {
  const navigation = useNavigation();
  const { business } = useAccount();
  const status = business?.registrationStatus ?? 'draft';
  const needsResubmission = status === 'rejected' || status === 'draft';

  return (
    <ScrollScreen
      background="grouped"
      header={<NavBar title="Registration" />}
      footer={
        <Button
          variant={needsResubmission ? 'primary' : 'surface'}
          label={needsResubmission ? 'Edit and resubmit' : 'Edit details'}
          onPress={() => navigation.navigate('EditRegistration')}
        />
      }
    >
      <ConnectionBanner />
      <StatusHeading {...HEADINGS[status]} tone={REGISTRATION_TAGS[status].tone} />
      {business?.rejectionReason ? (
        <NoticeCard
          tone="danger"
          icon="document-text"
          title="Reason"
          message={business.rejectionReason}
        />
      ) : null}
      {business && <RegistrationDetails business={business} />}
    </ScrollScreen>
  );
}
