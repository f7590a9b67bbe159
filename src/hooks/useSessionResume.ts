import { useFocusEffect, useNavigation } from "@react-navigation/native";
import { useCallback } from "react";

import { useAppStateListener } from "./useAppStateListener";
import { useAppStores } from "./useAppStores";

/**
 * Resumes the session of `pageId` whenever the user comes back to its page, by navigation or from
 * the background. Calls `onPromptRaised`, which must be stable, when "Same patient?" appears.
 */
export function useSessionResume(pageId: string, onPromptRaised: () => void): void {
  const { checklists } = useAppStores();
  const navigation = useNavigation();

  const resumeSession = useCallback(() => {
    if (checklists.getState().resumeSession(pageId)) onPromptRaised();
  }, [checklists, pageId, onPromptRaised]);

  useFocusEffect(resumeSession);
  useAppStateListener((status) => {
    if (status === "active" && navigation.isFocused()) resumeSession();
  });
}
