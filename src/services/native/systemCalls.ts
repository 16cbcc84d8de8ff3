import * as Calls from 'expo-callkit-telecom';
import { AppState } from 'react-native';

import type {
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
interface TrackedSession {
  sessionId: string;
  callId: string;
  isIncoming: boolean;
  isConnected?: boolean;
  /** Set once the call is answered. The system waits for this request to be fulfilled. */
  answerRequestId?: string;
}

/** `phoneNumber` is omitted, because iOS ignores `displayName` when it is set. */
function buildParticipant({ remoteNumber, displayName }: SystemCall): Calls.CallParticipant {
  return { id: remoteNumber, displayName };
}

export class NativeSystemCalls implements SystemCallService {
  private sessions: TrackedSession[] = [];

  subscribe(listeners: SystemCallListeners) {
    const subscriptions = [
      Calls.addCallSessionAddedListener(({ session }) =>
        this.trackIncomingSession(session, listeners),
      ),
      Calls.addCallAnsweredListener((event) => this.handleAnswered(event, listeners)),
      Calls.addCallSessionRemovedListener(({ id }) => this.handleRemoved(id, listeners)),
      Calls.addReportedCallEndedListener(({ id, reason }) => {
        // The system's own ring timeout is not a decline.
        if (reason === 'unanswered' && this.findBySessionId(id)?.isIncoming) this.removeSession(id);
      }),
      Calls.addSetMutedActionListener(({ isMuted }) => listeners.onMuteChange(isMuted)),
      Calls.addSetHeldActionListener(({ isOnHold }) => listeners.onHoldChange(isOnHold)),
      Calls.addAudioRouteChangedListener(({ currentRoute }) =>
        listeners.onSpeakerChange(
          currentRoute.outputs.some(({ portType }) => portType === 'builtInSpeaker'),
        ),
      ),
      ...addCallNotificationListeners(listeners),
    ];
    registerCallNotifications();
    this.trackLaunchSession(listeners);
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
    await Calls.reportIncomingCall({
      eventId: call.callId,
      serverCallId: call.callId,
      hasVideo: false,
      caller: buildParticipant(call),
    });
    await dismissCallNotifications(call.callId);
  }

  async activateCall(call: SystemCall) {
    const session = this.findByCallId(call.callId);
    if (!session) {
      // An answered silent call is also registered as outgoing, because an incoming one would ring.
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

  async resumeCall(callId: string) {
    const session = this.findByCallId(callId);
    if (session) await Calls.setHeld(session.sessionId, false);
  }

  setSpeakerOn(isSpeakerOn: boolean) {
    Calls.setAudioSessionPortOverride(isSpeakerOn);
  }

  /** A push can report a call before JavaScript runs, and that event is not queued. */
  private async trackLaunchSession(listeners: SystemCallListeners) {
    const session = await Calls.getActiveCallSession();
    if (session) this.trackIncomingSession(session, listeners);
  }

  private trackIncomingSession(
    { id: sessionId, incomingCallEvent }: Calls.CallSession,
    listeners: SystemCallListeners,
  ) {
    if (!incomingCallEvent || this.findBySessionId(sessionId)) return;
    const callId = incomingCallEvent.serverCallId;
    if (this.findByCallId(callId)) {
      // iOS requires a report for every VoIP push, even when the socket event came first.
      Calls.reportCallEnded(sessionId, 'answeredElsewhere');
      return;
    }
    this.sessions.push({ sessionId, callId, isIncoming: true });
    listeners.onIncoming(callId);
  }

  private async handleAnswered(
    { id, requestId }: Calls.CallAnsweredEvent,
    listeners: SystemCallListeners,
  ) {
    await this.trackLaunchSession(listeners);
    const session = this.findBySessionId(id);
    if (!session) return;
    session.answerRequestId = requestId;
    // The library resets the audio session when CallKit refuses a duplicate report.
    Calls.prepareAudioSessionForCall(false);
    if (session.isConnected) await Calls.fulfillIncomingCallConnected(requestId);
    else listeners.onAnswer(session.callId);
  }

  private handleRemoved(sessionId: string, listeners: SystemCallListeners) {
    const session = this.findBySessionId(sessionId);
    this.removeSession(sessionId);
    if (session) listeners.onEnd(session.callId);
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
