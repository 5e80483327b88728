import type { OrderResponse } from "../protocol";

/** An order as the phone shows it. `number` is null until its creation has synced. */
export type Order = Omit<OrderResponse, "number"> & { number: number | null };
export type OrderStatus = Order["status"];
export type PaymentMethod = Order["paymentMethod"];

export const ORDER_STATUSES: OrderStatus[] = ["pending", "confirmed", "paid", "cancelled"];
export const PAYMENT_METHODS: PaymentMethod[] = ["cash", "bank_transfer", "cash_on_delivery"];

export function isOpenOrder({ status }: Order): boolean {
  return status === "pending" || status === "confirmed";
}

export function hasDeliveryLine(order: Order): boolean {
  return order.deliveryZoneName !== "" || Number(order.deliveryFee) > 0;
}

/** An order without a number is newer than any that has one. */
export function compareNewestFirst(left: Order, right: Order): number {
  if (left.number === null && right.number === null) {
    return Date.parse(right.createdAt) - Date.parse(left.createdAt);
  }
  return (right.number ?? Infinity) - (left.number ?? Infinity);
}
