import * as Calls from 'expo-callkit-telecom';
import { AppState, Platform } from 'react-native';

import type {
  CallAudioRoute,
  SystemCall,
  SystemCallEndReason,
  SystemCallListeners,
  SystemCallService,
} from '../systemCalls';
import {
  addCallNotificationListeners,
  dismissCallNotifications,
  registerCallNotifications,
  showSilentCallNotification,
} from './callNotifications';

/** A call that CallKit or Telecom knows. The system assigns `sessionId`, the server `callId`. */
interface SystemCallRecord {
  sessionId: string;
  callId: string;
  isIncoming: boolean;
  isConnected?: boolean;
  /** Set once the call is answered. The system waits for this request to be fulfilled. */
  answerRequestId?: string;
}

/**
 * The name is the only text that the system shows, so it carries the line's label, as in the server's
 * ring push. `phoneNumber` is omitted, because iOS ignores `displayName` when it is set.
 */
function buildParticipant({ remoteNumber, displayName }: SystemCall): Calls.CallParticipant {
  return { id: remoteNumber, displayName: `${displayName} · Business line` };
}

function reportIncomingCall(call: SystemCall): Promise<void> {
  return Calls.reportIncomingCall({
    eventId: call.callId,
    serverCallId: call.callId,
    hasVideo: false,
    caller: buildParticipant(call),
  });
}

function toAudioRoute({ outputs: [output] }: Calls.AudioRoute): CallAudioRoute {
  if (!output || output.portType === 'builtInReceiver') return 'earpiece';
  return output.portType === 'builtInSpeaker' ? 'speaker' : 'headset';
}

export class NativeSystemCalls implements SystemCallService {
  private sessions: SystemCallRecord[] = [];
  private listeners?: SystemCallListeners;

  subscribe(listeners: SystemCallListeners) {
    this.listeners = listeners;
    const subscriptions = [
      Calls.addCallSessionAddedListener(({ session }) => this.trackIncomingSession(session)),
      Calls.addCallAnsweredListener((event) => this.handleAnswered(event)),
      // Without this listener, Android would also start the headless decline task.
      Calls.addCallEndedListener(({ id }) => this.handleEnded(id)),
      Calls.addCallSessionRemovedListener(({ id }) => this.handleEnded(id)),
      Calls.addReportedCallEndedListener((event) => this.handleReportedEnd(event)),
      Calls.addDTMFListener(({ digits }) => {
        // In the foreground, the event only repeats a digit of `playKeyTone`.
        if (AppState.currentState !== 'active') listeners.onDigits(digits);
      }),
      Calls.addSetMutedActionListener(({ isMuted }) => listeners.onMuteChange(isMuted)),
      Calls.addSetHeldActionListener(({ isOnHold }) => listeners.onHoldChange(isOnHold)),
      Calls.addAudioRouteChangedListener(({ currentRoute }) =>
        listeners.onAudioRouteChange(toAudioRoute(currentRoute)),
      ),
      ...addCallNotificationListeners(listeners),
    ];
    registerCallNotifications();
    this.trackActiveSession();
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }

  onDialRequest(handler: (remoteNumber: string) => void) {
    const subscription = Calls.addCallIntentReceivedListener(({ handle }) => handler(handle));
    return () => subscription.remove();
  }

  onVoipToken(handler: (voipToken: string) => void) {
    function handleTokenChange() {
      // Android's ring push goes to the ordinary push token.
      const voipToken = Calls.getVoIPPushToken();
      if (voipToken?.type === 'APNS_VOIP') handler(voipToken.token);
    }

    const subscription = Calls.addVoIPPushTokenUpdatedListener(handleTokenChange);
    Calls.registerVoIPPush();
    handleTokenChange();
    return () => subscription.remove();
  }

  async showIncomingCall(call: SystemCall, { isSilent }: { isSilent: boolean }) {
    // The system call UI always rings. In the foreground, the app's own screen is the silent alert.
    if (isSilent) {
      if (AppState.currentState !== 'active') await showSilentCallNotification(call);
      return;
    }
    if (this.findByCallId(call.callId) || (await Calls.getActiveCallSession())) return;
    await reportIncomingCall(call);
    await dismissCallNotifications(call.callId);
  }

  async activateCall(call: SystemCall) {
    if (call.direction === 'in' && Platform.OS === 'ios' && !this.findByCallId(call.callId)) {
      // A silent call is reported only now, so that the call history lists it as incoming.
      // A Focus mode can refuse the report.
      await reportIncomingCall(call).catch(() => undefined);
      await this.trackActiveSession();
    }
    const session = this.findByCallId(call.callId);
    if (!session) {
      // An answered call that the system does not know gets its audio as an outgoing one.
      const sessionId = await Calls.startOutgoingCall(buildParticipant(call), { hasVideo: false });
      this.sessions.push({ sessionId, callId: call.callId, isIncoming: false });
    } else if (!session.answerRequestId) {
      await Calls.answerCall(session.sessionId);
    }
    await dismissCallNotifications(call.callId);
  }

  async reportConnected(callId: string) {
    const session = this.findByCallId(callId);
    if (!session) return;
    session.isConnected = true;
    if (!session.isIncoming) await Calls.reportOutgoingCallConnected(session.sessionId);
    else if (session.answerRequestId)
      await Calls.fulfillIncomingCallConnected(session.answerRequestId);
  }

  async reportEnded(callId: string, reason: SystemCallEndReason) {
    const session = this.findByCallId(callId);
    if (session) {
      this.removeSession(session.sessionId);
      if (reason === 'localEnded') await Calls.endCall(session.sessionId);
      else await Calls.reportCallEnded(session.sessionId, reason);
    }
    await dismissCallNotifications(callId);
  }

  async setMuted(callId: string, isMuted: boolean) {
    const session = this.findByCallId(callId);
    if (session) await Calls.setMuted(session.sessionId, isMuted);
  }

  /** CallKit plays the tone. Telecom plays none. */
  async playKeyTone(callId: string, digit: string) {
    const session = this.findByCallId(callId);
    if (session) await Calls.playDTMF(session.sessionId, digit);
  }

  async resumeCall(callId: string) {
    const session = this.findByCallId(callId);
    if (session) await Calls.setHeld(session.sessionId, false);
  }

  setSpeakerOn(isSpeakerOn: boolean) {
    Calls.setAudioSessionPortOverride(isSpeakerOn);
  }

  /** A push can report a call before JavaScript runs, and that event is not queued. */
  private async trackActiveSession() {
    const session = await Calls.getActiveCallSession();
    if (session) this.trackIncomingSession(session);
  }

  private trackIncomingSession({ id: sessionId, incomingCallEvent }: Calls.CallSession) {
    if (!incomingCallEvent || this.findBySessionId(sessionId)) return;
    const callId = incomingCallEvent.serverCallId;
    if (this.findByCallId(callId)) {
      // iOS requires a report for every VoIP push, even when the socket event came first.
      Calls.reportCallEnded(sessionId, 'answeredElsewhere');
      return;
    }
    this.sessions.push({ sessionId, callId, isIncoming: true });
    this.listeners?.onIncoming(callId);
  }

  private async handleAnswered({ id, requestId }: Calls.CallAnsweredEvent) {
    await this.trackActiveSession();
    const session = this.findBySessionId(id);
    if (!session) return;
    session.answerRequestId = requestId;
    // The library resets the audio session when CallKit refuses a duplicate report.
    Calls.prepareAudioSessionForCall(false);
    if (session.isConnected) await Calls.fulfillIncomingCallConnected(requestId);
    else this.listeners?.onAnswer(session.callId);
  }

  private handleEnded(sessionId: string) {
    const session = this.findBySessionId(sessionId);
    this.removeSession(sessionId);
    if (session) this.listeners?.onEnd(session.callId);
  }

  /** The system's own ring timeout is not a decline. */
  private handleReportedEnd({ id, reason }: Calls.CallReportedEnded) {
    const session = this.findBySessionId(id);
    if (reason !== 'unanswered' || !session?.isIncoming) return;
    this.removeSession(id);
    this.listeners?.onRingTimeout(session.callId);
  }

  private findByCallId(callId: string) {
    return this.sessions.find((session) => session.callId === callId);
  }

  private findBySessionId(sessionId: string) {
    return this.sessions.find((session) => session.sessionId === sessionId);
  }

  private removeSession(sessionId: string) {
    this.sessions = this.sessions.filter((session) => session.sessionId !== sessionId);
  }
}
