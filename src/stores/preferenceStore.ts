import { createStore, type StoreApi } from "zustand";

import { writePreferences } from "../services/preferenceRecords";
import type { Preferences } from "../types/userData";
import type { PendingWriteStore } from "./pendingWriteStore";

export interface PreferenceState {
  values: Preferences;
  updatePreferences(changes: Partial<Preferences>): void;
}

export type PreferenceStore = StoreApi<PreferenceState>;

export function createPreferenceStore(
  initialValues: Preferences,
  pendingWrites: PendingWriteStore,
): PreferenceStore {
  return createStore<PreferenceState>((set, get) => ({
    values: initialValues,

    updatePreferences(changes) {
      const values = { ...get().values, ...changes };
      set({ values });
      pendingWrites.getState().submit({
        key: "settings",
        subject: "settings",
        run: (connection) => writePreferences(connection, values),
      });
    },
  }));
}
