export { listBlockedOperations } from "./dependencies";
export {
  useBlockedOperations,
  useQueuedOperations,
  useQueueMutation,
  useSyncedListener,
  useWriteQueue,
} from "./hooks";
export { NotSyncedBadge } from "./NotSyncedBadge";
export { OperationList } from "./OperationList";
export type { OperationInput, QueuedOperation } from "./operations";
export { countQueuedOperations } from "./queueStorage";
export { SyncBanner } from "./SyncBanner";
export { SyncProvider, useSync } from "./SyncProvider";
export { translateFailure } from "./translateFailure";
