import { AccessibilityInfo, Platform } from "react-native";

/** Whether VoiceOver or TalkBack is on. */
export async function isScreenReaderOn(): Promise<boolean> {
  const readStatus = Platform.select({ native: AccessibilityInfo.isScreenReaderEnabled });
  return (await readStatus?.()) ?? false;
}

/** VoiceOver drops an announcement that coincides with a press, unless it is queued. */
export function announceMessage(message: string): void {
  if (Platform.OS === "ios") {
    AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true });
  } else {
    AccessibilityInfo.announceForAccessibility(message);
  }
}
