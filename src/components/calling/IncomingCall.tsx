import { useState } from 'react';

import { useIsOnline } from '../../api/connection';
import type { ActiveCall } from '../../calling/activeCall';
import { useCallController } from '../../calling/useCall';
import { getDisplayName } from '../../contacts/displayName';
import { formatPhoneNumber, isFullNumber } from '../../lib/phone';
import { Text, useAnnouncement } from '../ui';
import { CallControl, CallControlRow } from './CallControl';
import { CallerContext } from './CallerContext';
import { CallerIdentity } from './CallerIdentity';
import { CallLayout } from './CallLayout';
import { showOfflineCallToast } from './callToasts';
import { ReplyWithTextSheet } from './ReplyWithTextSheet';
import { ScreeningCard } from './ScreeningCard';
import { useMicrophoneAccess } from './useMicrophoneAccess';

function describeCaller({ contact, remoteNumber }: ActiveCall): string {
  if (contact) return contact.name ? formatPhoneNumber(remoteNumber) : 'In your contacts';
  return isFullNumber(remoteNumber) ? 'Not in contacts' : 'No caller ID';
}

export function IncomingCall({ call }: { call: ActiveCall }) {
  const controller = useCallController();
  const isOnline = useIsOnline();
  const requestMicrophoneAccess = useMicrophoneAccess();
  const [isReplying, setIsReplying] = useState(false);
  useAnnouncement(`Incoming call from ${getDisplayName(call.contact, call.remoteNumber)}`);

  async function handleAnswer() {
    const { session } = controller;
    if (!isOnline) showOfflineCallToast();
    else if (await requestMicrophoneAccess('answer or call back')) await session?.answerCall();
  }

  return (
    <>
      <CallLayout
        controls={
          <CallControlRow>
            <CallControl
              icon="call"
              label="Decline"
              background="decline"
              onPress={() => controller.session?.hangUp()}
            />
            {isFullNumber(call.remoteNumber) && (
              <CallControl
                icon="chatbubble"
                label="Reply with text"
                onPress={() => setIsReplying(true)}
              />
            )}
            <CallControl icon="call" label="Answer" background="answer" onPress={handleAnswer} />
          </CallControlRow>
        }
      >
        <CallerIdentity call={call}>
          <Text color="onCallMuted">{describeCaller(call)}</Text>
        </CallerIdentity>
        {call.screening && <ScreeningCard screening={call.screening} />}
        <CallerContext call={call} />
      </CallLayout>
      <ReplyWithTextSheet
        remoteNumber={call.remoteNumber}
        isVisible={isReplying}
        onClose={() => setIsReplying(false)}
      />
    </>
  );
}
