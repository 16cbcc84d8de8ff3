import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useController, useFieldArray, useFormContext } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { useBusinessCountry } from '../../../account/useAccount';
import {
  formatPhoneField,
  MAX_PHONE_COUNT,
  type ContactFormValues,
} from '../../../contacts/contactForm';
import { getPhoneLabel } from '../../../contacts/displayName';
import { useContactWithNumber } from '../../../contacts/useContact';
import { parsePhoneInput } from '../../../lib/phone';
import { spacing, useIsLargeText } from '../../../theme';
import { Field, IconButton, Text, TextField, TextLink } from '../../ui';

interface PhoneFieldsProps {
  contactId: string | undefined;
  /** Focuses a number that another contact has, which scrolls its error into view. */
  shouldFocusDuplicate: boolean;
}

export function PhoneFields(props: PhoneFieldsProps) {
  const { fields, append, remove } = useFieldArray<ContactFormValues, 'phones'>({ name: 'phones' });
  return (
    <Field label="Numbers">
      <View style={styles.fields}>
        {fields.map((field, index) => (
          <PhoneField
            key={field.id}
            index={index}
            {...props}
            onRemove={fields.length > 1 ? () => remove(index) : undefined}
          />
        ))}
        {fields.length < MAX_PHONE_COUNT && (
          <TextLink
            icon="add-circle"
            label="Add a number"
            onPress={() => append({ value: '' })}
            style={styles.link}
          />
        )}
      </View>
    </Field>
  );
}

interface PhoneFieldProps extends PhoneFieldsProps {
  index: number;
  onRemove?: () => void;
}

function PhoneField({ index, contactId, shouldFocusDuplicate, onRemove }: PhoneFieldProps) {
  const navigation = useNavigation();
  const {
    field: { ref, name, value, onChange, onBlur },
    fieldState: { error },
  } = useController<ContactFormValues, `phones.${number}.value`>({ name: `phones.${index}.value` });
  const { setFocus } = useFormContext<ContactFormValues>();
  const country = useBusinessCountry();
  const isLargeText = useIsLargeText();
  const parsed = parsePhoneInput(value, country);
  const matchingContact = useContactWithNumber(parsed.isValid ? parsed.e164 : undefined);
  const otherContact = matchingContact?.id === contactId ? null : matchingContact;
  const label = index === 0 ? 'Main number' : `Other number ${index}`;
  const shouldFocus = shouldFocusDuplicate && otherContact !== null;

  useEffect(() => {
    if (shouldFocus) setFocus(name);
  }, [shouldFocus, setFocus, name]);

  function formatAndValidate() {
    if (parsed.isValid) {
      onChange(formatPhoneField(parsed.e164, country));
    }
    onBlur();
  }

  return (
    <>
      <TextField
        ref={ref}
        label={label}
        isLabelHidden
        value={value}
        onChangeText={onChange}
        onBlur={formatAndValidate}
        error={
          otherContact
            ? `${otherContact.name || 'Another contact'} already has this number`
            : error?.message
        }
        hint={error && !parsed.isValid ? parsed.hint : undefined}
        placeholder="Phone number"
        inputMode="tel"
        autoComplete="off"
        leading={
          !isLargeText && (
            <Text aria-hidden variant="subhead" color="textMuted" style={styles.prefix}>
              {getPhoneLabel(index)}
            </Text>
          )
        }
        trailing={
          onRemove && (
            <IconButton
              icon="remove-circle-outline"
              label={`Remove ${label.toLowerCase()}`}
              size={24}
              iconSize={22}
              color="textMuted"
              onPress={onRemove}
            />
          )
        }
      />
      {otherContact && (
        <TextLink
          label="Open that contact"
          trailingIcon="chevron-forward"
          onPress={() => navigation.navigate('ContactSheet', { contactId: otherContact.id })}
          style={styles.link}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  fields: { gap: spacing.sm },
  prefix: { minWidth: 42 },
  link: { alignSelf: 'flex-start', marginVertical: spacing.xs },
});
