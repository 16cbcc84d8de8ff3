import { useBusinessCountry } from '../../account/useAccount';
import { useOutboundGuard } from '../../account/useOutboundGuard';
import { useIsOnline } from '../../api/connection';
import type { Call } from '../../calling/activeCall';
import { useCallController } from '../../calling/useCall';
import { parseEmergencyNumber, parsePhoneInput } from '../../lib/phone';
import { useServices } from '../../services/useServices';
import { showErrorToast } from '../ui';
import { showCallInProgressToast, showOfflineCallToast } from './callToasts';
import { useMicrophoneAccess } from './useMicrophoneAccess';

interface PlaceCallOptions {
  onStart?: () => void;
  /** Defaults to a toast. */
  onInvalidNumber?: (error: string, hint?: string) => void;
}

function showInvalidNumberToast(error: string, hint?: string) {
  showErrorToast(error, { message: hint });
}

/** Returns a function that calls a typed or E.164 `number` from the business line, or says why it can't. */
export function usePlaceCall({
  onStart,
  onInvalidNumber = showInvalidNumberToast,
}: PlaceCallOptions = {}) {
  const { system } = useServices();
  const controller = useCallController();
  const country = useBusinessCountry();
  const isOnline = useIsOnline();
  const guardOutbound = useOutboundGuard();
  const requestMicrophoneAccess = useMicrophoneAccess();

  async function openEmergencyDialer(number: string) {
    try {
      await system.openPhoneDialer(number);
    } catch {
      showErrorToast(`Dial ${number} in your phone’s own Phone app.`);
    }
  }

  async function startCall(remoteNumber: string, contact: Call['contact']) {
    if (!isOnline) {
      showOfflineCallToast();
    } else if (controller.isInCall()) {
      showCallInProgressToast();
    } else if (await requestMicrophoneAccess('place your call')) {
      controller.placeCall(remoteNumber, contact);
      onStart?.();
    }
  }

  return function placeCall(number: string, contact: Call['contact'] = null): void {
    // No validation, network or subscription check may precede an emergency call.
    const emergencyNumber = parseEmergencyNumber(number);
    if (emergencyNumber) {
      openEmergencyDialer(emergencyNumber);
      return;
    }
    const parsed = parsePhoneInput(number, country);
    if (parsed.isValid) guardOutbound(() => startCall(parsed.e164, contact));
    else onInvalidNumber(parsed.error, parsed.hint);
  };
}
