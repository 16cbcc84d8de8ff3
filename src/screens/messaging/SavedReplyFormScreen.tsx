import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useController, useForm } from 'react-hook-form';

import { RequestError } from '../../components/system/RequestError';
import { showRequestError } from '../../components/system/showRequestError';
import {
  Button,
  confirmAction,
  formatCounter,
  IconButton,
  NavBar,
  ScrollScreen,
  TextCard,
  TextField,
  useDiscardGuard,
} from '../../components/ui';
import { playHaptic } from '../../lib/haptics';
import { MAX_BODY_LENGTH } from '../../messaging/models';
import {
  MAX_TITLE_LENGTH,
  savedReplySchema,
  useDeleteSavedReply,
  useSaveReply,
  type SavedReply,
} from '../../messaging/savedReplies';

export function SavedReplyFormScreen({ route }: StaticScreenProps<{ reply?: SavedReply }>) {
  const { reply } = route.params;
  const navigation = useNavigation();
  const saving = useSaveReply(reply?.id);
  const deleting = useDeleteSavedReply();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(savedReplySchema),
    defaultValues: { title: reply?.title ?? '', body: reply?.body ?? '' },
  });
  const title = useController({ control, name: 'title' });
  const body = useController({ control, name: 'body' });
  const { allowLeaving } = useDiscardGuard(formState.isDirty);

  function closeForm() {
    allowLeaving();
    navigation.goBack();
  }

  const saveReply = handleSubmit(
    (values) => saving.mutate(values, { onSuccess: closeForm }),
    () => playHaptic('error'),
  );

  async function deleteReply({ id, title: name }: SavedReply) {
    const isConfirmed = await confirmAction({
      icon: 'trash',
      title: `Delete “${name}”?`,
      message: 'Texts that you already sent don’t change.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) {
      deleting.mutate(id, { onSuccess: closeForm, onError: showRequestError });
    }
  }

  return (
    <ScrollScreen
      background="grouped"
      header={
        <NavBar
          title={reply ? 'Edit reply' : 'New saved reply'}
          leading="cancel"
          trailing={
            reply && (
              <IconButton
                icon="trash-outline"
                label="Delete reply"
                color="danger"
                isDisabled={deleting.isPending}
                onPress={() => deleteReply(reply)}
              />
            )
          }
        />
      }
      footer={
        <>
          <RequestError error={saving.error} />
          <Button label="Save reply" isLoading={saving.isPending} onPress={saveReply} />
        </>
      }
    >
      <TextField
        label="Name"
        placeholder="On my way"
        counterLimit={MAX_TITLE_LENGTH}
        autoFocus={!reply}
        value={title.field.value}
        onChangeText={title.field.onChange}
        error={title.fieldState.error?.message}
      />
      <TextCard
        label="Reply text"
        placeholder="What your customer will read"
        detail={formatCounter(body.field.value, MAX_BODY_LENGTH)}
        value={body.field.value}
        onChangeText={body.field.onChange}
        error={body.fieldState.error?.message}
      />
    </ScrollScreen>
  );
}
