import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useRequestCode } from '../../auth/useEmailSignIn';
import { formatDuration } from '../../lib/time';
import { useCountdown } from '../../lib/useNow';
import { spacing } from '../../theme';
import { showRequestError } from '../system/showRequestError';
import { Icon, showToast, Text, TextLink } from '../ui';

const RESEND_DELAY_MS = 30_000;

const getResendTime = () => Date.now() + RESEND_DELAY_MS;

/** Counts down from the last code that was sent, then offers another. */
export function ResendCodeLink({ email, onResent }: { email: string; onResent: () => void }) {
  const codeRequest = useRequestCode();
  const [resendTime, setResendTime] = useState(getResendTime);
  const remainingSeconds = useCountdown(resendTime);

  function resendCode() {
    codeRequest.mutate(email, {
      onSuccess() {
        setResendTime(getResendTime());
        showToast('We sent you a new code');
        onResent();
      },
      onError: showRequestError,
    });
  }

  if (remainingSeconds === 0) {
    return (
      <TextLink
        icon="refresh"
        label="Resend code"
        isDisabled={codeRequest.isPending}
        onPress={resendCode}
      />
    );
  }
  return (
    <View style={styles.countdown}>
      <Icon isInline name="time-outline" size={16} color="textMuted" />
      <Text variant="subhead" color="textMuted" isTabular style={styles.text}>
        Resend code in {formatDuration(remainingSeconds)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  countdown: { flexDirection: 'row', alignItems: 'center', gap: spacing.tight, flexShrink: 1 },
  text: { flexShrink: 1 },
});
