import { useCallback, useEffect, useState } from "react";

import { startDatabase } from "../services/startup";
import { type AppStores, createAppStores } from "../stores/appStores";
import type { ContentBundle } from "../types/content";
import type { DatabaseDriver, SqlConnection, StorageFault } from "../types/database";

/** "reset" deletes the database file before it opens a new one. */
export type StartupMode = "file" | "memory" | "reset";

interface StartupState {
  stores?: AppStores;
  fault?: StorageFault;
  failureCount: number;
  isStarting: boolean;
}

interface Startup extends StartupState {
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
      void startDatabase(() => openConnection(driver, mode), content).then((result) => {
        if ("fault" in result) {
          const { fault } = result;
          setState((last) => ({ fault, failureCount: last.failureCount + 1, isStarting: false }));
        } else {
          const stores = createAppStores(result.database, result.data, mode === "memory");
          setState({ stores, failureCount: 0, isStarting: false });
        }
      });
    },
    [driver, content],
  );

  useEffect(() => startApp("file"), [startApp]);

  return {
    ...state,
    restart(mode) {
      setState({ ...state, isStarting: true });
      startApp(mode);
    },
  };
}
