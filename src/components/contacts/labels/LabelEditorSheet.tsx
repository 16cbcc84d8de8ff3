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
import { useSaveLabel } from '../../../contacts/useLabelMutations';
import { useLabels } from '../../../contacts/useLabels';
import { playHaptic } from '../../../lib/haptics';
import { spacing } from '../../../theme';
import { showRequestError } from '../../system/showRequestError';
import { BottomSheet, Button, LabelDot, TextField, useSheetDiscardGuard } from '../../ui';
import { ColorGrid } from './ColorGrid';
import { DeleteLabelButton } from './DeleteLabelButton';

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

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: spacing.sm },
  saveButton: { flex: 1 },
});
