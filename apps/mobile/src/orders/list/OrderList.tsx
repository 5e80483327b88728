import { FlashList } from "@shopify/flash-list";
import ReceiptText from "lucide-react-native/icons/receipt-text";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { EmptyState, Separator } from "../../design";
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
    <FlashList
      {...usePullToRefresh(query.refetch)}
      {...getPaginationProps(query)}
      contentContainerStyle={styles.content}
      data={orders}
      ItemSeparatorComponent={Separator}
      keyExtractor={(order) => order.id}
      ListEmptyComponent={query.data ? emptyState : <QueryFallback query={query} />}
      // A new order is inserted at the top, where the default would keep it out of view.
      maintainVisibleContentPosition={{ disabled: true }}
      renderItem={({ item }) => <OrderRow onPress={onSelect} order={item} />}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
});
