import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { getErrorText } from '../../../api/errorTexts';
import type { PagedQuery } from '../../../api/usePagedQuery';
import { getTimelineRecord } from '../../../contacts/timelineItems';
import type { Contact } from '../../../contacts/types';
import { useContactTimeline } from '../../../contacts/useContactTimeline';
import { spacing } from '../../../theme';
import { CardSkeleton, SectionHeader, SettingsGroup, SettingsRow, TextLink } from '../../ui';
import { CardSegment } from '../CardSegment';
import { NextPageFooter } from '../NextPageFooter';
import { TimelineRow } from './TimelineRow';

/** The contact sheet's scrolling list. `children` are drawn above the timeline. */
export function ContactTimeline({ contact, children }: { contact: Contact; children: ReactNode }) {
  const timeline = useContactTimeline(contact.id);
  return (
    <FlashList
      data={timeline.items}
      keyExtractor={(item) => getTimelineRecord(item).id}
      renderItem={({ item, index }) => (
        <CardSegment index={index} rowCount={timeline.items.length}>
          <TimelineRow item={item} contactName={contact.name} />
        </CardSegment>
      )}
      // Otherwise a new first row would scroll the contact's details out of view.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      onEndReached={timeline.loadMore}
      ListHeaderComponent={
        <View style={styles.header}>
          {children}
          <SectionHeader title="Timeline" />
        </View>
      }
      ListEmptyComponent={<TimelinePlaceholder timeline={timeline} />}
      ListFooterComponent={<NextPageFooter query={timeline} />}
      contentContainerStyle={styles.content}
    />
  );
}

function TimelinePlaceholder({ timeline }: { timeline: PagedQuery<unknown> }) {
  if (timeline.isPending) {
    return <CardSkeleton cardCount={1} />;
  }
  return (
    <SettingsGroup>
      {timeline.error ? (
        <SettingsRow
          icon="alert-circle"
          tone="danger"
          title="Couldn’t load the timeline"
          subtitle={getErrorText(timeline.error)}
          trailing={<TextLink label="Retry" onPress={timeline.refetch} />}
        />
      ) : (
        <SettingsRow
          icon="time"
          tone="neutral"
          title="No calls or texts yet"
          subtitle="Everything you exchange shows up here."
        />
      )}
    </SettingsGroup>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.xl },
  header: { gap: spacing.md },
});
