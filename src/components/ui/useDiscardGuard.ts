import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { createContext, useEffect, useRef } from 'react';

import { useRequiredContext } from '../../lib/useRequiredContext';
import { confirmAction } from './dialogs';

/** Asks whether to discard unsaved input. Resolves to true for "Discard". */
export function confirmDiscard(): Promise<boolean> {
  return confirmAction({
    title: 'Discard your changes?',
    message: 'What you entered hasn’t been saved.',
    icon: 'create-outline',
    confirmLabel: 'Discard',
    cancelLabel: 'Keep editing',
    isDestructive: true,
  });
}

/**
 * Asks before any navigation removes the screen while `hasUnsavedChanges` is true.
 * Call the returned `allowLeaving` after a successful save, before navigating away.
 */
export function useDiscardGuard(hasUnsavedChanges: boolean) {
  const navigation = useNavigation();
  const isLeavingAllowed = useRef(false);

  usePreventRemove(hasUnsavedChanges, async ({ data }) => {
    if (isLeavingAllowed.current || (await confirmDiscard())) navigation.dispatch(data.action);
  });

  function allowLeaving() {
    isLeavingAllowed.current = true;
  }

  return { allowLeaving };
}

let unsavedSheetCount = 0;

/** Resolves to true unless an open sheet has unsaved input and the owner chooses to keep it. */
export async function confirmLeavingSheets(): Promise<boolean> {
  return unsavedSheetCount === 0 || confirmDiscard();
}

export const SheetGuardContext = createContext<((hasUnsavedChanges: boolean) => void) | null>(null);

/** Makes the enclosing BottomSheet ask before it is dismissed while `hasUnsavedChanges` is true. */
export function useSheetDiscardGuard(hasUnsavedChanges: boolean): void {
  const setHasUnsavedChanges = useRequiredContext(SheetGuardContext, 'SheetGuardContext');

  useEffect(() => {
    if (!hasUnsavedChanges) return;
    setHasUnsavedChanges(true);
    unsavedSheetCount += 1;
    return () => {
      setHasUnsavedChanges(false);
      unsavedSheetCount -= 1;
    };
  }, [hasUnsavedChanges, setHasUnsavedChanges]);
}
