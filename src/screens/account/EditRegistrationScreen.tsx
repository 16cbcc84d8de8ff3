import { useNavigation } from '@react-navigation/native';

import { useAccount } from '../../account/useAccount';
import { RegistrationForm } from '../../components/account/RegistrationForm';
import { NavBar, NoticeCard, showToast } from '../../components/ui';

export function EditRegistrationScreen() {
  const navigation = useNavigation();
  const rejectionReason = useAccount().business?.rejectionReason;

  function handleSubmitted() {
    showToast('Sent for review');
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
            title="Carriers review every change"
            message="Campaigns are locked until it’s approved."
          />
        )
      }
      submitLabel="Resubmit"
      onSubmitted={handleSubmitted}
    />
  );
}
