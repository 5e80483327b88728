import { useEffect, useState } from "react";

import { useServices } from "../native";

/** Epoch milliseconds, updated every `intervalMs` and on return from the background. */
export function useNow(intervalMs = 60_000): number {
  const { appState } = useServices();
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const updateNow = () => setNow(Date.now());
    const timer = setInterval(updateNow, intervalMs);
    const unsubscribe = appState.subscribe(updateNow);
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  }, [appState, intervalMs]);
  return now;
}
