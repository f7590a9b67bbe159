import type { BottomTabBarProps } from "@react-navigation/bottom-tabs";
import type { ReactElement } from "react";
import { Platform, StyleSheet, View } from "react-native";

import { Icon, type IconName } from "../components/common/Icon";
import { ThemedText } from "../components/common/ThemedText";
import { Touchable } from "../components/common/Touchable";
import { useTheme } from "../hooks/useTheme";
import { CONTENT_MAX_WIDTH, CORNER, SPACE } from "../theme/metrics";
import type { TabRoutes } from "../types/routes";

const TAB_ICONS: Record<keyof TabRoutes, { selected: IconName; unselected: IconName }> = {
  Cases: { selected: "clipboard", unselected: "clipboard-outline" },
  Exam: { selected: "body", unselected: "body-outline" },
  ECG: { selected: "pulse", unselected: "pulse-outline" },
  Signs: { selected: "hand-left", unselected: "hand-left-outline" },
  More: { selected: "grid", unselected: "grid-outline" },
};

// iOS has no trait for "tab", so VoiceOver would read one as plain text.
const TAB_ROLE = Platform.OS === "ios" ? "button" : "tab";

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { palette } = useTheme();
  function handlePress(key: string, name: string): void {
    // useScrollToTop listens for this event.
    navigation.emit({ type: "tabPress", target: key, canPreventDefault: true });
    navigation.navigate(name);
  }

  const barStyle = {
    backgroundColor: palette.card,
    borderColor: palette.divider,
    paddingBottom: insets.bottom,
  };

  return (
    <View style={[styles.bar, barStyle]}>
      <View role="tablist" style={styles.tabs}>
        {state.routes.map(({ key, name }, index) => {
          const isSelected = index === state.index;
          const icons = TAB_ICONS[name as keyof TabRoutes];
          const color = isSelected ? "accent" : "secondary";
          return (
            <Touchable
              key={key}
              role={TAB_ROLE}
              aria-label={name}
              aria-selected={isSelected}
              onPress={() => handlePress(key, name)}
              style={styles.tab}
            >
              <View style={[styles.icon, isSelected && { backgroundColor: palette.accentTint }]}>
                <Icon
                  name={isSelected ? icons.selected : icons.unselected}
                  color={color}
                  size={24}
                />
              </View>
              <ThemedText variant="small" color={color} maxScale={1.4}>
                {name}
              </ThemedText>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { alignItems: "center", borderTopWidth: 1 },
  tabs: { flexDirection: "row", width: "100%", maxWidth: CONTENT_MAX_WIDTH },
  tab: { flex: 1, alignItems: "center", gap: 2, paddingVertical: SPACE.xs + 2 },
  icon: {
    width: 56,
    height: 32,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: CORNER.card,
    overflow: "hidden",
  },
});
