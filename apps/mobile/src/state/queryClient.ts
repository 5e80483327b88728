import { QueryClient } from "@tanstack/react-query";

import { isTransientError } from "../api";

declare module "@tanstack/react-query" {
  interface Register {
    /** `persist` saves the query's data on the device for offline use. */
    queryMeta: { persist?: boolean };
  }
}

const STALE_TIME_MS = 30_000;
// Garbage collection also removes a query's persisted copy.
const GC_TIME_MS = 14 * 24 * 60 * 60 * 1000;

/** For data that is fetched only to be available offline. A weak connection reconnects often. */
export const PREFETCH_STALE_TIME_MS = 15 * 60_000;

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      // A paused mutation would run later without the seller's action.
      mutations: { gcTime: 0, networkMode: "always" },
      queries: {
        gcTime: GC_TIME_MS,
        retry: (failureCount, error) => failureCount < 1 && isTransientError(error),
        staleTime: STALE_TIME_MS,
      },
    },
  });
}

/** TanStack Query does this when the network returns, but not when a stalled one recovers. */
export function refetchFailedQueries(queryClient: QueryClient): Promise<void> {
  return queryClient.refetchQueries(
    { predicate: ({ state }) => isTransientError(state.error), type: "active" },
    { cancelRefetch: false },
  );
}
