import type { TFunction } from "i18next";

import { DeliveryZonesScreen } from "../../screens/DeliveryZonesScreen";
import { OrderDetailScreen } from "../../screens/OrderDetailScreen";
import { OrderEditorScreen } from "../../screens/OrderEditorScreen";
import { Stack } from "../Stack";

export type OrdersParamList = {
  DeliveryZones: undefined;
  OrderDetail: { orderId: string };
  OrderEditor: { conversationId?: string; orderId?: string } | undefined;
};

export function renderOrdersRoutes(t: TFunction) {
  return (
    <Stack.Group>
      <Stack.Screen
        component={OrderEditorScreen}
        name="OrderEditor"
        options={({ route }) => ({
          title: route.params?.orderId ? t("orders.editOrder") : t("orders.newOrder"),
        })}
      />
      <Stack.Screen
        component={OrderDetailScreen}
        name="OrderDetail"
        options={{ title: t("orders.order") }}
      />
      <Stack.Screen
        component={DeliveryZonesScreen}
        name="DeliveryZones"
        options={{ title: t("delivery.title") }}
      />
    </Stack.Group>
  );
}
