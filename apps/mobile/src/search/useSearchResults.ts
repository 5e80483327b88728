import { keepPreviousData, useInfiniteQuery } from "@tanstack/react-query";

import { unwrapData } from "../api";
import { useApi, useDebouncedValue } from "../state";

export function useSearchResults(text: string) {
  const api = useApi();
  const query = useDebouncedValue(text);
  return useInfiniteQuery({
    queryFn: ({ pageParam: cursor, signal }) =>
      unwrapData(api.GET("/search", { params: { query: { cursor, query } }, signal })),
    gcTime: 0,
    getNextPageParam: (page) => page.nextCursor,
    initialPageParam: null as string | null,
    placeholderData: keepPreviousData,
    queryKey: ["search", query],
    select: ({ pages }) => pages.flatMap((page) => page.items),
  });
}
