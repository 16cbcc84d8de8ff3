import { useLabels } from '../../../contacts/useLabels';
import { Chip, ChipGroup, Text, TextLink } from '../../ui';
import { AddLabelButton } from './AddLabelButton';
import { LabelEditorSheet } from './LabelEditorSheet';
import { useLabelEditor } from './useLabelEditor';

export interface LabelChoicesProps {
  labelIds: string[];
  onChange: (labelIds: string[]) => void;
  /** Offers a new label, which is chosen once it is saved. */
  canCreate?: boolean;
}

/** Every label as a chip that can be checked. */
export function LabelChoices({ labelIds, onChange, canCreate = true }: LabelChoicesProps) {
  const { data: labels, error, refetch } = useLabels();
  const { createLabel, sheetProps } = useLabelEditor();

  function toggleLabel(labelId: string) {
    onChange(
      labelIds.includes(labelId) ? labelIds.filter((id) => id !== labelId) : [...labelIds, labelId],
    );
  }

  if (!labels && error) {
    return <TextLink icon="refresh" label="Couldn’t load your labels. Retry" onPress={refetch} />;
  }
  if (labels?.length === 0 && !canCreate) {
    return <Text color="textMuted">You have no labels yet.</Text>;
  }
  return (
    <ChipGroup>
      {labels?.map((label) => (
        <Chip
          key={label.id}
          variant="choice"
          label={label.name}
          dotColor={label.color}
          isSelected={labelIds.includes(label.id)}
          onPress={() => toggleLabel(label.id)}
        />
      ))}
      {canCreate && (
        <AddLabelButton
          label="New label"
          isCompact={Boolean(labels?.length)}
          onPress={createLabel}
        />
      )}
      <LabelEditorSheet {...sheetProps} onSaved={(label) => toggleLabel(label.id)} />
    </ChipGroup>
  );
}
