import { type QueryClient, useQueryClient } from "@tanstack/react-query";

import { type ApiClient, unwrapData } from "../api";
import { updateQueryData, useApi, useCatchUp, useRealtimeEvent } from "../state";
import {
  cacheConversation,
  CONVERSATION_QUERY_KEY,
  getInboxQueryKey,
  INBOX_QUERY_KEY,
  reloadList,
} from "./conversationCache";
import { type ConversationList, INBOX_FILTERS, type InboxFilter } from "./conversationList";

async function catchUpList(
  api: ApiClient,
  queryClient: QueryClient,
  filter: InboxFilter,
): Promise<void> {
  const queryKey = getInboxQueryKey(filter);
  const query = queryClient.getQueryCache().find<ConversationList>({ queryKey });
  if (!query?.isActive()) {
    return query?.invalidate();
  }
  // A response that is in flight can predate the socket, so the catch-up starts from its cursor.
  await Promise.allSettled([query.promise]);
  const changedSince = query.state.data?.pages[0]?.syncCursor;
  if (changedSince === undefined) {
    return reloadList(queryClient, filter);
  }
  // Unfiltered, so that the response includes the rows that have left the filter.
  const { items, nextCursor, syncCursor } = await unwrapData(
    api.GET("/conversations", { params: { query: { changedSince } } }),
  );
  if (nextCursor !== null) {
    return reloadList(queryClient, filter);
  }
  items.forEach((conversation) => cacheConversation(queryClient, conversation));
  updateQueryData<ConversationList>(queryClient, queryKey, (list) => ({
    ...list,
    pages: list.pages.map((page) => ({ ...page, syncCursor })),
  }));
}

/** Keeps the cached conversations current. */
export function InboxListener() {
  const api = useApi();
  const queryClient = useQueryClient();

  useRealtimeEvent("conversation.updated", (conversation) =>
    cacheConversation(queryClient, conversation),
  );

  useRealtimeEvent("channel.status", () => {
    void queryClient.invalidateQueries({ queryKey: INBOX_QUERY_KEY });
    void queryClient.invalidateQueries({ queryKey: CONVERSATION_QUERY_KEY });
  });

  useCatchUp(() =>
    Promise.all([
      ...INBOX_FILTERS.map((filter) => catchUpList(api, queryClient, filter)),
      queryClient.invalidateQueries({ queryKey: CONVERSATION_QUERY_KEY }, { throwOnError: true }),
    ]),
  );

  return null;
}
