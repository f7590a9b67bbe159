import { useFocusEffect, useNavigation } from "@react-navigation/native";
import { useCallback } from "react";

import { useAppStateListener } from "./useAppStateListener";
import { useAppStores } from "./useAppStores";

/**
 * Resumes the session of `pageId` whenever the user comes back to its page, by navigation or from
 * the background. Calls `onUnconfirmed`, which must be stable, if "Same patient?" is then showing.
 */
export function useSessionResume(pageId: string, onUnconfirmed: () => void): void {
  const { checklists } = useAppStores();
  const navigation = useNavigation();

  const resumeSession = useCallback(() => {
    checklists.getState().resumeSession(pageId);
    if (checklists.getState().sessions[pageId]?.needsConfirmation) onUnconfirmed();
  }, [checklists, pageId, onUnconfirmed]);

  useFocusEffect(resumeSession);
  useAppStateListener((status) => {
    if (status === "active" && navigation.isFocused()) resumeSession();
  });
}
