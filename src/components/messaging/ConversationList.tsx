import { useEffect, useEffectEvent, useMemo, useState, type RefObject } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { useIsOnline } from '../../api/connection';
import { getErrorText } from '../../api/errorTexts';
import { useToday } from '../../lib/useToday';
import type { ConversationRow } from '../../messaging/conversationRows';
import { useConversation, type Conversation } from '../../messaging/useConversation';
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

/** Within this distance of the latest row, the list follows new rows. */
const FOLLOW_DISTANCE = 80;
/** One-line bubbles that fill a tall screen. */
const SCREEN_ROW_COUNT = 18;
const SKELETON_BUBBLE_WIDTHS = [220, 160, 240, 130, 200];

export type ConversationListRef = FlatList<ConversationRow>;

interface ConversationListProps {
  remoteNumber: string;
  /** The message to open at. Without it the list opens at its end. */
  messageId?: string;
  listRef: RefObject<ConversationListRef | null>;
  onShowLatest: () => void;
}

type ListContentProps = ConversationListProps & { conversation: Conversation };

export function ConversationList(props: ConversationListProps) {
  const conversation = useConversation(props.remoteNumber, props.messageId);
  return (
    <View style={styles.container}>
      <ListContent {...props} conversation={conversation} />
    </View>
  );
}

function ListContent(props: ListContentProps) {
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

/**
 * The list is inverted, so its scroll offset is measured from the latest row. An older page, the
 * keyboard and a growing composer then need no correction of the offset.
 */
function RowList({ conversation, messageId, listRef, onShowLatest }: ListContentProps) {
  const { hasNewer, loadOlder, loadNewer } = conversation;
  const rows = useMemo(() => [...conversation.rows].reverse(), [conversation.rows]);
  const today = useToday();
  const [position, setPosition] = useState<'initial' | 'latest' | 'earlier'>('initial');
  const isAwayFromLatest = position === 'earlier' || hasNewer;
  const [initialLatestRowId] = useState(rows[0]?.id);
  const newRowCount = rows.findIndex(({ id }) => id === initialLatestRowId);
  const [initialIndex] = useState(() => rows.findIndex(({ id }) => id === messageId));

  function scrollToMessage() {
    if (initialIndex > 0) {
      listRef.current?.scrollToIndex({ index: initialIndex, viewPosition: 0.5, animated: false });
    }
  }

  const handleMount = useEffectEvent(scrollToMessage);
  useEffect(() => handleMount(), []);

  return (
    <>
      <FlatList
        ref={listRef}
        inverted
        data={rows}
        renderItem={({ item, index }) => (
          <ConversationRowView
            row={item}
            today={today}
            isNew={index < newRowCount}
            isHighlighted={item.id === messageId}
          />
        )}
        initialNumToRender={initialIndex + SCREEN_ROW_COUNT}
        windowSize={5}
        // The row is rendered but not measured yet.
        onScrollToIndexFailed={() => requestAnimationFrame(scrollToMessage)}
        maintainVisibleContentPosition={isAwayFromLatest ? { minIndexForVisible: 0 } : undefined}
        onEndReached={loadOlder}
        // Before the first scroll, a newer page would shift initialIndex.
        onStartReached={position === 'initial' ? undefined : loadNewer}
        onEndReachedThreshold={2}
        onStartReachedThreshold={2}
        onScroll={({ nativeEvent }) =>
          setPosition(nativeEvent.contentOffset.y > FOLLOW_DISTANCE ? 'earlier' : 'latest')
        }
        scrollEventThrottle={50}
        keyboardDismissMode="interactive"
        keyboardShouldPersistTaps="handled"
        ListFooterComponent={<EarlierRowsStatus conversation={conversation} />}
        contentContainerStyle={styles.content}
      />
      {isAwayFromLatest && (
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
  const { isLoaded, hasOlder, isLoadingOlder, error, refetch } = conversation;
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
      {/* The footer is always mounted, and a skeleton animates on every frame. */}
      {isOnline && !error && (isLoadingOlder || !isLoaded) && (
        <BubbleSkeleton widths={SKELETON_BUBBLE_WIDTHS.slice(0, 1)} />
      )}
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
  // A short conversation starts below the header.
  content: { flexGrow: 1, justifyContent: 'flex-end' },
  listStart: { height: spacing.lg },
  earlierRows: { justifyContent: 'center', minHeight: 70 },
  banner: { marginHorizontal: spacing.lg },
  latestButton: { position: 'absolute', right: spacing.lg, bottom: spacing.md },
  skeleton: { gap: spacing.sm, padding: spacing.lg },
  outbound: { alignItems: 'flex-end' },
});
