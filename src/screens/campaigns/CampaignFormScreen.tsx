import { StackActions, useNavigation, type StaticScreenProps } from '@react-navigation/native';
import type { Moment } from 'moment';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { findLengthError } from '../../campaigns/campaignTexts';
import type { Campaign, SendRequest } from '../../campaigns/models';
import { getInitialSchedule } from '../../campaigns/schedule';
import { useBusinessClock } from '../../campaigns/useBusinessClock';
import { useCampaignForm } from '../../campaigns/useCampaignForm';
import { useCampaignImage } from '../../campaigns/useCampaignImage';
import { useSubmitCampaign } from '../../campaigns/useCampaignMutations';
import { useCampaignPreview } from '../../campaigns/useCampaignPreview';
import { DeleteCampaignButton } from '../../components/campaigns/DeleteCampaignButton';
import { LabelsRow } from '../../components/campaigns/form/LabelsRow';
import { LineBlockerNotice } from '../../components/campaigns/form/LineBlockerNotice';
import { MessageEditor } from '../../components/campaigns/form/MessageEditor';
import { NameRow } from '../../components/campaigns/form/NameRow';
import { SamplePreview } from '../../components/campaigns/form/SamplePreview';
import { SendButtons } from '../../components/campaigns/form/SendButtons';
import { SendSheet } from '../../components/campaigns/form/SendSheet';
import { RecipientsRow } from '../../components/campaigns/RecipientsRow';
import { ConnectionBanner } from '../../components/system/ConnectionBanner';
import { RequestError } from '../../components/system/RequestError';
import {
  NavBar,
  NavBarAction,
  ScrollScreen,
  SettingsGroup,
  showToast,
  useDiscardGuard,
} from '../../components/ui';
import { playHaptic } from '../../lib/haptics';
import { spacing } from '../../theme';

type CampaignFormScreenProps = StaticScreenProps<{
  /** The draft or scheduled campaign to edit. */
  campaign?: Campaign;
  /** The campaign whose content a new one starts with. */
  template?: Campaign;
}>;

export function CampaignFormScreen({ route }: CampaignFormScreenProps) {
  const { campaign, template } = route.params;
  const navigation = useNavigation();
  const clock = useBusinessClock();
  const { fields, content, errors, isDirty, handleSubmit } = useCampaignForm(campaign ?? template);
  const imageUpload = useCampaignImage(fields.attachment.onChange);
  const submitting = useSubmitCampaign(campaign?.id);
  const { allowLeaving } = useDiscardGuard(isDirty);
  const [sendSheet, setSendSheet] = useState<{ scheduledAt?: Moment }>();
  const previewQuery = useCampaignPreview({
    labelIds: content.labelIds,
    body: content.body,
    scheduledAt: sendSheet?.scheduledAt?.toISOString(),
  });
  const { preview, bodyLength } = previewQuery;
  const isScheduled = campaign?.state === 'scheduled';
  const hasPendingRequest = imageUpload.isPending || submitting.isPending;

  function runIfValid(action: () => void) {
    handleSubmit(action, () => playHaptic('error'))();
  }

  function openSendSheet(scheduledAt?: Moment) {
    submitting.reset();
    // Quiet hours can have begun since the last edit.
    previewQuery.refetch();
    setSendSheet({ scheduledAt });
  }

  function returnToList() {
    allowLeaving();
    navigation.dispatch(StackActions.popTo('Campaigns'));
  }

  function handleSubmitted({ id, state }: Campaign) {
    if (state === 'draft') {
      showToast('Draft saved');
      returnToList();
    } else {
      playHaptic('success');
      setSendSheet(undefined);
      allowLeaving();
      navigation.dispatch(StackActions.popTo('CampaignDetail', { campaignId: id }));
    }
  }

  function submitCampaign(sendRequest?: SendRequest) {
    submitting.mutate({ content, sendRequest }, { onSuccess: handleSubmitted });
  }

  return (
    <ScrollScreen
      background="grouped"
      header={
        <NavBar
          title={campaign ? 'Edit campaign' : 'New campaign'}
          leading="cancel"
          trailing={
            <NavBarAction
              label={isScheduled ? 'Save' : 'Save draft'}
              isDisabled={hasPendingRequest || !(isDirty || campaign || template)}
              onPress={() => runIfValid(() => submitCampaign())}
            />
          }
        />
      }
      footerVariant="bar"
      footer={
        <>
          {!sendSheet && <RequestError error={submitting.error} />}
          <SendButtons
            preview={preview}
            isScheduled={isScheduled}
            isDisabled={hasPendingRequest}
            onSchedule={() =>
              runIfValid(() => openSendSheet(getInitialSchedule(campaign?.scheduledAt, clock)))
            }
            onSend={() => runIfValid(() => openSendSheet())}
          />
          <SendSheet
            isVisible={sendSheet !== undefined}
            onClose={() => setSendSheet(undefined)}
            scheduledAt={sendSheet?.scheduledAt}
            onChangeSchedule={(scheduledAt) => setSendSheet({ scheduledAt })}
            clock={clock}
            previewQuery={previewQuery}
            submitting={submitting}
            onSend={submitCampaign}
          />
        </>
      }
    >
      <ConnectionBanner offlineMessage="You can save once you’re back online." />
      {preview?.blocker && <LineBlockerNotice blocker={preview.blocker} />}
      <SettingsGroup dividerInset={spacing.lg}>
        <NameRow name={content.name} onChange={fields.name.onChange} error={errors.name?.message} />
        <LabelsRow labelIds={content.labelIds} onChange={fields.labelIds.onChange} />
        <RecipientsRow previewQuery={previewQuery} hasLabels={content.labelIds.length > 0} />
      </SettingsGroup>
      <MessageEditor
        body={content.body}
        bodyLength={bodyLength}
        onChangeBody={fields.body.onChange}
        error={errors.body?.message ?? findLengthError(bodyLength)}
        attachment={fields.attachment.value}
        imageUpload={imageUpload}
        onRemoveImage={() => fields.attachment.onChange(null)}
      />
      {preview && content.body.trim() !== '' && (
        <SamplePreview sample={preview.sample} attachment={fields.attachment.value} />
      )}
      {campaign?.state === 'draft' && (
        <DeleteCampaignButton
          campaign={campaign}
          onDeleted={returnToList}
          style={styles.deleteButton}
        />
      )}
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  deleteButton: { marginTop: spacing.md },
});
