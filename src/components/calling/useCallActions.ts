import { useNavigation } from '@react-navigation/native';

import type { Schemas } from '../../api/types';
import type { Call } from '../../calling/activeCall';
import { getDisplayName } from '../../contacts/displayName';
import { useUpdateNumberFlags } from '../../contacts/useUpdateNumberFlags';
import { isFullNumber } from '../../lib/phone';
import { useBlockThread } from '../messaging/useBlockThread';
import { showRequestError } from '../system/showRequestError';
import { showToast, type SheetAction, type SwipeAction } from '../ui';
import { useNoReplyNeededAction } from './useNoReplyNeededAction';
import { usePlaceCall } from './usePlaceCall';

/** The commands for one call in the history. A withheld number can't be called, texted or saved. */
export function useCallActions(
  { threadId, remoteNumber, contact, direction, routingReason, voicemail }: Call,
  needsReply: boolean,
) {
  const navigation = useNavigation();
  const placeCall = usePlaceCall();
  const blockThread = useBlockThread();
  const noReplyNeededAction = useNoReplyNeededAction(threadId);
  const flagsMutation = useUpdateNumberFlags({ onError: showRequestError });
  const displayName = getDisplayName(contact, remoteNumber);
  const openConversation = () => navigation.navigate('Conversation', { remoteNumber });

  function updateFlags(
    changes: Omit<Schemas['NumberFlagChanges'], 'remoteNumber'>,
    successText: string,
  ) {
    flagsMutation.mutate({ remoteNumber, ...changes }, { onSuccess: () => showToast(successText) });
  }

  function listFlagActions(): SheetAction[] {
    if (routingReason === 'blocked') {
      const unblockNumber = () => updateFlags({ blocked: false }, `${displayName} is unblocked`);
      return [{ label: 'Unblock', icon: 'lock-open', onPress: unblockNumber }];
    }
    const notSpamAction: SheetAction = {
      label: 'Not spam',
      description: 'Stop treating this number as spam',
      icon: 'shield-checkmark',
      onPress: () => updateFlags({ notSpam: true }, 'Marked as not spam'),
    };
    const blockAction: SheetAction = {
      label: 'Block',
      icon: 'ban',
      isDestructive: true,
      onPress: () => blockThread({ contact, remoteNumber }),
    };
    return routingReason === 'spam' ? [notSpamAction, blockAction] : [blockAction];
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
    ...(needsReply ? [noReplyNeededAction] : []),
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
  return { replyActions, otherActions: [...voicemailActions, contactAction, ...listFlagActions()] };
}
