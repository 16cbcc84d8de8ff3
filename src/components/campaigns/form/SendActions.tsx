import type { Moment } from 'moment';

import { useIsOnline } from '../../../api/connection';
import { findSendHint } from '../../../campaigns/campaignTexts';
import type { SendRequest } from '../../../campaigns/models';
import { findScheduleError, listSendOptions } from '../../../campaigns/schedule';
import type { BusinessClock } from '../../../campaigns/useBusinessClock';
import type { SubmitMutation } from '../../../campaigns/useCampaignMutations';
import type { PreviewQuery } from '../../../campaigns/useCampaignPreview';
import { isDeepEqual } from '../../../lib/isDeepEqual';
import { RequestError } from '../../system/RequestError';
import { Button, FieldError } from '../../ui';

export interface SendActionsProps {
  previewQuery: PreviewQuery;
  /** Absent for an immediate send. */
  scheduledAt: Moment | undefined;
  clock: BusinessClock;
  submitting: SubmitMutation;
  onSend: (request: SendRequest) => void;
}

/** The buttons that start a campaign. They wait for a current preview, whose count the owner confirms. */
export function SendActions({
  previewQuery,
  scheduledAt,
  clock,
  submitting,
  onSend,
}: SendActionsProps) {
  const { preview, error, isUpdating, refetch } = previewQuery;
  const hint = findSendHint(preview, useIsOnline());

  if (hint) {
    return <FieldError message={hint} />;
  }
  if (error || !preview) {
    return (
      <>
        <RequestError error={error} />
        <Button
          variant="soft"
          icon="refresh"
          label="Retry"
          isLoading={isUpdating}
          onPress={refetch}
        />
      </>
    );
  }

  const hasInvalidTime = Boolean(scheduledAt && findScheduleError(scheduledAt, clock.now));
  const options = listSendOptions(scheduledAt, preview.quietHoursEndAt, clock);
  const pendingRequest = submitting.isPending ? submitting.variables.sendRequest : undefined;
  return (
    <>
      <RequestError error={submitting.error} />
      {options.map(({ label, request }, index) => {
        const isChosen = isDeepEqual(request, pendingRequest);
        return (
          <Button
            key={index}
            variant={index === 0 ? 'primary' : 'neutral'}
            label={label}
            isLoading={isUpdating || isChosen}
            isDisabled={hasInvalidTime || (submitting.isPending && !isChosen)}
            onPress={() => onSend(request)}
          />
        );
      })}
    </>
  );
}
