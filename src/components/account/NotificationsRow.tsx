import { usePushPermission } from '../../notifications/usePushPermission';
import { useServices } from '../../services/useServices';
import { SettingsRow, Tag } from '../ui';

export function NotificationsRow() {
  const { system } = useServices();
  const permission = usePushPermission();
  const isOff = permission === 'denied' || permission === 'undetermined';

  return (
    <SettingsRow
      icon={isOff ? 'notifications-off' : 'notifications'}
      tone="warning"
      title="Notifications"
      subtitle={isOff && 'Your line can’t ring'}
      detail={permission === 'granted' ? 'On' : undefined}
      trailing={isOff && <Tag label="Off" tone="danger" />}
      accessibilityHint="Opens your phone’s Settings"
      onPress={system.openSettings}
    />
  );
}
