import { useSignOut } from '../../auth/useSignOut';
import { formatCount } from '../../lib/formatCount';
import { useQueuedTextCount } from '../../messaging/outbox/store';
import { showRequestError } from '../system/showRequestError';
import { confirmAction, SettingsRow, type ConfirmationOptions } from '../ui';

function getConfirmation(queuedTextCount: number): ConfirmationOptions {
  if (queuedTextCount > 0) {
    return {
      icon: 'warning',
      title: `${formatCount(queuedTextCount, 'text hasn’t', 'texts haven’t')} been sent`,
      message: 'Signing out deletes unsent texts from this phone.',
      confirmLabel: 'Sign out anyway',
      isDestructive: true,
    };
  }
  return {
    icon: 'log-out',
    title: 'Sign out?',
    message: 'Your business line won’t ring on this phone until you sign in again.',
    confirmLabel: 'Sign out',
  };
}

export function SignOutRow() {
  const queuedTextCount = useQueuedTextCount();
  const signOut = useSignOut({ onError: showRequestError });

  async function confirmSignOut() {
    const isConfirmed = await confirmAction(getConfirmation(queuedTextCount));
    if (isConfirmed) {
      signOut.mutate();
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
