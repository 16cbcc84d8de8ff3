import { useNavigation } from '@react-navigation/native';

import { isFullNumber } from '../../lib/phone';
import { useDeleteVoicemail } from '../../voicemail/useVoicemails';
import type { Voicemail } from '../../voicemail/voicemailCache';
import { usePlaceCall } from '../calling/usePlaceCall';
import { showRequestError } from '../system/showRequestError';
import { confirmAction } from '../ui';

/** The commands that a voicemail's row and its detail screen share. */
export function useVoicemailActions(
  { id, remoteNumber, contact }: Voicemail,
  onDeleted?: () => void,
) {
  const navigation = useNavigation();
  const placeCall = usePlaceCall();
  const deletion = useDeleteVoicemail(showRequestError);

  async function confirmDeletion() {
    const isConfirmed = await confirmAction({
      icon: 'trash',
      title: 'Delete this voicemail?',
      message: 'The recording and its transcript are erased. The call stays in your history.',
      confirmLabel: 'Delete voicemail',
      isDestructive: true,
    });
    if (isConfirmed) {
      deletion.mutate(id, { onSuccess: onDeleted });
    }
  }

  return {
    canReply: isFullNumber(remoteNumber),
    callBack: () => placeCall(remoteNumber, contact),
    openConversation: () => navigation.navigate('Conversation', { remoteNumber }, { pop: true }),
    confirmDeletion,
  };
}
