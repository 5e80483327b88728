import CircleAlert from "lucide-react-native/icons/circle-alert";
import CloudUpload from "lucide-react-native/icons/cloud-upload";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";

import { Badge } from "../design";
import { useWriteQueue } from "./hooks";
import type { QueuedOperation } from "./operations";

function getSyncStatus(operations: QueuedOperation[], entityId: string) {
  const entityOperations = operations.filter((operation) => operation.entityId === entityId);
  if (entityOperations.length === 0) {
    return "synced";
  }
  return entityOperations.some((operation) => operation.failure) ? "rejected" : "pending";
}

interface NotSyncedBadgeProps {
  entityId: string;
}

/** Renders nothing when the queue has no operation on `entityId`. */
export function NotSyncedBadge({ entityId }: NotSyncedBadgeProps) {
  const { t } = useTranslation();
  const status = useStore(useWriteQueue().store, ({ operations }) =>
    getSyncStatus(operations, entityId),
  );
  switch (status) {
    case "synced":
      return null;
    case "pending":
      return <Badge icon={CloudUpload} label={t("sync.notSynced")} tone="warning" />;
    case "rejected":
      return <Badge icon={CircleAlert} label={t("sync.failed")} tone="danger" />;
  }
}
