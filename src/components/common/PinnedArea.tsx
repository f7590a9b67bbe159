import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { useTheme } from "../../hooks/useTheme";
import { SPACE } from "../../theme/metrics";

interface PinnedAreaProps {
  hasDivider?: boolean;
  children: ReactNode;
}

/** Controls between the header and the scrolling body. */
export function PinnedArea({ hasDivider = false, children }: PinnedAreaProps): ReactElement {
  const { palette } = useTheme();

  return (
    <View style={[styles.area, hasDivider && [styles.divided, { borderColor: palette.divider }]]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  area: { paddingHorizontal: SPACE.lg, paddingBottom: SPACE.xs },
  divided: { paddingBottom: SPACE.md, borderBottomWidth: 1 },
});
