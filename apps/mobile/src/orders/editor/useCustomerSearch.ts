import { useInfiniteQuery } from "@tanstack/react-query";
import { useMemo } from "react";

import { unwrapData } from "../../api";
import { formatPhone } from "../../delivery";
import { useConversations } from "../../inbox";
import type { ConversationResponse, CustomerSummary } from "../../protocol";
import { CURSOR_PAGINATION, flattenPages, useApi, useDebouncedValue } from "../../state";
import { buildSearchKey, filterByQuery } from "../../text";

interface CustomerMatch extends CustomerSummary {
  conversationId: string | null;
}

function buildEntry({ customer, id }: ConversationResponse) {
  const match: CustomerMatch = { ...customer, conversationId: id };
  const nationalNumber = formatPhone(customer.phone ?? "").replaceAll(" ", "");
  return { match, searchKey: `${buildSearchKey(customer.name)} ${nationalNumber}` };
}

function useServerSearch(search: string) {
  const api = useApi();
  return useInfiniteQuery({
    ...CURSOR_PAGINATION,
    queryFn: ({ pageParam: cursor, signal }) =>
      unwrapData(api.GET("/customers", { params: { query: { cursor, search } }, signal })),
    enabled: search !== "",
    gcTime: 60_000,
    queryKey: ["customerSearch", search],
  });
}

/** Matches in the inbox on the phone, which need no network, followed by the server's matches. */
export function useCustomerSearch(search: string) {
  const debouncedSearch = useDebouncedValue(search);
  const inboxQuery = useConversations("all");
  const searchQuery = useServerSearch(debouncedSearch);

  const inboxEntries = useMemo(() => inboxQuery.data?.map(buildEntry) ?? [], [inboxQuery.data]);
  const inboxMatches = filterByQuery(inboxEntries, search, ({ searchKey }) => searchKey).map(
    ({ match }) => match,
  );

  const isTyping = search !== debouncedSearch;
  const inboxIds = new Set(inboxMatches.map(({ id }) => id));
  const serverMatches = (isTyping ? [] : flattenPages(searchQuery.data))
    .filter(({ id }) => !inboxIds.has(id))
    .map((customer): CustomerMatch => ({ ...customer, conversationId: null }));
  return {
    customers: [...inboxMatches, ...serverMatches],
    isTyping,
    query: search === "" ? inboxQuery : searchQuery,
  };
}
