import { useNavigation } from '@react-navigation/native';
import { useWindowDimensions } from 'react-native';

import { ALWAYS_OPEN_HOURS } from '../../availability/hoursGrid';
import { useUpdateAvailability, type Availability } from '../../availability/useAvailability';
import { AutoReplyRow } from '../../components/availability/AutoReplyRow';
import { AvailabilityGate } from '../../components/availability/AvailabilityGate';
import { DoNotDisturbRow } from '../../components/availability/DoNotDisturbRow';
import { HoursGrid } from '../../components/availability/HoursGrid';
import { ScreeningRow } from '../../components/availability/ScreeningRow';
import { ConnectionBanner } from '../../components/system/ConnectionBanner';
import { showRequestError } from '../../components/system/showRequestError';
import {
  NavBar,
  NavBarAction,
  ScrollScreen,
  Section,
  SegmentedControl,
  SettingsGroup,
  SwitchRow,
  Text,
  type Segment,
} from '../../components/ui';
import { formatTimeZone } from '../../lib/timeZone';

const TITLE = 'Availability';
/** In a narrower window, "Test my rules" would touch the title. */
const MIN_FULL_LABEL_WIDTH = 350;

const OFF_HOURS_ACTIONS: Segment<Availability['offHoursAction']>[] = [
  { value: 'ring', label: 'Ring', icon: 'call-outline', selectedIcon: 'call' },
  { value: 'voicemail', label: 'Voicemail', icon: 'recording-outline', selectedIcon: 'recording' },
  { value: 'auto_reply', label: 'Auto-reply', icon: 'flash-outline', selectedIcon: 'flash' },
];

export function AvailabilityScreen() {
  return (
    <AvailabilityGate title={TITLE}>
      {(availability) => <AvailabilitySettings availability={availability} />}
    </AvailabilityGate>
  );
}

function RuleTestAction() {
  const navigation = useNavigation();
  const { width, fontScale } = useWindowDimensions();
  return (
    <NavBarAction
      label={width / fontScale < MIN_FULL_LABEL_WIDTH ? 'Test' : 'Test my rules'}
      accessibilityLabel="Test my rules"
      onPress={() => navigation.navigate('RuleTest')}
    />
  );
}

function AvailabilitySettings({ availability }: { availability: Availability }) {
  const navigation = useNavigation();
  const { mutate: updateAvailability } = useUpdateAvailability(showRequestError);
  const { officeHoursEnabled } = availability;
  const openEditor = () => navigation.navigate('OfficeHours');

  return (
    <ScrollScreen
      background="grouped"
      header={<NavBar title={TITLE} trailing={<RuleTestAction />} />}
    >
      <ConnectionBanner offlineMessage="Your rules keep working. Reconnect to change them." />
      <Section
        title={
          <>
            Office hours
            <Text weight="regular" color="textMuted">
              {` · ${formatTimeZone(availability.timezone)}`}
            </Text>
          </>
        }
        action={{ label: officeHoursEnabled ? 'Edit' : 'Set hours', onPress: openEditor }}
      >
        <HoursGrid
          weekly={officeHoursEnabled ? availability.weekly : ALWAYS_OPEN_HOURS}
          now={availability.now}
          onPress={openEditor}
        />
      </Section>
      {officeHoursEnabled && (
        <Section title="Outside office hours" detail="VIPs still ring">
          <SegmentedControl
            label="Outside office hours"
            options={OFF_HOURS_ACTIONS}
            value={availability.offHoursAction}
            onChange={(offHoursAction) => updateAvailability({ offHoursAction })}
          />
        </Section>
      )}
      <SettingsGroup>
        <AutoReplyRow field="offHoursReply" availability={availability} />
        <AutoReplyRow field="dndReply" availability={availability} />
        <AutoReplyRow field="missedCallReply" availability={availability} />
      </SettingsGroup>
      <SettingsGroup title="Who gets through">
        <DoNotDisturbRow hasExplanation={false} />
        <ScreeningRow
          value={availability.screening}
          onChange={(screening) => updateAvailability({ screening })}
        />
        <SwitchRow
          icon="shield-half"
          tone="danger"
          title="Block spam calls"
          value={availability.spamBlock}
          onValueChange={(spamBlock) => updateAvailability({ spamBlock })}
        />
      </SettingsGroup>
    </ScrollScreen>
  );
}
