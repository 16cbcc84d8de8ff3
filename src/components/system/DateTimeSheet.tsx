import { useState, type ReactNode } from 'react';

import type { DateTimePickerProps } from '../../services/dateTimePicker';
import { BottomSheet, Button } from '../ui';

interface DateTimeSheetProps extends DateTimePickerProps {
  renderPicker: (value: Date, onChange: (value: Date) => void) => ReactNode;
}

/** Holds an inline picker and its uncommitted value. */
export function DateTimeSheet({
  title,
  value,
  onConfirm,
  onDismiss,
  renderPicker,
}: DateTimeSheetProps) {
  const [draftValue, setDraftValue] = useState(value);
  return (
    <BottomSheet
      isVisible
      isScrollable={false}
      title={title}
      onClose={onDismiss}
      footer={<Button label="Done" onPress={() => onConfirm(draftValue)} />}
    >
      {renderPicker(draftValue, setDraftValue)}
    </BottomSheet>
  );
}
