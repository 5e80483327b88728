import ReceiptText from "lucide-react-native/icons/receipt-text";
import { useTranslation } from "react-i18next";

import { EmptyState, List } from "../../design";
import { getPaginationProps, QueryFallback, usePullToRefresh } from "../../state";
import { useOrdersByStatus } from "../data/queries";
import type { Order, OrderStatus } from "../order";
import { OrderRow } from "./OrderRow";

interface OrderListProps {
  onSelect: (order: Order) => void;
  status: OrderStatus;
}

export function OrderList({ onSelect, status }: OrderListProps) {
  const { t } = useTranslation();
  const { orders, query } = useOrdersByStatus(status);
  const emptyState = (
    <EmptyState
      icon={ReceiptText}
      message={t(`orders.emptyMessages.${status}`)}
      title={t(`orders.emptyTitles.${status}`)}
    />
  );
  return (
    <List
      {...usePullToRefresh(query.refetch)}
      {...getPaginationProps(query)}
      data={orders}
      ListEmptyComponent={query.data ? emptyState : <QueryFallback query={query} />}
      renderItem={({ item }) => <OrderRow onPress={onSelect} order={item} />}
    />
  );
}
