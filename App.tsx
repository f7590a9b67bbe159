import { useFonts } from "expo-font";
import * as SplashScreen from "expo-splash-screen";
import { type ReactElement, useEffect } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { initialWindowMetrics, SafeAreaProvider } from "react-native-safe-area-context";

import { ThemeProvider } from "./src/components/common/ThemeProvider";
import { useStartup } from "./src/hooks/useStartup";
import { AppRoot } from "./src/navigation/AppRoot";
import { StorageFaultScreen } from "./src/screens/startup/StorageFaultScreen";
import { DEFAULT_PREFERENCES } from "./src/services/preferenceRecords";
import { FONT_ASSETS } from "./src/theme/fontAssets";
import type { ContentBundle } from "./src/types/content";
import type { DatabaseDriver } from "./src/types/database";

void SplashScreen.preventAutoHideAsync();

interface AppProps {
  driver: DatabaseDriver;
  content: ContentBundle;
}

export function App({ driver, content }: AppProps): ReactElement | null {
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const { stores, fault, failureCount, isStarting, restart } = useStartup(driver, content);
  const isReady = Boolean((areFontsLoaded || fontError) && (stores || fault));

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          {stores && <AppRoot stores={stores} />}
          {fault && (
            <ThemeProvider
              choice={DEFAULT_PREFERENCES.theme}
              appTextScale={DEFAULT_PREFERENCES.textScale}
            >
              <StorageFaultScreen
                fault={fault}
                hasRetryFailed={failureCount > 1}
                isStarting={isStarting}
                onRestart={restart}
              />
            </ThemeProvider>
          )}
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
