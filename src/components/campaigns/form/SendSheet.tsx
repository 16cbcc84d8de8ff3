import type { Moment } from 'moment';

import { formatSendDuration } from '../../../campaigns/campaignTexts';
import type { CampaignPreview } from '../../../campaigns/models';
import { formatStartTime } from '../../../campaigns/schedule';
import { formatCount } from '../../../lib/formatCount';
import { Banner, BottomSheet, Button, Text } from '../../ui';
import { ScheduleFields } from './ScheduleFields';
import { SendActions, type SendActionsProps } from './SendActions';

interface SendSheetProps extends SendActionsProps {
  isVisible: boolean;
  onClose: () => void;
  onChangeSchedule: (time: Moment) => void;
}

/** Confirms a send. With `scheduledAt`, it also has the fields that change that time. */
export function SendSheet({
  isVisible,
  onClose,
  onChangeSchedule,
  ...actionProps
}: SendSheetProps) {
  const { previewQuery, scheduledAt, clock, submitting } = actionProps;
  const { preview } = previewQuery;
  const sendTitle = preview
    ? `Send to ${formatCount(preview.recipientCount, 'customer')}?`
    : 'Send campaign';

  return (
    <BottomSheet
      isVisible={isVisible}
      onClose={onClose}
      title={scheduledAt ? 'Schedule campaign' : sendTitle}
      icon={scheduledAt ? undefined : 'megaphone'}
      footer={
        <>
          <SendActions {...actionProps} />
          {/* This covers the form's Send now button, so a double tap confirms nothing. */}
          {!scheduledAt && (
            <Button
              variant="text"
              label="Keep editing"
              isDisabled={submitting.isPending}
              onPress={onClose}
            />
          )}
        </>
      }
    >
      {scheduledAt && (
        <ScheduleFields time={scheduledAt} clock={clock} onChange={onChangeSchedule} />
      )}
      {preview?.quietHoursEndAt && (
        <Banner
          tone="accent"
          icon="moon"
          title={`Quiet hours until ${formatStartTime(preview.quietHoursEndAt, clock)}`}
          message="Send sooner only if it’s urgent."
        />
      )}
      {preview && <SendSummary preview={preview} />}
    </BottomSheet>
  );
}

function SendSummary({ preview: { recipientCount, durationSec } }: { preview: CampaignPreview }) {
  const customers =
    recipientCount === 1 ? 'this customer' : `these ${formatCount(recipientCount, 'customer')}`;
  return (
    <Text variant="subhead" color="textSecondary">
      You confirm that {customers} agreed to get promotions from you. Sending takes{' '}
      {formatSendDuration(durationSec).toLowerCase()}.
    </Text>
  );
}
