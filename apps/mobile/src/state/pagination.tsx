import { QueryFallback } from "./QueryFallback";

interface PaginatedQuery {
  error: unknown;
  fetchNextPage: (options: { cancelRefetch: boolean }) => unknown;
  hasNextPage: boolean;
  isFetching: boolean;
}

/** List props that load the next page at the end, and show its progress or failure. */
export function getPaginationProps({
  error,
  fetchNextPage,
  hasNextPage,
  isFetching,
}: PaginatedQuery) {
  if (!hasNextPage) {
    return {};
  }
  const loadNextPage = () => fetchNextPage({ cancelRefetch: false });
  return {
    ListFooterComponent: <QueryFallback query={{ error, isFetching, refetch: loadNextPage }} />,
    onEndReached: loadNextPage,
    onEndReachedThreshold: 1,
  };
}
