import { getDisplayName } from '../../contacts/displayName';
import { useUpdateNumberFlags } from '../../contacts/useUpdateNumberFlags';
import type { Thread } from '../../messaging/models';
import { showRequestError } from '../system/showRequestError';
import { confirmAction, showToast } from '../ui';

/** Returns a function that blocks a thread's number after a confirmation. */
export function useBlockThread(): (
  thread: Pick<Thread, 'contact' | 'remoteNumber'>,
) => Promise<void> {
  const { mutate: updateFlags } = useUpdateNumberFlags({ onError: showRequestError });

  return async ({ contact, remoteNumber }) => {
    const name = getDisplayName(contact, remoteNumber);
    const isConfirmed = await confirmAction({
      icon: 'ban',
      title: `Block ${name}?`,
      message:
        'Their calls won’t ring and their texts stay out of Messages. You can unblock them in Settings.',
      confirmLabel: 'Block',
      isDestructive: true,
    });
    if (isConfirmed) {
      updateFlags(
        { remoteNumber, blocked: true },
        { onSuccess: () => showToast(`${name} is blocked`) },
      );
    }
  };
}
