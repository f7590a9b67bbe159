import { useCallback, useEffect, useState } from "react";

import type { Database } from "../services/database";
import { isFileCorrupt } from "../services/integrityChecks";
import { startDatabase } from "../services/startup";
import { type AppStores, createAppStores } from "../stores/appStores";
import type { ContentBundle } from "../types/content";
import type { DatabaseDriver, SqlConnection, StorageFault } from "../types/database";

/** "reset" deletes the database file before it opens a new one. */
export type StartupMode = "file" | "memory" | "reset";

interface StartupState {
  database?: Database;
  stores?: AppStores;
  fault?: StorageFault;
  failureCount: number;
  isStarting: boolean;
}

interface Startup extends Omit<StartupState, "database"> {
  restart(mode: StartupMode): void;
}

async function openConnection(driver: DatabaseDriver, mode: StartupMode): Promise<SqlConnection> {
  if (mode === "memory") return driver.openMemory();
  if (mode === "reset") await driver.deleteFile();
  return driver.openFile();
}

export function useStartup(driver: DatabaseDriver, content: ContentBundle): Startup {
  const [state, setState] = useState<StartupState>({ failureCount: 0, isStarting: true });

  const startApp = useCallback(
    (mode: StartupMode) => {
      const showFault = (fault: StorageFault): void =>
        setState((last) => ({ fault, failureCount: last.failureCount + 1, isStarting: false }));

      startDatabase(() => openConnection(driver, mode), content)
        .then(async (result) => {
          if ("fault" in result) return showFault(result.fault);
          const { database, data } = result;
          const stores = createAppStores(database, data, mode === "memory");
          setState(({ failureCount }) => ({ database, stores, failureCount, isStarting: false }));
          // This check reads every note, so it waits until the app is on screen.
          if (await database.run(isFileCorrupt)) showFault("corrupt");
        })
        .catch(() => showFault("unavailable"));
    },
    [driver, content],
  );

  useEffect(() => startApp("file"), [startApp]);

  // Closes after a late fault, and when Android recreates the activity and mounts the app again.
  const { database } = state;
  useEffect(() => () => void database?.run((connection) => connection.closeAsync()), [database]);

  return {
    ...state,
    restart(mode) {
      setState({ ...state, isStarting: true });
      startApp(mode);
    },
  };
}
