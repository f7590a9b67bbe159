import { randomUUID } from "expo-crypto";
import { createStore, type StoreApi } from "zustand";

import { writeSession } from "../services/sessionRecords";
import type { ChecklistSession, SessionsByPageId } from "../types/userData";
import {
  applyTick,
  createSession,
  isSessionIdle,
  removeExpiredSessions,
  replaceSession,
} from "../utils/sessionRules";
import type { PendingWrite, PendingWriteStore } from "./pendingWriteStore";

export interface ChecklistState {
  sessions: SessionsByPageId;
  getTickedIds(pageId: string): readonly string[];
  toggleTick(pageId: string, promptId: string): void;
  clearSession(pageId: string): void;
  /** Puts back a cleared `session`, unless `pageId` has been ticked again since. */
  restoreSession(pageId: string, session: ChecklistSession): void;
  clearAllSessions(): void;
  expireSessions(): void;
  /** Expires old sessions. Returns true if it raised "Same patient?" for an idle `pageId`. */
  resumeSession(pageId: string): boolean;
  /** Answers "Same patient?" with yes, which counts as touching the session. */
  confirmSession(pageId: string): void;
}

export type ChecklistStore = StoreApi<ChecklistState>;

export function createChecklistStore(
  initialSessions: SessionsByPageId,
  pendingWrites: PendingWriteStore,
): ChecklistStore {
  return createStore<ChecklistState>((set, get) => {
    const getLiveSessions = (): SessionsByPageId =>
      removeExpiredSessions(get().sessions, Date.now());

    /** Shows `sessions` at once, then writes those that changed in one transaction. */
    function saveSessions(sessions: SessionsByPageId): void {
      const previous = get().sessions;
      const writes = Object.keys({ ...previous, ...sessions })
        .filter((pageId) => previous[pageId] !== sessions[pageId])
        .map((pageId): PendingWrite => ({
          key: `session:${pageId}`,
          subject: "ticks",
          run: (connection) => writeSession(connection, pageId, sessions[pageId]),
        }));
      if (writes.length === 0) return;
      set({ sessions });
      pendingWrites.getState().submit(...writes);
    }

    return {
      sessions: initialSessions,

      getTickedIds: (pageId) => get().sessions[pageId]?.tickedIds ?? [],

      toggleTick(pageId, promptId) {
        // Read before expiry, so that the row ends opposite to what the user saw.
        const wasTicked = get().getTickedIds(pageId).includes(promptId);
        const now = Date.now();
        const sessions = getLiveSessions();
        const session = sessions[pageId] ?? createSession(randomUUID(), now);
        saveSessions(
          replaceSession(sessions, pageId, applyTick(session, promptId, !wasTicked, now)),
        );
      },

      clearSession: (pageId) => saveSessions(replaceSession(get().sessions, pageId, undefined)),

      restoreSession: (pageId, session) => saveSessions({ [pageId]: session, ...get().sessions }),

      clearAllSessions: () => saveSessions({}),

      expireSessions: () => saveSessions(getLiveSessions()),

      resumeSession(pageId) {
        get().expireSessions();
        const { sessions } = get();
        const session = sessions[pageId];
        if (!session || session.needsConfirmation) return false;
        if (!isSessionIdle(session, Date.now())) return false;
        // Viewing writes nothing. The flag is stored with the next tick, which resets the idle time.
        set({
          sessions: replaceSession(sessions, pageId, { ...session, needsConfirmation: true }),
        });
        return true;
      },

      confirmSession(pageId) {
        const sessions = getLiveSessions();
        const session = sessions[pageId];
        const confirmedSession = session && {
          ...session,
          lastTouchedAt: Date.now(),
          needsConfirmation: false,
        };
        saveSessions(replaceSession(sessions, pageId, confirmedSession));
      },
    };
  });
}
