import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { useTheme } from "../../hooks/useTheme";
import { CORNER, SPACE } from "../../theme/metrics";
import { Icon, type IconName } from "./Icon";
import { ThemedText } from "./ThemedText";

interface CalloutProps {
  message: string;
  icon?: IconName;
  children?: ReactNode;
}

/** A warning inside the content of a screen. */
export function Callout({
  message,
  icon = "warning-outline",
  children,
}: CalloutProps): ReactElement {
  const { palette, isNarrow } = useTheme();

  return (
    <View style={[styles.callout, { backgroundColor: palette.warningTint }]}>
      <View style={styles.row}>
        {!isNarrow && <Icon name={icon} color="warning" size={22} />}
        <ThemedText variant="control" color="warning" style={styles.message}>
          {message}
        </ThemedText>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  callout: { gap: SPACE.md, padding: SPACE.md, borderRadius: CORNER.button },
  row: { flexDirection: "row", alignItems: "center", gap: SPACE.sm + 2 },
  message: { flex: 1 },
});
