import { StyleSheet } from 'react-native';

import { formatTime } from '../../lib/time';
import type { DisplayedMessage } from '../../messaging/conversationRows';
import { AUTO_REPLY_NAMES, describeFailure } from '../../messaging/messageTexts';
import type { ColorToken } from '../../theme';
import { Icon, Text, type IconName } from '../ui';

interface Caption {
  icon?: IconName;
  /** Emphasized in `color`. */
  title?: string;
  color?: ColorToken;
  detail?: string;
}

function describeStatus(message: DisplayedMessage): Caption {
  switch (message.status) {
    case 'received':
      return { detail: formatTime(message.at) };
    case 'queued':
      return { icon: 'time-outline', detail: 'Queued' };
    case 'sent':
      return { icon: 'checkmark', detail: `Sent ${formatTime(message.at)}` };
    case 'delivered':
      return {
        icon: 'checkmark-done',
        detail: `Delivered ${formatTime(message.deliveredAt ?? message.at)}`,
      };
    case 'failed': {
      const { title, reason } = describeFailure(message);
      return { icon: 'alert-circle', color: 'danger', title, detail: reason };
    }
  }
}

function describeMessage(message: DisplayedMessage): Caption {
  const { status, autoReplyKind, campaignId } = message;
  const caption = describeStatus(message);
  if (status === 'failed') {
    return caption;
  }
  if (autoReplyKind) {
    const detail = status === 'queued' ? caption.detail : AUTO_REPLY_NAMES[autoReplyKind];
    return { icon: 'flash', color: 'accent', title: 'Auto-reply', detail };
  }
  return campaignId
    ? { ...caption, icon: 'megaphone', color: 'accent', title: 'Campaign' }
    : caption;
}

/** The line below a group of bubbles: its time, status or origin. */
export function MessageCaption({ message }: { message: DisplayedMessage }) {
  const { icon, title, color = 'textMuted', detail } = describeMessage(message);
  return (
    <Text
      variant="caption"
      color="textMuted"
      align={message.direction === 'out' ? 'right' : 'left'}
      style={styles.caption}
    >
      {icon && (
        <>
          <Icon isInline name={icon} size={12} color={color} style={styles.icon} />{' '}
        </>
      )}
      {title ? (
        <Text weight="semibold" color={color}>
          {title}
        </Text>
      ) : null}
      {title && detail ? ' · ' : null}
      <Text>{detail}</Text>
    </Text>
  );
}

const styles = StyleSheet.create({
  caption: { maxWidth: 300, paddingHorizontal: 2, paddingTop: 3 },
  icon: { verticalAlign: 'middle' },
});
