import type { TFunction } from "i18next";

import type { OrderLineResponse } from "../protocol";
import type { Order } from "./order";

export function formatOrderTitle(t: TFunction, { number }: Order): string {
  return number === null ? t("orders.order") : t("orders.numberedOrder", { number });
}

export function formatCustomerName(t: TFunction, { customerName, source }: Order): string {
  return customerName ?? t(source === "chat" ? "orders.erasedCustomer" : "orders.walkInCustomer");
}

/** `Shirt (M, Black)` */
export function formatItemName(item: Pick<OrderLineResponse, "name" | "optionLabels">): string {
  const { name, optionLabels } = item;
  return optionLabels.length > 0 ? `${name} (${optionLabels.join(", ")})` : name;
}

/** `2 × Shirt (M, Black), 1 × Silk scarf` */
export function formatItemList({ lines }: Order, separator = ", "): string {
  return lines.map((line) => `${line.qty} × ${formatItemName(line)}`).join(separator);
}

export function formatDeliveryLabel(t: TFunction, { deliveryZoneName: zone }: Order): string {
  return zone ? t("orders.deliveryToZone", { zone }) : t("orders.deliveryFee");
}
