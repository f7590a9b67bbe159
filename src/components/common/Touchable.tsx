import type { ReactElement } from "react";
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from "react-native";

import { useTheme } from "../../hooks/useTheme";
import { TARGET_SIZE } from "../../theme/metrics";
import { createTint } from "../../theme/palettes";

export interface TouchableProps extends Omit<PressableProps, "style"> {
  /** "highlight" shades a row and moves nothing; "scale" dims and shrinks a button slightly. */
  feedback?: "highlight" | "scale";
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: its minimum size, pressed state and disabled state. */
export function Touchable({
  feedback = "scale",
  role = "button",
  style,
  ...pressableProps
}: TouchableProps): ReactElement {
  const { palette } = useTheme();
  const pressedStyle = feedback === "scale" ? styles.scaled : { backgroundColor: palette.raised };

  return (
    <Pressable
      role={role}
      android_ripple={{ color: createTint(palette.text), foreground: true }}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && pressedStyle,
        pressableProps.disabled && styles.disabled,
      ]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TARGET_SIZE.control, minWidth: TARGET_SIZE.control },
  scaled: { opacity: 0.8, transform: [{ scale: 0.98 }] },
  disabled: { opacity: 0.45 },
});
