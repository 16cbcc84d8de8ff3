import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ActiveCall } from '../../calling/activeCall';
import { useCallController } from '../../calling/useCall';
import { getDisplayName } from '../../contacts/displayName';
import { COMPACT_FONT_SCALE, spacing } from '../../theme';
import { showRequestError } from '../system/showRequestError';
import { Banner, Text } from '../ui';
import { CallControl, CallControlRow } from './CallControl';
import { CallerContext } from './CallerContext';
import { CallerIdentity } from './CallerIdentity';
import { CallLayout } from './CallLayout';
import { CallStatus } from './CallStatus';
import { describeDivertedCall } from './describeDivertedCall';
import { Keypad } from './Keypad';

const MAX_VISIBLE_DIGIT_COUNT = 14;

export function OngoingCall({ call }: { call: ActiveCall }) {
  const controller = useCallController();
  const [isKeypadVisible, setIsKeypadVisible] = useState(false);
  const { isMuted } = call;
  const isSpeakerOn = call.audioRoute === 'speaker';
  const hasEnded = call.phase === 'ended';

  const hangUpControl = (
    <CallControl
      icon="call"
      label="Hang up"
      background="decline"
      isDisabled={hasEnded}
      onPress={() => controller.session?.hangUp()}
    />
  );
  const speakerControl = (
    <CallControl
      icon="volume-high"
      label="Speaker"
      activeLabel="Speaker on"
      isOn={isSpeakerOn}
      isDisabled={hasEnded}
      onPress={() => controller.session?.setSpeakerOn(!isSpeakerOn)}
    />
  );
  const keypadControls = (
    <CallControlRow>
      <CallControl icon="keypad" label="Hide keypad" onPress={() => setIsKeypadVisible(false)} />
      {hangUpControl}
      {speakerControl}
    </CallControlRow>
  );
  const mainControls = (
    <>
      <CallControlRow>
        <CallControl
          icon="mic-off"
          label="Mute"
          activeLabel="Muted"
          isOn={isMuted}
          isDisabled={hasEnded}
          onPress={() => controller.session?.setMuted(!isMuted)}
        />
        {call.isOnHold ? (
          <CallControl
            icon="play"
            label="Resume"
            isDisabled={hasEnded}
            onPress={() => controller.session?.resumeCall()}
          />
        ) : (
          <CallControl
            icon="keypad"
            label="Keypad"
            isDisabled={call.phase !== 'connected'}
            onPress={() => setIsKeypadVisible(true)}
          />
        )}
        {speakerControl}
      </CallControlRow>
      <CallControlRow>{hangUpControl}</CallControlRow>
    </>
  );

  return (
    <CallLayout
      onMinimize={() => controller.session?.minimizeCall()}
      controls={isKeypadVisible ? keypadControls : mainControls}
    >
      {call.divertedCall && <Banner tone="neutral" {...describeDivertedCall(call.divertedCall)} />}
      {isKeypadVisible ? (
        <CallKeypad call={call} />
      ) : (
        <>
          <CallerIdentity call={call}>
            <CallStatus call={call} />
          </CallerIdentity>
          <CallerContext call={call} />
        </>
      )}
    </CallLayout>
  );
}

function CallKeypad({ call }: { call: ActiveCall }) {
  const controller = useCallController();
  return (
    <>
      <View style={styles.keypadHeading}>
        <Text
          variant="title1"
          color="onCall"
          align="center"
          numberOfLines={1}
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        >
          {call.digits.slice(-MAX_VISIBLE_DIGIT_COUNT) ||
            getDisplayName(call.contact, call.remoteNumber)}
        </Text>
        <CallStatus call={call} />
      </View>
      <Keypad
        variant="call"
        onKeyPress={(digit) => controller.session?.pressKey(digit).catch(showRequestError)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  keypadHeading: { flexGrow: 1, justifyContent: 'center', gap: spacing.xs },
});
