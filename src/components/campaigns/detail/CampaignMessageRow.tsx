import type { Schemas } from '../../../api/types';
import { getFailureReason } from '../../../campaigns/campaignTexts';
import { summarizeMessage } from '../../../messaging/messageTexts';
import { MessageResultRow } from '../../messaging/MessageResultRow';
import { Tag } from '../../ui';

export const MESSAGE_ROW_DIVIDER_INSET = 72;

/** A customer's reply, or a campaign text that failed. */
export function CampaignMessageRow({ message }: { message: Schemas['MessageWithContact'] }) {
  const rowProps = { message, hasDivider: false, hasLabelDots: false };
  return message.status === 'failed' ? (
    <MessageResultRow
      {...rowProps}
      text={getFailureReason(message)}
      tag={<Tag label="Failed" tone="danger" />}
    />
  ) : (
    <MessageResultRow
      {...rowProps}
      text={summarizeMessage(message)}
      tag={message.keyword === 'opt_out' && <Tag label="Opted out" tone="warning" />}
    />
  );
}
