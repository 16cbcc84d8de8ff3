import { useSaveGreeting } from '../../voicemail/useGreeting';
import { showRequestError } from '../system/showRequestError';
import { confirmAction, NavBarAction } from '../ui';

/** The navigation bar's command that returns to the standard greeting. */
export function ResetGreetingAction() {
  const saveGreeting = useSaveGreeting();

  async function confirmReset() {
    const isConfirmed = await confirmAction({
      icon: 'refresh',
      title: 'Use the standard greeting?',
      message: 'Your own greeting is erased.',
      confirmLabel: 'Erase my greeting',
      isDestructive: true,
    });
    if (isConfirmed) {
      saveGreeting.mutate({ kind: 'default' }, { onError: showRequestError });
    }
  }

  return (
    <NavBarAction
      label="Reset"
      accessibilityLabel="Reset to the standard greeting"
      isDisabled={saveGreeting.isPending}
      onPress={confirmReset}
    />
  );
}
