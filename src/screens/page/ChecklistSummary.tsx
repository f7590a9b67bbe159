import type { ReactElement } from "react";

import { CriteriaSummary } from "./CriteriaSummary";
import { RowsSummary, type RowsSummaryProps } from "./RowsSummary";
import { StepsSummary } from "./StepsSummary";

/** The status and counters above a checklist. */
export function ChecklistSummary(props: RowsSummaryProps): ReactElement {
  switch (props.checklist.layout) {
    case "rows":
      return <RowsSummary {...props} />;
    case "steps":
      return <StepsSummary checklist={props.checklist} />;
    case "criteria":
      return <CriteriaSummary checklist={props.checklist} />;
  }
}
