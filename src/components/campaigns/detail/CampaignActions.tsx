import { useNavigation } from '@react-navigation/native';

import type { Campaign } from '../../../campaigns/models';
import { Button, ButtonRow } from '../../ui';
import { DeleteCampaignButton } from '../DeleteCampaignButton';
import { CancelCampaignButton } from './CancelCampaignButton';

/** A campaign that started and then ended can no longer be changed. */
export function hasActions({ startedAt, finishedAt }: Campaign): boolean {
  return !startedAt || !finishedAt;
}

export function CampaignActions({ campaign }: { campaign: Campaign }) {
  const navigation = useNavigation();
  const deleteButton = (
    <DeleteCampaignButton campaign={campaign} onDeleted={() => navigation.goBack()} />
  );

  if (campaign.state === 'sending') {
    return <CancelCampaignButton campaign={campaign} label="Cancel campaign" />;
  }
  if (campaign.state === 'cancelled') {
    return deleteButton;
  }
  return (
    <ButtonRow>
      {campaign.state === 'draft' ? (
        deleteButton
      ) : (
        <CancelCampaignButton campaign={campaign} label="Don’t send" />
      )}
      <Button
        icon="create-outline"
        label="Edit"
        onPress={() => navigation.navigate('CampaignForm', { campaign })}
      />
    </ButtonRow>
  );
}
