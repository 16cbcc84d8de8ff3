import type { Schemas } from '../api/types';
import type { CallAudioRoute } from '../services/systemCalls';

export type Call = Schemas['Call'];

/** In order: a call's phase only moves forward. `ringing` means that the customer's phone rings. */
const PHASES = ['incoming', 'connecting', 'dialing', 'ringing', 'connected', 'ended'] as const;

export type CallPhase = (typeof PHASES)[number];

export type CallEndReason = Schemas['EndReason'] | 'answered_elsewhere' | 'microphone_denied';

export interface CallEnd {
  reason: CallEndReason;
  lastPhase: CallPhase;
  /** The failed request that ended the call. */
  error?: unknown;
}

export type CallIdentity = Pick<
  Call,
  'id' | 'direction' | 'remoteNumber' | 'contact' | 'screening'
>;

/** The call on this phone's screen. */
export interface ActiveCall extends CallIdentity {
  phase: CallPhase;
  /** The server accepted this phone's offer, so the call's progress is not another phone's. */
  isAccepted: boolean;
  /** On the phone's clock, which can differ from the server's. */
  connectedAt: number | null;
  end: CallEnd | null;
  /** The latest other call that went to voicemail because of this one. */
  divertedCall: Call | null;
  digits: string;
  audioRoute: CallAudioRoute;
  isMuted: boolean;
  isOnHold: boolean;
  isReconnecting: boolean;
  isMinimized: boolean;
}

export function createActiveCall({
  id,
  direction,
  remoteNumber,
  contact,
  screening,
}: CallIdentity): ActiveCall {
  return {
    id,
    direction,
    remoteNumber,
    contact,
    screening,
    phase: direction === 'in' ? 'incoming' : 'connecting',
    isAccepted: false,
    connectedAt: null,
    end: null,
    divertedCall: null,
    digits: '',
    audioRoute: 'earpiece',
    isMuted: false,
    isOnHold: false,
    isReconnecting: false,
    isMinimized: false,
  };
}

/** Ignores an earlier `phase`, because responses can arrive out of order. */
export function advanceCall(
  call: ActiveCall,
  phase: Exclude<CallPhase, 'ended'>,
  now: number,
): ActiveCall {
  if (PHASES.indexOf(phase) <= PHASES.indexOf(call.phase)) return call;
  return { ...call, phase, connectedAt: phase === 'connected' ? now : null };
}

/** Keeps the first `reason`. */
export function endCall(call: ActiveCall, reason: CallEndReason, error?: unknown): ActiveCall {
  if (call.end) return call;
  return { ...call, phase: 'ended', end: { reason, lastPhase: call.phase, error } };
}

/** Applies the server's record of the same call. */
export function applyCallRecord(call: ActiveCall, record: Call, now: number): ActiveCall {
  const updatedCall = { ...call, contact: record.contact, screening: record.screening };
  const isAnsweredElsewhere = record.connectedAt
    ? !call.isAccepted
    : record.state === 'connecting' && call.phase === 'incoming';
  if (isAnsweredElsewhere) return endCall(updatedCall, 'answered_elsewhere');

  switch (record.state) {
    case 'voicemail':
    case 'ended':
      return endCall(updatedCall, record.endReason ?? 'remote_hung_up');
    case 'dialing':
    case 'connected':
      return advanceCall(updatedCall, record.state, now);
    case 'ringing':
      return call.direction === 'out' ? advanceCall(updatedCall, 'ringing', now) : updatedCall;
    case 'screening':
    case 'connecting':
      return updatedCall;
  }
}

/** True when neither party chose to end the call, so the screen stays and offers to call again. */
export function isFailedEnd({ reason, lastPhase }: CallEnd): boolean {
  const intendedReasons: CallEndReason[] = [
    'owner_hung_up',
    'remote_hung_up',
    'declined',
    'answered_elsewhere',
  ];
  return lastPhase !== 'incoming' && !intendedReasons.includes(reason);
}

/** True from the answer or the dial until the end, unless the audio plays elsewhere. */
export function isUsingEarpiece(call: ActiveCall | null): boolean {
  return call?.audioRoute === 'earpiece' && call.phase !== 'incoming' && !call.end;
}

export type CallPresentation = 'hidden' | 'bar' | 'screen';

export function getCallPresentation(call: ActiveCall | null): CallPresentation {
  if (!call || call.end?.lastPhase === 'incoming') return 'hidden';
  if (call.end && isFailedEnd(call.end)) return 'screen';
  return call.isMinimized ? 'bar' : 'screen';
}
