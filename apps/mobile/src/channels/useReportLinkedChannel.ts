import { useQueryClient } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";

import { showToast } from "../design";
import type { ChannelResponse } from "../protocol";
import { cacheChannel } from "./useChannels";

export function useReportLinkedChannel(): (channel: ChannelResponse) => void {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  return (channel) => {
    cacheChannel(queryClient, channel);
    showToast(t("channels.linked", { name: channel.displayName }), "success");
  };
}
