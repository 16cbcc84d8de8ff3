import type { Schemas } from '../api/types';
import { formatCount } from '../lib/formatCount';
import { describeFailure } from '../messaging/messageTexts';
import { MAX_BODY_LENGTH } from '../messaging/models';
import type { Campaign, CampaignPreview, CampaignState, SendBlocker, WaitReason } from './models';
import { formatCampaignTime, formatStartTime } from './schedule';
import type { BusinessClock } from './useBusinessClock';

/** `hint` is shown above the disabled Send button, and `failure` after a scheduled start failed. */
export const BLOCKER_TEXTS: Record<SendBlocker, { hint: string; failure: string }> = {
  registration_not_approved: {
    hint: 'Sending unlocks when registration is approved',
    failure: 'Your business registration wasn’t approved yet.',
  },
  subscription_required: {
    hint: 'Sending unlocks when you renew',
    failure: 'Your subscription wasn’t active.',
  },
  line_inactive: {
    hint: 'Sending unlocks when your line is active',
    failure: 'Your business line wasn’t active.',
  },
  no_recipients: {
    hint: 'Add a label that has customers to text',
    failure: 'Nobody with its labels could get it.',
  },
  too_many_recipients: {
    hint: 'Choose a smaller group to send',
    failure: 'Its labels had more than 1,000 people.',
  },
  empty_message: { hint: 'Write a message to send', failure: 'Its message was empty.' },
  message_too_long: {
    hint: 'Shorten the message to send',
    failure: 'Its message was too long with some names.',
  },
};

const WAIT_TEXTS: Record<WaitReason, { title: string; condition: string }> = {
  quiet_hours: { title: 'Waiting for quiet hours to end', condition: 'in the morning' },
  daily_limit: { title: 'Daily sending limit reached', condition: 'tomorrow' },
  carrier_rate_limit: {
    title: 'Waiting for the carrier',
    condition: 'when the carrier takes more texts',
  },
  carrier_unavailable: {
    title: 'The carrier is unavailable',
    condition: 'as soon as the carrier is back',
  },
  registration_not_approved: {
    title: 'Registration isn’t approved',
    condition: 'once it’s approved',
  },
  subscription_required: { title: 'Your subscription isn’t active', condition: 'when you renew' },
  line_inactive: { title: 'Your line isn’t active', condition: 'when it’s active again' },
};

export function getCampaignName({ name }: Campaign): string {
  return name || 'Untitled campaign';
}

/** What has to change before the previewed campaign can be sent. */
export function findSendHint(preview: CampaignPreview | undefined, isOnline: boolean) {
  if (!isOnline) {
    return 'Sending needs a connection';
  }
  return preview?.blocker ? BLOCKER_TEXTS[preview.blocker].hint : undefined;
}

/** Why a sending campaign is paused and when it continues, or null while it is not paused. */
export function describeWait({ waitReason, resumesAt }: Campaign, clock: BusinessClock) {
  if (!waitReason) {
    return null;
  }
  const { title, condition } = WAIT_TEXTS[waitReason];
  const resumption = resumesAt ? formatStartTime(resumesAt, clock) : condition;
  return { title, message: `Sending continues ${resumption}.` };
}

/** When the campaign started or will start, or else when it was cancelled or edited. */
export function describeCampaignTime(campaign: Campaign, clock: BusinessClock): string {
  const { state, startedAt, scheduledAt, finishedAt, updatedAt } = campaign;
  if (startedAt || state === 'scheduled') {
    return formatCampaignTime(startedAt ?? scheduledAt, clock);
  }
  const time = formatCampaignTime(finishedAt ?? updatedAt, clock).replace(
    /^(Today|Yesterday)/,
    (day) => day.toLowerCase(),
  );
  return `${state === 'cancelled' ? 'Canceled' : 'Edited'} ${time}`;
}

/** "Under a minute" or "About 3 minutes". */
export function formatSendDuration(durationSec: number): string {
  return durationSec < 45
    ? 'Under a minute'
    : `About ${formatCount(Math.ceil(durationSec / 60), 'minute')}`;
}

/** "Skips 5 opted out, 2 blocked, 1 duplicate" */
export function summarizeExclusions({
  optedOutCount,
  blockedCount,
  duplicateCount,
}: CampaignPreview): string {
  const parts = [
    optedOutCount > 0 && formatCount(optedOutCount, 'opted out', 'opted out'),
    blockedCount > 0 && formatCount(blockedCount, 'blocked', 'blocked'),
    duplicateCount > 0 && formatCount(duplicateCount, 'duplicate'),
  ].filter(Boolean);
  return parts.length > 0 ? `Skips ${parts.join(', ')}` : 'Nobody is skipped';
}

export function findLengthError(bodyLength: number): string | undefined {
  const excessLength = bodyLength - MAX_BODY_LENGTH;
  return excessLength > 0
    ? `Remove ${formatCount(excessLength, 'character')} to leave room for first names and the STOP line`
    : undefined;
}

/** "1 sending · 1 scheduled", or the drafts when nothing is under way. */
export function summarizeCampaigns(campaigns: Campaign[]): string {
  const countState = (state: CampaignState) =>
    campaigns.filter((item) => item.state === state).length;
  const activeStates = (['sending', 'scheduled'] as const).filter((state) => countState(state) > 0);
  if (activeStates.length > 0) {
    return activeStates.map((state) => `${countState(state)} ${state}`).join(' · ');
  }
  const draftCount = countState('draft');
  return draftCount > 0 ? formatCount(draftCount, 'draft') : 'Text many customers at once';
}

export function getFailureReason(message: Schemas['Message']): string {
  // The conversation's text for this reason mentions Retry, which a campaign text lacks.
  if (message.failureReason === 'outcome_unknown') {
    return 'The carrier never confirmed it. It may have arrived.';
  }
  const { title, reason } = describeFailure(message);
  return reason ?? title;
}
