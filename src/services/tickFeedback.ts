import {
  AndroidHaptics,
  impactAsync,
  ImpactFeedbackStyle,
  performAndroidHapticsAsync,
} from "expo-haptics";
import { Platform } from "react-native";

/** On Android, `impactAsync` needs the VIBRATE permission, which the app does not declare. */
export function playTickFeedback(): Promise<void> {
  return Platform.OS === "android"
    ? performAndroidHapticsAsync(AndroidHaptics.Clock_Tick)
    : impactAsync(ImpactFeedbackStyle.Light);
}
