import { useState } from 'react';

import { useAssignLabels } from '../../../contacts/useLabelMutations';
import { useExistingLabelIds } from '../../../contacts/useLabels';
import { formatCount } from '../../../lib/formatCount';
import { showRequestError } from '../../system/showRequestError';
import { BottomSheet, Button, ButtonRow, showToast } from '../../ui';
import { LabelChoices } from '../labels/LabelChoices';

const OPERATIONS = {
  addLabelIds: { title: 'Add labels', confirmation: 'Add to', result: 'added to' },
  removeLabelIds: { title: 'Remove labels', confirmation: 'Remove from', result: 'removed from' },
};

type Operation = keyof typeof OPERATIONS;

interface SelectionActionsProps {
  selectedIds: ReadonlySet<string>;
  onApplied: () => void;
}

export function SelectionActions(props: SelectionActionsProps) {
  return (
    <ButtonRow>
      <OperationButton {...props} operation="removeLabelIds" />
      <OperationButton {...props} operation="addLabelIds" />
    </ButtonRow>
  );
}

function OperationButton({
  operation,
  selectedIds,
  onApplied,
}: SelectionActionsProps & { operation: Operation }) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [chosenLabelIds, setChosenLabelIds] = useState<string[]>([]);
  const labelIds = useExistingLabelIds(chosenLabelIds);
  const assignment = useAssignLabels({ onError: showRequestError });
  const { title, confirmation, result } = OPERATIONS[operation];
  const isAdding = operation === 'addLabelIds';
  const contactCountText = formatCount(selectedIds.size, 'contact');

  function applyOperation() {
    assignment.mutate(
      { contactIds: [...selectedIds], [operation]: labelIds },
      {
        onSuccess() {
          showToast(`${formatCount(labelIds.length, 'label')} ${result} ${contactCountText}`);
          onApplied();
        },
      },
    );
  }

  return (
    <>
      <Button
        label={title}
        variant={isAdding ? 'primary' : 'soft'}
        isDisabled={selectedIds.size === 0}
        onPress={() => setIsSheetOpen(true)}
      />
      <BottomSheet
        title={title}
        isVisible={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        footer={
          <Button
            label={`${confirmation} ${contactCountText}`}
            isDisabled={labelIds.length === 0}
            isLoading={assignment.isPending}
            onPress={applyOperation}
          />
        }
      >
        <LabelChoices labelIds={labelIds} onChange={setChosenLabelIds} canCreate={isAdding} />
      </BottomSheet>
    </>
  );
}
