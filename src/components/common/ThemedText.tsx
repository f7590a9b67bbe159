import type { ReactElement } from "react";
import { Text, type TextProps } from "react-native";

import { useTheme } from "../../hooks/useTheme";
import type { ColorToken } from "../../theme/palettes";
import { getTextMetrics, MAX_TEXT_SCALE, type TextVariant } from "../../theme/textStyles";

interface ThemedTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorToken;
  /** For text that is already large, or that sits in a shape of fixed size. */
  maxScale?: number;
}

export function ThemedText({
  variant = "body",
  color = "text",
  maxScale = MAX_TEXT_SCALE,
  style,
  ...textProps
}: ThemedTextProps): ReactElement {
  const { palette, textScale } = useTheme();
  const metrics = getTextMetrics(variant, Math.min(textScale, maxScale));

  // textScale already includes the system font scale.
  return (
    <Text
      allowFontScaling={false}
      style={[metrics, { color: palette[color] }, style]}
      {...textProps}
    />
  );
}
