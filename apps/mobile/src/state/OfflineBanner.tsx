import RefreshCw from "lucide-react-native/icons/refresh-cw";
import WifiOff from "lucide-react-native/icons/wifi-off";
import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";

import { Banner } from "../design";
import { useIsSocketOpen } from "./RealtimeProvider";
import { useIsForeground, useIsOnline } from "./useDeviceState";

// An ordinary reconnection takes less, and a banner would only make the content jump.
const STALL_DELAY_MS = 5_000;

/** Whether the device reports a network, but the socket has not opened for `STALL_DELAY_MS`. */
function useIsConnectionStalled(): boolean {
  const isForeground = useIsForeground();
  const isOnline = useIsOnline();
  const isSocketOpen = useIsSocketOpen();
  const isConnecting = isForeground && isOnline && !isSocketOpen;
  const [isStalled, setIsStalled] = useState(false);

  useEffect(() => {
    if (!isConnecting) {
      return undefined;
    }
    const timer = setTimeout(() => setIsStalled(true), STALL_DELAY_MS);
    return () => {
      clearTimeout(timer);
      setIsStalled(false);
    };
  }, [isConnecting]);

  return isStalled;
}

interface OfflineBannerProps {
  /** Shown when the device has no network. */
  message?: string;
}

/** Says why the screen is not live: there is no network, or the network moves no data. */
export function OfflineBanner({ message }: OfflineBannerProps) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const isStalled = useIsConnectionStalled();
  if (!isOnline) {
    return <Banner icon={WifiOff} message={message ?? t("common.offlineData")} tone="warning" />;
  }
  return isStalled && <Banner icon={RefreshCw} message={t("common.connecting")} tone="warning" />;
}
