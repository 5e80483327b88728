import { useTranslation } from "react-i18next";

import { showToast } from "../design";
import { useConversation } from "../inbox";
import type { ScreenProps } from "../navigation";
import { type Order, OrderEditor, useOrder } from "../orders";
import { QueryFallbackScreen } from "../state";

interface LoaderProps {
  id: string;
  onSaved: (order: Order) => void;
}

function ExistingOrderEditor({ id, onSaved }: LoaderProps) {
  const { order, query } = useOrder(id);
  return order ? (
    <OrderEditor onSaved={onSaved} order={order} />
  ) : (
    <QueryFallbackScreen query={query} />
  );
}

function ChatOrderEditor({ id, onSaved }: LoaderProps) {
  const query = useConversation(id);
  return query.data ? (
    <OrderEditor conversation={query.data} onSaved={onSaved} />
  ) : (
    <QueryFallbackScreen query={query} />
  );
}

export function OrderEditorScreen({ navigation, route }: ScreenProps<"OrderEditor">) {
  const { t } = useTranslation();
  const { conversationId, orderId } = route.params ?? {};

  function showNewOrder({ id, status }: Order) {
    if (status === "paid") {
      // A paid sale needs no further action, and the list is one tap from the next sale.
      showToast(t("orders.editor.saleRecorded"));
      navigation.popTo("Tabs", { params: { status }, screen: "Orders" });
    } else {
      navigation.replace("OrderDetail", { orderId: id });
    }
  }

  if (orderId) {
    return <ExistingOrderEditor id={orderId} onSaved={() => navigation.goBack()} />;
  }
  if (conversationId) {
    return <ChatOrderEditor id={conversationId} onSaved={showNewOrder} />;
  }
  return <OrderEditor onSaved={showNewOrder} />;
}
