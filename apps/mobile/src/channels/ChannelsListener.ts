import { useQueryClient } from "@tanstack/react-query";

import { useCatchUp, useRealtimeEvent } from "../state";
import { cacheChannel, CHANNELS_QUERY_KEY } from "./useChannels";

export function ChannelsListener() {
  const queryClient = useQueryClient();
  useRealtimeEvent("channel.status", (channel) => cacheChannel(queryClient, channel));
  useCatchUp(() =>
    queryClient.invalidateQueries({ queryKey: CHANNELS_QUERY_KEY }, { throwOnError: true }),
  );
  return null;
}
