import { useEffect, useState } from "react";

import { useAppStateListener } from "./useAppStateListener";

const REFRESH_INTERVAL_MS = 15_000;

/** Returns the current time, refreshed often enough for a display in minutes. */
export function useNow(): number {
  const [now, setNow] = useState(Date.now);

  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), REFRESH_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);
  useAppStateListener(() => setNow(Date.now()));

  return now;
}
