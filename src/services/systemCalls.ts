export interface SystemCall {
  callId: string;
  direction: 'in' | 'out';
  remoteNumber: string;
  displayName: string;
}

/** `headset` is any wired or wireless output. */
export type CallAudioRoute = 'earpiece' | 'speaker' | 'headset';

export type SystemCallEndReason =
  'localEnded' | 'remoteEnded' | 'unanswered' | 'answeredElsewhere' | 'failed';

/** What happens outside the app: on the lock screen, in a notification or on a headset. */
export interface SystemCallListeners {
  /** A push announced the call. The push can be late, so the call may have ended. */
  onIncoming(callId: string): void;
  onAnswer(callId: string): void;
  /** The owner declined or hung up, or the system ended the call. */
  onEnd(callId: string): void;
  /** The system stopped a ring that nobody answered. */
  onRingTimeout(callId: string): void;
  /** The owner pressed keys on the system's own keypad. */
  onDigits(digits: string): void;
  onMuteChange(isMuted: boolean): void;
  /** Android holds the call while the owner takes a cellular call. */
  onHoldChange(isOnHold: boolean): void;
  onAudioRouteChange(audioRoute: CallAudioRoute): void;
}

/** The phone's own call interface: CallKit, Android Telecom and the incoming-call notification. */
export interface SystemCallService {
  /** Also delivers a ring or an answer that launched the app. Returns the unsubscriber. */
  subscribe(listeners: SystemCallListeners): () => void;
  /** Calls `handler` with the number of a call that the owner picked in the phone's call history. */
  onDialRequest(handler: (remoteNumber: string) => void): () => void;
  /** Calls `handler` with an iPhone's current PushKit token, and with each later one. */
  onVoipToken(handler: (voipToken: string) => void): () => void;
  /** Alerts the owner, unless a push has already done so. */
  showIncomingCall(call: SystemCall, options: { isSilent: boolean }): Promise<void>;
  /** Registers an answered or outgoing call, which activates audio and keeps the app running. */
  activateCall(call: SystemCall): Promise<void>;
  reportConnected(callId: string): Promise<void>;
  /** Removes the call and its notification. An unknown `callId` is not an error. */
  reportEnded(callId: string, reason: SystemCallEndReason): Promise<void>;
  setMuted(callId: string, isMuted: boolean): Promise<void>;
  /** Plays the tone of `digit` to the owner, where the system can. It sends nothing. */
  playKeyTone(callId: string, digit: string): Promise<void>;
  resumeCall(callId: string): Promise<void>;
  setSpeakerOn(isSpeakerOn: boolean): void;
}
