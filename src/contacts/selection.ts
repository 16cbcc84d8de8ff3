/** Returns a copy of `selectedIds` with `ids` added or removed. */
export function updateSelection(
  selectedIds: ReadonlySet<string>,
  ids: string[],
  isSelected: boolean,
): Set<string> {
  const updatedIds = new Set(selectedIds);
  ids.forEach((id) => (isSelected ? updatedIds.add(id) : updatedIds.delete(id)));
  return updatedIds;
}
