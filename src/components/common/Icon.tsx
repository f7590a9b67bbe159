import Ionicons from "@expo/vector-icons/Ionicons";
import { type ComponentProps, memo, type ReactElement } from "react";

import { useTheme } from "../../hooks/useTheme";
import type { ColorToken } from "../../theme/palettes";

export type IconName = ComponentProps<typeof Ionicons>["name"];

interface IconProps {
  name: IconName;
  color?: ColorToken;
  size?: number;
}

/** Decorative: the control or text beside it carries the accessible name. */
export const Icon = memo(function Icon({
  name,
  color = "text",
  size = 20,
}: IconProps): ReactElement {
  const { palette } = useTheme();
  return <Ionicons aria-hidden name={name} size={size} color={palette[color]} />;
});
