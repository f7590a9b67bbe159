import { writeClipboardText } from "../services/clipboardWriter";
import { useAppStores } from "./useAppStores";

/** Returns a function that copies `text`, then shows `successMessage` or the failure. */
export function useCopyText(): (text: string, successMessage: string) => Promise<void> {
  const { snackbar } = useAppStores();

  return async (text, successMessage) => {
    const isCopied = await writeClipboardText(text);
    snackbar
      .getState()
      .show(
        isCopied ? { text: successMessage } : { text: "Couldn’t copy. Try again.", isError: true },
      );
  };
}
