import { Image } from 'expo-image';
import { useMemo, type ReactNode } from 'react';
import { View } from 'react-native';

import { useMediaSource } from '../../auth/useMediaSource';
import { isImage } from '../../messaging/attachments';
import type { DisplayedMessage } from '../../messaging/conversationRows';
import { hasContent, useDraft } from '../../messaging/drafts';
import { summarizeDraft, summarizeMessage } from '../../messaging/messageTexts';
import { createThemedStyles, spacing, type ColorToken } from '../../theme';
import { Icon, Text } from '../ui';

const ICON_SIZE = 16;

interface ThreadPreviewProps {
  remoteNumber: string;
  message: DisplayedMessage | null | undefined;
  isUnread: boolean;
}

/** The second line of a row in Messages. A draft hides neither a failed nor an unread text. */
export function ThreadPreview({ remoteNumber, message, isUnread }: ThreadPreviewProps) {
  const draft = useDraft(remoteNumber);

  if (message?.status === 'failed') {
    return (
      <PreviewLine
        leading={<Icon name="alert-circle" size={ICON_SIZE} color="danger" />}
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
    return (
      <PreviewLine
        leading={<Icon name="flash" size={ICON_SIZE} color="accent" />}
        text="Auto-reply sent"
      />
    );
  }
  if (message.status === 'queued') {
    return (
      <PreviewLine
        leading={<Icon name="time-outline" size={ICON_SIZE} color="textSecondary" />}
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
  const styles = useStyles();
  return (
    <View style={styles.line}>
      {leading}
      <Text
        variant="subhead"
        weight={isUnread ? 'medium' : 'regular'}
        color={isUnread ? 'text' : 'textMuted'}
        numberOfLines={1}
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
    </View>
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
  line: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  text: { flex: 1 },
  thumbnail: {
    width: 22,
    height: 22,
    marginRight: 2,
    borderRadius: 6,
    backgroundColor: colors.fill,
  },
}));
