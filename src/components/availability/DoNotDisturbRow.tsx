import { useState } from 'react';

import { describeDndEnd } from '../../availability/lineStatus';
import { useAvailability, useUpdateAvailability } from '../../availability/useAvailability';
import { showRequestError } from '../system/showRequestError';
import { SwitchRow } from '../ui';
import { DoNotDisturbSheet } from './DoNotDisturbSheet';

/** A row for a SettingsGroup. Turning it on asks for how long. */
export function DoNotDisturbRow({ hasExplanation = true }: { hasExplanation?: boolean }) {
  const { availability } = useAvailability();
  const updateAvailability = useUpdateAvailability(showRequestError);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const explanation = hasExplanation ? 'Voicemail and auto-reply take over' : undefined;

  function handleValueChange(isOn: boolean) {
    if (isOn) {
      setIsSheetVisible(true);
    } else {
      updateAvailability.mutate({ dndOn: false });
    }
  }

  return (
    <>
      <SwitchRow
        icon="moon"
        tone="accent"
        title="Do not disturb"
        subtitle={availability?.dndOn ? describeDndEnd(availability) : explanation}
        value={availability?.dndOn ?? false}
        isDisabled={!availability}
        onValueChange={handleValueChange}
      />
      <DoNotDisturbSheet isVisible={isSheetVisible} onClose={() => setIsSheetVisible(false)} />
    </>
  );
}
