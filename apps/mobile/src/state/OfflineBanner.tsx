import WifiOff from "lucide-react-native/icons/wifi-off";
import { useTranslation } from "react-i18next";

import { Banner } from "../design";
import { useIsOnline } from "./useDeviceState";

interface OfflineBannerProps {
  message?: string;
}

export function OfflineBanner({ message }: OfflineBannerProps) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  return isOnline ? null : (
    <Banner icon={WifiOff} message={message ?? t("common.offlineData")} tone="warning" />
  );
}
