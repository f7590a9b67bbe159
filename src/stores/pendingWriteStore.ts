import { createStore, type StoreApi } from "zustand";

import type { Database } from "../services/database";
import type { DatabaseTask, SqlConnection } from "../types/database";

/** Named as the user reads it in "Your ticks aren’t saved yet." */
export type WriteSubject = "ticks" | "bookmarks" | "notes" | "settings";

export interface PendingWrite {
  /** A later write with the same key replaces this one. */
  key: string;
  subject: WriteSubject;
  /** Must be idempotent: it runs again until a transaction that includes it commits. */
  run: DatabaseTask<void>;
}

export interface PendingWriteState {
  /** The subjects of the last failed transaction; empty once a later one commits. */
  unsavedSubjects: WriteSubject[];
  submit(...writes: PendingWrite[]): void;
  /** Writes everything pending in one transaction. Never rejects. */
  flush(): Promise<void>;
  cancel(key: string): void;
  cancelAll(): void;
}

export type PendingWriteStore = StoreApi<PendingWriteState>;

/** Persists changes that are already on screen, and keeps them until they are committed. */
export function createPendingWriteStore(database: Database): PendingWriteStore {
  const writesByKey = new Map<string, PendingWrite>();
  const getPendingSubjects = (): WriteSubject[] => [
    ...new Set([...writesByKey.values()].map((write) => write.subject)),
  ];

  /** Reads the writes when its turn in the queue comes, so that one cancelled since never runs. */
  async function runPendingWrites(connection: SqlConnection): Promise<PendingWrite[]> {
    const batch = [...writesByKey.values()];
    for (const write of batch) await write.run(connection);
    return batch;
  }

  return createStore<PendingWriteState>((set, get) => ({
    unsavedSubjects: [],

    submit(...writes) {
      for (const write of writes) writesByKey.set(write.key, write);
      void get().flush();
    },

    async flush() {
      if (writesByKey.size === 0) return;
      try {
        const batch = await database.transact(runPendingWrites);
        for (const write of batch) {
          if (writesByKey.get(write.key) === write) writesByKey.delete(write.key);
        }
        set({ unsavedSubjects: [] });
      } catch {
        set({ unsavedSubjects: getPendingSubjects() });
      }
    },

    cancel(key) {
      writesByKey.delete(key);
      const pendingSubjects = getPendingSubjects();
      set({
        unsavedSubjects: get().unsavedSubjects.filter((item) => pendingSubjects.includes(item)),
      });
    },

    cancelAll() {
      writesByKey.clear();
      set({ unsavedSubjects: [] });
    },
  }));
}
