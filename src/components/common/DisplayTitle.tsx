import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { useTheme } from "../../hooks/useTheme";
import { SPACE } from "../../theme/metrics";
import { ThemedText } from "./ThemedText";

/** The largest heading. It grows less than body text, so that long words fit on a line. */
export function DisplayTitle({ title }: { title: string }): ReactElement {
  const { isNarrow } = useTheme();

  return (
    <ThemedText
      role="heading"
      variant="display"
      maxScale={isNarrow ? 1.1 : 1.3}
      style={styles.title}
    >
      {title}
    </ThemedText>
  );
}

const styles = StyleSheet.create({
  title: { paddingHorizontal: SPACE.xs, letterSpacing: -0.4 },
});
