import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { useTheme } from "../../hooks/useTheme";
import { CORNER, SPACE, TARGET_SIZE } from "../../theme/metrics";
import type { ColorToken } from "../../theme/palettes";
import { Icon, type IconName } from "./Icon";
import { ThemedText } from "./ThemedText";
import { Touchable, type TouchableProps } from "./Touchable";

type ButtonVariant = "primary" | "secondary" | "danger" | "warning" | "warningOutline";

const VARIANT_COLORS: Record<ButtonVariant, Record<"fill" | "border" | "label", ColorToken>> = {
  primary: { fill: "accent", border: "accent", label: "onAccent" },
  secondary: { fill: "raised", border: "raised", label: "text" },
  danger: { fill: "danger", border: "danger", label: "onAccent" },
  warning: { fill: "warning", border: "warning", label: "onAccent" },
  warningOutline: { fill: "warningTint", border: "warning", label: "warning" },
};

export interface ButtonProps extends TouchableProps {
  label: string;
  icon?: IconName;
  variant?: ButtonVariant;
  isCompact?: boolean;
}

export function Button({
  label,
  icon,
  variant = "primary",
  isCompact = false,
  style,
  ...touchableProps
}: ButtonProps): ReactElement {
  const { palette, isWide, isShort } = useTheme();
  const colors = VARIANT_COLORS[variant];

  return (
    <Touchable
      aria-label={label}
      style={[
        styles.button,
        !isCompact && !isShort && styles.regular,
        { backgroundColor: palette[colors.fill], borderColor: palette[colors.border] },
        style,
      ]}
      {...touchableProps}
    >
      {icon && isWide && <Icon name={icon} color={colors.label} />}
      <ThemedText
        variant={isCompact ? "control" : "strong"}
        color={colors.label}
        style={styles.label}
      >
        {label}
      </ThemedText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: SPACE.sm,
    paddingHorizontal: SPACE.md + 2,
    paddingVertical: SPACE.xs,
    borderRadius: CORNER.button,
    borderWidth: 1.5,
    overflow: "hidden",
  },
  regular: { minHeight: TARGET_SIZE.row },
  label: { flexShrink: 1, textAlign: "center" },
});
