import { zodResolver } from '@hookform/resolvers/zod';
import { useController, useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { hasErrorCode } from '../../../api/errors';
import { getErrorText } from '../../../api/errorTexts';
import {
  labelFormSchema,
  MAX_LABEL_NAME_LENGTH,
  suggestLabelColor,
} from '../../../contacts/labelForm';
import type { Label } from '../../../contacts/types';
import { useDeleteLabel, useSaveLabel } from '../../../contacts/useLabelMutations';
import { useLabels } from '../../../contacts/useLabels';
import { formatCount } from '../../../lib/formatCount';
import { playHaptic } from '../../../lib/haptics';
import { spacing } from '../../../theme';
import { showRequestError } from '../../system/showRequestError';
import {
  BottomSheet,
  Button,
  confirmAction,
  LabelDot,
  TextField,
  useSheetDiscardGuard,
} from '../../ui';
import { ColorGrid } from './ColorGrid';

interface LabelFormProps {
  /** Without it, the form creates a label. */
  label?: Label;
  onSaved?: (label: Label) => void;
  onClose: () => void;
}

export function LabelEditorSheet({ isVisible, ...props }: LabelFormProps & { isVisible: boolean }) {
  return (
    <BottomSheet
      title={props.label ? 'Edit label' : 'New label'}
      isVisible={isVisible}
      onClose={props.onClose}
    >
      <LabelForm key={props.label?.id} {...props} />
    </BottomSheet>
  );
}

function LabelForm({ label, onSaved, onClose }: LabelFormProps) {
  const { data: labels = [] } = useLabels();
  const saving = useSaveLabel(label?.id);
  const { control, formState, handleSubmit, setError } = useForm({
    resolver: zodResolver(labelFormSchema),
    mode: 'onChange',
    defaultValues: { name: label?.name ?? '', color: label?.color ?? suggestLabelColor(labels) },
  });
  const name = useController({ control, name: 'name' });
  const color = useController({ control, name: 'color' }).field;
  useSheetDiscardGuard(formState.isDirty);

  function showSaveError(error: Error) {
    if (hasErrorCode(error, 'label_name_taken')) {
      setError('name', { message: getErrorText(error) });
    } else {
      showRequestError(error);
    }
  }

  const saveLabel = handleSubmit(
    (fields) =>
      saving.mutate(fields, {
        onSuccess(savedLabel) {
          onSaved?.(savedLabel);
          onClose();
        },
        onError: showSaveError,
      }),
    () => playHaptic('error'),
  );

  return (
    <>
      <TextField
        label="Name"
        aria-label="Label name"
        value={name.field.value}
        onChangeText={name.field.onChange}
        error={name.fieldState.error?.message}
        counterLimit={MAX_LABEL_NAME_LENGTH}
        leading={<LabelDot color={color.value} size={12} />}
        autoFocus={!label}
        enterKeyHint="done"
      />
      <ColorGrid value={color.value} onChange={color.onChange} />
      <View style={styles.buttons}>
        {label && <DeleteLabelButton label={label} onDeleted={onClose} />}
        <Button
          label="Save label"
          isLoading={saving.isPending}
          onPress={saveLabel}
          style={styles.saveButton}
        />
      </View>
    </>
  );
}

function DeleteLabelButton({ label, onDeleted }: { label: Label; onDeleted: () => void }) {
  const deletion = useDeleteLabel({ onError: showRequestError });

  async function deleteLabel() {
    const isConfirmed = await confirmAction({
      title: `Delete “${label.name}”?`,
      message:
        label.contactCount === 0
          ? 'No contact has this label.'
          : `The label comes off ${formatCount(label.contactCount, 'contact')}. No contact is deleted.`,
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
      onPress={deleteLabel}
      style={styles.deleteButton}
    />
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: spacing.sm },
  deleteButton: { paddingHorizontal: spacing.lg },
  saveButton: { flex: 1 },
});
