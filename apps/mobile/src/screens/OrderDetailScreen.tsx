import Pencil from "lucide-react-native/icons/pencil";
import { useLayoutEffect } from "react";
import { useTranslation } from "react-i18next";

import { IconButton } from "../design";
import type { ScreenProps } from "../navigation";
import { formatOrderTitle, isOpenOrder, OrderDetail, useOrder } from "../orders";
import { QueryFallbackScreen, usePullToRefresh } from "../state";

export function OrderDetailScreen({ navigation, route }: ScreenProps<"OrderDetail">) {
  const { t } = useTranslation();
  const { orderId } = route.params;
  const { order, query } = useOrder(orderId);
  const pullToRefresh = usePullToRefresh(query.refetch);
  const title = order ? formatOrderTitle(t, order) : t("orders.order");
  const isEditable = order !== undefined && isOpenOrder(order);

  useLayoutEffect(() => {
    const editButton = (
      <IconButton
        icon={Pencil}
        label={t("orders.editOrder")}
        onPress={() => navigation.navigate("OrderEditor", { orderId })}
      />
    );
    navigation.setOptions({ headerRight: isEditable ? () => editButton : undefined, title });
  }, [isEditable, navigation, orderId, t, title]);

  if (order === undefined) {
    return <QueryFallbackScreen query={query} />;
  }
  // The server does not know an order that has no number yet.
  return <OrderDetail order={order} {...(order.number !== null && pullToRefresh)} />;
}
