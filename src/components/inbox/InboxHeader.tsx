import { StyleSheet } from 'react-native';

import { useInboxFilterOptions } from '../../messaging/inboxFilter';
import { usePushPermission } from '../../notifications/usePushPermission';
import { useServices } from '../../services/useServices';
import { spacing } from '../../theme';
import { LineStatusPill } from '../availability/LineStatusPill';
import { ConnectionBanner } from '../system/ConnectionBanner';
import { Banner, Chip, ChipRow, LargeTitle } from '../ui';

export interface InboxHeaderProps {
  title: string;
  /** What the lack of a connection means on this tab. */
  offlineMessage?: string;
  hasFilterChips?: boolean;
}

export function InboxHeader({ title, offlineMessage, hasFilterChips = true }: InboxHeaderProps) {
  return (
    <>
      <LargeTitle title={title} trailing={<LineStatusPill />} />
      {hasFilterChips && <FilterChips />}
      <ConnectionBanner offlineMessage={offlineMessage} style={styles.banner} />
      <NotificationsWarning />
    </>
  );
}

function FilterChips() {
  const { options, selectedOption, selectOption } = useInboxFilterOptions();
  return (
    <ChipRow>
      {options.map((option) => (
        <Chip
          key={option.id}
          variant="filter"
          label={option.name}
          icon={option.query.filter === 'vip' ? 'star' : undefined}
          iconColor="vip"
          dotColor={option.dotColor}
          isSelected={option === selectedOption}
          onPress={() => selectOption(option)}
        />
      ))}
    </ChipRow>
  );
}

function NotificationsWarning() {
  const { system } = useServices();
  if (usePushPermission() !== 'denied') {
    return null;
  }
  return (
    <Banner
      tone="warning"
      icon="notifications-off-outline"
      title="Your line can’t ring"
      message="Notifications are turned off."
      action={{ label: 'Settings', onPress: () => system.openSettings() }}
      style={styles.banner}
    />
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: spacing.lg, marginVertical: spacing.xs },
});
