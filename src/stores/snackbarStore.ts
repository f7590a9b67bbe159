import { createStore, type StoreApi } from "zustand";

export const SNACKBAR_TIMEOUT_MS = 5000;

/** Gives a screen-reader user time to reach Undo. */
export const ASSISTED_UNDO_TIMEOUT_MS = 20_000;

export interface SnackbarMessage {
  text: string;
  isError?: boolean;
  /** Reverts the action. The snackbar holds the only reference, so it runs at most once. */
  revert?: () => void;
}

export interface SnackbarState {
  message: SnackbarMessage | undefined;
  /** Replaces the current message, and with it any pending undo. */
  show(message: SnackbarMessage, timeoutMs?: number): void;
  dismiss(): void;
  undo(): void;
}

export type SnackbarStore = StoreApi<SnackbarState>;

export function createSnackbarStore(): SnackbarStore {
  let timer: ReturnType<typeof setTimeout> | undefined;

  return createStore<SnackbarState>((set, get) => ({
    message: undefined,

    show(message, timeoutMs = SNACKBAR_TIMEOUT_MS) {
      clearTimeout(timer);
      timer = setTimeout(get().dismiss, timeoutMs);
      set({ message });
    },

    dismiss() {
      clearTimeout(timer);
      set({ message: undefined });
    },

    undo() {
      const { message, dismiss } = get();
      dismiss();
      message?.revert?.();
    },
  }));
}
