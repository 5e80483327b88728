import type { QueryClient } from "@tanstack/react-query";

import { type ApiClient, unwrapData } from "../../api";
import { createHistoryOptions } from "./historyCache";

const PREFETCHED_CONVERSATION_COUNT = 10;

/** Fetches the newest page unless it already has the message `lastMessageId`. */
export async function prefetchHistory(
  queryClient: QueryClient,
  api: ApiClient,
  conversationId: string,
  lastMessageId: string | null,
): Promise<void> {
  const options = createHistoryOptions(api, conversationId);
  const newestPage = queryClient.getQueryData(options.queryKey)?.pages[0];
  if (!newestPage?.items.some(({ id }) => id === lastMessageId)) {
    await queryClient.prefetchInfiniteQuery(options);
  }
}

/** Lets the newest conversations open at once, and offline. */
export async function prefetchRecentHistories(
  queryClient: QueryClient,
  api: ApiClient,
): Promise<void> {
  const params = { query: { limit: PREFETCHED_CONVERSATION_COUNT } };
  const { items: conversations } = await unwrapData(api.GET("/conversations", { params }));
  // One request at a time leaves a slow connection free for what the seller is doing.
  for (const { id, lastMessageId } of conversations) {
    await prefetchHistory(queryClient, api, id, lastMessageId);
  }
}
