import type { ReactElement } from "react";
import { useStore } from "zustand";

import { ErrorBoundary } from "../components/common/ErrorBoundary";
import { ThemeProvider } from "../components/common/ThemeProvider";
import { AppStoresContext } from "../hooks/useAppStores";
import { NoticeScreen } from "../screens/startup/NoticeScreen";
import { RenderErrorScreen } from "../screens/startup/RenderErrorScreen";
import type { AppStores } from "../stores/appStores";
import { StackNavigator } from "./StackNavigator";

/** The started app: the notice until this content version is accepted, then the navigator. */
export function AppRoot({ stores }: { stores: AppStores }): ReactElement {
  const preferences = useStore(stores.preferences, (state) => state.values);
  const isNoticeAccepted = preferences.acceptedContentVersion === stores.content.version;

  return (
    <AppStoresContext value={stores}>
      <ThemeProvider choice={preferences.theme} appTextScale={preferences.textScale}>
        <ErrorBoundary renderFallback={(retry) => <RenderErrorScreen onRetry={retry} />}>
          {isNoticeAccepted ? <StackNavigator /> : <NoticeScreen />}
        </ErrorBoundary>
      </ThemeProvider>
    </AppStoresContext>
  );
}
