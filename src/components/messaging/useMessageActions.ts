import * as Clipboard from 'expo-clipboard';

import { useBusinessCountry } from '../../account/useAccount';
import { useOutboundGuard } from '../../account/useOutboundGuard';
import { playHaptic } from '../../lib/haptics';
import { formatDay, formatTime } from '../../lib/time';
import type { DisplayedMessage } from '../../messaging/conversationRows';
import { splitLinks } from '../../messaging/textLinks';
import { useDeleteMessage, useRetryMessage } from '../../messaging/useMessageMutations';
import { showRequestError } from '../system/showRequestError';
import { showActionSheet, showToast, type SheetAction } from '../ui';
import { useOpenLink } from './useOpenLink';

export function useMessageActions(message: DisplayedMessage) {
  const guardOutbound = useOutboundGuard();
  const country = useBusinessCountry();
  const openLink = useOpenLink();
  const retrying = useRetryMessage();
  const deleting = useDeleteMessage();
  // The server neither retries nor deletes a campaign text.
  const isEditable = ['queued', 'failed'].includes(message.status) && !message.campaignId;
  const isUnreachable = message.outboxText?.errorCode === 'destination_not_allowed';
  const canRetry = isEditable && message.status === 'failed' && !isUnreachable;

  function retryMessage() {
    guardOutbound(() => retrying.mutate(message, { onError: showRequestError }));
  }

  async function copyBody() {
    await Clipboard.setStringAsync(message.body);
    showToast('Text copied');
  }

  function showActions() {
    const actions: SheetAction[] = [];
    if (message.body !== '') {
      actions.push({ label: 'Copy', icon: 'copy', onPress: copyBody });
    }
    // A screen reader reads the bubble as one element, so it reaches the links only here.
    for (const { text, target } of splitLinks(message.body, country)) {
      if (target && !actions.some(({ label }) => label === text)) {
        const icon = 'url' in target ? 'globe' : 'call';
        actions.push({ label: text, icon, onPress: () => openLink(target) });
      }
    }
    if (canRetry || message.outboxText?.errorCode === null) {
      actions.push({ label: 'Retry', icon: 'refresh', onPress: retryMessage });
    }
    if (isEditable) {
      actions.push({
        label: 'Delete',
        icon: 'trash',
        isDestructive: true,
        onPress: () => deleting.mutate(message, { onError: showRequestError }),
      });
    }
    if (actions.length > 0) {
      playHaptic('light');
      showActionSheet({ title: `${formatDay(message.at)}, ${formatTime(message.at)}`, actions });
    }
  }

  return { showActions, canRetry, retryMessage, isRetrying: retrying.isPending };
}
