import { Controller, useWatch, type UseFormReturn } from 'react-hook-form';
import type { LayoutChangeEvent } from 'react-native';

import { BUSINESS_TYPES, getCountry, type RegistrationValues } from '../../account/registration';
import { useAccount } from '../../account/useAccount';
import { Field, Icon, SegmentedControl, SelectField, TextField, TextLink } from '../ui';

interface RegistrationFieldsProps {
  form: UseFormReturn<RegistrationValues>;
  countries: string[];
  /** Reports the distance of a field from the top of the scrolling content. */
  onFieldLayout: (name: keyof RegistrationValues, offset: number) => void;
}

export function RegistrationFields({ form, countries, onFieldLayout }: RegistrationFieldsProps) {
  const { control } = form;
  const { business } = useAccount();
  const [legalName, country] = useWatch({ control, name: ['legalName', 'country'] });
  const isLegalNameRejected =
    business?.rejectedField === 'legalName' && legalName === business.legalName;
  const isLegalNameAcceptable = legalName.trim() !== '' && !isLegalNameRejected;

  const createLayoutHandler = (name: keyof RegistrationValues) => (event: LayoutChangeEvent) =>
    onFieldLayout(name, event.nativeEvent.layout.y);

  return (
    <>
      <Controller
        control={control}
        name="legalName"
        render={({ field, fieldState: { error } }) => (
          <TextField
            label="Legal name"
            placeholder="As on your tax documents"
            value={field.value}
            onChangeText={field.onChange}
            error={error?.message}
            autoCapitalize="words"
            autoComplete="organization"
            autoCorrect={false}
            trailing={
              isLegalNameAcceptable && !error && <Icon name="checkmark-circle" color="success" />
            }
            onContainerLayout={createLayoutHandler(field.name)}
          />
        )}
      />
      <Controller
        control={control}
        name="type"
        render={({ field }) => (
          <Field label="Business type">
            <SegmentedControl
              label="Business type"
              options={BUSINESS_TYPES}
              value={field.value}
              onChange={field.onChange}
            />
          </Field>
        )}
      />
      <Controller
        control={control}
        name="country"
        render={({ field, fieldState: { error } }) => (
          <SelectField
            label="Country"
            options={countries.map((code) => ({ value: code, label: getCountry(code).name }))}
            value={field.value}
            onChange={(newCountry) => {
              if (newCountry !== field.value) {
                field.onChange(newCountry);
                form.setValue('region', '');
              }
            }}
            error={error?.message}
            onContainerLayout={createLayoutHandler(field.name)}
          />
        )}
      />
      <Controller
        control={control}
        name="region"
        render={({ field, fieldState: { error } }) => (
          <SelectField
            label="State or region"
            options={getCountry(country).regions.map((name) => ({ value: name, label: name }))}
            value={field.value}
            onChange={field.onChange}
            error={error?.message}
            onContainerLayout={createLayoutHandler(field.name)}
          />
        )}
      />
      <Controller
        control={control}
        name="taxId"
        render={({ field, fieldState: { error } }) => (
          <TextField
            label="Tax ID"
            detail="Optional"
            placeholder={field.value === null ? `Ending in ${business?.taxIdSuffix}` : '00-0000000'}
            value={field.value ?? ''}
            onChangeText={field.onChange}
            error={error?.message}
            autoCapitalize="characters"
            autoComplete="off"
            autoCorrect={false}
            keyboardType="numbers-and-punctuation"
            trailing={
              field.value === null && (
                <TextLink
                  label="Remove"
                  accessibilityLabel="Remove tax ID"
                  onPress={() => field.onChange('')}
                />
              )
            }
            onContainerLayout={createLayoutHandler(field.name)}
          />
        )}
      />
      <Controller
        control={control}
        name="displayName"
        render={({ field, fieldState: { error } }) => (
          <TextField
            label="Display name"
            detail="Optional"
            hint="The name in your auto-replies and on incoming calls."
            placeholder={legalName.trim() || 'The name customers know'}
            value={field.value}
            onChangeText={field.onChange}
            error={error?.message}
            autoCapitalize="words"
            onContainerLayout={createLayoutHandler(field.name)}
          />
        )}
      />
    </>
  );
}
