import { BottomSheet, Button, type BottomSheetProps } from '../../ui';
import { LabelChoices, type LabelChoicesProps } from './LabelChoices';

type LabelPickerSheetProps = LabelChoicesProps & Pick<BottomSheetProps, 'isVisible' | 'onClose'>;

/** Reports each change at once. Done only closes the sheet. */
export function LabelPickerSheet({ isVisible, onClose, ...choicesProps }: LabelPickerSheetProps) {
  return (
    <BottomSheet
      title="Labels"
      isVisible={isVisible}
      onClose={onClose}
      footer={<Button label="Done" onPress={onClose} />}
    >
      <LabelChoices {...choicesProps} />
    </BottomSheet>
  );
}
