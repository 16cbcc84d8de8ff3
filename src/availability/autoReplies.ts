import type { Availability } from './useAvailability';

export const MAX_AUTO_REPLY_LENGTH = 1600;

/** The auto-replies, by the field that holds their text. */
export const AUTO_REPLIES = {
  offHoursReply: {
    name: 'Off-hours',
    tone: 'warning',
    explanation: 'Answers calls and texts outside office hours, except from VIPs.',
  },
  dndReply: {
    name: 'Do not disturb',
    tone: 'accent',
    explanation: 'Answers calls and texts while Do not disturb is on.',
  },
  missedCallReply: {
    name: 'Missed-call',
    tone: 'primary',
    explanation: 'Goes to callers whose call rang and wasn’t answered.',
  },
} as const;

export type AutoReplyField = keyof typeof AUTO_REPLIES;

export function isAutoReplyEnabled(field: AutoReplyField, availability: Availability): boolean {
  switch (field) {
    case 'offHoursReply':
      return availability.officeHoursEnabled && availability.offHoursAction === 'auto_reply';
    case 'dndReply':
      return true;
    case 'missedCallReply':
      return availability.missedCallReplyOn;
  }
}
