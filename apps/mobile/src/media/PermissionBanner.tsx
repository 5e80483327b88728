import CameraOff from "lucide-react-native/icons/camera-off";
import MicOff from "lucide-react-native/icons/mic-off";
import { useTranslation } from "react-i18next";

import { Banner } from "../design";
import { type PermissionName, useServices } from "../native";

interface PermissionBannerProps {
  isRounded?: boolean;
  permission: PermissionName;
}

export function PermissionBanner({ isRounded, permission }: PermissionBannerProps) {
  const { t } = useTranslation();
  const { permissions } = useServices();
  return (
    <Banner
      actionLabel={t("common.openSettings")}
      icon={permission === "camera" ? CameraOff : MicOff}
      isRounded={isRounded}
      message={t(`media.permissionDenied.${permission}`)}
      onAction={() => permissions.openSettings()}
    />
  );
}
