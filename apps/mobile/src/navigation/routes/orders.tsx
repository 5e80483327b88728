import type { TFunction } from "i18next";

import { Stack } from "../Stack";

export type OrdersParamList = {
  DeliveryZones: undefined;
  OrderDetail: { orderId: string };
  OrderEditor: { conversationId?: string; customerId?: string; orderId?: string } | undefined;
};

export function renderOrdersRoutes(_t: TFunction) {
  return <Stack.Group>{null}</Stack.Group>;
}
