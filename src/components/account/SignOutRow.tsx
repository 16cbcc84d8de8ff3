import { useSignOut } from '../../auth/useSignOut';
import { showRequestError } from '../system/showRequestError';
import { confirmAction, SettingsRow } from '../ui';

export function SignOutRow() {
  const signOut = useSignOut();

  async function confirmSignOut() {
    const isConfirmed = await confirmAction({
      icon: 'log-out',
      title: 'Sign out?',
      message: 'Your business line won’t ring on this phone until you sign in again.',
      confirmLabel: 'Sign out',
    });
    if (isConfirmed) {
      signOut.mutate(undefined, { onError: showRequestError });
    }
  }

  return (
    <SettingsRow
      icon="log-out"
      tone="neutral"
      title="Sign out"
      hasChevron={false}
      isDisabled={signOut.isPending}
      onPress={confirmSignOut}
    />
  );
}
