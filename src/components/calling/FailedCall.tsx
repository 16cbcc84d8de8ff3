import { useNavigation } from '@react-navigation/native';

import { hasErrorCode } from '../../api/errors';
import type { ActiveCall, CallEnd } from '../../calling/activeCall';
import { explainCallFailure } from '../../calling/callStatus';
import { useCallController } from '../../calling/useCall';
import { isFullNumber } from '../../lib/phone';
import { Text, useAnnouncement } from '../ui';
import { CallCard } from './CallCard';
import { CallControl, CallControlRow } from './CallControl';
import { CallerIdentity } from './CallerIdentity';
import { CallLayout } from './CallLayout';
import { CallStatus } from './CallStatus';
import { usePlaceCall } from './usePlaceCall';

export function FailedCall({ call, end }: { call: ActiveCall; end: CallEnd }) {
  const navigation = useNavigation();
  const controller = useCallController();
  const placeCall = usePlaceCall();
  const { remoteNumber, contact, direction } = call;
  const explanation = explainCallFailure(end, direction);
  const isUnansweredDial = direction === 'out' && end.lastPhase !== 'connected';
  const isReachable =
    isFullNumber(remoteNumber) && !hasErrorCode(end.error, 'destination_not_allowed');
  useAnnouncement(explanation);

  function openConversation() {
    controller.dismissEndedCall();
    navigation.navigate('Conversation', { remoteNumber });
  }

  function callAgain() {
    // Dismissed first, because `placeCall` can open the paywall behind this screen.
    controller.dismissEndedCall();
    placeCall(remoteNumber, contact);
  }

  return (
    <CallLayout
      controls={
        <CallControlRow>
          <CallControl icon="close" label="Close" onPress={() => controller.dismissEndedCall()} />
          {isReachable && (
            <>
              <CallControl icon="chatbubble" label="Text" onPress={openConversation} />
              <CallControl
                icon="call"
                label={isUnansweredDial ? 'Call again' : 'Call back'}
                background="answer"
                onPress={callAgain}
              />
            </>
          )}
        </CallControlRow>
      }
    >
      <CallerIdentity call={call}>
        <CallStatus call={call} />
      </CallerIdentity>
      <CallCard>
        <Text color="onCall" align="center">
          {explanation}
        </Text>
      </CallCard>
    </CallLayout>
  );
}
