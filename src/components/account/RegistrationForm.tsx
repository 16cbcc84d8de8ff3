import { zodResolver } from '@hookform/resolvers/zod';
import { getLocales } from 'expo-localization';
import { useRef, type ComponentRef, type ReactNode } from 'react';
import { useForm, type FieldErrors } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import type { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import {
  getRegistrationValues,
  registrationSchema,
  type Business,
  type RegistrationValues,
} from '../../account/registration';
import { useAccount } from '../../account/useAccount';
import { useSubmitRegistration } from '../../account/useBusinessMutations';
import { playHaptic } from '../../lib/haptics';
import { spacing } from '../../theme';
import { RequestError } from '../system/RequestError';
import { Button, Icon, ScrollScreen, Text, useDiscardGuard } from '../ui';
import { AppConfigGate } from './AppConfigGate';
import { RegistrationFields } from './RegistrationFields';

interface RegistrationFormProps {
  header: ReactNode;
  /** Shown above the fields. */
  introduction: ReactNode;
  submitLabel: string;
  onSubmitted: (business: Business) => void;
}

/** A whole screen that submits the business registration, for the first time or again. */
export function RegistrationForm(props: RegistrationFormProps) {
  return (
    <AppConfigGate header={props.header}>
      {({ countries }) => <LoadedForm {...props} countries={countries} />}
    </AppConfigGate>
  );
}

function LoadedForm({
  header,
  introduction,
  submitLabel,
  onSubmitted,
  countries,
}: RegistrationFormProps & { countries: string[] }) {
  const { business } = useAccount();
  const submission = useSubmitRegistration();
  const scrollRef = useRef<ComponentRef<typeof KeyboardAwareScrollView>>(null);
  const fieldOffsets = useRef(new Map<string, number>());
  const form = useForm({
    resolver: zodResolver(registrationSchema),
    defaultValues: getRegistrationValues(business, countries, getLocales()[0].regionCode),
  });
  const { allowLeaving } = useDiscardGuard(form.formState.isDirty);

  function submitValues(values: RegistrationValues) {
    submission.mutate(values, {
      onSuccess(savedBusiness) {
        form.reset(values);
        allowLeaving();
        onSubmitted(savedBusiness);
      },
    });
  }

  function scrollToFirstError(errors: FieldErrors<RegistrationValues>) {
    playHaptic('error');
    const offsets = Object.keys(errors).map((name) => fieldOffsets.current.get(name) ?? 0);
    scrollRef.current?.scrollTo({ y: Math.min(...offsets) - spacing.lg });
  }

  return (
    <ScrollScreen
      scrollRef={scrollRef}
      margin={spacing.xl}
      gap={spacing.lg}
      header={header}
      footer={
        <>
          <RequestError error={submission.error} />
          <Button
            label={submitLabel}
            isLoading={submission.isPending}
            onPress={() => form.handleSubmit(submitValues, scrollToFirstError)()}
          />
        </>
      }
    >
      {introduction}
      <RegistrationFields
        form={form}
        countries={countries}
        onFieldLayout={(name, offset) => fieldOffsets.current.set(name, offset)}
      />
      <View style={styles.note}>
        <Icon isInline name="lock-closed" size={14} color="textMuted" />
        <Text variant="footnote" color="textMuted" style={styles.noteText}>
          Sent securely to carriers for review.
        </Text>
      </View>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  note: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.tight,
  },
  noteText: { flexShrink: 1 },
});
