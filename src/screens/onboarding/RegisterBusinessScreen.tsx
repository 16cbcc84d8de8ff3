import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { useAccount } from '../../account/useAccount';
import { useSignOut } from '../../auth/useSignOut';
import { DeleteAccountSheet } from '../../components/account/DeleteAccountSheet';
import { RegistrationForm } from '../../components/account/RegistrationForm';
import { StepBar } from '../../components/onboarding/StepBar';
import { showRequestError } from '../../components/system/showRequestError';
import { Heading, showActionSheet } from '../../components/ui';

export function RegisterBusinessScreen() {
  const navigation = useNavigation();
  const { user, business } = useAccount();
  const signOut = useSignOut({ onError: showRequestError });
  const [wasRegisteredEarlier] = useState(business !== null);
  const [isDeletionVisible, setIsDeletionVisible] = useState(false);

  useEffect(() => {
    if (wasRegisteredEarlier) {
      navigation.navigate('PickNumber');
    }
  }, [navigation, wasRegisteredEarlier]);

  function showExitOptions() {
    showActionSheet({
      title: 'Leave setup?',
      subtitle: `Signed in as ${user.email}`,
      actions: [
        {
          label: 'Sign out',
          description: 'You can finish setting up later',
          icon: 'log-out',
          tone: 'neutral',
          onPress: () => signOut.mutate(),
        },
        {
          label: 'Delete account',
          icon: 'trash',
          isDestructive: true,
          onPress: () => setIsDeletionVisible(true),
        },
      ],
    });
  }

  return (
    <>
      <RegistrationForm
        header={<StepBar step={1} onBack={showExitOptions} />}
        introduction={
          <Heading
            title="Register your business"
            message="Carriers check these details so your texts reach customers."
          />
        }
        submitLabel="Continue"
        onSubmitted={() => navigation.navigate('PickNumber')}
      />
      <DeleteAccountSheet
        isVisible={isDeletionVisible}
        onClose={() => setIsDeletionVisible(false)}
      />
    </>
  );
}
