import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import moment from 'moment';
import { useEffect, useEffectEvent } from 'react';
import { StyleSheet } from 'react-native';

import { hasErrorCode } from '../../api/errors';
import { ConnectionBanner } from '../../components/system/ConnectionBanner';
import { PendingScreen } from '../../components/system/PendingScreen';
import { showRequestError } from '../../components/system/showRequestError';
import {
  Button,
  ButtonRow,
  EmptyState,
  IconButton,
  NavBar,
  Screen,
  ScrollScreen,
} from '../../components/ui';
import { TranscriptSection } from '../../components/voicemail/TranscriptSection';
import { useVoicemailActions } from '../../components/voicemail/useVoicemailActions';
import { VoicemailCaller } from '../../components/voicemail/VoicemailCaller';
import { VoicemailPlayer } from '../../components/voicemail/VoicemailPlayer';
import { useShareMedia } from '../../messaging/useShareMedia';
import { sizes, spacing } from '../../theme';
import { useSetVoicemailRead, useVoicemail } from '../../voicemail/useVoicemails';
import type { Voicemail } from '../../voicemail/voicemailCache';

const TITLE = 'Voicemail';

export function VoicemailDetailScreen({ route }: StaticScreenProps<{ voicemailId: string }>) {
  const { data: voicemail, error, refetch } = useVoicemail(route.params.voicemailId);

  if (hasErrorCode(error, 'not_found')) {
    return (
      <Screen background="grouped" header={<NavBar title={TITLE} />}>
        <EmptyState
          icon="trash"
          title="This voicemail was deleted"
          message="The call is still in your history."
        />
      </Screen>
    );
  }
  return voicemail ? (
    <VoicemailDetail key={voicemail.id} voicemail={voicemail} />
  ) : (
    <PendingScreen
      title={TITLE}
      errorTitle="Couldn’t load this voicemail"
      error={error}
      onRetry={refetch}
    />
  );
}

function useMarkReadOnMount({ id, read }: Voicemail) {
  const setRead = useSetVoicemailRead();
  const markRead = useEffectEvent(() => {
    if (!read) {
      setRead.mutate({ id, read: true });
    }
  });
  useEffect(() => markRead(), []);
}

function VoicemailDetail({ voicemail }: { voicemail: Voicemail }) {
  const navigation = useNavigation();
  const actions = useVoicemailActions(voicemail, () => navigation.goBack());
  const shareMedia = useShareMedia();
  useMarkReadOnMount(voicemail);

  function shareRecording() {
    const name = moment(voicemail.at).format('[Voicemail] YYYY-MM-DD HH.mm[.wav]');
    shareMedia.mutate(
      { path: voicemail.audioUrl, name, mimeType: 'audio/wav' },
      { onError: showRequestError },
    );
  }

  const headerActions = (
    <>
      <IconButton
        icon="share-outline"
        label="Share"
        size={sizes.touchTarget}
        isDisabled={shareMedia.isPending}
        onPress={shareRecording}
      />
      <IconButton
        icon="trash-outline"
        label="Delete"
        size={sizes.touchTarget}
        onPress={actions.confirmDeletion}
        style={styles.lastAction}
      />
    </>
  );
  const replyActions = actions.canReply && (
    <ButtonRow>
      <Button icon="call" label="Call back" onPress={actions.callBack} />
      <Button variant="soft" icon="chatbubble" label="Text" onPress={actions.openConversation} />
    </ButtonRow>
  );

  return (
    <ScrollScreen
      background="grouped"
      header={<NavBar title={TITLE} trailing={headerActions} />}
      footer={replyActions}
      footerVariant="bar"
    >
      <ConnectionBanner offlineMessage="Reconnect to listen or call back." />
      <VoicemailCaller voicemail={voicemail} />
      <VoicemailPlayer voicemail={voicemail} />
      <TranscriptSection voicemail={voicemail} />
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  lastAction: { marginRight: -spacing.md },
});
