import { StyleSheet } from 'react-native';

import type { Campaign } from '../../../campaigns/models';
import { useCampaigns } from '../../../campaigns/useCampaigns';
import type { Label } from '../../../contacts/types';
import { useDeleteLabel } from '../../../contacts/useLabelMutations';
import { formatCount } from '../../../lib/formatCount';
import { spacing } from '../../../theme';
import { showRequestError } from '../../system/showRequestError';
import { Button, confirmAction } from '../../ui';

function describeDeletion({ id, contactCount }: Label, campaigns: Campaign[]): string {
  const scheduledCount = campaigns.filter(
    ({ state, labelIds }) => state === 'scheduled' && labelIds.includes(id),
  ).length;
  const contactsText =
    contactCount === 0
      ? 'No contact has this label.'
      : `The label comes off ${formatCount(contactCount, 'contact')}. No contact is deleted.`;
  return scheduledCount === 0
    ? contactsText
    : `${contactsText} ${formatCount(scheduledCount, 'scheduled campaign')} will no longer go to this label.`;
}

export function DeleteLabelButton({ label, onDeleted }: { label: Label; onDeleted: () => void }) {
  const { items: campaigns } = useCampaigns();
  const deletion = useDeleteLabel({ onError: showRequestError });

  async function confirmDeletion() {
    const isConfirmed = await confirmAction({
      title: `Delete “${label.name}”?`,
      message: describeDeletion(label, campaigns),
      icon: 'trash-outline',
      confirmLabel: 'Delete label',
      isDestructive: true,
    });
    if (isConfirmed) {
      deletion.mutate(label.id, { onSuccess: onDeleted });
    }
  }

  return (
    <Button
      variant="dangerSoft"
      icon="trash-outline"
      label="Delete"
      isLoading={deletion.isPending}
      onPress={confirmDeletion}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  button: { paddingHorizontal: spacing.lg },
});
