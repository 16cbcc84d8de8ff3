import { getContactName } from '../../contacts/displayName';
import type { Contact } from '../../contacts/types';
import { useDeleteContact } from '../../contacts/useContactMutations';
import { showRequestError } from '../system/showRequestError';
import { confirmAction, showToast } from '../ui';

export function useConfirmContactDeletion(contact: Contact, onDeleted: () => void) {
  const deletion = useDeleteContact({ onError: showRequestError });

  async function confirmDeletion() {
    const isConfirmed = await confirmAction({
      title: `Delete ${getContactName(contact)}?`,
      message: `Your calls and texts stay, under the number${contact.blocked ? ', which stays blocked' : ''}.`,
      icon: 'trash-outline',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) {
      deletion.mutate(contact.id, {
        onSuccess() {
          showToast('Contact deleted');
          onDeleted();
        },
      });
    }
  }

  return { confirmDeletion, isDeleting: deletion.isPending };
}
