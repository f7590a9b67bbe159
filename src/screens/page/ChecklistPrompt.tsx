import { type ReactElement, useCallback, useDeferredValue } from "react";

import { ChecklistRow } from "../../components/content/ChecklistRow";
import { CriterionCard } from "../../components/content/CriterionCard";
import { StepCard } from "../../components/content/StepCard";
import { useAppStores } from "../../hooks/useAppStores";
import { useTickedIds } from "../../hooks/useSession";
import { playTickFeedback } from "../../services/tickFeedback";
import type { Prompt } from "../../types/content";
import { type Checklist, getUntickedPrompts } from "../../utils/checklistProgress";

interface ChecklistPromptProps {
  prompt: Prompt;
  checklist: Checklist;
}

/**
 * Subscribes to its own tick, so that a tick re-renders no other row. Only the row changes in the
 * tick's frame: the counters and the "Next" highlight use deferred values, and follow it.
 */
export function ChecklistPrompt({ prompt, checklist }: ChecklistPromptProps): ReactElement {
  const { checklists } = useAppStores();
  const { page, sections, layout } = checklist;
  const { isTicked, isNext } = useTickedIds(page.id, (tickedIds) => ({
    isTicked: tickedIds.includes(prompt.id),
    isNext: layout === "steps" && getUntickedPrompts(sections, tickedIds)[0] === prompt,
  }));

  const isHighlighted = useDeferredValue(isNext);

  const handleToggle = useCallback(() => {
    checklists.getState().toggleTick(page.id, prompt.id);
    void playTickFeedback();
  }, [checklists, page.id, prompt.id]);

  const tickable = { prompt, isTicked, onToggle: handleToggle };
  switch (layout) {
    case "rows":
      return <ChecklistRow {...tickable} />;
    case "steps":
      return <StepCard {...tickable} isNext={isHighlighted} />;
    case "criteria":
      return <CriterionCard {...tickable} />;
  }
}
