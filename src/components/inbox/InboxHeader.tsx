import { useNavigation } from '@react-navigation/native';
import { useDeferredValue } from 'react';
import { StyleSheet } from 'react-native';

import { useInboxFilterOptions } from '../../messaging/inboxFilter';
import { usePushPermission } from '../../notifications/usePushPermission';
import { SEARCH_LABEL } from '../../search/useSearch';
import { useServices } from '../../services/useServices';
import { spacing } from '../../theme';
import { SubscriptionBanner } from '../account/SubscriptionBanner';
import { LineStatusPill } from '../availability/LineStatusPill';
import { ConnectionBanner } from '../system/ConnectionBanner';
import { Banner, Chip, ChipRow, LargeTitle, SearchButton } from '../ui';

/** The chips that fill a phone's width. Up to 50 labels follow after the first frame. */
const FIRST_CHIP_COUNT = 6;

export interface InboxHeaderProps {
  title: string;
  /** What the lack of a connection means on this tab. */
  offlineMessage?: string;
  hasFilterChips?: boolean;
}

export function InboxHeader({ title, offlineMessage, hasFilterChips = true }: InboxHeaderProps) {
  const navigation = useNavigation();
  return (
    <>
      <LargeTitle title={title} trailing={<LineStatusPill />} />
      <SearchButton
        placeholder={SEARCH_LABEL}
        onPress={() => navigation.navigate('Search')}
        containerStyle={styles.search}
      />
      {hasFilterChips && <FilterChips />}
      <ConnectionBanner offlineMessage={offlineMessage} style={styles.banner} />
      <NotificationsWarning />
      <SubscriptionBanner style={styles.banner} />
    </>
  );
}

function FilterChips() {
  const { options, selectedOption, selectOption } = useInboxFilterOptions();
  const chipCount = useDeferredValue(Infinity, FIRST_CHIP_COUNT);
  return (
    <ChipRow>
      {options.slice(0, chipCount).map((option) => (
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
  search: { marginHorizontal: spacing.lg, marginBottom: spacing.xs },
  banner: { marginHorizontal: spacing.lg, marginVertical: spacing.xs },
});
