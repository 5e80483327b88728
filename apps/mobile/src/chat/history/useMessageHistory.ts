import { useInfiniteQuery, useQueryClient } from "@tanstack/react-query";
import { useEffect, useMemo } from "react";

import { flattenPages, useApi, useCatchUp } from "../../state";
import { catchUpHistory, createHistoryOptions, dropOlderPages } from "./historyCache";

const ERROR_REFETCH_INTERVAL_MS = 10_000;

export type HistoryQuery = ReturnType<typeof useMessageHistory>["query"];

/** The server's messages of one conversation, newest first. */
export function useMessageHistory(conversationId: string) {
  const api = useApi();
  const queryClient = useQueryClient();
  const query = useInfiniteQuery({
    ...createHistoryOptions(api, conversationId),
    // A failed fetch invalidates the query. Unlike the error, that survives a merged event.
    refetchInterval: ({ state }) => state.isInvalidated && ERROR_REFETCH_INTERVAL_MS,
    refetchOnMount: "always",
    // Both events reopen the socket, and the catch-up then fetches only the changes.
    refetchOnReconnect: false,
    refetchOnWindowFocus: false,
    // `isStale` then means that the history may have a gap.
    staleTime: Infinity,
  });
  useCatchUp(() => catchUpHistory(queryClient, api, conversationId));
  useEffect(() => () => dropOlderPages(queryClient, conversationId), [conversationId, queryClient]);

  const messages = useMemo(() => flattenPages(query.data), [query.data]);
  return { messages, query };
}
