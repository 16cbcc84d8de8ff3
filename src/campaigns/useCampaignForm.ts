import { zodResolver } from '@hookform/resolvers/zod';
import { useController, useForm } from 'react-hook-form';
import { z } from 'zod';

import type { Schemas } from '../api/types';
import { useLabels } from '../contacts/useLabels';
import { countCodePoints, MAX_BODY_LENGTH, type Attachment } from '../messaging/models';
import type { Campaign } from './models';

const MAX_NAME_LENGTH = 60;

function buildLimitedText(maxLength: number) {
  const error = `Use ${maxLength.toLocaleString('en-US')} characters or fewer`;
  return z.string().refine((text) => countCodePoints(text) <= maxLength, error);
}

/** The limits of a draft. The server's preview decides whether a campaign can be sent. */
const draftSchema = z.object({
  name: buildLimitedText(MAX_NAME_LENGTH),
  labelIds: z.array(z.string()),
  body: buildLimitedText(MAX_BODY_LENGTH),
  attachment: z.custom<Attachment | null>(),
});

/** Holds the fields of the campaign form, which start with the values of `campaign`. */
export function useCampaignForm(campaign: Campaign | undefined) {
  const labels = useLabels().data;
  const { control, formState, handleSubmit } = useForm({
    mode: 'onChange',
    resolver: zodResolver(draftSchema),
    defaultValues: {
      name: campaign?.name ?? '',
      labelIds: campaign?.labelIds ?? [],
      body: campaign?.body ?? '',
      attachment: campaign?.attachment ?? null,
    },
  });
  const name = useController({ control, name: 'name' }).field;
  const labelIds = useController({ control, name: 'labelIds' }).field;
  const body = useController({ control, name: 'body' }).field;
  const attachment = useController({ control, name: 'attachment' }).field;

  const content = {
    name: name.value,
    // The server refuses a label that another phone deleted while the form was open.
    labelIds: labelIds.value.filter((id) => labels?.some((label) => label.id === id) ?? true),
    body: body.value,
    attachmentId: attachment.value?.id,
  } satisfies Schemas['CampaignRequest'];

  return {
    fields: { name, labelIds, body, attachment },
    content,
    errors: formState.errors,
    isDirty: formState.isDirty,
    handleSubmit,
  };
}
