import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { ROW_LAYOUT } from "../common/RowContent";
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
  row: ROW_LAYOUT,
  text: { flex: 1 },
});
