import { useNavigation } from '@react-navigation/native';
import type { Moment } from 'moment';
import { useState } from 'react';

import {
  getDefaultDndOptionId,
  listDndOptions,
  type DndOption,
} from '../../availability/dndOptions';
import { describeDndEnd, formatUpcomingTime } from '../../availability/lineStatus';
import {
  useAvailability,
  useUpdateAvailability,
  type Availability,
  type AvailabilityUpdate,
} from '../../availability/useAvailability';
import { formatDay, formatShortTime } from '../../lib/time';
import { showRequestError } from '../system/showRequestError';
import { ZonedDateTimePicker } from '../system/ZonedDateTimePicker';
import {
  BottomSheet,
  Button,
  Icon,
  RADIO_ROW_DIVIDER_INSET,
  RadioRow,
  SettingsGroup,
  showErrorToast,
} from '../ui';
import { AutoReplyPreview } from './AutoReplyPreview';

interface DoNotDisturbSheetProps {
  isVisible: boolean;
  onClose: () => void;
}

export function DoNotDisturbSheet(props: DoNotDisturbSheetProps) {
  const { availability } = useAvailability();
  return availability && <LoadedSheet {...props} availability={availability} />;
}

function LoadedSheet({
  availability,
  isVisible,
  onClose,
}: DoNotDisturbSheetProps & { availability: Availability }) {
  const navigation = useNavigation();
  const updateAvailability = useUpdateAvailability(showRequestError);
  const [chosenOption, setChosenOption] = useState<DndOption>();
  const [isPickingTime, setIsPickingTime] = useState(false);
  const { now } = availability;
  const options = listDndOptions(availability);
  const selectedOption =
    chosenOption ?? options.find(({ id }) => id === getDefaultDndOptionId(availability));

  function closeSheet() {
    onClose();
    setChosenOption(undefined);
  }

  function handleSubmit(update: AvailabilityUpdate) {
    updateAvailability.mutate(update);
    closeSheet();
  }

  function handleTimeConfirm(time: Moment) {
    setIsPickingTime(false);
    if (time.isAfter(now)) {
      const title = `${formatDay(time, now)}, ${formatShortTime(time)}`;
      setChosenOption({ id: 'custom', title, endsAt: time.toISOString() });
    } else {
      showErrorToast('That time has already passed');
    }
  }

  function openReplyEditor() {
    closeSheet();
    navigation.navigate('AutoReply', { field: 'dndReply' });
  }

  return (
    <BottomSheet
      isVisible={isVisible}
      onClose={closeSheet}
      icon="moon"
      tone="accent"
      title="Do not disturb"
      subtitle={
        availability.dndOn ? describeDndEnd(availability) : 'All calls go to voicemail, VIPs too.'
      }
      footer={
        <Actions availability={availability} option={selectedOption} onSubmit={handleSubmit} />
      }
    >
      <SettingsGroup variant="flush" dividerInset={RADIO_ROW_DIVIDER_INSET}>
        {options.map((option) => (
          <RadioRow
            key={option.id}
            title={option.title}
            detail={option.detail}
            isSelected={option.id === selectedOption?.id}
            onPress={() => setChosenOption(option)}
          />
        ))}
        <RadioRow
          title="Pick a time"
          detail={selectedOption?.id === 'custom' ? selectedOption.title : undefined}
          trailing={<Icon name="chevron-forward" size={16} color="outline" />}
          isSelected={selectedOption?.id === 'custom'}
          onPress={() => setIsPickingTime(true)}
        />
      </SettingsGroup>
      <AutoReplyPreview
        title="Customers get this auto-reply"
        text={availability.dndReply}
        onEdit={openReplyEditor}
      />
      {isPickingTime && (
        <ZonedDateTimePicker
          timeZone={availability.timezone}
          value={now.clone().add(2, 'hours').startOf('hour')}
          earliestDay={now}
          onConfirm={handleTimeConfirm}
          onDismiss={() => setIsPickingTime(false)}
        />
      )}
    </BottomSheet>
  );
}

interface ActionsProps {
  availability: Availability;
  option?: DndOption;
  onSubmit: (update: AvailabilityUpdate) => void;
}

function Actions({ availability, option, onSubmit }: ActionsProps) {
  const verb = availability.dndOn ? 'Keep on' : 'Turn on';
  return (
    <>
      {option && (
        <Button
          label={
            option.endsAt
              ? `${verb} until ${formatUpcomingTime(option.endsAt, availability)}`
              : verb
          }
          onPress={() => onSubmit({ dndOn: true, dndUntil: option.endsAt })}
        />
      )}
      {availability.dndOn && (
        <Button
          label="Turn off"
          variant={option ? 'neutral' : 'primary'}
          onPress={() => onSubmit({ dndOn: false })}
        />
      )}
    </>
  );
}
