import type { Schemas } from '../api/types';
import { formatDurationWithUnits } from '../lib/time';
import type { ColorToken, Tone } from '../theme';
import type { Call } from './activeCall';

const SYMBOLS = {
  outgoing: { icon: 'call', color: 'textMuted', tone: 'neutral' },
  incoming: { icon: 'call', color: 'success', tone: 'success' },
  missed: { icon: 'call', color: 'danger', tone: 'danger' },
  declined: { icon: 'close-circle-outline', color: 'textMuted', tone: 'neutral' },
  blocked: { icon: 'ban', color: 'textMuted', tone: 'danger' },
  unknown_caller: { icon: 'shield-checkmark', color: 'primaryText', tone: 'primary' },
  do_not_disturb: { icon: 'moon', color: 'accent', tone: 'accent' },
  off_hours: { icon: 'time', color: 'vip', tone: 'warning' },
  suspended: { icon: 'pause-circle', color: 'vip', tone: 'warning' },
} as const satisfies Record<string, { icon: string; color: ColorToken; tone: Tone }>;

const ROUTING_REASON_TEXTS: Record<Schemas['RoutingReason'], string | null> = {
  blocked: 'On your blocked list',
  spam: 'Likely spam',
  suspended: 'Line paused',
  do_not_disturb: 'Do not disturb',
  off_hours: 'Outside hours',
  vip: 'VIP outside hours',
  unknown_caller: 'Unknown caller',
  muted: 'Muted',
  available: null,
};

/** Why a call ended before it connected. */
const END_REASON_TEXTS: Partial<Record<Schemas['EndReason'], string>> = {
  owner_hung_up: 'Canceled',
  remote_hung_up: 'No answer',
  no_answer: 'No answer',
  declined: 'No message',
  busy: 'Busy',
};

export type CallDescription = (typeof SYMBOLS)[keyof typeof SYMBOLS] & {
  kind: keyof typeof SYMBOLS;
  /** What happened, for a timeline that also has texts: "Missed call". */
  title: string;
  /** Why, or for how long. */
  detail: string;
  /** Both, for a list of only calls: "Missed · No answer". */
  summary: string;
  isMissed: boolean;
};

function buildDescription(
  kind: CallDescription['kind'],
  event: string,
  ...details: (string | null)[]
): CallDescription {
  const title = event.includes(' ') ? event : `${event} call`;
  const detail = details.filter(Boolean).join(' · ');
  return {
    ...SYMBOLS[kind],
    kind,
    title,
    detail,
    summary: `${event} · ${detail}`,
    isMissed: kind === 'missed',
  };
}

function describeResult({ state, outcome, endReason, durationSec }: Call): string {
  if (state === 'voicemail') return 'Leaving a message';
  if (state === 'ringing') return 'Ringing';
  if (state !== 'ended') return 'In progress';
  if (outcome === 'answered') return formatDurationWithUnits(durationSec);
  if (outcome === 'voicemail') return 'Voicemail';
  return (endReason && END_REASON_TEXTS[endReason]) ?? 'Couldn’t connect';
}

function describeScreenedCall(call: Call): CallDescription {
  const { outcome, endReason } = call;
  if (outcome === 'screened_out') {
    return buildDescription(
      'unknown_caller',
      'Screened out',
      endReason === 'no_name' ? 'No name given' : 'Caller hung up',
    );
  }
  if (outcome === 'answered' || !endReason)
    return buildDescription('unknown_caller', 'Screened', describeResult(call));
  return endReason === 'declined'
    ? buildDescription('unknown_caller', 'Screened, then declined', describeResult(call))
    : buildDescription('missed', 'Screened, then missed', describeResult(call));
}

/** Says what happened to a call and which rule decided it. */
export function describeCall(call: Call): CallDescription {
  const { state, outcome, endReason } = call;
  if (call.direction === 'out')
    return buildDescription('outgoing', 'Outgoing', describeResult(call));

  const reason = call.routingReason ?? 'available';
  const reasonText = ROUTING_REASON_TEXTS[reason];
  if (endReason === 'line_busy') {
    const voicemailText = outcome === 'voicemail' ? 'Voicemail' : null;
    return buildDescription('missed', 'Missed', 'On another call', voicemailText);
  }

  switch (reason) {
    case 'blocked':
    case 'spam':
      return buildDescription('blocked', 'Blocked', reasonText);
    case 'suspended':
    case 'do_not_disturb':
    case 'off_hours':
      return buildDescription(reason, 'Sent to voicemail', reasonText);
    case 'unknown_caller': {
      const isDiverted = !endReason && (state === 'voicemail' || state === 'ended');
      return isDiverted
        ? buildDescription(reason, 'Sent to voicemail', reasonText)
        : describeScreenedCall(call);
    }
    case 'vip':
    case 'muted':
    case 'available': {
      const details = [describeResult(call), reasonText];
      const isLive = state !== 'voicemail' && state !== 'ended';
      if (outcome === 'answered' || isLive)
        return buildDescription('incoming', 'Incoming', ...details);
      return endReason === 'declined'
        ? buildDescription('declined', 'Declined', ...details)
        : buildDescription('missed', 'Missed', ...details);
    }
  }
}

/** Why a caller reached voicemail. Null for a call that rang, until its `endReason` is known. */
export function describeVoicemailReason(
  routingReason: Call['routingReason'],
  endReason?: Call['endReason'],
): string | null {
  if (endReason === 'declined') return 'Declined';
  if (endReason === 'line_busy') return 'On another call';
  if (endReason) return END_REASON_TEXTS[endReason] ?? 'Couldn’t connect';
  const hasRung = !routingReason || routingReason === 'vip' || routingReason === 'muted';
  return hasRung ? null : ROUTING_REASON_TEXTS[routingReason];
}
