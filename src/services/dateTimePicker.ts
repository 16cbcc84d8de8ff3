/** The picker is open while it is mounted. Unmount it in `onConfirm` and `onDismiss`. */
export interface DateTimePickerProps {
  mode: 'date' | 'time';
  title: string;
  /** Shown in the phone's time zone. The picker changes only the fields of its `mode`. */
  value: Date;
  minimumDate?: Date;
  onConfirm: (value: Date) => void;
  onDismiss: () => void;
}
