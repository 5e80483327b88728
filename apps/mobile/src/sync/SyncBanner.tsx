import { useNavigation } from "@react-navigation/native";
import CloudUpload from "lucide-react-native/icons/cloud-upload";
import WifiOff from "lucide-react-native/icons/wifi-off";
import { useTranslation } from "react-i18next";

import { Banner } from "../design";
import { OfflineBanner, useDebouncedValue, useIsOnline } from "../state";
import { useQueuedOperations } from "./hooks";

// On a good connection a write syncs sooner, and the banner would only make the list jump.
const PENDING_DELAY_MS = 3_000;

/** The one banner of a screen with queued writes. It includes the offline notice. */
export function SyncBanner() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const operations = useQueuedOperations();
  const count = operations.length;
  const rejectedCount = operations.filter((operation) => operation.failure).length;
  const isDelayed = useDebouncedValue(count > 0, PENDING_DELAY_MS);
  const action = { actionLabel: t("common.view"), onAction: () => navigation.navigate("Sync") };

  if (rejectedCount > 0) {
    return (
      <Banner
        {...action}
        message={t("sync.rejectedCount", { count: rejectedCount })}
        tone="danger"
      />
    );
  }
  if (count > 0 && !isOnline) {
    return (
      <Banner
        {...action}
        icon={WifiOff}
        message={t("sync.offlineCount", { count })}
        tone="warning"
      />
    );
  }
  if (count > 0 && isDelayed) {
    return (
      <Banner
        {...action}
        icon={CloudUpload}
        message={t("sync.pendingCount", { count })}
        tone="warning"
      />
    );
  }
  return <OfflineBanner />;
}
