import { useState } from "react";

import { useAppStores } from "./useAppStores";
import { useTickedIds } from "./useSession";

interface HiddenPrompts {
  /** The prompts that were ticked when "Hide ticked" was pressed; undefined while all show. */
  hiddenIds: readonly string[] | undefined;
  toggleHidden(): void;
}

export function useHiddenPrompts(pageId: string): HiddenPrompts {
  const { checklists } = useAppStores();
  const [hiddenIds, setHiddenIds] = useState<readonly string[]>();

  // A hidden row cannot be unticked, so one that loses its tick means the session was cleared.
  const isSessionCleared = useTickedIds(
    pageId,
    (tickedIds) => hiddenIds?.some((id) => !tickedIds.includes(id)) ?? false,
  );
  if (isSessionCleared) setHiddenIds(undefined);

  return {
    hiddenIds,
    toggleHidden() {
      setHiddenIds(hiddenIds ? undefined : checklists.getState().getTickedIds(pageId));
    },
  };
}
