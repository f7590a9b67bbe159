import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { useTheme } from "../../hooks/useTheme";
import { SPACE, TARGET_SIZE } from "../../theme/metrics";
import type { ColorToken } from "../../theme/palettes";
import type { IconName } from "./Icon";
import { IconBadge } from "./IconBadge";
import { ThemedText } from "./ThemedText";

export interface RowContentProps {
  title: string;
  titleColor?: ColorToken;
  subtitle?: string;
  icon?: IconName;
  hue?: ColorToken;
  /** Shown under the subtitle. */
  detail?: ReactNode;
  trailing?: ReactNode;
  /** Aligns the icon with the title, for a subtitle of several lines. */
  isParagraph?: boolean;
}

/** The layout of a list row. A narrow window drops the icon to leave room for long words. */
export function RowContent({
  title,
  titleColor,
  subtitle,
  icon,
  hue = "accent",
  detail,
  trailing,
  isParagraph,
}: RowContentProps): ReactElement {
  const { isNarrow } = useTheme();

  return (
    <View style={[styles.row, isParagraph && styles.paragraph]}>
      {icon && !isNarrow && <IconBadge icon={icon} color={hue} />}
      <View style={styles.text}>
        <ThemedText variant={subtitle || detail ? "strong" : "body"} color={titleColor}>
          {title}
        </ThemedText>
        {subtitle ? (
          <ThemedText variant="caption" color="secondary">
            {subtitle}
          </ThemedText>
        ) : null}
        {detail}
      </View>
      {trailing}
    </View>
  );
}

export const ROW_LAYOUT = {
  flexDirection: "row",
  alignItems: "center",
  gap: SPACE.md,
  minHeight: TARGET_SIZE.row,
  paddingHorizontal: SPACE.lg,
  paddingVertical: SPACE.sm + 2,
} as const;

const styles = StyleSheet.create({
  row: ROW_LAYOUT,
  paragraph: { alignItems: "flex-start", paddingVertical: SPACE.md + 2 },
  text: { flex: 1 },
});
