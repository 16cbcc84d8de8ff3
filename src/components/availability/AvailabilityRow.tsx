import { useNavigation } from '@react-navigation/native';

import { useLineStatus } from '../../availability/lineStatus';
import { tones } from '../../theme';
import { SettingsRow, Text } from '../ui';

/** A row for a SettingsGroup that shows the line status and opens Availability. */
export function AvailabilityRow() {
  const navigation = useNavigation();
  const status = useLineStatus();
  const statusText = status && (
    <>
      <Text weight="medium" color={tones[status.tone].foreground}>
        {status.state === 'closed' ? 'Closed' : status.label}
      </Text>
      {status.detail && ` · ${status.detail}`}
    </>
  );

  return (
    <SettingsRow
      icon="time"
      tone="success"
      title="Availability"
      subtitle={statusText ?? 'Hours, auto-replies, screening'}
      onPress={() => navigation.navigate('Availability')}
    />
  );
}
