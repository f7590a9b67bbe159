import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { useTheme } from "../../hooks/useTheme";
import { CORNER } from "../../theme/metrics";
import { type ColorToken, createTint } from "../../theme/palettes";
import { Icon, type IconName } from "./Icon";

interface IconBadgeProps {
  icon: IconName;
  color: ColorToken;
  size?: number;
}

export function IconBadge({ icon, color, size = 40 }: IconBadgeProps): ReactElement {
  const { palette } = useTheme();
  const backgroundColor = createTint(palette[color]);

  return (
    <View style={[styles.badge, { width: size, height: size, backgroundColor }]}>
      <Icon name={icon} color={color} size={Math.round(size * 0.52)} />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { alignItems: "center", justifyContent: "center", borderRadius: CORNER.full },
});
