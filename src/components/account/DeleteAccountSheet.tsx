import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { useAppStage } from '../../account/appStage';
import { useBusinessNumber } from '../../account/useAccount';
import { useDeleteAccount } from '../../account/useDeleteAccount';
import { formatPhoneNumber } from '../../lib/phone';
import { showRequestError } from '../system/showRequestError';
import {
  BottomSheet,
  Button,
  Heading,
  SettingsGroup,
  SettingsRow,
  TextField,
  TextLink,
} from '../ui';

const CONFIRMATION_WORD = 'DELETE';

interface DeleteAccountSheetProps {
  isVisible: boolean;
  onClose: () => void;
}

export function DeleteAccountSheet({ isVisible, onClose }: DeleteAccountSheetProps) {
  const isOnboarded = useAppStage() === 'main';
  const deletion = useDeleteAccount({ onError: showRequestError });
  const [confirmationText, setConfirmationText] = useState('');

  function closeSheet() {
    setConfirmationText('');
    onClose();
  }

  return (
    <BottomSheet
      accessibilityLabel="Delete your account?"
      isVisible={isVisible}
      onClose={closeSheet}
      footer={
        <>
          <TextField
            label={`Type ${CONFIRMATION_WORD} to confirm`}
            value={confirmationText}
            onChangeText={setConfirmationText}
            autoCapitalize="characters"
            autoComplete="off"
            autoCorrect={false}
          />
          <Button
            variant="danger"
            label="Delete account"
            isDisabled={confirmationText.trim().toUpperCase() !== CONFIRMATION_WORD}
            isLoading={deletion.isPending}
            onPress={deletion.mutate}
          />
          <Button
            variant="neutral"
            label="Keep my account"
            isDisabled={deletion.isPending}
            onPress={closeSheet}
          />
        </>
      }
    >
      <Heading
        align="center"
        icon="trash"
        tone="danger"
        title="Delete your account?"
        message="This can’t be undone."
      />
      {isOnboarded && <DeletionConsequences onLeave={closeSheet} />}
    </BottomSheet>
  );
}

function DeletionConsequences({ onLeave }: { onLeave: () => void }) {
  const navigation = useNavigation();
  const number = useBusinessNumber();

  function openScreen(routeName: 'Export' | 'Subscription') {
    onLeave();
    navigation.navigate(routeName);
  }

  return (
    <SettingsGroup variant="flush">
      {number && (
        <SettingsRow
          icon="call"
          tone="neutral"
          title="Your number is released"
          subtitle={`Customers can’t reach you at ${formatPhoneNumber(number.e164)}`}
        />
      )}
      <SettingsRow
        icon="file-tray-full"
        tone="neutral"
        title="Your records are erased"
        subtitle="All of them, within 30 days"
        trailing={<TextLink label="Export" onPress={() => openScreen('Export')} />}
      />
      <SettingsRow
        icon="card"
        tone="neutral"
        title="Check your subscription"
        subtitle="Cancel it to stop future charges"
        trailing={<TextLink label="Manage" onPress={() => openScreen('Subscription')} />}
      />
    </SettingsGroup>
  );
}
