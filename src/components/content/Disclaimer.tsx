import type { ReactElement } from "react";

import { RowContent } from "../common/RowContent";
import { RowGroup } from "../common/RowGroup";

export function Disclaimer(): ReactElement {
  return (
    <RowGroup>
      <RowContent
        isParagraph
        icon="alert-circle"
        hue="amber"
        title="Not a clinical guideline"
        subtitle="It is only a documentation aid. It does not assess, diagnose, triage or recommend treatment."
      />
      <RowContent
        isParagraph
        icon="shield-checkmark"
        hue="blue"
        title="Service guidance comes first"
        subtitle="It is not endorsed by any ambulance service. It does not replace service guidance, which always takes precedence."
      />
      <RowContent
        isParagraph
        icon="location"
        hue="teal"
        title="Verify before you rely on it"
        subtitle="The content is general reference, written with South Australian practice in mind. It may be incomplete or out of date. Verify it, and apply your own judgement within your scope of practice."
      />
    </RowGroup>
  );
}
