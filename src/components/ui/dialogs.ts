import { create } from 'zustand';

import type { Tone } from '../../theme';
import type { IconName } from './Icon';

export interface ConfirmationOptions {
  title: string;
  message?: string;
  confirmLabel: string;
  confirmIcon?: IconName;
  /** Defaults to "Cancel". */
  cancelLabel?: string;
  icon?: IconName;
  tone?: Tone;
  isDestructive?: boolean;
}

export interface SheetAction {
  label: string;
  description?: string;
  icon: IconName;
  tone?: Tone;
  isDestructive?: boolean;
  onPress: () => void;
}

export interface ActionSheetOptions {
  title?: string;
  subtitle?: string;
  actions: SheetAction[];
}

interface DialogState {
  confirmation: (ConfirmationOptions & { resolve: (isConfirmed: boolean) => void }) | null;
  actionSheet: ActionSheetOptions | null;
}

/** The dialogs that OverlayHost draws. */
export const useDialogStore = create<DialogState>(() => ({
  confirmation: null,
  actionSheet: null,
}));

/** Shows a confirmation sheet. Resolves to false when it is cancelled, dismissed or replaced. */
export function confirmAction(options: ConfirmationOptions): Promise<boolean> {
  resolveConfirmation(false);
  return new Promise((resolve) =>
    useDialogStore.setState({ confirmation: { ...options, resolve } }),
  );
}

export function resolveConfirmation(isConfirmed: boolean): void {
  useDialogStore.getState().confirmation?.resolve(isConfirmed);
  useDialogStore.setState({ confirmation: null });
}

/** Shows a sheet of commands. Choosing one closes the sheet. */
export function showActionSheet(options: ActionSheetOptions): void {
  useDialogStore.setState({ actionSheet: options });
}

export function hideActionSheet(): void {
  useDialogStore.setState({ actionSheet: null });
}
