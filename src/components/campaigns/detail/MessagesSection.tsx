import { useNavigation } from '@react-navigation/native';

import type { CampaignMessageKind } from '../../../campaigns/models';
import { useCampaignMessages } from '../../../campaigns/useCampaigns';
import { formatCount } from '../../../lib/formatCount';
import { ListSkeleton, SettingsGroup, SettingsRow, TextLink } from '../../ui';
import { CampaignMessageRow, MESSAGE_ROW_DIVIDER_INSET } from './CampaignMessageRow';

const MAX_ROW_COUNT = 4;

interface MessagesSectionProps {
  campaignId: string;
  kind: CampaignMessageKind;
  messageCount: number;
}

/** The first replies or failed texts, with a link to the rest. */
export function MessagesSection({ campaignId, kind, messageCount }: MessagesSectionProps) {
  const navigation = useNavigation();
  const { items, isPending, error, refetch } = useCampaignMessages(campaignId, kind);
  const title =
    kind === 'replies'
      ? formatCount(messageCount, 'reply', 'replies')
      : formatCount(messageCount, 'failed text');
  const seeAllAction = {
    label: 'See all',
    accessibilityLabel: `See all ${title}`,
    onPress: () => navigation.navigate('CampaignMessages', { campaignId, kind }),
  };

  return (
    <SettingsGroup
      title={title}
      action={messageCount > MAX_ROW_COUNT ? seeAllAction : undefined}
      dividerInset={MESSAGE_ROW_DIVIDER_INSET}
    >
      {items.slice(0, MAX_ROW_COUNT).map((message) => (
        <CampaignMessageRow key={message.id} message={message} />
      ))}
      {isPending && <ListSkeleton rowCount={Math.min(messageCount, MAX_ROW_COUNT)} />}
      {error && items.length === 0 && (
        <SettingsRow
          icon="alert-circle"
          tone="danger"
          title="Couldn’t load these"
          trailing={<TextLink label="Retry" onPress={refetch} />}
        />
      )}
    </SettingsGroup>
  );
}
