import type { ComponentProps } from 'react';

import type { SavedReply } from '../../messaging/savedReplies';
import { ListRow, Text } from '../ui';

type SavedReplyRowProps = { reply: SavedReply } & ComponentProps<typeof ListRow>;

export function SavedReplyRow({ reply, ...rowProps }: SavedReplyRowProps) {
  return (
    <ListRow minHeight={62} {...rowProps}>
      <Text weight="medium" numberOfLines={1}>
        {reply.title}
      </Text>
      <Text variant="subhead" color="textMuted" numberOfLines={2}>
        {reply.body}
      </Text>
    </ListRow>
  );
}
