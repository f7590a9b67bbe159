import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { useTheme } from "../../hooks/useTheme";
import { SPACE } from "../../theme/metrics";
import { Icon, type IconName } from "./Icon";
import { ThemedText } from "./ThemedText";

interface FootnoteProps {
  text: string;
  icon?: IconName;
}

export function Footnote({ text, icon }: FootnoteProps): ReactElement {
  const { textScale } = useTheme();

  return (
    <View style={styles.row}>
      {icon && <Icon name={icon} color="secondary" size={19 * textScale} />}
      <ThemedText variant="caption" color="secondary" style={styles.text}>
        {text}
      </ThemedText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: SPACE.sm, paddingHorizontal: SPACE.xs },
  text: { flex: 1 },
});
