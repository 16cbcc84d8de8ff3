import { useNavigation } from '@react-navigation/native';

import { useOutboundGuard } from '../../account/useOutboundGuard';
import { InboxList } from '../../components/inbox/InboxList';
import { OFFLINE_TEXTS_MESSAGE } from '../../components/messaging/ConversationHeader';
import { NoConversations } from '../../components/messaging/NoConversations';
import { useRunThreadAction } from '../../components/messaging/threadActions';
import { ThreadRow } from '../../components/messaging/ThreadRow';
import { Fab } from '../../components/ui';
import { useToday } from '../../lib/useToday';
import { useInboxFilter } from '../../messaging/inboxFilter';
import { useThreadList } from '../../messaging/useThreadList';

export function MessagesScreen() {
  const navigation = useNavigation();
  const guardOutbound = useOutboundGuard();
  const threadList = useThreadList(useInboxFilter());
  const runThreadAction = useRunThreadAction();
  const today = useToday();
  const openNewText = () => guardOutbound(() => navigation.navigate('NewText'));

  return (
    <InboxList
      title="Messages"
      offlineMessage={OFFLINE_TEXTS_MESSAGE}
      query={threadList}
      keyExtractor={(item) => item.remoteNumber}
      renderItem={({ item }) => <ThreadRow {...item} today={today} onAction={runThreadAction} />}
      emptyState={<NoConversations onNewText={openNewText} />}
      fab={<Fab icon="create-outline" label="New text" onPress={openNewText} />}
    />
  );
}
