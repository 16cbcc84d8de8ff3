import { useNavigation } from '@react-navigation/native';

import type { Schemas } from '../../api/types';
import type { Call } from '../../calling/activeCall';
import { getDisplayName } from '../../contacts/displayName';
import { useUpdateNumberFlags } from '../../contacts/useUpdateNumberFlags';
import { isFullNumber } from '../../lib/phone';
import { useBlockThread } from '../messaging/useBlockThread';
import { showRequestError } from '../system/showRequestError';
import { showToast, type SheetAction, type SwipeAction } from '../ui';
import { usePlaceCall } from './usePlaceCall';

/** The commands for one call in the history. A withheld number can't be called, texted or saved. */
export function useCallActions({
  remoteNumber,
  contact,
  direction,
  routingReason,
  voicemail,
}: Call) {
  const navigation = useNavigation();
  const placeCall = usePlaceCall();
  const blockThread = useBlockThread();
  const flagsMutation = useUpdateNumberFlags({ onError: showRequestError });
  const displayName = getDisplayName(contact, remoteNumber);
  const openConversation = () => navigation.navigate('Conversation', { remoteNumber });

  function updateFlags(
    changes: Omit<Schemas['NumberFlagChanges'], 'remoteNumber'>,
    successText: string,
  ) {
    flagsMutation.mutate({ remoteNumber, ...changes }, { onSuccess: () => showToast(successText) });
  }

  function getFlagAction(): SheetAction {
    if (routingReason === 'spam') {
      return {
        label: 'Not spam',
        description: 'Let this number ring from now on',
        icon: 'shield-checkmark',
        onPress: () => updateFlags({ notSpam: true }, 'Marked as not spam'),
      };
    }
    if (routingReason === 'blocked') {
      return {
        label: 'Unblock',
        icon: 'lock-open',
        onPress: () => updateFlags({ blocked: false }, `${displayName} is unblocked`),
      };
    }
    return {
      label: 'Block',
      icon: 'ban',
      isDestructive: true,
      onPress: () => blockThread({ contact, remoteNumber }),
    };
  }

  const voicemailActions: SheetAction[] = voicemail
    ? [
        {
          label: 'Open voicemail',
          icon: 'recording',
          tone: 'accent',
          onPress: () => navigation.navigate('VoicemailDetail', { voicemailId: voicemail.id }),
        },
      ]
    : [];
  if (!isFullNumber(remoteNumber)) {
    const historyAction: SheetAction = {
      label: 'View history',
      icon: 'time',
      tone: 'neutral',
      onPress: openConversation,
    };
    return { replyActions: [], otherActions: [...voicemailActions, historyAction] };
  }

  const replyActions: SwipeAction[] = [
    {
      label: direction === 'in' ? 'Call back' : 'Call',
      icon: 'call',
      tone: 'success',
      onPress: () => placeCall(remoteNumber, contact),
    },
    { label: 'Text', icon: 'chatbubble', tone: 'primary', onPress: openConversation },
  ];
  const contactAction: SheetAction = contact
    ? {
        label: 'View contact',
        icon: 'person',
        tone: 'neutral',
        onPress: () => navigation.navigate('ContactSheet', { contactId: contact.id }),
      }
    : {
        label: 'Add contact',
        icon: 'person-add',
        tone: 'neutral',
        onPress: () => navigation.navigate('ContactForm', { phone: remoteNumber }),
      };
  return { replyActions, otherActions: [...voicemailActions, contactAction, getFlagAction()] };
}
