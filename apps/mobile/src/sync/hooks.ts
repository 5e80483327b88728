import { useMutation } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";

import { showToast } from "../design";
import { useListener } from "../state";
import { listBlockedOperations } from "./dependencies";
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

/** The rejected operations on `entityId` and those that they block. A correction replaces them. */
export function useBlockedOperations(entityId: string): QueuedOperation[] {
  return listBlockedOperations(useQueuedOperations()).filter(
    (operation) => operation.entityId === entityId,
  );
}

/** Calls `listener` with each accepted operation and its response, before it leaves the queue. */
export function useSyncedListener(listener: SyncedListener): void {
  useListener(useSync().listeners, listener);
}

/** A mutation that changes the write queue, and reports a failure to store the change. */
export function useQueueMutation<Variables = void>(
  mutationFn: (variables: Variables) => Promise<void>,
) {
  const { t } = useTranslation();
  return useMutation({ mutationFn, onError: () => showToast(t("sync.storageFailed"), "danger") });
}
