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
      {(contact) => (
        <ContactForm
          contact={contact}
          defaultValues={buildFormValues(contact, country)}
          onSaved={() => navigation.goBack()}
          onDeleted={() => navigation.dispatch(StackActions.pop(2))}
        />
      )}
    </ContactGate>
  );
}
