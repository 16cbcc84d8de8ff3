import { StackActions, useNavigation, type StaticScreenProps } from '@react-navigation/native';

import { useBusinessCountry } from '../../account/useAccount';
import { ContactGate } from '../../components/contacts/ContactGate';
import { ContactForm } from '../../components/contacts/form/ContactForm';
import { showToast } from '../../components/ui';
import { buildFormValues } from '../../contacts/contactForm';
import type { Contact } from '../../contacts/types';

/** With `contactId` it edits that contact, above its sheet. The other params fill in a new one. */
type ContactFormScreenProps = StaticScreenProps<{
  contactId?: string;
  name?: string;
  phone?: string;
  email?: string;
}>;

export function ContactFormScreen({ route }: ContactFormScreenProps) {
  const navigation = useNavigation();
  const country = useBusinessCountry();
  const { contactId, name, phone, email } = route.params;

  /** A form that another screen filled in returns to that screen. */
  function handleCreated(contact: Contact) {
    if (phone === undefined) {
      navigation.dispatch(StackActions.replace('ContactSheet', { contactId: contact.id }));
    } else {
      showToast('Contact added');
      navigation.goBack();
    }
  }

  /** A contact that was deleted during the edit is saved under a new ID. */
  function returnToSheet(contact: Contact) {
    navigation.dispatch(StackActions.popTo('ContactSheet', { contactId: contact.id }));
  }

  if (!contactId) {
    return (
      <ContactForm
        defaultValues={buildFormValues({ name, email, phones: [phone ?? ''] }, country)}
        onSaved={handleCreated}
      />
    );
  }
  return (
    <ContactGate contactId={contactId}>
      {(contact, isDeleted) => (
        <ContactForm
          contact={contact}
          isDeleted={isDeleted}
          defaultValues={buildFormValues(contact, country)}
          onSaved={returnToSheet}
          onDeleted={() => navigation.dispatch(StackActions.pop(2))}
        />
      )}
    </ContactGate>
  );
}
