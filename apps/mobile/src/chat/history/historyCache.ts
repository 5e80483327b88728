import { infiniteQueryOptions, type QueryClient } from "@tanstack/react-query";

import { type ApiClient, unwrapData } from "../../api";
import type { MessageResponse } from "../../protocol";
import { CURSOR_PAGINATION, truncatePages, updateQueryData } from "../../state";
import { mergeMessage, type MessageHistory } from "./mergeMessage";

const HISTORY_QUERY_KEY = ["messages"];

function getHistoryQueryKey(conversationId: string) {
  return [...HISTORY_QUERY_KEY, conversationId];
}

function fetchMessagePage(
  api: ApiClient,
  conversationId: string,
  query: { changedSince?: string; cursor?: string | null },
) {
  const params = { path: { conversation_id: conversationId }, query };
  return unwrapData(api.GET("/conversations/{conversation_id}/messages", { params }));
}

export function createHistoryOptions(api: ApiClient, conversationId: string) {
  return infiniteQueryOptions({
    ...CURSOR_PAGINATION,
    queryKey: getHistoryQueryKey(conversationId),
    queryFn: ({ pageParam }) => fetchMessagePage(api, conversationId, { cursor: pageParam }),
    meta: { persist: true },
    // Structural sharing compares by index, so one new message would copy all the others.
    structuralSharing: false,
  });
}

export function cacheMessage(queryClient: QueryClient, message: MessageResponse): void {
  updateQueryData<MessageHistory>(
    queryClient,
    getHistoryQueryKey(message.conversationId),
    (history) => mergeMessage(history, message),
  );
}

/** A refetch reloads every loaded page, so a closed conversation keeps only its newest one. */
export function dropOlderPages(queryClient: QueryClient, conversationId: string): void {
  updateQueryData<MessageHistory>(queryClient, getHistoryQueryKey(conversationId), (history) =>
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
    queryKey: HISTORY_QUERY_KEY,
    refetchType: "none",
    type: "inactive",
  });
}
