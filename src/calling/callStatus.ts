import { ApiError, NetworkError } from '../api/errors';
import { getErrorText } from '../api/errorTexts';
import { formatDuration } from '../lib/time';
import type { ActiveCall, CallEnd } from './activeCall';

/** "02:17", or "1:02:17" after an hour. */
function formatCallTimer(elapsedMs: number): string {
  return formatDuration(Math.max(0, Math.floor(elapsedMs / 1000))).padStart(5, '0');
}

function describeEnd({ reason, lastPhase }: CallEnd): string {
  switch (reason) {
    case 'busy':
      return 'Line busy';
    case 'no_answer':
      return 'No answer';
    case 'answered_elsewhere':
      return 'Answered on another phone';
    case 'connection_lost':
      return 'Connection lost';
    case 'failed':
    case 'interrupted':
    case 'media_timeout':
    case 'microphone_denied':
      return lastPhase === 'connected' ? 'Call dropped' : 'Couldn’t connect the call';
    default:
      return 'Call ended';
  }
}

/** The line below the name: the call's progress, its timer or how it ended. */
export function describeCallStatus(call: ActiveCall, now: number): string {
  if (call.end) return describeEnd(call.end);
  if (call.isReconnecting) return 'Reconnecting…';
  if (call.isOnHold) return 'On hold';
  if (call.connectedAt !== null) return formatCallTimer(now - call.connectedAt);
  if (call.phase === 'ringing') return 'Ringing…';
  return call.direction === 'out' ? 'Calling…' : 'Connecting…';
}

/** Says why a call failed, or what to do next. */
export function explainCallFailure(
  { reason, error }: CallEnd,
  direction: ActiveCall['direction'],
): string {
  if (error instanceof ApiError || error instanceof NetworkError) return getErrorText(error);
  switch (reason) {
    case 'busy':
    case 'no_answer':
      return direction === 'in'
        ? 'The caller had just gone to voicemail.'
        : 'Try again in a moment, or send a text.';
    case 'duration_limit':
      return 'A call can last up to 4 hours.';
    case 'microphone_denied':
      return 'Microphone access is off, so the caller went to voicemail.';
    case 'media_timeout':
      return direction === 'in'
        ? 'The caller went to voicemail. Check your internet, then call back.'
        : 'Check your internet, then try again.';
    case 'connection_lost':
      return 'Check your internet, then call back.';
    default:
      return 'Something went wrong on the line. Please try again.';
  }
}
