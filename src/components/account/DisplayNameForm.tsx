import { zodResolver } from '@hookform/resolvers/zod';
import { useController, useForm } from 'react-hook-form';
import { z } from 'zod';

import { businessNameSchema } from '../../account/registration';
import { useAccount } from '../../account/useAccount';
import { useRenameBusiness } from '../../account/useBusinessMutations';
import { RequestError } from '../system/RequestError';
import { Button, TextField, useSheetDiscardGuard } from '../ui';

const formSchema = z.object({ displayName: businessNameSchema.min(1, 'Enter a name') });

export function DisplayNameForm({ onSaved }: { onSaved: () => void }) {
  const { business } = useAccount();
  const renaming = useRenameBusiness();
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { displayName: business?.displayName ?? '' },
  });
  const { field, fieldState } = useController({ control, name: 'displayName' });
  useSheetDiscardGuard(formState.isDirty);
  const saveName = handleSubmit(({ displayName }) =>
    renaming.mutate(displayName, { onSuccess: onSaved }),
  );

  return (
    <>
      <TextField
        label="Display name"
        isLabelHidden
        hint="Shown on incoming calls and when you share your number."
        value={field.value}
        onChangeText={field.onChange}
        error={fieldState.error?.message}
        autoFocus
        autoCapitalize="words"
        enterKeyHint="done"
        onSubmitEditing={() => saveName()}
      />
      <RequestError error={renaming.error} />
      <Button label="Save" isLoading={renaming.isPending} onPress={saveName} />
    </>
  );
}
