import { v4 as createUuid } from "uuid";

import { formatPhone } from "../../delivery";
import {
  calculateOrderTotal,
  type Currency,
  formatAmountInput,
  parseAmount,
  parseNumber,
} from "../../money";
import type { ConversationResponse, ShopResponse } from "../../protocol";
import type { Order } from "../order";
import type { LineValues, OrderFields, OrderFormValues } from "./orderSchema";

export function createBlankOrder(shop: ShopResponse, conversation?: ConversationResponse): Order {
  return {
    conversationId: conversation?.id ?? null,
    createdAt: new Date().toISOString(),
    customerId: conversation?.customer.id ?? null,
    customerName: conversation?.customer.name ?? null,
    deliveryFee: "0",
    deliveryZoneName: "",
    exchangeRate: shop.exchangeRate,
    history: [],
    id: createUuid(),
    lines: [],
    note: "",
    number: null,
    paymentMethod: "cash",
    recipientAddress: "",
    recipientPhone: "",
    shopId: shop.id,
    source: conversation ? "chat" : "walk_in",
    status: "pending",
    total: "0",
  };
}

export function buildFormValues(order: Order, currency: Currency): OrderFormValues {
  const { conversationId, customerId, customerName, deliveryFee } = order;
  return {
    address: order.recipientAddress,
    customer: customerId ? { conversationId, id: customerId, name: customerName ?? "" } : null,
    deliveryFee: Number(deliveryFee) === 0 ? "" : formatAmountInput(deliveryFee, currency),
    deliveryZoneName: order.deliveryZoneName,
    isPaid: false,
    lines: order.lines.map((line) => ({
      ...line,
      qty: String(line.qty),
      unitPrice: formatAmountInput(line.unitPrice, currency),
    })),
    note: order.note,
    paymentMethod: order.paymentMethod,
    phone: formatPhone(order.recipientPhone),
  };
}

export function applyFields(order: Order, fields: OrderFields, currency: Currency): Order {
  const { customer, deliveryFee, deliveryZoneName, lines, note, paymentMethod, phone } = fields;
  return {
    ...order,
    conversationId: customer?.conversationId ?? null,
    customerId: customer?.id ?? null,
    customerName: customer?.name ?? null,
    deliveryFee,
    deliveryZoneName,
    lines,
    note,
    paymentMethod,
    recipientAddress: fields.address,
    // The field shows the national format, which must not count as an edit.
    recipientPhone: phone === formatPhone(order.recipientPhone) ? order.recipientPhone : phone,
    source: customer ? "chat" : "walk_in",
    total: calculateOrderTotal(lines, deliveryFee, currency),
  };
}

/** Gives a new order its creation time and first status. Only a walk-in can start as paid. */
export function applyInitialStatus(order: Order, isPaid: boolean): Order {
  const createdAt = new Date().toISOString();
  const status = isPaid && order.source === "walk_in" ? "paid" : "pending";
  return { ...order, createdAt, history: [{ at: createdAt, status }], status };
}

/** Reads a line while it is being typed: unreadable text counts as zero. */
export function parseLine({ qty, unitPrice }: LineValues, currency: Currency) {
  return {
    qty: Math.max(Math.trunc(parseNumber(qty) ?? 0), 0),
    unitPrice: parseAmount(unitPrice, currency).amount ?? "0",
  };
}
