import type { CallSession } from 'expo-callkit-telecom';

/** The session that expo-callkit-telecom creates for the ring push of `call-1`. */
export function buildRingingSession(overrides?: Partial<CallSession>): CallSession {
  const caller = { id: '+14155550118', displayName: 'Maria Alvarez · Business line' };
  return {
    id: 'session-1',
    options: { hasVideo: false },
    origin: 'incoming',
    remoteParticipants: [caller],
    incomingCallEvent: { eventId: 'call-1', serverCallId: 'call-1', hasVideo: false, caller },
    status: 'ringing',
    isMuted: false,
    isOnHold: false,
    ...overrides,
  };
}
