import { useStore } from "zustand";
import { useShallow } from "zustand/shallow";

import type { ChecklistSession } from "../types/userData";
import { listNewestFirst } from "../utils/sessionRules";
import { useAppStores } from "./useAppStores";

/** Re-renders only when the result of `select` changes, compared shallowly. */
export function useSession<Value>(
  pageId: string,
  select: (session: ChecklistSession | undefined) => Value,
): Value {
  const { checklists } = useAppStores();
  return useStore(
    checklists,
    useShallow((state) => select(state.sessions[pageId])),
  );
}

export function useTickedIds<Value>(
  pageId: string,
  select: (tickedIds: readonly string[]) => Value,
): Value {
  return useSession(pageId, (session) => select(session?.tickedIds ?? []));
}

/** Returns the ids of the pages that have ticks, newest session first. */
export function useActivePageIds(): string[] {
  const { checklists } = useAppStores();
  return useStore(
    checklists,
    useShallow(({ sessions }) => listNewestFirst(sessions).map(([pageId]) => pageId)),
  );
}
