import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { getDisplayName } from '../../contacts/displayName';
import { isDeepEqual } from '../../lib/isDeepEqual';
import { formatListTime } from '../../lib/time';
import { toDisplayedMessage } from '../../messaging/conversationRows';
import type { ThreadListItem } from '../../messaging/useThreadList';
import { spacing } from '../../theme';
import { ContactAvatar } from '../contacts/ContactAvatar';
import { ContactTitle } from '../contacts/ContactTitle';
import { Badge, ListRow, SwipeRow, Text } from '../ui';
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
        <View style={styles.line}>
          <ContactTitle
            contact={thread?.contact}
            remoteNumber={remoteNumber}
            weight={isUnread ? 'semibold' : 'medium'}
          />
          {message && (
            <Text
              variant="footnote"
              weight={isUnread ? 'semibold' : 'regular'}
              color={isUnread ? 'primaryText' : 'textMuted'}
            >
              {formatListTime(message.at, today)}
            </Text>
          )}
        </View>
        <View style={styles.line}>
          <ThreadPreview remoteNumber={remoteNumber} message={message} isUnread={isUnread} />
          {isUnread && (
            <View role="img" aria-label={`${unreadCount} unread`}>
              <Badge count={unreadCount} />
            </View>
          )}
        </View>
      </ListRow>
    </SwipeRow>
  );
}, isDeepEqual);

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
    minHeight: 23,
  },
});
