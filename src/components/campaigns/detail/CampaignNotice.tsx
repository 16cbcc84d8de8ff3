import { BLOCKER_TEXTS, describeWait } from '../../../campaigns/campaignTexts';
import type { Campaign } from '../../../campaigns/models';
import type { BusinessClock } from '../../../campaigns/useBusinessClock';
import { NoticeCard } from '../../ui';
import { useBlockerAction } from '../useBlockerAction';

/** Says why a campaign is waiting or could not start. */
export function CampaignNotice({ campaign, clock }: { campaign: Campaign; clock: BusinessClock }) {
  const { startFailure, waitReason } = campaign;
  const action = useBlockerAction(startFailure ?? waitReason);
  const wait = describeWait(campaign, clock);

  if (startFailure) {
    return (
      <NoticeCard
        tone="danger"
        icon="alert-circle"
        title="This campaign couldn’t start"
        message={`${BLOCKER_TEXTS[startFailure].failure} It’s a draft again, and nobody got it.`}
        action={action}
      />
    );
  }
  const icon = waitReason === 'quiet_hours' ? 'moon' : 'pause-circle';
  return wait && <NoticeCard tone="warning" icon={icon} {...wait} action={action} />;
}
