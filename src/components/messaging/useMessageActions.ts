import * as Clipboard from 'expo-clipboard';

import { useOutboundGuard } from '../../account/useOutboundGuard';
import { playHaptic } from '../../lib/haptics';
import { formatDay, formatTime } from '../../lib/time';
import type { DisplayedMessage } from '../../messaging/conversationRows';
import { useDeleteMessage, useRetryMessage } from '../../messaging/useMessageMutations';
import { showRequestError } from '../system/showRequestError';
import { showActionSheet, showToast, type SheetAction } from '../ui';

export function useMessageActions(message: DisplayedMessage) {
  const guardOutbound = useOutboundGuard();
  const retrying = useRetryMessage();
  const deleting = useDeleteMessage();
  // A campaign's counts derive from its texts, so the server neither retries nor deletes them.
  const isEditable = ['queued', 'failed'].includes(message.status) && !message.campaignId;
  const canRetry = isEditable && message.status === 'failed';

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
    if (canRetry || message.outboxText) {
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

  return {
    showActions,
    canRetry,
    retryMessage,
    // A recycled list cell keeps the mutation of its previous message.
    isRetrying: retrying.isPending && retrying.variables.id === message.id,
  };
}
