import { CommonActions, useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useRef } from 'react';
import { StyleSheet } from 'react-native';

import { Composer } from '../../components/messaging/Composer';
import { ConversationHeader } from '../../components/messaging/ConversationHeader';
import {
  ConversationList,
  type ConversationListRef,
} from '../../components/messaging/ConversationList';
import { Banner, Screen } from '../../components/ui';
import { useOpenThread } from '../../messaging/openThread';
import { enqueueDraft } from '../../messaging/outbox/store';
import { useThread } from '../../messaging/useThread';
import { spacing } from '../../theme';

type ConversationScreenProps = StaticScreenProps<{
  remoteNumber: string;
  /** Opens the conversation at this message instead of the latest one. */
  messageId?: string;
  /** Opens the keyboard. */
  isComposing?: boolean;
}>;

export function ConversationScreen({ route }: ConversationScreenProps) {
  // Navigating here from another conversation only changes the params.
  return <ConversationContent key={route.params.remoteNumber} {...route.params} />;
}

function ConversationContent({
  remoteNumber,
  messageId,
  isComposing,
}: ConversationScreenProps['route']['params']) {
  const navigation = useNavigation();
  const { data: thread } = useThread(remoteNumber);
  const listRef = useRef<ConversationListRef>(null);
  useOpenThread(thread);

  function showLatest() {
    if (messageId) {
      navigation.dispatch(CommonActions.setParams({ messageId: undefined }));
    } else {
      listRef.current?.scrollToOffset({ offset: 0, animated: false });
    }
  }

  function sendDraft() {
    enqueueDraft(remoteNumber);
    showLatest();
  }

  return (
    <Screen header={<ConversationHeader remoteNumber={remoteNumber} thread={thread} />}>
      <ConversationList
        remoteNumber={remoteNumber}
        messageId={messageId}
        listRef={listRef}
        onShowLatest={showLatest}
      />
      {thread?.canText === false ? (
        <Banner
          tone="neutral"
          icon="information-circle-outline"
          title="You can’t text this sender"
          style={styles.notice}
        />
      ) : (
        <Composer draftKey={remoteNumber} autoFocus={isComposing} onSend={sendDraft} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  notice: { marginHorizontal: spacing.lg, marginVertical: spacing.sm },
});
