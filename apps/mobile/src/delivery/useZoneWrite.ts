import { useMutation } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";

import { showToast } from "../design";
import {
  listBlockedOperations,
  type OperationInput,
  useQueuedOperations,
  useWriteQueue,
} from "../sync";

/** Enqueues a zone's operation. It replaces the whole zone, so it supersedes the rejected ones. */
export function useZoneWrite(onSuccess: () => void) {
  const { t } = useTranslation();
  const queue = useWriteQueue();
  const operations = useQueuedOperations();
  return useMutation({
    mutationFn(operation: OperationInput) {
      const replacedIds = listBlockedOperations(operations)
        .filter(({ entityId }) => entityId === operation.entityId)
        .map(({ id }) => id);
      return queue.enqueueOperations([operation], replacedIds);
    },
    onError: () => showToast(t("sync.storageFailed"), "danger"),
    onSuccess,
  });
}
