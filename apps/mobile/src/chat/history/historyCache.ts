import { infiniteQueryOptions, type QueryClient } from "@tanstack/react-query";

import { type ApiClient, unwrapData } from "../../api";
import type { MessageResponse } from "../../protocol";
import { truncatePages, updateQueryData } from "../../state";
import { mergeMessage, type MessageHistory } from "./mergeMessage";

const PREFETCHED_CONVERSATION_COUNT = 10;

function getHistoryKey(conversationId: string) {
  return ["messages", conversationId];
}

function fetchMessagePage(
  api: ApiClient,
  conversationId: string,
  query: { changedSince?: string; cursor?: string },
) {
  const params = { path: { conversation_id: conversationId }, query };
  return unwrapData(api.GET("/conversations/{conversation_id}/messages", { params }));
}

export function createHistoryOptions(api: ApiClient, conversationId: string) {
  return infiniteQueryOptions({
    queryKey: getHistoryKey(conversationId),
    queryFn: ({ pageParam }) => fetchMessagePage(api, conversationId, { cursor: pageParam }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
    meta: { persist: true },
    // Structural sharing compares by index, so one new message would copy all the others.
    structuralSharing: false,
  });
}

export function storeMessage(queryClient: QueryClient, message: MessageResponse): void {
  updateQueryData<MessageHistory>(queryClient, getHistoryKey(message.conversationId), (history) =>
    mergeMessage(history, message),
  );
}

/** A refetch reloads every loaded page, so a closed conversation keeps only its newest one. */
export function dropOlderPages(queryClient: QueryClient, conversationId: string): void {
  updateQueryData<MessageHistory>(queryClient, getHistoryKey(conversationId), (history) =>
    truncatePages(history, 1),
  );
}

/** Fetches the messages that were added or changed since the history was last synchronised. */
export async function catchUpHistory(
  queryClient: QueryClient,
  api: ApiClient,
  conversationId: string,
): Promise<void> {
  const options = createHistoryOptions(api, conversationId);
  const { pages } = await queryClient.ensureInfiniteQueryData(options);
  const { items, nextCursor, syncCursor } = await fetchMessagePage(api, conversationId, {
    changedSince: pages[0]?.syncCursor,
  });
  if (nextCursor !== null) {
    // Merging only the first page of changes would leave a gap.
    return queryClient.refetchQueries({ queryKey: options.queryKey }, { throwOnError: true });
  }
  updateQueryData<MessageHistory>(queryClient, options.queryKey, (history) =>
    items.reduce(mergeMessage, {
      ...history,
      pages: history.pages.map((page) => ({ ...page, syncCursor })),
    }),
  );
}

/** Closed conversations may have missed events, so each is refetched when it next opens. */
export function invalidateClosedHistories(queryClient: QueryClient): Promise<void> {
  return queryClient.invalidateQueries({
    queryKey: ["messages"],
    refetchType: "none",
    type: "inactive",
  });
}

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
