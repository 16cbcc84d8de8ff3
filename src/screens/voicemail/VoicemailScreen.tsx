import { useNavigation } from '@react-navigation/native';

import { InboxList } from '../../components/inbox/InboxList';
import { Button, EmptyState } from '../../components/ui';
import { VOICEMAIL_ROW_HEIGHT, VoicemailRow } from '../../components/voicemail/VoicemailRow';
import { useToday } from '../../lib/useToday';
import { useInboxFilter } from '../../messaging/inboxFilter';
import { useVoicemails } from '../../voicemail/useVoicemails';

export function VoicemailScreen() {
  const navigation = useNavigation();
  const inboxFilter = useInboxFilter();
  const voicemails = useVoicemails(inboxFilter);
  const today = useToday();

  return (
    <InboxList
      title="Voicemail"
      offlineMessage="You can read your voicemail, but not play it."
      query={voicemails}
      keyExtractor={(voicemail) => voicemail.id}
      renderItem={({ item }) => (
        <VoicemailRow
          voicemail={item}
          today={today}
          needsReply={inboxFilter.filter === 'needs_reply'}
        />
      )}
      rowHeight={VOICEMAIL_ROW_HEIGHT}
      emptyState={
        <EmptyState
          icon="recording"
          title="No voicemail yet"
          message="When a caller leaves a message, you can play it or read it here."
        >
          <Button
            variant="soft"
            icon="mic"
            label="Set your greeting"
            onPress={() => navigation.navigate('Greeting')}
          />
        </EmptyState>
      }
    />
  );
}
