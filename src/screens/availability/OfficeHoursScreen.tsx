import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { useUpdateAvailability, type Availability } from '../../availability/useAvailability';
import { copyMondayToWeekdays, DAYS, MONDAY } from '../../availability/weeklyHours';
import { AvailabilityGate } from '../../components/availability/AvailabilityGate';
import { DayHoursRow } from '../../components/availability/DayHoursRow';
import { TimeZoneRow } from '../../components/availability/TimeZoneRow';
import { showRequestError } from '../../components/system/showRequestError';
import {
  Button,
  NavBar,
  NoticeCard,
  ScrollScreen,
  SettingsGroup,
  SettingsRow,
  showToast,
  SwitchRow,
  useDiscardGuard,
} from '../../components/ui';
import { isDeepEqual } from '../../lib/isDeepEqual';

const TITLE = 'Office hours';
const DAY_DIVIDER_INSET = 78;

type HoursDraft = Pick<Availability, 'officeHoursEnabled' | 'weekly' | 'timezone'>;

export function OfficeHoursScreen() {
  return (
    <AvailabilityGate title={TITLE}>
      {(availability) => <OfficeHoursEditor availability={availability} />}
    </AvailabilityGate>
  );
}

function OfficeHoursEditor({ availability }: { availability: Availability }) {
  const navigation = useNavigation();
  const updateAvailability = useUpdateAvailability(showRequestError);
  // An owner without office hours opens the editor to set them, so they start enabled.
  const [initialDraft] = useState<HoursDraft>({
    officeHoursEnabled: true,
    weekly: availability.weekly,
    timezone: availability.timezone,
  });
  const [draft, setDraft] = useState(initialDraft);
  const { allowLeaving } = useDiscardGuard(!isDeepEqual(draft, initialDraft));
  const { officeHoursEnabled, weekly, timezone } = draft;
  const changeDraft = (changes: Partial<HoursDraft>) => setDraft({ ...draft, ...changes });

  function saveHours() {
    updateAvailability.mutate(draft, {
      onSuccess() {
        allowLeaving();
        navigation.goBack();
      },
    });
  }

  function copyMonday() {
    changeDraft({ weekly: copyMondayToWeekdays(weekly) });
    showToast('Tuesday to Friday now match Monday');
  }

  const saveButton = (
    <Button
      size="small"
      label="Save"
      isLoading={updateAvailability.isPending}
      onPress={saveHours}
    />
  );

  return (
    <ScrollScreen
      background="grouped"
      header={<NavBar title={TITLE} leading="cancel" trailing={saveButton} />}
    >
      <SettingsGroup footer={!officeHoursEnabled && 'Your line is open day and night.'}>
        <SwitchRow
          icon="time"
          tone="success"
          title="Use office hours"
          value={officeHoursEnabled}
          onValueChange={(value) => changeDraft({ officeHoursEnabled: value })}
        />
      </SettingsGroup>
      {officeHoursEnabled && (
        <SettingsGroup dividerInset={DAY_DIVIDER_INSET}>
          {DAYS.map((day) => (
            <DayHoursRow
              key={day}
              day={day}
              weekly={weekly}
              onChange={(value) => changeDraft({ weekly: value })}
            />
          ))}
        </SettingsGroup>
      )}
      {officeHoursEnabled && weekly.length === 0 && (
        <NoticeCard
          tone="warning"
          icon="alert-circle"
          title="Closed all week"
          message="Every call and text counts as outside office hours."
        />
      )}
      <SettingsGroup
        footer={officeHoursEnabled && 'Add a second period to a day for a split shift.'}
      >
        {officeHoursEnabled && weekly.some(({ day }) => day === MONDAY) && (
          <SettingsRow
            icon="copy"
            title="Copy Monday to all weekdays"
            titleColor="primaryText"
            hasChevron={false}
            onPress={copyMonday}
          />
        )}
        <TimeZoneRow
          value={timezone}
          now={availability.now}
          onChange={(value) => changeDraft({ timezone: value })}
        />
      </SettingsGroup>
    </ScrollScreen>
  );
}
