import { CommonActions } from "@react-navigation/native";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { useFocusedDispatch } from "../../hooks/useFocusedDispatch";
import { useTheme } from "../../hooks/useTheme";
import { SPACE, TARGET_SIZE } from "../../theme/metrics";
import { IconButton } from "./IconButton";
import { ThemedText } from "./ThemedText";

interface StackHeaderProps {
  /** Omitted where the screen shows its title in the body. */
  title?: string;
  actions?: ReactNode;
}

export function StackHeader({ title, actions }: StackHeaderProps): ReactElement {
  const dispatch = useFocusedDispatch();
  const { isWide } = useTheme();
  // Beside actions with little room, the title stays small enough to fit on two lines.
  const maxScale = actions && !isWide ? 0.9 : 1.3;

  return (
    <View style={styles.header}>
      <IconButton
        label="Back"
        icon="chevron-back"
        onPress={() => dispatch(CommonActions.goBack())}
      />
      <View style={styles.title}>
        {title && (
          <ThemedText role="heading" variant="title" maxScale={maxScale}>
            {title}
          </ThemedText>
        )}
      </View>
      {actions}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: "row",
    alignItems: "center",
    minHeight: TARGET_SIZE.row,
    padding: SPACE.xs,
  },
  title: { flex: 1 },
});
