import { useNavigation } from '@react-navigation/native';

import type { Business } from '../../account/registration';
import { useAccount } from '../../account/useAccount';
import { RegistrationForm } from '../../components/account/RegistrationForm';
import { NavBar, NoticeCard, showToast } from '../../components/ui';

export function EditRegistrationScreen() {
  const navigation = useNavigation();
  const rejectionReason = useAccount().business?.rejectionReason;

  function handleSubmitted({ registrationStatus }: Business) {
    showToast(registrationStatus === 'approved' ? 'Saved' : 'Sent for review');
    navigation.goBack();
  }

  return (
    <RegistrationForm
      header={<NavBar leading="cancel" title="Edit registration" />}
      introduction={
        rejectionReason ? (
          <NoticeCard
            tone="danger"
            icon="document-text"
            title="What to fix"
            message={rejectionReason}
          />
        ) : (
          <NoticeCard
            tone="warning"
            icon="hourglass"
            title="Carriers review changes"
            message="Campaigns are locked until they’re approved. A new display name needs no review."
          />
        )
      }
      submitLabel="Resubmit"
      onSubmitted={handleSubmitted}
    />
  );
}
