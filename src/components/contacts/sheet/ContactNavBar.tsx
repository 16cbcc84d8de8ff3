import { useNavigation } from '@react-navigation/native';

import { getContactName } from '../../../contacts/displayName';
import type { Contact } from '../../../contacts/types';
import { sizes } from '../../../theme';
import { IconButton, NavBar, NavBarAction, showActionSheet, type SheetAction } from '../../ui';
import { useConfirmContactDeletion } from '../useConfirmContactDeletion';

export function ContactNavBar({ contact, onOptOut }: { contact: Contact; onOptOut: () => void }) {
  const navigation = useNavigation();
  const { confirmDeletion } = useConfirmContactDeletion(contact, () => navigation.goBack());

  function showMoreActions() {
    const optOutAction: SheetAction = {
      label: 'Record an opt-out',
      description: 'Stops campaigns and auto-replies to them',
      icon: 'remove-circle',
      tone: 'warning',
      onPress: onOptOut,
    };
    const deleteAction: SheetAction = {
      label: 'Delete contact',
      icon: 'trash',
      isDestructive: true,
      onPress: confirmDeletion,
    };
    showActionSheet({
      title: getContactName(contact),
      actions: contact.optedOut ? [deleteAction] : [optOutAction, deleteAction],
    });
  }

  return (
    <NavBar
      trailing={
        <>
          <IconButton
            icon="ellipsis-horizontal"
            label="More"
            size={sizes.touchTarget}
            onPress={showMoreActions}
          />
          <NavBarAction
            label="Edit"
            onPress={() => navigation.navigate('ContactForm', { contactId: contact.id })}
          />
        </>
      }
    />
  );
}
