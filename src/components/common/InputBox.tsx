import { type ReactElement, type ReactNode, useState } from "react";
import { StyleSheet, TextInput, type TextInputProps, View } from "react-native";

import { useTheme } from "../../hooks/useTheme";
import { CORNER, SPACE, TARGET_SIZE } from "../../theme/metrics";
import { getTextMetrics } from "../../theme/textStyles";

interface InputBoxProps extends TextInputProps {
  leading?: ReactNode;
  trailing?: ReactNode;
  isInvalid?: boolean;
}

/** A text input in a card whose border shows focus and errors. */
export function InputBox({
  leading,
  trailing,
  isInvalid = false,
  style,
  ...inputProps
}: InputBoxProps): ReactElement {
  const { palette, scheme, textScale } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const { fontFamily, fontSize, lineHeight } = getTextMetrics("body", textScale);
  const validBorderColor = isFocused ? palette.accent : palette.divider;
  const borderColor = isInvalid ? palette.danger : validBorderColor;

  return (
    <View style={[styles.box, { backgroundColor: palette.card, borderColor }]}>
      {leading && <View style={styles.leading}>{leading}</View>}
      <TextInput
        allowFontScaling={false}
        keyboardAppearance={scheme}
        placeholderTextColor={palette.secondary}
        cursorColor={palette.accent}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[
          styles.input,
          { fontFamily, fontSize, color: palette.text },
          // iOS misplaces the text of a single-line input that has a lineHeight.
          inputProps.multiline && [styles.multiline, { lineHeight }],
          style,
        ]}
        {...inputProps}
      />
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  box: { flexDirection: "row", alignItems: "center", borderRadius: CORNER.button, borderWidth: 2 },
  leading: { marginLeft: SPACE.md, marginRight: -SPACE.xs },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TARGET_SIZE.control,
    paddingHorizontal: SPACE.md + 2,
    paddingVertical: SPACE.md,
    // The border of the box is the focus indicator.
    outlineStyle: "solid",
    outlineWidth: 0,
  },
  multiline: { verticalAlign: "top" },
});
