import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { SPACE, TARGET_SIZE } from "../../theme/metrics";
import { ThemedText } from "../common/ThemedText";
import { PromptCheckbox, type TickableProps } from "./PromptCheckbox";
import { TickBox } from "./TickBox";

export function ChecklistRow(props: TickableProps): ReactElement {
  return (
    <PromptCheckbox {...props} style={styles.row}>
      <TickBox isTicked={props.isTicked} />
      <ThemedText color={props.isTicked ? "secondary" : "text"} style={styles.text}>
        {props.prompt.text}
      </ThemedText>
    </PromptCheckbox>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.md,
    minHeight: TARGET_SIZE.row,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.sm + 2,
  },
  text: { flex: 1 },
});
