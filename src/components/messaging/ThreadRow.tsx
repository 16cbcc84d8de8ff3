import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { getDisplayName } from '../../contacts/displayName';
import { isDeepEqual } from '../../lib/isDeepEqual';
import { formatListTime } from '../../lib/time';
import { toDisplayedMessage } from '../../messaging/conversationRows';
import type { ThreadListItem } from '../../messaging/threadListItems';
import { spacing } from '../../theme';
import { ContactAvatar } from '../contacts/ContactAvatar';
import { RowTitleLine } from '../inbox/RowTitleLine';
import { Badge, ListRow, SwipeRow } from '../ui';
import { buildSwipeActions, type RunThreadAction } from './threadActions';
import { ThreadPreview } from './ThreadPreview';

interface ThreadRowProps extends ThreadListItem {
  /** From `useToday`. */
  today: number;
  onAction: RunThreadAction;
}

export const ThreadRow = memo(function ThreadRow({
  remoteNumber,
  thread,
  outboxText,
  today,
  onAction,
}: ThreadRowProps) {
  const navigation = useNavigation();
  const actions = thread && buildSwipeActions(thread, onAction);
  const message = outboxText ? toDisplayedMessage(outboxText) : thread?.lastMessage;
  const unreadCount = thread?.unreadCount ?? 0;
  const isUnread = unreadCount > 0;

  return (
    <SwipeRow
      itemId={remoteNumber}
      title={getDisplayName(thread?.contact, remoteNumber)}
      {...actions}
    >
      <ListRow
        minHeight={70}
        leading={<ContactAvatar contact={thread?.contact} />}
        onPress={() => navigation.navigate('Conversation', { remoteNumber })}
      >
        <RowTitleLine
          contact={thread?.contact}
          remoteNumber={remoteNumber}
          time={message ? formatListTime(message.at, today) : ''}
          isUnread={isUnread}
        />
        <View style={styles.line}>
          <ThreadPreview
            remoteNumber={remoteNumber}
            message={message}
            isUnread={isUnread}
            unreadText={thread?.unreadText}
          />
          {isUnread && (
            <View role="img" aria-label={`${unreadCount} unread`} style={styles.badge}>
              <Badge count={unreadCount} />
            </View>
          )}
        </View>
      </ListRow>
    </SwipeRow>
  );
}, isDeepEqual);

const styles = StyleSheet.create({
  badge: { marginLeft: spacing.xs },
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: 24,
  },
});
