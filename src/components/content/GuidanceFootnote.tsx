import type { ReactElement } from "react";

import { Footnote } from "../common/Footnote";

export function GuidanceFootnote(): ReactElement {
  return (
    <Footnote
      icon="information-circle-outline"
      text="Verify against your service guidance, which always takes precedence."
    />
  );
}
