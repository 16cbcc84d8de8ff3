import { useServices } from '../../services/useServices';
import { confirmAction } from '../ui';

/**
 * Returns a function that resolves to true when the microphone may be used. Otherwise it explains
 * why it is needed and offers Settings. `nextStep` completes the sentence "Allow it in Settings, then…".
 */
export function useMicrophoneAccess(): (nextStep: string) => Promise<boolean> {
  const { callMedia, system } = useServices();

  return async (nextStep) => {
    if (await callMedia.requestMicrophone()) return true;
    const shouldOpenSettings = await confirmAction({
      icon: 'mic-off',
      tone: 'warning',
      title: 'Microphone access is off',
      message: `Customers can’t hear you without it. Allow it in Settings, then ${nextStep}.`,
      confirmLabel: 'Open Settings',
      confirmIcon: 'settings-outline',
      cancelLabel: 'Not now',
    });
    if (shouldOpenSettings) await system.openSettings();
    return false;
  };
}
