import { useNavigation } from '@react-navigation/native';

import { useCallController } from '../../calling/useCall';
import { useSendText } from '../../messaging/useSendText';
import { BottomSheet, SettingsGroup, SettingsRow, showToast } from '../ui';

const QUICK_REPLIES = [
  'I’m with a customer. I’ll call you back.',
  'Can’t talk right now. How can I help?',
  'On my way. See you soon.',
];

interface ReplyWithTextSheetProps {
  remoteNumber: string;
  isVisible: boolean;
  onClose: () => void;
}

/** Declines the ringing call and texts the caller. The call rings on until a reply is chosen. */
export function ReplyWithTextSheet({ remoteNumber, ...sheetProps }: ReplyWithTextSheetProps) {
  const navigation = useNavigation();
  const controller = useCallController();
  const sendText = useSendText();

  function sendQuickReply(body: string) {
    controller.session?.hangUp();
    sendText({ remoteNumber, body });
    showToast('Replied with a text', { message: body });
  }

  function openConversation() {
    controller.session?.hangUp();
    navigation.navigate('Conversation', { remoteNumber });
  }

  return (
    <BottomSheet {...sheetProps} title="Reply with text" subtitle="The call goes to voicemail.">
      <SettingsGroup variant="flush">
        {QUICK_REPLIES.map((body) => (
          <SettingsRow
            key={body}
            icon="chatbubble"
            title={body}
            hasChevron={false}
            onPress={() => sendQuickReply(body)}
          />
        ))}
        <SettingsRow
          icon="create-outline"
          tone="neutral"
          title="Write your own"
          onPress={openConversation}
        />
      </SettingsGroup>
    </BottomSheet>
  );
}
