import { type OperationInput, useQueueMutation, useWriteQueue } from "../../sync";

/** Enqueues an operation in place of `replacedIds`. A null operation succeeds without a write. */
export function useOrderWrite(replacedIds: string[] = []) {
  const queue = useWriteQueue();
  return useQueueMutation(async (operation: OperationInput | null) => {
    if (operation) {
      await queue.enqueueOperations([operation], replacedIds);
    }
  });
}
