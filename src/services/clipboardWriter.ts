import { setStringAsync } from "expo-clipboard";

/** Resolves to whether `text` reached the clipboard. The app never reads the clipboard. */
export function writeClipboardText(text: string): Promise<boolean> {
  return setStringAsync(text).catch(() => false);
}
