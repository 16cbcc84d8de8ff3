import { zodResolver } from '@hookform/resolvers/zod';
import { useController, useForm } from 'react-hook-form';
import { z } from 'zod';

import type { Schemas } from '../api/types';
import { useExistingLabelIds } from '../contacts/useLabels';
import { createTextSchema } from '../lib/textLength';
import { MAX_BODY_LENGTH, type Attachment } from '../messaging/models';
import type { Campaign } from './models';

const MAX_NAME_LENGTH = 60;

/** The limits of a draft. The server's preview decides whether a campaign can be sent. */
const draftSchema = z.object({
  name: createTextSchema(MAX_NAME_LENGTH),
  labelIds: z.array(z.string()),
  body: createTextSchema(MAX_BODY_LENGTH),
  attachment: z.custom<Attachment | null>(),
});

/** Holds the fields of the campaign form, which start with the values of `campaign`. */
export function useCampaignForm(campaign: Campaign | undefined) {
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
    labelIds: useExistingLabelIds(labelIds.value),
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
