import { useTranslation } from "react-i18next";

import { showToast } from "../design";
import { useServices } from "../native";

export function useOpenUrl(): (url: string) => Promise<void> {
  const { t } = useTranslation();
  const { links } = useServices();
  return (url) => links.openUrl(url).catch(() => showToast(t("common.noApp"), "danger"));
}
