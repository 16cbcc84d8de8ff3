import { useNavigation, type StaticScreenProps } from '@react-navigation/native';

import { useOutboundGuard } from '../../account/useOutboundGuard';
import { hasErrorCode } from '../../api/errors';
import type { Campaign } from '../../campaigns/models';
import { useBusinessClock } from '../../campaigns/useBusinessClock';
import { useCampaign } from '../../campaigns/useCampaigns';
import { CampaignActions, hasActions } from '../../components/campaigns/detail/CampaignActions';
import { CampaignHeading } from '../../components/campaigns/detail/CampaignHeading';
import { CampaignNotice } from '../../components/campaigns/detail/CampaignNotice';
import { MessageCard } from '../../components/campaigns/detail/MessageCard';
import { MessagesSection } from '../../components/campaigns/detail/MessagesSection';
import { ResultsCard } from '../../components/campaigns/detail/ResultsCard';
import { ScheduleSummary } from '../../components/campaigns/detail/ScheduleSummary';
import { SendProgress } from '../../components/campaigns/SendProgress';
import { ConnectionBanner } from '../../components/system/ConnectionBanner';
import { PendingScreen } from '../../components/system/PendingScreen';
import { Card, EmptyState, NavBar, NavBarAction, Screen, ScrollScreen } from '../../components/ui';

export function CampaignDetailScreen({ route }: StaticScreenProps<{ campaignId: string }>) {
  const { data: campaign, error, refetch } = useCampaign(route.params.campaignId);

  if (hasErrorCode(error, 'not_found')) {
    return (
      <Screen background="grouped" header={<NavBar />}>
        <EmptyState icon="trash" title="This campaign was deleted" message="Nobody received it." />
      </Screen>
    );
  }
  if (!campaign) {
    return (
      <PendingScreen
        title="Campaign"
        errorTitle="Couldn’t load this campaign"
        error={error}
        onRetry={refetch}
      />
    );
  }
  return <CampaignDetail key={campaign.id} campaign={campaign} />;
}

function CampaignDetail({ campaign }: { campaign: Campaign }) {
  const navigation = useNavigation();
  const guardOutbound = useOutboundGuard();
  const clock = useBusinessClock();
  const { id, state, startedAt, replyCount, counts } = campaign;

  function duplicateCampaign() {
    guardOutbound(() => navigation.navigate('CampaignForm', { template: campaign }));
  }

  return (
    <ScrollScreen
      background="grouped"
      header={<NavBar trailing={<NavBarAction label="Duplicate" onPress={duplicateCampaign} />} />}
      footer={hasActions(campaign) && <CampaignActions campaign={campaign} />}
      footerVariant="bar"
    >
      <CampaignHeading campaign={campaign} clock={clock} />
      <ConnectionBanner />
      <CampaignNotice campaign={campaign} clock={clock} />
      {state === 'scheduled' && <ScheduleSummary campaign={campaign} clock={clock} />}
      {state === 'sending' && (
        <Card>
          <SendProgress campaign={campaign} />
        </Card>
      )}
      {startedAt && <ResultsCard campaign={campaign} />}
      <MessageCard campaign={campaign} />
      {replyCount > 0 && (
        <MessagesSection campaignId={id} kind="replies" messageCount={replyCount} />
      )}
      {counts.failed > 0 && (
        <MessagesSection campaignId={id} kind="failures" messageCount={counts.failed} />
      )}
    </ScrollScreen>
  );
}
