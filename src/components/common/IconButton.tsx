import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { CORNER } from "../../theme/metrics";
import type { ColorToken } from "../../theme/palettes";
import { Icon, type IconName } from "./Icon";
import { Touchable, type TouchableProps } from "./Touchable";

interface IconButtonProps extends TouchableProps {
  label: string;
  icon: IconName;
  color?: ColorToken;
}

export function IconButton({
  label,
  icon,
  color,
  style,
  ...touchableProps
}: IconButtonProps): ReactElement {
  return (
    <Touchable
      aria-label={label}
      feedback="highlight"
      style={[styles.button, style]}
      {...touchableProps}
    >
      <Icon name={icon} color={color} size={24} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: "center",
    justifyContent: "center",
    borderRadius: CORNER.full,
    overflow: "hidden",
  },
});
