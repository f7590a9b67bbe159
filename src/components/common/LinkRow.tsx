import type { ReactElement } from "react";
import type { AccessibilityProps } from "react-native";

import { formatAccessibleName } from "../../utils/displayText";
import { Icon } from "./Icon";
import { RowContent, type RowContentProps } from "./RowContent";
import { Touchable } from "./Touchable";

export interface LinkRowProps extends RowContentProps {
  /** Appended to the accessible name, for what `detail` or `trailing` shows. */
  spokenDetail?: string;
  accessibility?: AccessibilityProps;
  disabled?: boolean;
  onPress(): void;
}

/** A pressable row. Its accessible name starts with `title`. */
export function LinkRow({
  spokenDetail,
  accessibility,
  disabled,
  onPress,
  trailing = <RowChevron />,
  ...content
}: LinkRowProps): ReactElement {
  const label = formatAccessibleName(content.title, content.subtitle, spokenDetail);

  return (
    <Touchable
      aria-label={label}
      feedback="highlight"
      disabled={disabled}
      onPress={onPress}
      {...accessibility}
    >
      <RowContent {...content} trailing={trailing} />
    </Touchable>
  );
}

export function RowChevron(): ReactElement {
  return <Icon name="chevron-forward" color="outline" />;
}
