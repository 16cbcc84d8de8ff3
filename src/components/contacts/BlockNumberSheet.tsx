import { useState } from 'react';

import { useBusinessCountry } from '../../account/useAccount';
import { useUpdateNumberFlags } from '../../contacts/useUpdateNumberFlags';
import { playHaptic } from '../../lib/haptics';
import { parsePhoneInput } from '../../lib/phone';
import { showRequestError } from '../system/showRequestError';
import { BottomSheet, Button, TextField, useSheetDiscardGuard, type BottomSheetProps } from '../ui';

/** Blocks a typed number, which need not have called or texted. */
export function BlockNumberSheet(props: Pick<BottomSheetProps, 'isVisible' | 'onClose'>) {
  return (
    <BottomSheet {...props} title="Block a number">
      <BlockNumberForm onBlocked={props.onClose} />
    </BottomSheet>
  );
}

function BlockNumberForm({ onBlocked }: { onBlocked: () => void }) {
  const [text, setText] = useState('');
  const [isSubmitted, setIsSubmitted] = useState(false);
  const parsed = parsePhoneInput(text, useBusinessCountry());
  const flagUpdate = useUpdateNumberFlags({ onError: showRequestError });
  const validationError = isSubmitted && !parsed.isValid ? parsed : undefined;
  useSheetDiscardGuard(text.trim() !== '');

  function blockNumber() {
    setIsSubmitted(true);
    if (parsed.isValid) {
      flagUpdate.mutate({ remoteNumber: parsed.e164, blocked: true }, { onSuccess: onBlocked });
    } else {
      playHaptic('error');
    }
  }

  return (
    <>
      <TextField
        label="Phone number"
        value={text}
        onChangeText={setText}
        error={validationError?.error}
        hint={validationError?.hint}
        inputMode="tel"
        autoComplete="off"
        autoFocus
      />
      <Button
        variant="danger"
        icon="ban"
        label="Block number"
        isLoading={flagUpdate.isPending}
        onPress={blockNumber}
      />
    </>
  );
}
