import type { Call } from '../../calling/activeCall';
import { getDisplayName } from '../../contacts/displayName';
import type { BannerProps } from '../ui';

/** The notice about a second caller, for the call screen's banner and the minimized call's toast. */
export function describeDivertedCall({
  contact,
  remoteNumber,
}: Call): Pick<BannerProps, 'icon' | 'title' | 'message'> {
  return {
    icon: 'recording-outline',
    title: `${getDisplayName(contact, remoteNumber)} called`,
    message: 'Sent to voicemail during this call.',
  };
}
