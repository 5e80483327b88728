import { useQueryClient } from "@tanstack/react-query";

import type { ChannelResponse } from "../protocol";
import { useApi, useOnlineMutation } from "../state";
import { cacheChannel } from "./useChannels";

export function useUnlinkChannel(channel: ChannelResponse) {
  const api = useApi();
  const queryClient = useQueryClient();
  return useOnlineMutation({
    mutationFn: () =>
      api.DELETE("/channels/{channel_id}", { params: { path: { channel_id: channel.id } } }),
    onSuccess: () =>
      cacheChannel(queryClient, {
        ...channel,
        lastError: null,
        restrictionReason: null,
        status: "disconnected",
      }),
  });
}
