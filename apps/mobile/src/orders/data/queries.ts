import { useIsFocused } from "@react-navigation/native";
import {
  infiniteQueryOptions,
  useInfiniteQuery,
  useQuery,
  useQueryClient,
} from "@tanstack/react-query";
import { useMemo } from "react";

import { type ApiClient, unwrapData } from "../../api";
import { CURSOR_PAGINATION, flattenPages, useApi } from "../../state";
import { useQueuedOperations } from "../../sync";
import { compareNewestFirst, type OrderStatus } from "../order";
import {
  findListedOrder,
  getOrderListQueryKey,
  getOrderQueryKey,
  matchesFilter,
  type OrderFilter,
} from "./orderCache";
import { applyOrderOperations } from "./orderOperations";

export function createOrderListOptions(api: ApiClient, filter: OrderFilter) {
  return infiniteQueryOptions({
    ...CURSOR_PAGINATION,
    queryFn: ({ pageParam: cursor, signal }) =>
      unwrapData(api.GET("/orders", { params: { query: { ...filter, cursor } }, signal })),
    meta: { persist: true },
    queryKey: getOrderListQueryKey(filter),
  });
}

/** The loaded orders that match `filter`, newest first, with queued operations applied. */
function useOrders(filter: OrderFilter, enabled = true) {
  const query = useInfiniteQuery({
    ...createOrderListOptions(useApi(), filter),
    enabled,
    // Returning to the screen refetches a stale list, which another phone may have changed.
    subscribed: useIsFocused(),
  });
  const operations = useQueuedOperations();
  const orders = useMemo(
    () =>
      applyOrderOperations(flattenPages(query.data), operations)
        .filter((order) => matchesFilter(order, filter))
        .sort(compareNewestFirst),
    [filter, operations, query.data],
  );
  return { orders, query };
}

export function useOrdersByStatus(status: OrderStatus) {
  return useOrders(useMemo(() => ({ status }), [status]));
}

/** A null `customerId` has no orders. */
export function useCustomerOrders(customerId: string | null) {
  const filter = useMemo(() => ({ customerId }), [customerId]);
  return useOrders(filter, customerId !== null);
}

export function useOrder(orderId: string) {
  const api = useApi();
  const queryClient = useQueryClient();
  const operations = useQueuedOperations().filter(({ entityId }) => entityId === orderId);
  const query = useQuery({
    enabled: !operations.some((operation) => operation.isCreation),
    initialData: () => findListedOrder(queryClient, orderId),
    meta: { persist: true },
    queryFn: ({ signal }) =>
      unwrapData(
        api.GET("/orders/{order_id}", { params: { path: { order_id: orderId } }, signal }),
      ),
    queryKey: getOrderQueryKey(orderId),
    staleTime: 0,
  });
  const [order] = applyOrderOperations(query.data ? [query.data] : [], operations);
  return { order, query };
}
