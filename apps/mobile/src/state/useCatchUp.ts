import { useEffect, useEffectEvent, useState } from "react";

import { isTransientError } from "../api";
import { useServices } from "../native";
import { useNotifications } from "./RealtimeProvider";

const RETRY_DELAY_MS = 5_000;

/**
 * Calls `handler` each time the socket opens, to fetch the changes that it did not deliver.
 * That includes the first time, because a response can predate the first connection.
 * After a transient error, `handler` is called again until it succeeds.
 */
export function useCatchUp(handler: () => unknown): void {
  const { appState, network } = useServices();
  const [attemptCount, setAttemptCount] = useState(0);
  const runHandler = useEffectEvent(async () => handler());

  useNotifications(({ type }) => {
    if (type === "socket.open") {
      setAttemptCount((count) => count + 1);
    }
  });

  useEffect(() => {
    if (attemptCount === 0 || !network.isOnline() || !appState.isForeground()) {
      return undefined;
    }
    let isCurrent = true;
    let retryTimer: ReturnType<typeof setTimeout> | undefined;
    runHandler().catch((error: unknown) => {
      if (isCurrent && isTransientError(error)) {
        retryTimer = setTimeout(() => setAttemptCount((count) => count + 1), RETRY_DELAY_MS);
      }
    });
    return () => {
      isCurrent = false;
      clearTimeout(retryTimer);
    };
  }, [appState, attemptCount, network]);
}
