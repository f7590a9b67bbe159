import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { SPACE, TARGET_SIZE } from "../../theme/metrics";
import { DisplayTitle } from "./DisplayTitle";

interface TabHeaderProps {
  title: string;
  action?: ReactNode;
}

export function TabHeader({ title, action }: TabHeaderProps): ReactElement {
  return (
    <View style={styles.header}>
      <DisplayTitle title={title} />
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    minHeight: TARGET_SIZE.control,
    marginHorizontal: SPACE.lg,
    marginVertical: SPACE.sm,
  },
});
