import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useController, useForm } from 'react-hook-form';

import { getErrorText } from '../../api/errorTexts';
import { emailFormSchema, useRequestCode } from '../../auth/useEmailSignIn';
import { Button, Heading, NavBar, ScrollScreen, TextField } from '../../components/ui';
import { playHaptic } from '../../lib/haptics';
import { spacing } from '../../theme';

/** `linkToken` is present when a platform sign-in gave no e-mail address. */
export function EmailEntryScreen({ route }: StaticScreenProps<{ linkToken?: string } | undefined>) {
  const navigation = useNavigation();
  const codeRequest = useRequestCode();
  const form = useForm({ resolver: zodResolver(emailFormSchema), defaultValues: { email: '' } });
  const { field, fieldState } = useController({ control: form.control, name: 'email' });

  const submitEmail = form.handleSubmit(
    ({ email }) =>
      codeRequest.mutate(email, {
        onSuccess: () => navigation.navigate('CodeEntry', { ...route.params, email }),
        onError: (error) => form.setError('email', { message: getErrorText(error) }),
      }),
    () => playHaptic('error'),
  );

  return (
    <ScrollScreen
      margin={spacing.xl}
      gap={spacing.xl}
      header={<NavBar />}
      footer={<Button label="Send code" isLoading={codeRequest.isPending} onPress={submitEmail} />}
    >
      <Heading
        icon="mail-outline"
        title="What’s your e-mail?"
        message={'We’ll send you a 6-digit code.\nThere’s no password to remember.'}
      />
      <TextField
        label="E-mail"
        placeholder="you@example.com"
        value={field.value}
        onChangeText={field.onChange}
        error={fieldState.error?.message}
        autoFocus
        autoCapitalize="none"
        autoComplete="email"
        autoCorrect={false}
        inputMode="email"
        enterKeyHint="send"
        onSubmitEditing={codeRequest.isPending ? undefined : () => submitEmail()}
      />
    </ScrollScreen>
  );
}
