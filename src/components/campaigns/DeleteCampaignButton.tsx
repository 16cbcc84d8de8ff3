import { useNavigation } from '@react-navigation/native';

import { getCampaignName } from '../../campaigns/campaignTexts';
import type { Campaign } from '../../campaigns/models';
import { useDeleteCampaign } from '../../campaigns/useCampaignMutations';
import { showRequestError } from '../system/showRequestError';
import { Button, confirmAction, type ButtonProps } from '../ui';

interface DeleteCampaignButtonProps extends Pick<ButtonProps, 'style'> {
  campaign: Campaign;
  /** Not called when the owner has left the screen before the response. */
  onDeleted: () => void;
}

export function DeleteCampaignButton({ campaign, onDeleted, style }: DeleteCampaignButtonProps) {
  const navigation = useNavigation();
  const deleting = useDeleteCampaign();

  async function confirmDeletion() {
    const isConfirmed = await confirmAction({
      icon: 'trash',
      title: `Delete “${getCampaignName(campaign)}”?`,
      message: 'Nobody has received it. This can’t be undone.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) {
      // A live update can unmount this button first, which would drop the callbacks of `mutate`.
      deleting
        .mutateAsync(campaign.id)
        .then(() => navigation.isFocused() && onDeleted(), showRequestError);
    }
  }

  return (
    <Button
      variant="dangerSoft"
      label={campaign.state === 'draft' ? 'Delete draft' : 'Delete campaign'}
      isLoading={deleting.isPending}
      onPress={confirmDeletion}
      style={style}
    />
  );
}
