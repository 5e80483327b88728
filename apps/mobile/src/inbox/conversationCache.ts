import type { QueryClient } from "@tanstack/react-query";

import type { ConversationResponse } from "../protocol";
import { truncatePages, updateQueryData } from "../state";
import {
  type ConversationList,
  findConversation,
  INBOX_FILTERS,
  type InboxFilter,
  mergeConversation,
} from "./conversationList";

export const INBOX_QUERY_KEY = ["inbox"];
export const CONVERSATION_QUERY_KEY = ["conversation"];

export const getInboxQueryKey = (filter: InboxFilter) => [...INBOX_QUERY_KEY, filter];
export const getConversationQueryKey = (conversationId: string) => [
  ...CONVERSATION_QUERY_KEY,
  conversationId,
];

/** The newest copy that any query holds. */
export function findCachedConversation(
  queryClient: QueryClient,
  conversationId: string,
): ConversationResponse | undefined {
  const rows = INBOX_FILTERS.map((filter) => {
    const list = queryClient.getQueryData<ConversationList>(getInboxQueryKey(filter));
    return list && findConversation(list, conversationId);
  });
  return [
    queryClient.getQueryData<ConversationResponse>(getConversationQueryKey(conversationId)),
    ...rows,
  ]
    .filter((copy) => copy !== undefined)
    .sort((left, right) => right.version - left.version)[0];
}

/** Applies a change to every loaded list and to the conversation's own query. */
export function cacheConversation(
  queryClient: QueryClient,
  conversation: ConversationResponse,
): void {
  // Events and responses arrive in any order, and a filtered list forgets the version of a row
  // that it has removed.
  const cached = findCachedConversation(queryClient, conversation.id);
  const newest = cached && cached.version > conversation.version ? cached : conversation;
  for (const filter of INBOX_FILTERS) {
    updateQueryData<ConversationList>(queryClient, getInboxQueryKey(filter), (list) =>
      mergeConversation(list, filter, newest),
    );
  }
  updateQueryData<ConversationResponse>(
    queryClient,
    getConversationQueryKey(newest.id),
    (current) => (current.version > newest.version ? current : newest),
  );
}

/** Refetches the first page only, because each loaded page would cost a request. */
export async function reloadList(queryClient: QueryClient, filter: InboxFilter): Promise<void> {
  const queryKey = getInboxQueryKey(filter);
  queryClient.setQueryData<ConversationList>(queryKey, (list) => list && truncatePages(list, 1));
  await queryClient.invalidateQueries({ queryKey }, { throwOnError: true });
}
