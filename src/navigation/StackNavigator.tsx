import { DarkTheme, NavigationContainer, type Theme } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { type ReactElement, useMemo } from "react";
import { useReducedMotion } from "react-native-reanimated";

import { useAppStateListener } from "../hooks/useAppStateListener";
import { useAppStores } from "../hooks/useAppStores";
import { useTheme } from "../hooks/useTheme";
import { TemplateReaderScreen } from "../screens/exam/TemplateReaderScreen";
import { AboutScreen } from "../screens/more/AboutScreen";
import { SettingsScreen } from "../screens/more/SettingsScreen";
import { PageScreen } from "../screens/page/PageScreen";
import { ProtocolListScreen } from "../screens/protocols/ProtocolListScreen";
import { NoteEditorScreen } from "../screens/saved/NoteEditorScreen";
import { SavedScreen } from "../screens/saved/SavedScreen";
import type { StackRoutes } from "../types/routes";
import { TabNavigator } from "./TabNavigator";

const Stack = createNativeStackNavigator<StackRoutes>();

export function StackNavigator(): ReactElement {
  const { checklists, pendingWrites } = useAppStores();
  const { expireSessions } = checklists.getState();
  const { scheme, palette } = useTheme();
  const isMotionReduced = useReducedMotion();

  // The app draws its own headers and tab bar, so the navigators paint only the background.
  const theme = useMemo<Theme>(
    () => ({
      ...DarkTheme,
      dark: scheme === "dark",
      colors: { ...DarkTheme.colors, background: palette.background, card: palette.background },
    }),
    [scheme, palette],
  );

  useAppStateListener(() => {
    void pendingWrites.getState().flush();
    expireSessions();
  });

  return (
    <NavigationContainer
      theme={theme}
      documentTitle={{ enabled: false }}
      onStateChange={expireSessions}
    >
      <Stack.Navigator
        screenOptions={{ headerShown: false, animation: isMotionReduced ? "none" : "default" }}
      >
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen name="Page" component={PageScreen} />
        <Stack.Screen name="TemplateReader" component={TemplateReaderScreen} />
        <Stack.Screen name="Protocols" component={ProtocolListScreen} />
        {/* The iOS full-screen back swipe would compete with the rows' gestures. */}
        <Stack.Screen
          name="Saved"
          component={SavedScreen}
          options={{ fullScreenGestureEnabled: false }}
        />
        <Stack.Screen name="NoteEditor" component={NoteEditorScreen} />
        <Stack.Screen name="Settings" component={SettingsScreen} />
        <Stack.Screen name="About" component={AboutScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
