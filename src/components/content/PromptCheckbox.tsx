import type { ReactElement, ReactNode } from "react";
import type { StyleProp, ViewStyle } from "react-native";

import type { Prompt } from "../../types/content";
import { formatAccessibleName, formatPoints } from "../../utils/displayText";
import { Touchable } from "../common/Touchable";

export interface TickableProps {
  prompt: Prompt;
  isTicked: boolean;
  onToggle(): void;
}

interface PromptCheckboxProps extends TickableProps {
  /** Appended to the accessible name. */
  spokenDetail?: string;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Makes a whole row or card one checkbox, whose name reads everything that the prompt shows. */
export function PromptCheckbox({
  prompt,
  isTicked,
  onToggle,
  spokenDetail,
  style,
  children,
}: PromptCheckboxProps): ReactElement {
  const points = prompt.points === undefined ? undefined : formatPoints(prompt.points);
  const label = formatAccessibleName(prompt.text, points, prompt.details?.join(" "), spokenDetail);

  return (
    <Touchable
      role="checkbox"
      aria-checked={isTicked}
      aria-label={label}
      feedback="highlight"
      onPress={onToggle}
      style={style}
    >
      {children}
    </Touchable>
  );
}
