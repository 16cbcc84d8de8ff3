import { Image } from 'expo-image';
import { useMemo, type ReactNode } from 'react';

import { useMediaSource } from '../../auth/useMediaSource';
import { isImage } from '../../messaging/attachments';
import type { DisplayedMessage } from '../../messaging/conversationRows';
import { hasContent, useDraft } from '../../messaging/drafts';
import { joinLines, summarizeDraft, summarizeMessage } from '../../messaging/messageTexts';
import { createThemedStyles, useIsLargeText, type ColorToken } from '../../theme';
import { Icon, Text } from '../ui';

const ICON_SIZE = 16;

interface ThreadPreviewProps {
  remoteNumber: string;
  message: DisplayedMessage | null | undefined;
  isUnread: boolean;
  /** The customer's unread text, when `message` is the auto-reply to it. */
  unreadText?: string | null;
}

/** Fills the second line of a row in Messages. A draft hides neither a failed nor an unread text. */
export function ThreadPreview({ remoteNumber, message, isUnread, unreadText }: ThreadPreviewProps) {
  const draft = useDraft(remoteNumber);

  if (message?.status === 'failed') {
    return (
      <PreviewLine
        leading={<Icon isInline name="alert-circle" size={ICON_SIZE} color="danger" />}
        label={message.failureReason === 'outcome_unknown' ? 'Not confirmed' : 'Not sent'}
        labelColor="danger"
        text={summarizeMessage(message)}
      />
    );
  }
  if (!message || (hasContent(draft) && !isUnread)) {
    return <PreviewLine label="Draft" labelColor="warning" text={summarizeDraft(draft)} />;
  }
  if (message.autoReply) {
    const customerText = isUnread ? joinLines(unreadText ?? '') : '';
    return (
      <PreviewLine
        leading={
          <Icon
            isInline
            name="flash"
            label={customerText ? 'Auto-reply sent' : undefined}
            size={ICON_SIZE}
            color="accent"
          />
        }
        text={customerText || 'Auto-reply sent'}
        isUnread={customerText !== ''}
      />
    );
  }
  if (message.status === 'queued') {
    return (
      <PreviewLine
        leading={<Icon isInline name="time-outline" size={ICON_SIZE} color="textSecondary" />}
        label="Queued"
        labelColor="textSecondary"
        text={summarizeMessage(message)}
      />
    );
  }
  const thumbnailPath = message.attachments.find(isImage)?.thumbnailUrl;
  return (
    <PreviewLine
      leading={thumbnailPath ? <Thumbnail path={thumbnailPath} /> : null}
      text={`${message.direction === 'out' ? 'You: ' : ''}${summarizeMessage(message)}`}
      isUnread={isUnread}
    />
  );
}

interface PreviewLineProps {
  leading?: ReactNode;
  label?: string;
  labelColor?: ColorToken;
  text: string;
  isUnread?: boolean;
}

function PreviewLine({ leading, label, labelColor, text, isUnread }: PreviewLineProps) {
  const isLargeText = useIsLargeText();
  const styles = useStyles();
  return (
    <>
      {leading}
      <Text
        variant="subhead"
        weight={isUnread ? 'medium' : 'regular'}
        color={isUnread ? 'text' : 'textMuted'}
        numberOfLines={isLargeText ? 2 : 1}
        style={styles.text}
      >
        {label ? (
          <>
            <Text weight="semibold" color={labelColor}>
              {label}
            </Text>
            {' · '}
          </>
        ) : null}
        {text}
      </Text>
    </>
  );
}

function Thumbnail({ path }: { path: string }) {
  const styles = useStyles();
  const getMediaSource = useMediaSource();
  const source = useMemo(() => getMediaSource(path), [getMediaSource, path]);
  return (
    <Image
      accessibilityLabel=""
      source={source}
      recyclingKey={source.cacheKey}
      style={styles.thumbnail}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  text: { flex: 1 },
  thumbnail: {
    width: 22,
    height: 22,
    marginRight: 2,
    borderRadius: 6,
    backgroundColor: colors.fill,
  },
}));
