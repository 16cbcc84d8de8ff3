import { BLOCKER_TEXTS, describeCampaignTime } from '../../../campaigns/campaignTexts';
import type { Campaign } from '../../../campaigns/models';
import type { BusinessClock } from '../../../campaigns/useBusinessClock';
import { useCampaignPreview } from '../../../campaigns/useCampaignPreview';
import { formatTimeZone } from '../../../lib/timeZone';
import { NoticeCard, SettingsGroup, SettingsRow } from '../../ui';
import { RecipientsRow } from '../RecipientsRow';
import { useBlockerAction } from '../useBlockerAction';

/** When a scheduled campaign starts, who would get it today, and what would stop it. */
export function ScheduleSummary({ campaign, clock }: { campaign: Campaign; clock: BusinessClock }) {
  const { labelIds, body } = campaign;
  const previewQuery = useCampaignPreview({ labelIds, body });
  const blocker = previewQuery.preview?.blocker;
  const action = useBlockerAction(blocker);

  return (
    <>
      {blocker && (
        <NoticeCard
          tone="warning"
          icon="warning"
          title="It can’t be sent as it is"
          message={`${BLOCKER_TEXTS[blocker].hint}.`}
          action={action}
        />
      )}
      <SettingsGroup footer="Recipients are checked again when it starts.">
        <SettingsRow
          icon="calendar"
          tone="accent"
          title={describeCampaignTime(campaign, clock)}
          subtitle={formatTimeZone(clock.timeZone)}
        />
        <RecipientsRow previewQuery={previewQuery} hasLabels={labelIds.length > 0} />
      </SettingsGroup>
    </>
  );
}
