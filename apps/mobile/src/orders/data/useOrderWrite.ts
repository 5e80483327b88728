import { useMutation } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";

import { showToast } from "../../design";
import { type OperationInput, useWriteQueue } from "../../sync";

/** Enqueues an operation in place of `replacedIds`. A null operation succeeds without a write. */
export function useOrderWrite(replacedIds: string[] = []) {
  const { t } = useTranslation();
  const queue = useWriteQueue();
  return useMutation({
    async mutationFn(operation: OperationInput | null) {
      if (operation) {
        await queue.enqueueOperations([operation], replacedIds);
      }
    },
    onError: () => showToast(t("sync.storageFailed"), "danger"),
  });
}
