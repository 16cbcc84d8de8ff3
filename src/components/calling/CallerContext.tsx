import moment from 'moment';
import { View } from 'react-native';

import type { ActiveCall } from '../../calling/activeCall';
import { useContact } from '../../contacts/useContact';
import { formatDay } from '../../lib/time';
import { summarizeMessage } from '../../messaging/messageTexts';
import { useThread } from '../../messaging/useThread';
import { createThemedStyles, spacing } from '../../theme';
import { Icon, Text, type IconName } from '../ui';
import { CallCard } from './CallCard';
import { useIsShortWindow } from './useIsShortWindow';

/** "just now", "9 min ago", "3 hr ago", then the day. */
function formatMessageAge(time: string): string {
  const minuteCount = moment().diff(time, 'minutes');
  if (minuteCount < 1) return 'just now';
  if (minuteCount < 60) return `${minuteCount} min ago`;
  return moment().isSame(time, 'day') ? `${Math.floor(minuteCount / 60)} hr ago` : formatDay(time);
}

/** The owner's note about the other party and, while the call rings, their last text. */
export function CallerContext({ call }: { call: ActiveCall }) {
  return call.contact ? (
    <ContactContext call={call} contactId={call.contact.id} />
  ) : (
    <ContextCard call={call} />
  );
}

function ContactContext({ call, contactId }: { call: ActiveCall; contactId: string }) {
  return <ContextCard call={call} note={useContact(contactId).data?.notes} />;
}

function ContextCard({ call, note }: { call: ActiveCall; note?: string | null }) {
  const styles = useStyles();
  const { data: thread } = useThread(call.remoteNumber);
  const message = call.phase === 'incoming' ? thread?.lastMessage : null;
  if (!message && !note) return null;
  return (
    <CallCard>
      {message && (
        <ContextRow
          icon="chatbubble-outline"
          title={`${message.direction === 'in' ? 'Last text' : 'You texted'} · ${formatMessageAge(message.at)}`}
          text={summarizeMessage(message)}
        />
      )}
      {message && note ? <View style={styles.divider} /> : null}
      {note ? <ContextRow icon="document-text-outline" title="Your note" text={note} /> : null}
    </CallCard>
  );
}

function ContextRow({ icon, title, text }: { icon: IconName; title: string; text: string }) {
  const styles = useStyles();
  const isShortWindow = useIsShortWindow();
  return (
    <View accessible style={styles.row}>
      <Icon isInline name={icon} size={18} color="onCallMuted" />
      <View style={styles.rowText}>
        <Text variant="footnote" color="onCallMuted">
          {title}
        </Text>
        <Text variant={isShortWindow ? 'subhead' : 'body'} color="onCall" numberOfLines={3}>
          {text}
        </Text>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  divider: { height: 1, backgroundColor: colors.callFill },
  row: { flexDirection: 'row', gap: spacing.md },
  rowText: { flex: 1, gap: 3 },
}));
