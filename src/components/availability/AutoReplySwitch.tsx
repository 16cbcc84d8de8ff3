import { useNavigation } from '@react-navigation/native';

import type { AutoReplyField } from '../../availability/autoReplies';
import { useUpdateAvailability, type Availability } from '../../availability/useAvailability';
import { showRequestError } from '../system/showRequestError';
import { NoticeCard, SettingsGroup, SwitchRow } from '../ui';

interface AutoReplySwitchProps {
  field: AutoReplyField;
  availability: Availability;
}

/** Turns an auto-reply on or off. The do not disturb reply is always on, so it renders nothing. */
export function AutoReplySwitch({ field, availability }: AutoReplySwitchProps) {
  const navigation = useNavigation();
  const { mutate: updateAvailability } = useUpdateAvailability(showRequestError);

  if (field === 'dndReply') {
    return null;
  }
  if (field === 'missedCallReply') {
    return (
      <SettingsGroup>
        <SwitchRow
          icon="flash"
          title="Text callers you miss"
          value={availability.missedCallReplyOn}
          onValueChange={(missedCallReplyOn) => updateAvailability({ missedCallReplyOn })}
        />
      </SettingsGroup>
    );
  }
  if (!availability.officeHoursEnabled) {
    return (
      <NoticeCard
        tone="warning"
        icon="time"
        title="Your line is always open"
        message="Set office hours first, then turn this reply on."
        action={{ label: 'Set hours', onPress: () => navigation.navigate('OfficeHours') }}
      />
    );
  }
  return (
    <SettingsGroup>
      <SwitchRow
        icon="flash"
        tone="warning"
        title="Reply when you’re closed"
        subtitle={
          availability.offHoursAction === 'ring'
            ? 'Calls ring until you turn this on'
            : 'Calls go to voicemail'
        }
        value={availability.offHoursAction === 'auto_reply'}
        onValueChange={(isOn) =>
          updateAvailability({ offHoursAction: isOn ? 'auto_reply' : 'voicemail' })
        }
      />
    </SettingsGroup>
  );
}
