import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useState, type RefObject } from 'react';
import { StyleSheet, View, type NativeScrollEvent } from 'react-native';

import { useIsOnline } from '../../api/connection';
import { getErrorText } from '../../api/errorTexts';
import { useToday } from '../../lib/useToday';
import type { ConversationRow } from '../../messaging/conversationRows';
import type { Conversation } from '../../messaging/useConversation';
import { radii, shadows, spacing } from '../../theme';
import {
  Banner,
  EmptyState,
  ErrorState,
  FadeInView,
  IconButton,
  IconTile,
  Skeleton,
  SkeletonBlock,
  Text,
} from '../ui';
import { BusinessNumberText } from './BusinessNumberText';
import { ConversationRowView } from './ConversationRowView';

/** New rows are followed while the distance to the end is below this part of the list's height. */
const AUTOSCROLL_THRESHOLD = 0.25;
/** How many rows stay visible above the message that the conversation opens at. */
const CONTEXT_ROW_COUNT = 1;
const SKELETON_BUBBLE_WIDTHS = [220, 160, 240, 130, 200];

export type ConversationListRef = FlashListRef<ConversationRow>;

interface ConversationListProps {
  conversation: Conversation;
  /** The message to open at. Without it the list opens at its end. */
  messageId?: string;
  listRef: RefObject<ConversationListRef | null>;
  onShowLatest: () => void;
}

export function ConversationList(props: ConversationListProps) {
  return (
    <View style={styles.container}>
      <ListContent {...props} />
    </View>
  );
}

function ListContent(props: ConversationListProps) {
  const { rows, isLoading, isLoaded, error, refetch } = props.conversation;
  if (rows.length > 0) {
    // A new key makes the list apply its initial position to the new rows.
    return <RowList key={`${props.messageId}/${isLoaded}`} {...props} />;
  }
  if (isLoading) {
    return <BubbleSkeleton widths={SKELETON_BUBBLE_WIDTHS} />;
  }
  if (error && !isLoaded) {
    return (
      <ErrorState
        title="Couldn’t load this conversation"
        message={getErrorText(error)}
        onRetry={refetch}
      />
    );
  }
  return (
    <EmptyState
      illustration={<IconTile icon="chatbubbles" size={56} />}
      title="Start the conversation"
      message={
        <>
          They’ll see <BusinessNumberText />, never your personal number.
        </>
      }
    />
  );
}

function RowList({ conversation, messageId, listRef, onShowLatest }: ConversationListProps) {
  const { rows, hasNewer, loadOlder, loadNewer } = conversation;
  const today = useToday();
  const [isScrolledUp, setIsScrolledUp] = useState(false);
  const [initialLastRowId] = useState(rows.at(-1)?.id);
  const [initialScrollIndex] = useState(() => {
    const index = rows.findIndex(({ id }) => id === messageId);
    return index < 0 ? rows.length - 1 : Math.max(0, index - CONTEXT_ROW_COUNT);
  });
  const initialLastIndex = rows.findIndex(({ id }) => id === initialLastRowId);

  function trackScroll({ contentOffset, contentSize, layoutMeasurement }: NativeScrollEvent) {
    const distanceToEnd = contentSize.height - layoutMeasurement.height - contentOffset.y;
    setIsScrolledUp(distanceToEnd > layoutMeasurement.height);
  }

  return (
    <>
      <FlashList
        ref={listRef}
        testID="conversation-list"
        data={rows}
        keyExtractor={(row) => row.id}
        getItemType={(row) => (row.message ? 'message' : 'call')}
        renderItem={({ item, index }) => (
          <ConversationRowView
            row={item}
            today={today}
            isNew={initialLastIndex >= 0 && index > initialLastIndex}
            isHighlighted={item.id === messageId}
          />
        )}
        initialScrollIndex={initialScrollIndex}
        maintainVisibleContentPosition={{
          autoscrollToBottomThreshold: hasNewer ? undefined : AUTOSCROLL_THRESHOLD,
        }}
        onStartReached={loadOlder}
        onStartReachedThreshold={1}
        onEndReached={loadNewer}
        onScroll={({ nativeEvent }) => trackScroll(nativeEvent)}
        keyboardDismissMode="interactive"
        keyboardShouldPersistTaps="handled"
        ListHeaderComponent={<EarlierRowsStatus conversation={conversation} />}
      />
      {(isScrolledUp || hasNewer) && (
        <FadeInView style={styles.latestButton}>
          <IconButton
            variant="outline"
            icon="arrow-down"
            label="Go to latest"
            size={40}
            onPress={onShowLatest}
            style={shadows.floating}
          />
        </FadeInView>
      )}
    </>
  );
}

/** Stands in for the rows that are not loaded, and says why. */
function EarlierRowsStatus({ conversation }: { conversation: Conversation }) {
  const { isLoaded, hasOlder, error, refetch } = conversation;
  const isOnline = useIsOnline();
  if (isLoaded && !hasOlder) {
    return <View style={styles.listStart} />;
  }
  return (
    <View style={styles.earlierRows}>
      {!isOnline && (
        <Text variant="footnote" color="textMuted" align="center">
          Earlier texts load when you’re back online.
        </Text>
      )}
      {isOnline && error && (
        <Banner
          tone="danger"
          icon="alert-circle"
          title="Couldn’t load earlier texts"
          action={{ label: 'Retry', onPress: refetch }}
          style={styles.banner}
        />
      )}
      {isOnline && !error && <BubbleSkeleton widths={SKELETON_BUBBLE_WIDTHS.slice(0, 1)} />}
    </View>
  );
}

function BubbleSkeleton({ widths }: { widths: number[] }) {
  return (
    <Skeleton style={styles.skeleton}>
      {widths.map((width, index) => (
        <View key={width} style={index % 2 === 1 && styles.outbound}>
          <SkeletonBlock width={width} height={38} radius={radii.card} isFaint={index % 2 === 0} />
        </View>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  listStart: { height: spacing.lg },
  earlierRows: { justifyContent: 'center', minHeight: 70 },
  banner: { marginHorizontal: spacing.lg },
  latestButton: { position: 'absolute', right: spacing.lg, bottom: spacing.md },
  skeleton: { gap: spacing.sm, padding: spacing.lg },
  outbound: { alignItems: 'flex-end' },
});
