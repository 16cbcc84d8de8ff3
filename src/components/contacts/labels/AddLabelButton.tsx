import { Chip, IconButton, type Action } from '../../ui';

/** Ends a group of label chips. After other chips, `isCompact` reduces it to its plus sign. */
export function AddLabelButton({ isCompact, label, onPress }: Action & { isCompact: boolean }) {
  return isCompact ? (
    <IconButton variant="outline" icon="add" label={label} onPress={onPress} />
  ) : (
    <Chip icon="add" label={label} onPress={onPress} />
  );
}
