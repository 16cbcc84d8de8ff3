import { useNavigation } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { StyleSheet } from 'react-native';

import {
  getCallPresentation,
  isFailedEnd,
  isUsingEarpiece,
  type ActiveCall,
} from '../../calling/activeCall';
import { useActiveCall, useCallController } from '../../calling/useCall';
import { useCallEvents } from '../../calling/useCallEvents';
import { useProximitySensor } from '../../calling/useProximitySensor';
import { useServices } from '../../services/useServices';
import { FadeInView, ModalLayer } from '../ui';
import { FailedCall } from './FailedCall';
import { IncomingCall } from './IncomingCall';
import { MinimizedCallBar } from './MinimizedCallBar';
import { OngoingCall } from './OngoingCall';

/** How long "Call ended" stays on screen. */
const END_DISPLAY_DURATION_MS = 900;

/** Draws the current call above every screen and sheet. Mount it once. */
export function CallOverlay() {
  const navigation = useNavigation();
  const { systemCalls } = useServices();
  const controller = useCallController();
  const call = useActiveCall();
  const end = call?.end;
  useCallEvents();
  useProximitySensor(isUsingEarpiece(call));

  useEffect(
    () => systemCalls.onDialRequest((number) => navigation.navigate('Dialer', { number })),
    [navigation, systemCalls],
  );

  useEffect(() => {
    if (!end || isFailedEnd(end)) return;
    const timer = setTimeout(() => controller.dismissEndedCall(), END_DISPLAY_DURATION_MS);
    return () => clearTimeout(timer);
  }, [controller, end]);

  // Android's back button never declines or hangs up.
  function handleRequestClose() {
    if (end) controller.dismissEndedCall();
    else controller.session?.minimizeCall();
  }

  const presentation = getCallPresentation(call);
  if (!call || presentation === 'hidden') return null;
  if (presentation === 'bar') return <MinimizedCallBar call={call} />;
  return (
    <ModalLayer
      label={call.phase === 'incoming' ? 'Incoming call' : 'Current call'}
      onRequestClose={handleRequestClose}
    >
      <StatusBar style="light" />
      <FadeInView offset={0} style={styles.screen}>
        <CallScreen key={call.id} call={call} />
      </FadeInView>
    </ModalLayer>
  );
}

function CallScreen({ call }: { call: ActiveCall }) {
  if (call.phase === 'incoming') return <IncomingCall call={call} />;
  if (call.end && isFailedEnd(call.end)) return <FailedCall call={call} end={call.end} />;
  return <OngoingCall call={call} />;
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
});
