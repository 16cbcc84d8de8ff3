import { useState } from 'react';

import { useIsOnline } from '../../api/connection';
import { getErrorText } from '../../api/errorTexts';
import { summarizeExclusions } from '../../campaigns/campaignTexts';
import type { PreviewQuery } from '../../campaigns/useCampaignPreview';
import { formatCount } from '../../lib/formatCount';
import { SettingsRow, TextLink } from '../ui';
import { RecipientsSheet } from './RecipientsSheet';

interface RecipientsRowProps {
  previewQuery: PreviewQuery;
  hasLabels: boolean;
}

/** The recipient count. It opens the list of who gets the campaign and who is skipped. */
export function RecipientsRow({ previewQuery, hasLabels }: RecipientsRowProps) {
  const { preview, error, isUpdating, refetch } = previewQuery;
  const isOnline = useIsOnline();
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  if (!hasLabels) {
    return <StatusRow title="No recipients yet" subtitle="Add a label to choose who gets it" />;
  }
  if (!isOnline) {
    return <StatusRow title="Recipients" subtitle="Counted when you’re back online" />;
  }
  if (error) {
    return (
      <SettingsRow
        icon="alert-circle"
        tone="danger"
        title="Couldn’t count recipients"
        subtitle={getErrorText(error)}
        trailing={<TextLink label="Retry" onPress={refetch} />}
      />
    );
  }
  if (!preview || preview.recipientCount + preview.excluded.length === 0) {
    return isUpdating ? (
      <StatusRow title="Recipients" subtitle="Counting…" />
    ) : (
      <StatusRow title="0 recipients" subtitle="Label some contacts first" />
    );
  }

  const { recipientCount, maxRecipientCount } = preview;
  const isOverLimit = recipientCount > maxRecipientCount;
  return (
    <>
      <SettingsRow
        icon="people"
        tone={isOverLimit || recipientCount === 0 ? 'danger' : 'success'}
        title={formatCount(recipientCount, 'recipient')}
        subtitle={
          isOverLimit
            ? `A campaign can go to at most ${maxRecipientCount.toLocaleString('en-US')}`
            : summarizeExclusions(preview)
        }
        onPress={() => setIsSheetVisible(true)}
      />
      <RecipientsSheet
        preview={preview}
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}

function StatusRow(props: { title: string; subtitle: string }) {
  return <SettingsRow icon="people" tone="neutral" {...props} />;
}
