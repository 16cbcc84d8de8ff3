import { memo } from 'react';
import { View } from 'react-native';

import { isDeepEqual } from '../../lib/isDeepEqual';
import { formatDay } from '../../lib/time';
import type { ConversationRow } from '../../messaging/conversationRows';
import { createThemedStyles, spacing } from '../../theme';
import { Banner, FadeInView, Text } from '../ui';
import { CallEntry } from './CallEntry';
import { GROUP_GAP, MessageBubble } from './MessageBubble';

/** A new row is readable in its first frame, even when other renders delay the fade. */
const NEW_ROW_OPACITY = 0.5;

const KEYWORD_NOTICES = {
  opt_out: {
    tone: 'warning',
    icon: 'hand-left-outline',
    title: 'Opted out',
    message: 'This word stops campaigns and auto-replies. You can still text them yourself.',
  },
  opt_in: {
    tone: 'success',
    icon: 'checkmark-circle-outline',
    title: 'Opted in',
    message: 'They can get campaigns and auto-replies again.',
  },
  help: null,
} as const;

interface ConversationRowViewProps {
  row: ConversationRow;
  /** From `useToday`. */
  today: number;
  /** True for a row that was added while the conversation was open. */
  isNew: boolean;
  isHighlighted: boolean;
}

export const ConversationRowView = memo(function ConversationRowView({
  row,
  today,
  isNew,
  isHighlighted,
}: ConversationRowViewProps) {
  const styles = useStyles();
  const notice = row.message?.keyword && KEYWORD_NOTICES[row.message.keyword];
  const content = (
    <View style={row.isGroupEnd ? styles.groupEnd : styles.grouped}>
      {row.isDayStart && (
        <View style={styles.day}>
          <View style={styles.rule} />
          <Text role="heading" variant="caption" color="textMuted">
            {formatDay(row.at, today)}
          </Text>
          <View style={styles.rule} />
        </View>
      )}
      <View style={[styles.entry, isHighlighted && styles.highlighted]}>
        {row.message ? (
          <MessageBubble
            message={row.message}
            isGroupStart={row.isGroupStart}
            hasCaption={row.hasCaption}
          />
        ) : (
          <CallEntry call={row.call} />
        )}
        {notice && <Banner {...notice} />}
      </View>
    </View>
  );
  return isNew ? <FadeInView initialOpacity={NEW_ROW_OPACITY}>{content}</FadeInView> : content;
}, isDeepEqual);

const useStyles = createThemedStyles(({ colors }) => ({
  grouped: { paddingBottom: GROUP_GAP },
  groupEnd: { paddingBottom: spacing.sm },
  entry: { gap: spacing.sm, paddingHorizontal: spacing.lg },
  highlighted: { paddingVertical: spacing.tight, backgroundColor: colors.warningSoft },
  day: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
    paddingBottom: spacing.md,
  },
  rule: { flex: 1, height: 1, backgroundColor: colors.border },
}));
