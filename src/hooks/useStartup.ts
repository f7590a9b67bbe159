import { useCallback, useEffect, useState } from "react";

import { closeIfCorrupt, startDatabase } from "../services/startup";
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
      const showFault = (fault: StorageFault): void =>
        setState((last) => ({ fault, failureCount: last.failureCount + 1, isStarting: false }));

      void startDatabase(() => openConnection(driver, mode), content).then(async (result) => {
        if ("fault" in result) return showFault(result.fault);
        const stores = createAppStores(result.database, result.data, mode === "memory");
        setState(({ failureCount }) => ({ stores, failureCount, isStarting: false }));
        if (await closeIfCorrupt(result.database)) showFault("corrupt");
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
