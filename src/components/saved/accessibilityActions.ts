import type { AccessibilityProps } from "react-native";

export interface RowAction {
  name: string;
  label: string;
  run(): void;
}

/** Offers `actions` in the screen reader's actions menu, as gestures are out of its reach. */
export function createActionProps(actions: readonly RowAction[]): AccessibilityProps {
  return {
    accessibilityActions: actions.map(({ name, label }) => ({ name, label })),
    onAccessibilityAction: ({ nativeEvent }) =>
      actions.find(({ name }) => name === nativeEvent.actionName)?.run(),
  };
}
