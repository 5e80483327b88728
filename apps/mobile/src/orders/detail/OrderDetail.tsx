import Store from "lucide-react-native/icons/store";
import User from "lucide-react-native/icons/user";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Button, ListPanel, ListRow, Row, Screen, Text } from "../../design";
import { formatDateTime } from "../../i18n";
import { NotSyncedBadge, SyncBanner } from "../../sync";
import { isOpenOrder, type Order } from "../order";
import { formatCustomerName } from "../orderLabels";
import { StatusBadge } from "../StatusBadge";
import { ChatPanel } from "./ChatPanel";
import { HistoryPanel } from "./HistoryPanel";
import { ReceiptPanel } from "./ReceiptPanel";
import { RecipientPanel } from "./RecipientPanel";
import { useStatusChange } from "./useStatusChange";

interface OrderDetailProps {
  isRefreshing?: boolean;
  onRefresh?: () => void;
  order: Order;
}

export function OrderDetail({ isRefreshing, onRefresh, order }: OrderDetailProps) {
  const { t } = useTranslation();
  const { cancelOrder, confirmOrder, isPending, markPaid } = useStatusChange(order);
  const isOpen = isOpenOrder(order);

  const footer = isOpen && (
    <Row align="stretch" gap="md">
      {order.status === "pending" && (
        <Button
          disabled={isPending}
          label={t("orders.detail.confirm")}
          onPress={confirmOrder}
          style={styles.footerButton}
          variant="secondary"
        />
      )}
      <Button
        disabled={isPending}
        label={t("orders.detail.markPaid")}
        onPress={markPaid}
        style={styles.footerButton}
      />
    </Row>
  );
  return (
    <Screen
      footer={footer}
      header={<SyncBanner />}
      isRefreshing={isRefreshing}
      onRefresh={onRefresh}
    >
      <Row justify="space-between" wrap>
        <Row>
          <StatusBadge status={order.status} />
          <NotSyncedBadge entityId={order.id} />
        </Row>
        <Text color="textMuted" variant="caption">
          {formatDateTime(t, order.createdAt)}
        </Text>
      </Row>
      {order.conversationId ? (
        <ChatPanel conversationId={order.conversationId} order={order} />
      ) : (
        <ListPanel>
          <ListRow
            icon={order.source === "chat" ? User : Store}
            title={formatCustomerName(t, order)}
          />
        </ListPanel>
      )}
      <ReceiptPanel order={order} />
      <RecipientPanel order={order} />
      <HistoryPanel history={order.history} />
      {isOpen && (
        <Button
          disabled={isPending}
          label={t("orders.detail.cancel")}
          onPress={cancelOrder}
          variant="danger"
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  footerButton: { flex: 1 },
});
