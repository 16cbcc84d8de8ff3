import type { ReactNode } from 'react';

import { hasErrorCode } from '../../api/errors';
import type { Contact } from '../../contacts/types';
import { useContact } from '../../contacts/useContact';
import { useIsDeletingContact } from '../../contacts/useContactMutations';
import { PendingScreen } from '../system/PendingScreen';
import { EmptyState, NavBar, Screen } from '../ui';

interface ContactGateProps {
  contactId: string;
  children: (contact: Contact) => ReactNode;
}

/** Draws a whole screen for a contact that is loading, failed to load or no longer exists. */
export function ContactGate({ contactId, children }: ContactGateProps) {
  const { data: contact, error, refetch } = useContact(contactId);
  // The event can overtake the response, and the deleting screen must stay mounted to navigate away.
  const isDeleting = useIsDeletingContact();

  if (hasErrorCode(error, 'not_found') && !isDeleting) {
    return (
      <Screen background="grouped" header={<NavBar />}>
        <EmptyState
          icon="person-remove"
          title="This contact was deleted"
          message="Your calls and texts are still there, under the number."
        />
      </Screen>
    );
  }
  if (!contact) {
    return (
      <PendingScreen
        title="Contact"
        errorTitle="Couldn’t load this contact"
        error={error}
        onRetry={refetch}
      />
    );
  }
  return children(contact);
}
