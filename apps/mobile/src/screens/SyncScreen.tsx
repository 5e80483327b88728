import CloudCheck from "lucide-react-native/icons/cloud-check";
import RefreshCw from "lucide-react-native/icons/refresh-cw";
import { useTranslation } from "react-i18next";

import { Button, EmptyState, Screen } from "../design";
import { OfflineBanner, useIsOnline } from "../state";
import { listBlockedOperations, OperationList, useQueuedOperations, useSync } from "../sync";

export function SyncScreen() {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { retryNow } = useSync();
  const operations = useQueuedOperations();
  const canSend = isOnline && operations.length > listBlockedOperations(operations).length;

  if (operations.length === 0) {
    return (
      <Screen>
        <EmptyState
          icon={CloudCheck}
          message={t("sync.emptyMessage")}
          title={t("sync.emptyTitle")}
        />
      </Screen>
    );
  }
  return (
    <Screen
      footer={canSend && <Button icon={RefreshCw} label={t("sync.syncNow")} onPress={retryNow} />}
      header={<OfflineBanner message={t("sync.offline")} />}
      layout="list"
    >
      <OperationList operations={operations} />
    </Screen>
  );
}
