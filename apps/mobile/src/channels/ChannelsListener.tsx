import { useQueryClient } from "@tanstack/react-query";

import { useCatchUp, useRealtimeEvent } from "../state";
import { CHANNELS_QUERY_KEY, upsertCachedChannel } from "./useChannels";

export function ChannelsListener() {
  const queryClient = useQueryClient();
  useRealtimeEvent("channel.status", (channel) => upsertCachedChannel(queryClient, channel));
  useCatchUp(() =>
    queryClient.invalidateQueries({ queryKey: CHANNELS_QUERY_KEY }, { throwOnError: true }),
  );
  return null;
}
