import type { Campaign } from '../../../campaigns/models';
import { useCancelCampaign } from '../../../campaigns/useCampaignMutations';
import { showRequestError } from '../../system/showRequestError';
import { Button, confirmAction } from '../../ui';

const SENDING_TEXTS = {
  title: 'Stop sending?',
  message: 'Nobody else will get it. Texts that already went out can’t be taken back.',
  confirmLabel: 'Stop sending',
  cancelLabel: 'Keep sending',
};

const SCHEDULED_TEXTS = {
  title: 'Cancel this campaign?',
  message: 'Nobody will get it. You can duplicate it to send it later.',
  confirmLabel: 'Cancel campaign',
  cancelLabel: 'Keep it scheduled',
};

export function CancelCampaignButton({ campaign, label }: { campaign: Campaign; label: string }) {
  const cancelling = useCancelCampaign();

  async function confirmCancellation() {
    const texts = campaign.state === 'sending' ? SENDING_TEXTS : SCHEDULED_TEXTS;
    if (await confirmAction({ ...texts, icon: 'close-circle', isDestructive: true })) {
      // The campaign can finish and unmount this button while the confirmation is open.
      cancelling.mutateAsync(campaign.id).catch(showRequestError);
    }
  }

  return (
    <Button
      variant="dangerSoft"
      label={label}
      isLoading={cancelling.isPending}
      onPress={confirmCancellation}
    />
  );
}
