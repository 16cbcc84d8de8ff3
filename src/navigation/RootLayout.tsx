import type { PropsWithChildren } from 'react';

import { useAppStage } from '../account/appStage';
import { useOpenNumberReady } from '../account/useOpenNumberReady';
import { useAvailabilitySync } from '../availability/useAvailability';
import { useMicrophonePermissionRequest } from '../calling/useMicrophonePermissionRequest';
import { useCampaignEvents } from '../campaigns/campaignCache';
import { CallOverlay } from '../components/calling/CallOverlay';
import { MinimizedCallInset } from '../components/calling/MinimizedCallBar';
import { useContactEvents } from '../contacts/contactCache';
import { useOutboxSender } from '../messaging/outbox/useOutboxSender';
import { useThreadEvents } from '../messaging/useThreadEvents';
import { useDeviceRegistration } from '../notifications/useDeviceRegistration';
import { useNotificationDisplay } from '../notifications/useNotificationDisplay';
import { usePushPermissionRequest } from '../notifications/usePushPermission';
import { usePlaybackInterruptions } from '../voicemail/usePlaybackInterruptions';
import { useVoicemailEvents } from '../voicemail/useVoicemails';

/** Surrounds the root navigator. Its hooks and overlays can call `useNavigation`. */
export function RootLayout({ children }: PropsWithChildren) {
  const stage = useAppStage();
  useOpenNumberReady();

  return (
    <>
      <MinimizedCallInset>{children}</MinimizedCallInset>
      {stage === 'main' && <MainOverlay />}
    </>
  );
}

/** Runs each area's event handlers, and draws what covers every screen. */
function MainOverlay() {
  useAvailabilitySync();
  useContactEvents();
  useThreadEvents();
  useOutboxSender();
  useVoicemailEvents();
  usePlaybackInterruptions();
  useCampaignEvents();
  usePushPermissionRequest();
  useMicrophonePermissionRequest();
  useDeviceRegistration();
  useNotificationDisplay();
  return <CallOverlay />;
}
