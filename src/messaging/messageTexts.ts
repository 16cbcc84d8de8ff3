import { getErrorCodeText } from '../api/errorTexts';
import { isImage } from './attachments';
import type { DisplayedMessage } from './conversationRows';
import type { Draft } from './drafts';
import type { Message } from './models';

const FAILURE_TEXTS: Record<NonNullable<Message['failureReason']>, string> = {
  invalid_destination: 'This number can’t receive texts.',
  sender_not_registered: 'The carrier refused it because your registration isn’t approved.',
  media_not_supported: 'This number can’t receive pictures.',
  rejected: 'The carrier refused it.',
  undelivered: 'The carrier couldn’t deliver it.',
  carrier_unavailable: 'The carrier was unavailable.',
  line_inactive: 'Your line was paused.',
  outcome_unknown: 'It may have arrived, so Retry could send it twice.',
};

export const AUTO_REPLY_NAMES: Record<NonNullable<Message['autoReplyKind']>, string> = {
  dnd: 'Do not disturb',
  off_hours: 'Outside hours',
  missed_call: 'Missed call',
  opt_out_confirmation: 'Opt-out confirmation',
  help: 'Help',
};

/** The status of a failed text and its reason. */
export function describeFailure({ failureReason, outboxText }: DisplayedMessage): {
  title: string;
  reason?: string;
} {
  const errorCode = outboxText?.errorCode;
  if (errorCode === 'daily_limit_reached') {
    return { title: getErrorCodeText(errorCode) };
  }
  if (errorCode) {
    return { title: 'Not sent', reason: getErrorCodeText(errorCode) };
  }
  return {
    title: failureReason === 'outcome_unknown' ? 'Not confirmed' : 'Not sent',
    reason: failureReason ? FAILURE_TEXTS[failureReason] : undefined,
  };
}

function formatAttachmentCount(count: number, singular: string): string {
  if (count === 0) {
    return '';
  }
  return count === 1 ? singular : `${count} ${singular.toLowerCase()}s`;
}

export function joinLines(text: string): string {
  return text.trim().replace(/\s+/g, ' ');
}

function summarizeContent(body: string, imageCount: number, fileCount = 0): string {
  return [
    formatAttachmentCount(imageCount, 'Photo'),
    formatAttachmentCount(fileCount, 'File'),
    joinLines(body),
  ]
    .filter(Boolean)
    .join(' · ');
}

export function summarizeDraft({ body, images }: Draft): string {
  return summarizeContent(body, images.length);
}

/** One line for a list row, such as "Photo · Here’s the heater". */
export function summarizeMessage({ body, attachments, outboxText }: DisplayedMessage): string {
  if (outboxText) {
    return summarizeDraft(outboxText);
  }
  const imageCount = attachments.filter(isImage).length;
  return summarizeContent(body, imageCount, attachments.length - imageCount);
}
