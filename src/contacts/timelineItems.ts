import type { Schemas } from '../api/types';
import { describeCall } from '../calling/describeCall';
import { formatDuration } from '../lib/time';

type Message = Schemas['Message'];
type Call = Schemas['Call'];
export type TimelineItem = Schemas['TimelineItem'];

export function getTimelineRecord(item: TimelineItem): Message | Call {
  return item.type === 'message' ? item.message : item.call;
}

function describeContent({ attachments }: Message) {
  if (attachments.length === 0) {
    return { icon: 'chatbubble', action: 'texted' } as const;
  }
  const hasOnlyImages = attachments.every(({ kind }) => kind === 'image');
  const noun = hasOnlyImages ? 'photo' : 'file';
  return {
    icon: hasOnlyImages ? 'image' : 'document',
    action: attachments.length === 1 ? `sent a ${noun}` : `sent ${attachments.length} ${noun}s`,
  } as const;
}

function describeMessage(message: Message, contactName: string) {
  if (message.status === 'failed') {
    return { icon: 'alert-circle', tone: 'danger', title: 'Text not sent' } as const;
  }
  if (message.autoReply) {
    return { icon: 'flash', tone: 'accent', title: 'Auto-reply' } as const;
  }
  if (message.campaignId) {
    return { icon: 'megaphone', tone: 'primary', title: 'Campaign text' } as const;
  }
  const sender = message.direction === 'out' ? 'You' : contactName.split(' ')[0] || 'They';
  const { icon, action } = describeContent(message);
  return { icon, tone: 'primary', title: `${sender} ${action}` } as const;
}

/** The icon and two lines of a contact's timeline row. A voicemail's second line is its transcript. */
export function describeTimelineItem(item: TimelineItem, contactName: string) {
  if (item.type === 'message') {
    return { ...describeMessage(item.message, contactName), detail: item.message.body };
  }
  const { voicemail } = item.call;
  if (!voicemail) {
    return describeCall(item.call);
  }
  return {
    icon: 'recording',
    tone: 'accent',
    title: `Voicemail · ${formatDuration(voicemail.durationSec)}`,
    detail: voicemail.transcript,
  } as const;
}
