import type { StaticScreenProps } from '@react-navigation/native';

import { ContactGate } from '../../components/contacts/ContactGate';
import { DeletedContact } from '../../components/contacts/DeletedContact';
import { ContactChannels } from '../../components/contacts/sheet/ContactChannels';
import { ContactHeader } from '../../components/contacts/sheet/ContactHeader';
import { ContactNavBar } from '../../components/contacts/sheet/ContactNavBar';
import { ContactSwitches } from '../../components/contacts/sheet/ContactSwitches';
import { ContactTimeline } from '../../components/contacts/sheet/ContactTimeline';
import { OptOutNotice } from '../../components/contacts/sheet/OptOutNotice';
import { ConnectionBanner } from '../../components/system/ConnectionBanner';
import { showRequestError } from '../../components/system/showRequestError';
import { Screen } from '../../components/ui';
import type { Contact } from '../../contacts/types';
import {
  useOptimisticContact,
  useUpdateContact,
  type ContactToggles,
} from '../../contacts/useUpdateContact';

export function ContactSheetScreen({ route }: StaticScreenProps<{ contactId: string }>) {
  return (
    <ContactGate contactId={route.params.contactId}>
      {(contact, isDeleted) =>
        isDeleted ? <DeletedContact /> : <ContactSheet storedContact={contact} />
      }
    </ContactGate>
  );
}

function ContactSheet({ storedContact }: { storedContact: Contact }) {
  const contact = useOptimisticContact(storedContact);
  const update = useUpdateContact({ onError: showRequestError });

  function applyChanges(changes: ContactToggles) {
    update.mutate({ contactId: contact.id, changes });
  }

  return (
    <Screen
      background="grouped"
      header={<ContactNavBar contact={contact} onOptOut={() => applyChanges({ optedOut: true })} />}
    >
      <ContactTimeline contact={contact}>
        <ConnectionBanner />
        <ContactHeader
          contact={contact}
          onLabelsChange={(labelIds) => applyChanges({ labelIds })}
        />
        <ContactChannels contact={contact} />
        <ContactSwitches contact={contact} onChange={applyChanges} />
        <OptOutNotice contact={contact} onUndo={() => applyChanges({ optedOut: false })} />
      </ContactTimeline>
    </Screen>
  );
}
