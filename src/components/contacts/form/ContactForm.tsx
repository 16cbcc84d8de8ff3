import { zodResolver } from '@hookform/resolvers/zod';
import { Controller, FormProvider, useController, useForm, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { useBusinessCountry } from '../../../account/useAccount';
import { hasErrorCode } from '../../../api/errors';
import { getErrorText } from '../../../api/errorTexts';
import {
  createContactFormSchema,
  type ContactFields,
  type ContactFormValues,
} from '../../../contacts/contactForm';
import type { Contact } from '../../../contacts/types';
import { useSaveContact } from '../../../contacts/useContactMutations';
import { useExistingLabelIds } from '../../../contacts/useLabels';
import { playHaptic } from '../../../lib/haptics';
import { spacing } from '../../../theme';
import { ConnectionBanner } from '../../system/ConnectionBanner';
import { showRequestError } from '../../system/showRequestError';
import {
  Avatar,
  Button,
  Field,
  NavBar,
  NoticeCard,
  ScrollScreen,
  TextField,
  useDiscardGuard,
  type TextFieldProps,
} from '../../ui';
import { LabelChoices } from '../labels/LabelChoices';
import { useConfirmContactDeletion } from '../useConfirmContactDeletion';
import { PhoneFields } from './PhoneFields';

interface ContactFormProps {
  defaultValues: ContactFormValues;
  /** Without it, the form creates a contact. */
  contact?: Contact;
  /** True once another phone has deleted `contact`. Saving then creates it again. */
  isDeleted?: boolean;
  onSaved: (contact: Contact) => void;
  onDeleted?: () => void;
}

/** `PhoneFields` shows this error, at the number that another contact has. */
function isDuplicateNumberError(error: Error | null): boolean {
  return hasErrorCode(error, 'number_already_saved');
}

export function ContactForm({
  defaultValues,
  contact,
  isDeleted,
  onSaved,
  onDeleted,
}: ContactFormProps) {
  const schema = createContactFormSchema(useBusinessCountry());
  const form = useForm({ resolver: zodResolver(schema), mode: 'onTouched', defaultValues });
  const name = useWatch({ control: form.control, name: 'name' });
  const labelIds = useExistingLabelIds(useWatch({ control: form.control, name: 'labelIds' }));
  const saving = useSaveContact(isDeleted ? undefined : contact?.id);
  const { allowLeaving } = useDiscardGuard(form.formState.isDirty);

  function showSaveError(error: Error) {
    playHaptic('error');
    if (hasErrorCode(error, 'invalid_email')) {
      form.setError('email', { message: getErrorText(error) }, { shouldFocus: true });
    } else if (!isDuplicateNumberError(error)) {
      showRequestError(error);
    }
  }

  function saveContact(fields: ContactFields) {
    // The form has no field for these, and a contact that is added again would lose them.
    const flags = isDeleted && { vip: contact?.vip, muted: contact?.muted };
    saving.mutate(
      { ...fields, ...flags, labelIds },
      {
        onSuccess(savedContact) {
          allowLeaving();
          onSaved(savedContact);
        },
        onError: showSaveError,
      },
    );
  }

  function handleDeleted() {
    allowLeaving();
    onDeleted?.();
  }

  return (
    <FormProvider {...form}>
      <ScrollScreen
        gap={spacing.lg}
        header={
          <NavBar
            leading="cancel"
            title={contact ? 'Edit contact' : 'New contact'}
            trailing={
              <Button
                size="small"
                label="Save"
                isLoading={saving.isPending}
                onPress={form.handleSubmit(saveContact, () => playHaptic('error'))}
              />
            }
          />
        }
      >
        <ConnectionBanner offlineMessage="You can save once you’re back online." />
        {isDeleted && (
          <NoticeCard
            tone="warning"
            icon="person-remove"
            title="Deleted on another phone"
            message="Save to add this contact again, with your changes."
          />
        )}
        <View style={styles.nameRow}>
          <Avatar name={name} colorKey={contact?.id ?? ''} size={72} />
          <ContactTextField
            name="name"
            label="Name"
            autoCapitalize="words"
            autoCorrect={false}
            autoFocus={!contact && !defaultValues.name}
            enterKeyHint="next"
            submitBehavior="submit"
            onSubmitEditing={() => form.setFocus('phones.0.value')}
            containerStyle={styles.nameField}
          />
        </View>
        <PhoneFields
          contactId={contact?.id}
          shouldFocusDuplicate={isDuplicateNumberError(saving.error)}
        />
        <ContactTextField
          name="email"
          label="E-mail"
          inputMode="email"
          autoCapitalize="none"
          autoCorrect={false}
        />
        <Field label="Labels">
          <Controller
            control={form.control}
            name="labelIds"
            render={({ field }) => (
              <LabelChoices labelIds={field.value} onChange={field.onChange} />
            )}
          />
        </Field>
        <ContactTextField
          name="notes"
          label="Notes"
          placeholder="Only you see these"
          multiline
          style={styles.notes}
        />
        {contact && !isDeleted && (
          <DeleteContactButton contact={contact} onDeleted={handleDeleted} />
        )}
      </ScrollScreen>
    </FormProvider>
  );
}

type TextFieldName = 'name' | 'email' | 'notes';

/** Autofill is off, because it would offer the owner's own details. */
function ContactTextField({ name, ...props }: TextFieldProps & { name: TextFieldName }) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController<ContactFormValues, TextFieldName>({ name });
  return (
    <TextField
      {...props}
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={error?.message}
      autoComplete="off"
    />
  );
}

function DeleteContactButton({ contact, onDeleted }: { contact: Contact; onDeleted: () => void }) {
  const { confirmDeletion, isDeleting } = useConfirmContactDeletion(contact, onDeleted);
  return (
    <Button
      variant="dangerSoft"
      icon="trash-outline"
      label="Delete contact"
      isLoading={isDeleting}
      onPress={confirmDeletion}
      style={styles.deleteButton}
    />
  );
}

const styles = StyleSheet.create({
  nameRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  nameField: { flex: 1 },
  notes: { minHeight: 72 },
  deleteButton: { marginTop: 'auto' },
});
