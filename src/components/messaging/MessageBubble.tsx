import { Pressable, StyleSheet, View, type ViewStyle } from 'react-native';

import type { DisplayedMessage } from '../../messaging/conversationRows';
import { radii, spacing, useTheme, type ColorToken } from '../../theme';
import { Button, Text } from '../ui';
import { LinkedText } from './LinkedText';
import { MessageAttachments } from './MessageAttachments';
import { MessageCaption } from './MessageCaption';
import { useMessageActions } from './useMessageActions';

export const MAX_BUBBLE_WIDTH = 280;
export const GROUP_GAP = 2;
const GROUPED_CORNER_RADIUS = 6;

interface MessageBubbleProps {
  message: DisplayedMessage;
  isGroupStart: boolean;
  hasCaption: boolean;
}

function getBackground({ status, autoReply, campaignId }: DisplayedMessage): ColorToken {
  switch (status) {
    case 'received':
      return 'fill';
    case 'queued':
      return 'primarySoft';
    case 'failed':
      return 'dangerSoft';
    default:
      return autoReply || campaignId ? 'accentSoft' : 'primary';
  }
}

/** The sender's side has a small lower corner, and a small upper one below another bubble. */
function getCornerStyle(isOutbound: boolean, isFirst: boolean): ViewStyle {
  const topRadius = isFirst ? radii.card : GROUPED_CORNER_RADIUS;
  return isOutbound
    ? { borderTopRightRadius: topRadius, borderBottomRightRadius: GROUPED_CORNER_RADIUS }
    : { borderTopLeftRadius: topRadius, borderBottomLeftRadius: GROUPED_CORNER_RADIUS };
}

export function MessageBubble({ message, isGroupStart, hasCaption }: MessageBubbleProps) {
  const { colors } = useTheme();
  const { showActions, canRetry, retryMessage, isRetrying } = useMessageActions(message);
  const isOutbound = message.direction === 'out';
  const sideStyle = isOutbound ? styles.outbound : styles.inbound;
  const background = getBackground(message);
  const hasAttachments = (message.outboxText?.images ?? message.attachments).length > 0;

  return (
    <View style={sideStyle}>
      <View style={styles.line}>
        {canRetry && (
          <Button
            variant="outline"
            size="small"
            icon="refresh"
            label="Retry"
            isLoading={isRetrying}
            onPress={retryMessage}
            style={styles.retry}
          />
        )}
        <View style={[styles.content, sideStyle]}>
          {hasAttachments && <MessageAttachments message={message} onLongPress={showActions} />}
          {message.body !== '' && (
            <Pressable
              role="article"
              aria-label={`${isOutbound ? 'You' : 'Customer'}: ${message.body}`}
              accessibilityActions={[{ name: 'longpress', label: 'Show actions' }]}
              onAccessibilityAction={showActions}
              onLongPress={showActions}
              style={({ pressed }) => [
                styles.bubble,
                getCornerStyle(isOutbound, isGroupStart && !hasAttachments),
                { backgroundColor: colors[background] },
                pressed && styles.pressed,
              ]}
            >
              <Text color={background === 'primary' ? 'onPrimary' : 'text'} style={styles.body}>
                <LinkedText
                  text={message.body}
                  isUnderlined={isOutbound}
                  onLongPress={showActions}
                />
              </Text>
            </Pressable>
          )}
        </View>
      </View>
      {hasCaption && <MessageCaption message={message} />}
    </View>
  );
}

const styles = StyleSheet.create({
  inbound: { alignItems: 'flex-start' },
  outbound: { alignItems: 'flex-end' },
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, maxWidth: '100%' },
  content: { flexShrink: 1, gap: GROUP_GAP, maxWidth: MAX_BUBBLE_WIDTH },
  bubble: {
    maxWidth: '100%',
    paddingHorizontal: 13,
    paddingVertical: spacing.sm,
    borderRadius: radii.card,
  },
  body: { textAlign: 'auto' },
  pressed: { opacity: 0.85 },
  retry: { minHeight: 32, borderRadius: radii.full },
});
