import { useIsFocused } from "@react-navigation/native";
import { useKeepAwake } from "expo-keep-awake";
import type { ReactElement } from "react";
import { useStore } from "zustand";

import { useAppStores } from "../../hooks/useAppStores";

function HeldWakeLock(): null {
  // Releasing rejects if the Android activity has already been destroyed.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return null;
}

/** Keeps the display on while the setting is on and this screen has focus. */
export function ScreenWakeLock(): ReactElement | null {
  const isEnabled = useStore(useAppStores().preferences, (state) => state.values.keepAwake);
  const isFocused = useIsFocused();
  return isEnabled && isFocused ? <HeldWakeLock /> : null;
}
