import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { getDisplayName } from '../../contacts/displayName';
import { isDeepEqual } from '../../lib/isDeepEqual';
import { formatListTime } from '../../lib/time';
import { spacing } from '../../theme';
import { useSetVoicemailRead } from '../../voicemail/useVoicemails';
import type { Voicemail } from '../../voicemail/voicemailCache';
import { useNoReplyNeededAction } from '../calling/useNoReplyNeededAction';
import { RowTitleLine } from '../inbox/RowTitleLine';
import { showRequestError } from '../system/showRequestError';
import { ListRow, SwipeRow, type SwipeAction } from '../ui';
import { PLAY_TILE_WIDTH } from './PlayTile';
import { TranscriptPreview } from './TranscriptPreview';
import { useVoicemailActions } from './useVoicemailActions';
import { VoicemailPlayTile } from './VoicemailPlayTile';

export const VOICEMAIL_ROW_HEIGHT = 92;

interface VoicemailRowProps {
  voicemail: Voicemail;
  /** Highlighted in the transcript. */
  query?: string;
  /** From `useToday`, so that the time is relabelled at midnight. */
  today?: number;
  /** True in the "Needs reply" list. */
  needsReply?: boolean;
}

function useSwipeActions(
  voicemail: Voicemail,
  needsReply: boolean,
): Record<'leftActions' | 'rightActions', SwipeAction[]> {
  const { canReply, callBack, openConversation, confirmDeletion } = useVoicemailActions(voicemail);
  const setRead = useSetVoicemailRead(showRequestError);
  const noReplyNeededAction = useNoReplyNeededAction(voicemail.threadId);
  const { id, read } = voicemail;
  return {
    leftActions: canReply
      ? [
          { label: 'Call back', icon: 'call', tone: 'success', onPress: callBack },
          { label: 'Text', icon: 'chatbubble', tone: 'primary', onPress: openConversation },
          ...(needsReply ? [noReplyNeededAction] : []),
        ]
      : [],
    rightActions: [
      {
        label: read ? 'Unread' : 'Read',
        menuLabel: read ? 'Mark as unread' : 'Mark as read',
        icon: read ? 'ellipse' : 'checkmark-circle',
        tone: 'primary',
        onPress: () => setRead.mutate({ id, read: !read }),
      },
      { label: 'Delete', icon: 'trash', tone: 'danger', onPress: confirmDeletion },
    ],
  };
}

/** The tile plays the voicemail in place, and the rest of the row opens its detail. */
export const VoicemailRow = memo(function VoicemailRow({
  voicemail,
  query,
  today,
  needsReply = false,
}: VoicemailRowProps) {
  const navigation = useNavigation();
  const swipeActions = useSwipeActions(voicemail, needsReply);
  const { id, contact, remoteNumber, read } = voicemail;
  const callerName = getDisplayName(contact, remoteNumber);

  return (
    <SwipeRow itemId={id} title={callerName} {...swipeActions}>
      <ListRow
        minHeight={VOICEMAIL_ROW_HEIGHT}
        leading={<View style={styles.tileSpace} />}
        accessibilityHint={read ? undefined : 'Unread'}
        onPress={() => navigation.navigate('VoicemailDetail', { voicemailId: id })}
      >
        <View style={styles.titleLine}>
          <RowTitleLine
            contact={contact}
            remoteNumber={remoteNumber}
            time={formatListTime(voicemail.at, today)}
            isUnread={!read}
          />
        </View>
        <TranscriptPreview
          voicemail={voicemail}
          query={query}
          color={read ? 'textMuted' : 'text'}
        />
      </ListRow>
      {/* A sibling of the row, because screen readers cannot reach a button inside a button. */}
      <View style={styles.tile}>
        <VoicemailPlayTile voicemail={voicemail} callerName={callerName} />
      </View>
    </SwipeRow>
  );
}, isDeepEqual);

const styles = StyleSheet.create({
  tileSpace: { width: PLAY_TILE_WIDTH },
  tile: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: spacing.lg,
    justifyContent: 'center',
    pointerEvents: 'box-none',
  },
  titleLine: { marginBottom: 2 },
});
