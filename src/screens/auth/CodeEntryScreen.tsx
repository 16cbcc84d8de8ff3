import { StackActions, useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { isTransientError } from '../../api/errors';
import { CODE_LENGTH, useVerifyCode } from '../../auth/useEmailSignIn';
import { CodeInput } from '../../components/auth/CodeInput';
import { ResendCodeLink } from '../../components/auth/ResendCodeLink';
import { RequestError } from '../../components/system/RequestError';
import { Button, Heading, NavBar, ScrollScreen, Text, TextLink } from '../../components/ui';
import { playHaptic } from '../../lib/haptics';
import { spacing } from '../../theme';

/** With `linkToken`, the code also links a platform sign-in to the account of `email`. */
export function CodeEntryScreen({
  route,
}: StaticScreenProps<{ email: string; linkToken?: string }>) {
  const { email, linkToken } = route.params;
  const navigation = useNavigation();
  const verification = useVerifyCode();
  const [code, setCode] = useState('');

  function submitCode(completeCode: string) {
    verification.mutate(
      { email, code: completeCode, linkToken },
      {
        onError(error) {
          playHaptic('error');
          if (!isTransientError(error)) {
            setCode('');
          }
        },
      },
    );
  }

  function handleCodeChange(newCode: string) {
    if (verification.isPending) {
      return;
    }
    verification.reset();
    setCode(newCode);
    if (newCode.length === CODE_LENGTH) {
      submitCode(newCode);
    }
  }

  return (
    <ScrollScreen
      margin={spacing.xl}
      gap={spacing.xl}
      header={<NavBar />}
      footer={
        <Button
          label="Continue"
          isDisabled={code.length < CODE_LENGTH}
          isLoading={verification.isPending}
          onPress={() => submitCode(code)}
        />
      }
    >
      <Heading
        icon="mail-unread-outline"
        title={linkToken ? 'Confirm it’s you' : 'Check your e-mail'}
        message={
          <>
            Enter the 6-digit code we sent to{'\n'}
            <Text weight="semibold" color="text">
              {email}
            </Text>
          </>
        }
      />
      <View style={styles.code}>
        <CodeInput
          code={code}
          onChange={handleCodeChange}
          hasError={verification.isError && !isTransientError(verification.error)}
        />
        <RequestError error={verification.error} />
      </View>
      <View style={styles.links}>
        <ResendCodeLink email={email} onResent={() => handleCodeChange('')} />
        <TextLink
          label="Change e-mail"
          onPress={() => navigation.dispatch(StackActions.popTo('EmailEntry', { linkToken }))}
        />
      </View>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  code: { gap: spacing.sm, marginTop: spacing.sm },
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    gap: spacing.md,
  },
});
