import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Call } from '../../calling/activeCall';
import { describeCall, type CallDescription } from '../../calling/describeCall';
import { getDisplayName } from '../../contacts/displayName';
import { isDeepEqual } from '../../lib/isDeepEqual';
import { formatDay, formatTime } from '../../lib/time';
import { spacing, typography, useFontScale } from '../../theme';
import { ContactAvatar } from '../contacts/ContactAvatar';
import { RowTitleLine } from '../inbox/RowTitleLine';
import { Icon, IconTile, ListRow, showActionSheet, SwipeRow, Text } from '../ui';
import { useCallActions } from './useCallActions';

interface CallRowProps {
  call: Call;
  hasDivider: boolean;
  /** True in the "Needs reply" list. */
  needsReply: boolean;
}

/** A press lists everything that can be done about the call. A swipe calls or texts. */
export const CallRow = memo(function CallRow({ call, hasDivider, needsReply }: CallRowProps) {
  const { contact, remoteNumber, read: isRead } = call;
  const { replyActions, otherActions } = useCallActions(call, needsReply);
  const description = describeCall(call);

  function showActions() {
    showActionSheet({
      title: getDisplayName(contact, remoteNumber),
      subtitle: `${formatDay(call.at)}, ${formatTime(call.at)}\n${description.summary}`,
      actions: [...replyActions, ...otherActions],
    });
  }

  return (
    <SwipeRow itemId={call.id} leftActions={replyActions}>
      <ListRow
        minHeight={70}
        hasDivider={hasDivider}
        accessibilityHint={isRead ? undefined : 'New missed call'}
        onPress={showActions}
        onLongPress={showActions}
        leading={
          call.routingReason === 'spam' ? (
            <IconTile icon="shield-half" tone="danger" size={44} shape="circle" />
          ) : (
            <ContactAvatar contact={contact} />
          )
        }
      >
        <RowTitleLine
          contact={contact}
          remoteNumber={remoteNumber}
          time={formatTime(call.at)}
          isUnread={!isRead}
          color={description.isMissed ? 'danger' : 'text'}
        />
        <View style={styles.summaryLine}>
          <CallSymbol {...description} />
          <Text
            variant="subhead"
            color={description.isMissed ? 'danger' : 'textMuted'}
            style={styles.summary}
          >
            {description.summary}
          </Text>
        </View>
      </ListRow>
    </SwipeRow>
  );
}, isDeepEqual);

/** In a list of only calls, a diagonal arrow says more than the handset icon. */
function CallSymbol({ kind, icon, color }: CallDescription) {
  const isArrow = icon === 'call';
  const arrowIcon = kind === 'outgoing' ? 'arrow-up' : 'arrow-down';
  const height = typography.subhead.lineHeight * useFontScale();
  return (
    <View style={[styles.symbol, { height }]}>
      <Icon
        isInline
        name={isArrow ? arrowIcon : icon}
        size={15}
        color={color}
        style={isArrow && styles.diagonal}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  summaryLine: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.tight, marginTop: 1 },
  summary: { flex: 1 },
  symbol: { justifyContent: 'center' },
  diagonal: { transform: [{ rotate: '45deg' }] },
});
