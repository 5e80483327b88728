import { useInfiniteQuery } from "@tanstack/react-query";
import { useMemo } from "react";

import { unwrapData } from "../../api";
import { useConversations } from "../../inbox";
import type { CustomerSummary } from "../../protocol";
import { useApi, useDebouncedValue } from "../../state";
import { buildSearchKey, buildSearchTerms } from "../../text";

export interface CustomerMatch extends CustomerSummary {
  conversationId: string | null;
}

function useServerSearch(search: string) {
  const api = useApi();
  return useInfiniteQuery({
    queryFn: ({ pageParam: cursor, signal }) =>
      unwrapData(api.GET("/customers", { params: { query: { cursor, search } }, signal })),
    enabled: search !== "",
    gcTime: 60_000,
    getNextPageParam: (page) => page.nextCursor,
    initialPageParam: null as string | null,
    queryKey: ["customerSearch", search],
  });
}

/** Matches in the inbox on the phone, which need no network, followed by the server's matches. */
export function useCustomerSearch(search: string) {
  const debouncedSearch = useDebouncedValue(search);
  const inboxQuery = useConversations("all");
  const searchQuery = useServerSearch(debouncedSearch);

  const inboxMatches = useMemo(() => {
    const terms = buildSearchTerms(search);
    return (inboxQuery.data ?? [])
      .map(({ customer, id }): CustomerMatch => ({ ...customer, conversationId: id }))
      .filter(({ name }) => terms.every((term) => buildSearchKey(name).includes(term)));
  }, [inboxQuery.data, search]);

  const isTyping = search !== debouncedSearch;
  const inboxIds = new Set(inboxMatches.map(({ id }) => id));
  const serverMatches = (isTyping ? [] : (searchQuery.data?.pages ?? []))
    .flatMap((page) => page.items)
    .filter(({ id }) => !inboxIds.has(id))
    .map((customer): CustomerMatch => ({ ...customer, conversationId: null }));
  return {
    customers: [...inboxMatches, ...serverMatches],
    isTyping,
    query: search === "" ? inboxQuery : searchQuery,
  };
}
