import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { useTheme } from "../../hooks/useTheme";
import { CORNER } from "../../theme/metrics";
import { Icon } from "../common/Icon";

/** The drawn box only: the row around it is the control. */
export function TickBox({ isTicked }: { isTicked: boolean }): ReactElement {
  const { palette } = useTheme();
  const colorStyle = isTicked
    ? { backgroundColor: palette.accent, borderColor: palette.accent }
    : { borderColor: palette.outline };

  return (
    <View style={[styles.box, colorStyle]}>
      {/* The mark stays mounted, so that a tick repaints the row without laying it out again. */}
      <View style={!isTicked && styles.invisible}>
        <Icon name="checkmark-sharp" color="onAccent" size={22} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  invisible: { opacity: 0 },
  box: {
    width: 28,
    height: 28,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: CORNER.small,
    borderWidth: 2,
  },
});
