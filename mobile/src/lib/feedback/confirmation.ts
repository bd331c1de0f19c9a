import { Keyboard } from 'react-native';
import { create } from 'zustand';

interface ConfirmationOptions {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

interface ConfirmationState {
  /** Kept after the answer, so that the dialog has text while it fades out. */
  options: ConfirmationOptions | null;
  resolve: ((isConfirmed: boolean) => void) | null;
}

export const useConfirmationStore = create<ConfirmationState>(() => ({
  options: null,
  resolve: null,
}));

export function resolveConfirmation(isConfirmed: boolean): void {
  useConfirmationStore.getState().resolve?.(isConfirmed);
  useConfirmationStore.setState({ resolve: null });
}

/** Opens the app's single dialog. A request that is still open resolves to false. */
export function requestConfirmation(options: ConfirmationOptions): Promise<boolean> {
  Keyboard.dismiss();
  resolveConfirmation(false);
  return new Promise((resolve) => useConfirmationStore.setState({ options, resolve }));
}
