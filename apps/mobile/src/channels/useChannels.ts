import { type QueryClient, useQuery } from "@tanstack/react-query";

import { unwrapData } from "../api";
import type { ChannelResponse } from "../protocol";
import { updateQueryData, upsertItem, useApi } from "../state";

export const CHANNELS_QUERY_KEY = ["channels"];

export function useChannels() {
  const api = useApi();
  return useQuery({
    meta: { persist: true },
    queryFn: async ({ signal }) => (await unwrapData(api.GET("/channels", { signal }))).items,
    queryKey: CHANNELS_QUERY_KEY,
  });
}

export function cacheChannel(queryClient: QueryClient, channel: ChannelResponse): void {
  updateQueryData<ChannelResponse[]>(queryClient, CHANNELS_QUERY_KEY, (channels) =>
    upsertItem(channels, channel),
  );
}
