import { useEffect, useEffectEvent } from "react";
import { useStore } from "zustand";

import type { QueuedOperation } from "./operations";
import type { SyncedListener } from "./replay";
import { useSync } from "./SyncProvider";
import type { WriteQueue } from "./writeQueue";

export function useWriteQueue(): WriteQueue {
  return useSync().queue;
}

/** Every operation that has not synced, rejected ones included, in replay order. */
export function useQueuedOperations(): QueuedOperation[] {
  return useStore(useWriteQueue().store, (state) => state.operations);
}

/** Calls `listener` with each accepted operation and its response, before it leaves the queue. */
export function useSyncedListener(listener: SyncedListener): void {
  const { listeners } = useSync();
  const handleSynced = useEffectEvent(listener);
  useEffect(() => {
    const subscription: SyncedListener = (operation, response) => handleSynced(operation, response);
    listeners.add(subscription);
    return () => void listeners.delete(subscription);
  }, [listeners]);
}
