import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Call } from '../../calling/activeCall';
import { describeCall, type CallDescription } from '../../calling/describeCall';
import { getDisplayName } from '../../contacts/displayName';
import { isDeepEqual } from '../../lib/isDeepEqual';
import { formatDay, formatTime } from '../../lib/time';
import { spacing } from '../../theme';
import { ContactAvatar } from '../contacts/ContactAvatar';
import { ContactTitle } from '../contacts/ContactTitle';
import { Icon, IconTile, ListRow, showActionSheet, SwipeRow, Text } from '../ui';
import { useCallActions } from './useCallActions';

/** A press lists everything that can be done about the call. A swipe calls or texts. */
export const CallRow = memo(function CallRow({
  call,
  hasDivider,
}: {
  call: Call;
  hasDivider: boolean;
}) {
  const { contact, remoteNumber, read: isRead } = call;
  const { replyActions, otherActions } = useCallActions(call);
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
        <View style={styles.titleLine}>
          <ContactTitle
            contact={contact}
            remoteNumber={remoteNumber}
            weight={isRead ? 'medium' : 'semibold'}
            color={description.isMissed ? 'danger' : 'text'}
          />
          <Text
            variant="footnote"
            weight={isRead ? 'regular' : 'semibold'}
            color={isRead ? 'textMuted' : 'primaryText'}
          >
            {formatTime(call.at)}
          </Text>
        </View>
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
  if (icon !== 'call') return <Icon name={icon} size={15} color={color} style={styles.symbol} />;
  return (
    <Icon
      name={kind === 'outgoing' ? 'arrow-up' : 'arrow-down'}
      size={15}
      color={color}
      style={[styles.symbol, styles.diagonal]}
    />
  );
}

const styles = StyleSheet.create({
  titleLine: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  summaryLine: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.tight, marginTop: 1 },
  summary: { flex: 1 },
  symbol: { marginTop: 2 },
  diagonal: { transform: [{ rotate: '45deg' }] },
});
