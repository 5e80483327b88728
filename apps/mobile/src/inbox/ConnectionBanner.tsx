import RefreshCw from "lucide-react-native/icons/refresh-cw";
import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";

import { Banner } from "../design";
import { OfflineBanner, useIsForeground, useIsOnline, useIsSocketOpen } from "../state";

// An ordinary reconnection takes less, and a banner would only make the list jump.
const CONNECTING_DELAY_MS = 5_000;

/** Says why the inbox is not live: there is no network, or the network moves no data. */
export function ConnectionBanner() {
  const { t } = useTranslation();
  const isForeground = useIsForeground();
  const isOnline = useIsOnline();
  const isSocketOpen = useIsSocketOpen();
  const isConnecting = isForeground && isOnline && !isSocketOpen;
  const [isDelayed, setIsDelayed] = useState(false);

  useEffect(() => {
    const timer = setTimeout(
      () => setIsDelayed(isConnecting),
      isConnecting ? CONNECTING_DELAY_MS : 0,
    );
    return () => clearTimeout(timer);
  }, [isConnecting]);

  if (isConnecting && isDelayed) {
    return <Banner icon={RefreshCw} message={t("inbox.connecting")} />;
  }
  return <OfflineBanner message={t("common.offlineMessages")} />;
}
