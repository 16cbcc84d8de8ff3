import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Keyboard } from 'react-native';

import { useAccount, useReservedNumber } from '../../account/useAccount';
import { useActivateNumber, useReserveNumber } from '../../account/useNumberPicker';
import { NumberSearchResults } from '../../components/onboarding/NumberSearchResults';
import { StepBar } from '../../components/onboarding/StepBar';
import { showRequestError } from '../../components/system/showRequestError';
import { Button, Heading, NavBar, ScrollScreen, SearchField } from '../../components/ui';
import { formatPhoneNumber } from '../../lib/phone';
import { useDebouncedValue } from '../../lib/useDebouncedValue';
import { spacing } from '../../theme';

const MAX_AREA_LENGTH = 60;

export function PickNumberScreen() {
  const navigation = useNavigation();
  const { subscription } = useAccount();
  const reservedNumber = useReservedNumber();
  const reservation = useReserveNumber();
  const activation = useActivateNumber();
  const [searchText, setSearchText] = useState('');
  const area = useDebouncedValue(searchText.trim());

  const selectedNumber = reservation.isPending ? reservation.variables : reservedNumber?.e164;
  // An owner who renews after a release has no trial to start.
  const needsTrial = subscription.state === 'none';

  function selectNumber(e164: string) {
    Keyboard.dismiss();
    reservation.mutate(e164, { onError: showRequestError });
  }

  function confirmNumber() {
    if (needsTrial) {
      navigation.navigate('StartTrial');
    } else {
      activation.mutate(undefined, { onError: showRequestError });
    }
  }

  return (
    <ScrollScreen
      margin={spacing.xl}
      header={needsTrial ? <StepBar step={2} /> : <NavBar />}
      footer={
        <Button
          label={selectedNumber ? `Continue with ${formatPhoneNumber(selectedNumber)}` : 'Continue'}
          isDisabled={!selectedNumber}
          isLoading={reservation.isPending || activation.isPending}
          onPress={confirmNumber}
        />
      }
    >
      <Heading
        title="Pick your number"
        message="Search by area code or city. We hold your choice for 10 minutes."
      />
      <SearchField
        size="large"
        placeholder="Area code or city"
        maxLength={MAX_AREA_LENGTH}
        value={searchText}
        onChangeText={setSearchText}
      />
      <NumberSearchResults
        area={area}
        selectedNumber={selectedNumber}
        onSelect={selectNumber}
        onClear={() => setSearchText('')}
      />
    </ScrollScreen>
  );
}
