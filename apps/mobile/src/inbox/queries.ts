import {
  infiniteQueryOptions,
  useInfiniteQuery,
  useQuery,
  useQueryClient,
} from "@tanstack/react-query";

import { type ApiClient, unwrapData } from "../api";
import { formatBadgeCount } from "../design";
import { CURSOR_PAGINATION, useApi } from "../state";
import {
  findCachedConversation,
  getConversationQueryKey,
  getInboxQueryKey,
} from "./conversationCache";
import { type ConversationList, type InboxFilter, listConversations } from "./conversationList";

function createInboxOptions(api: ApiClient, filter: InboxFilter) {
  return infiniteQueryOptions({
    ...CURSOR_PAGINATION,
    queryFn: ({ pageParam: cursor, signal }) =>
      unwrapData(api.GET("/conversations", { params: { query: { cursor, filter } }, signal })),
    meta: { persist: true },
    queryKey: getInboxQueryKey(filter),
    // Socket events and catch-up keep the list current.
    staleTime: Infinity,
    // Structural sharing compares by index, so it would copy every row that a new one shifts.
    structuralSharing: false,
  });
}

export function useConversations(filter: InboxFilter) {
  return useInfiniteQuery({ ...createInboxOptions(useApi(), filter), select: listConversations });
}

function formatUnreadBadge({ pages }: ConversationList): string | undefined {
  const count = pages.reduce((sum, page) => sum + page.items.length, 0);
  return count === 0
    ? undefined
    : formatBadgeCount(count, { hasMore: Boolean(pages.at(-1)?.nextCursor) });
}

/** The number of unread conversations, or `undefined` when there are none. */
export function useUnreadBadge(): string | undefined {
  return useInfiniteQuery({ ...createInboxOptions(useApi(), "unread"), select: formatUnreadBadge })
    .data;
}

export function useConversation(conversationId: string) {
  const api = useApi();
  const queryClient = useQueryClient();
  return useQuery({
    initialData: () => findCachedConversation(queryClient, conversationId),
    initialDataUpdatedAt: () => Date.now(),
    meta: { persist: true },
    queryFn: ({ signal }) =>
      unwrapData(
        api.GET("/conversations/{conversation_id}", {
          params: { path: { conversation_id: conversationId } },
          signal,
        }),
      ),
    queryKey: getConversationQueryKey(conversationId),
    // A list's copy can have an outdated channelStatus, which changes without a new version.
    staleTime: 0,
  });
}
