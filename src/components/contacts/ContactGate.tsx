import type { ReactNode } from 'react';

import { hasErrorCode } from '../../api/errors';
import type { Contact } from '../../contacts/types';
import { useContact } from '../../contacts/useContact';
import { useIsDeletingContact } from '../../contacts/useContactMutations';
import { PendingScreen } from '../system/PendingScreen';
import { DeletedContact } from './DeletedContact';

interface ContactGateProps {
  contactId: string;
  /** With `isDeleted`, `contact` is the last copy that was loaded. */
  children: (contact: Contact, isDeleted: boolean) => ReactNode;
}

/** Draws a whole screen for a contact that is loading or failed to load. */
export function ContactGate({ contactId, children }: ContactGateProps) {
  const { data: contact, error, refetch } = useContact(contactId);
  // The event can overtake the response, and the deleting screen must stay mounted to navigate away.
  const isDeleting = useIsDeletingContact();
  const isDeleted = hasErrorCode(error, 'not_found') && !isDeleting;

  if (contact) {
    return children(contact, isDeleted);
  }
  return isDeleted ? (
    <DeletedContact />
  ) : (
    <PendingScreen
      title="Contact"
      errorTitle="Couldn’t load this contact"
      error={error}
      onRetry={refetch}
    />
  );
}
