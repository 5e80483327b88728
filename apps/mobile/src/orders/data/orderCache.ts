import type { InfiniteData, QueryClient, QueryKey } from "@tanstack/react-query";

import type { OrderResponse, PageOrderResponse } from "../../protocol";
import { flattenPages, updateQueryData } from "../../state";
import type { Order, OrderStatus } from "../order";

export type OrderFilter = { customerId: string | null } | { status: OrderStatus };
type OrderPages = InfiniteData<PageOrderResponse>;

// The persisted cache is bounded per first key element, so customers' lists cannot evict the tabs'.
const STATUS_ORDERS_QUERY_KEY = ["orders"];
const CUSTOMER_ORDERS_QUERY_KEY = ["customerOrders"];

export function getOrderListQueryKey(filter: OrderFilter): QueryKey {
  return [...("status" in filter ? STATUS_ORDERS_QUERY_KEY : CUSTOMER_ORDERS_QUERY_KEY), filter];
}

export function getOrderQueryKey(orderId: string): QueryKey {
  return ["order", orderId];
}

export function matchesFilter(order: Order, filter: OrderFilter): boolean {
  return "status" in filter
    ? order.status === filter.status
    : order.customerId !== null && order.customerId === filter.customerId;
}

function getCachedLists(queryClient: QueryClient) {
  return [STATUS_ORDERS_QUERY_KEY, CUSTOMER_ORDERS_QUERY_KEY].flatMap((queryKey) =>
    queryClient.getQueriesData<OrderPages>({ queryKey }),
  );
}

export function findListedOrder(queryClient: QueryClient, orderId: string) {
  return getCachedLists(queryClient)
    .flatMap(([, data]) => flattenPages(data))
    .find((order) => order.id === orderId);
}

/** Lists are sorted when they are read, so a matching order always joins the first page. */
function mergeOrder(data: OrderPages, order: OrderResponse, filter: OrderFilter): OrderPages {
  const pages = data.pages.map((page, index) => {
    const otherItems = page.items.filter(({ id }) => id !== order.id);
    const isInserted = index === 0 && matchesFilter(order, filter);
    return { ...page, items: isInserted ? [order, ...otherItems] : otherItems };
  });
  return { ...data, pages };
}

/** Applies a write's response to the order's own query and to every loaded list. */
export function cacheOrder(queryClient: QueryClient, order: OrderResponse): void {
  // updateQueryData overrides a response in flight, but does not create a query.
  queryClient.setQueryData(getOrderQueryKey(order.id), order);
  updateQueryData(queryClient, getOrderQueryKey(order.id), () => order);
  for (const [queryKey] of getCachedLists(queryClient)) {
    // getOrderListQueryKey puts the filter last.
    const filter = queryKey.at(-1) as OrderFilter;
    updateQueryData<OrderPages>(queryClient, queryKey, (data) => mergeOrder(data, order, filter));
  }
}
