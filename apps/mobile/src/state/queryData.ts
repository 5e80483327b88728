import type { InfiniteData, QueryClient, QueryKey } from "@tanstack/react-query";

interface CursorPagination {
  getNextPageParam: (page: { nextCursor: string | null }) => string | null;
  initialPageParam: string | null;
}

/** The options with which an infinite query follows a list's `nextCursor`. */
export const CURSOR_PAGINATION: CursorPagination = {
  getNextPageParam: (page) => page.nextCursor,
  initialPageParam: null,
};

export function flattenPages<Item>(data: InfiniteData<{ items: Item[] }> | undefined): Item[] {
  return data?.pages.flatMap((page) => page.items) ?? [];
}

export function truncatePages<Page, Param>(
  data: InfiniteData<Page, Param>,
  pageCount: number,
): InfiniteData<Page, Param> {
  return { pageParams: data.pageParams.slice(0, pageCount), pages: data.pages.slice(0, pageCount) };
}

/** Replaces the element of `items` that has the id of `item`, or appends `item`. */
export function upsertItem<Item extends { id: string }>(items: Item[], item: Item): Item[] {
  return items.some(({ id }) => id === item.id)
    ? items.map((current) => (current.id === item.id ? item : current))
    : [...items, item];
}

/**
 * Applies `update` to a query's data, if it has any. A response that is in flight may predate the
 * change, so `update` is applied to that response too and must be idempotent.
 */
export function updateQueryData<Data>(
  queryClient: QueryClient,
  queryKey: QueryKey,
  update: (data: Data) => Data,
): void {
  const query = queryClient
    .getQueryCache()
    .get(queryClient.defaultQueryOptions({ queryKey }).queryHash);

  function applyUpdate() {
    // setQueryData marks the query as fresh, but a partial update does not replace a refetch.
    const { dataUpdatedAt, isInvalidated } = query?.state ?? {};
    queryClient.setQueryData<Data>(
      queryKey,
      (data) => (data === undefined ? undefined : update(data)),
      { updatedAt: dataUpdatedAt },
    );
    if (isInvalidated) {
      query?.invalidate();
    }
  }

  applyUpdate();
  if (query?.state.fetchStatus === "fetching") {
    query.promise?.then(applyUpdate, () => {});
  }
}
