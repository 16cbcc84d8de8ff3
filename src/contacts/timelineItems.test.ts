import { buildCall } from '../../dev/fakes/api/calls';
import { buildAttachment, buildMessage } from '../../dev/fakes/api/messaging';
import { buildVoicemail } from '../../dev/fakes/api/voicemails';
import { describeTimelineItem } from './timelineItems';

test.each([
  ['Maria texted', buildMessage()],
  ['You texted', buildMessage({ status: 'delivered' })],
  ['Maria sent a photo', buildMessage({ attachments: [buildAttachment()] })],
  ['Auto-reply', buildMessage({ status: 'sent', autoReply: true })],
  ['Campaign text', buildMessage({ status: 'sent', campaignId: 'campaign-1' })],
  ['Text not sent', buildMessage({ status: 'failed' })],
])('a text can have the title "%s"', (expectedTitle, message) => {
  const { title } = describeTimelineItem({ type: 'message', message }, 'Maria Alvarez');

  expect(title).toBe(expectedTitle);
});

test('a text with a file has the document icon', () => {
  const message = buildMessage({ attachments: [buildAttachment({ kind: 'file' })] });

  expect(describeTimelineItem({ type: 'message', message }, 'Maria').icon).toBe('document');
});

test('a call with a voicemail shows its length and transcript', () => {
  const call = buildCall({
    voicemail: buildVoicemail({ durationSec: 24, transcript: 'Call me.' }),
  });

  expect(describeTimelineItem({ type: 'call', call }, 'Maria')).toMatchObject({
    title: 'Voicemail · 0:24',
    detail: 'Call me.',
  });
});
