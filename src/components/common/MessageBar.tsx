import type { ReactElement } from "react";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";

import { useAnnouncement } from "../../hooks/useAnnouncement";
import { useTheme } from "../../hooks/useTheme";
import { SPACE, TARGET_SIZE } from "../../theme/metrics";
import type { ColorToken } from "../../theme/palettes";
import { Icon, type IconName } from "./Icon";
import { ThemedText } from "./ThemedText";
import { Touchable } from "./Touchable";

type MessageTone = "error" | "warning" | "snackbar";

const TONE_STYLES: Record<MessageTone, { fill: ColorToken; color: ColorToken; icon: IconName }> = {
  error: { fill: "dangerTint", color: "danger", icon: "alert-circle" },
  warning: { fill: "warningTint", color: "warning", icon: "warning" },
  snackbar: { fill: "text", color: "background", icon: "checkmark-circle" },
};

/** Keeps a bar from crowding out the page at the largest text sizes. */
const MAX_SCALE = 1.3;

interface MessageBarProps {
  tone: MessageTone;
  message: string;
  action?: { label: string; onPress(): void };
  style?: StyleProp<ViewStyle>;
}

/** An announced message with an optional action: inline errors, notices and the snackbar. */
export function MessageBar({ tone, message, action, style }: MessageBarProps): ReactElement {
  const { palette, isNarrow } = useTheme();
  const { fill, color, icon } = TONE_STYLES[tone];
  // A warning is a standing notice, which would be announced again on every screen.
  useAnnouncement(tone === "warning" ? undefined : message);

  return (
    <View role="alert" style={[styles.bar, { backgroundColor: palette[fill] }, style]}>
      {!isNarrow && <Icon name={icon} color={color} />}
      <ThemedText variant="control" color={color} maxScale={MAX_SCALE} style={styles.message}>
        {message}
      </ThemedText>
      {action && (
        <Touchable aria-label={action.label} onPress={action.onPress} style={styles.action}>
          <ThemedText variant="control" color={color} maxScale={MAX_SCALE} style={styles.link}>
            {action.label}
          </ThemedText>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.sm + 2,
    minHeight: TARGET_SIZE.row,
    paddingHorizontal: SPACE.lg,
  },
  message: { flex: 1, paddingVertical: SPACE.sm },
  action: {
    alignSelf: "stretch",
    justifyContent: "center",
    marginRight: -SPACE.lg,
    paddingLeft: SPACE.sm,
    paddingRight: SPACE.lg,
  },
  link: { textDecorationLine: "underline" },
});
