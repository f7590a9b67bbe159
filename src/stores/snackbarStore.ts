import { createStore, type StoreApi } from "zustand";

import { isScreenReaderOn } from "../services/screenReader";

/** A confirmation covers a row of the page, so it leaves sooner than an error or an Undo. */
const CONFIRMATION_TIMEOUT_MS = 3000;
const ACTION_TIMEOUT_MS = 5000;
const SCREEN_READER_TIMEOUT_MS = 20_000;

export interface SnackbarMessage {
  text: string;
  isError?: boolean;
  /** Reverts the action. The snackbar holds the only reference, so it runs at most once. */
  revert?: () => void;
}

export interface SnackbarState {
  message: SnackbarMessage | undefined;
  /** Replaces the current message, and with it any pending undo. */
  show(message: SnackbarMessage): void;
  dismiss(): void;
  undo(): void;
}

export type SnackbarStore = StoreApi<SnackbarState>;

export function createSnackbarStore(): SnackbarStore {
  let timer: ReturnType<typeof setTimeout> | undefined;

  return createStore<SnackbarState>((set, get) => {
    function restartTimer(timeoutMs: number): void {
      clearTimeout(timer);
      timer = setTimeout(get().dismiss, timeoutMs);
    }

    async function extendForScreenReader(message: SnackbarMessage): Promise<void> {
      const isExtended = (await isScreenReaderOn()) && get().message === message;
      if (isExtended) restartTimer(SCREEN_READER_TIMEOUT_MS);
    }

    return {
      message: undefined,

      show(message) {
        set({ message });
        restartTimer(
          message.revert || message.isError ? ACTION_TIMEOUT_MS : CONFIRMATION_TIMEOUT_MS,
        );
        if (message.revert) void extendForScreenReader(message);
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
    };
  });
}
