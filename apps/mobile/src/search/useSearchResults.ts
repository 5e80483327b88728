import { keepPreviousData, useInfiniteQuery } from "@tanstack/react-query";

import { unwrapData } from "../api";
import { CURSOR_PAGINATION, flattenPages, useApi, useDebouncedValue } from "../state";

export function useSearchResults(text: string) {
  const api = useApi();
  const query = useDebouncedValue(text);
  return useInfiniteQuery({
    ...CURSOR_PAGINATION,
    queryFn: ({ pageParam: cursor, signal }) =>
      unwrapData(api.GET("/search", { params: { query: { cursor, query } }, signal })),
    gcTime: 0,
    placeholderData: keepPreviousData,
    queryKey: ["search", query],
    select: flattenPages,
  });
}
