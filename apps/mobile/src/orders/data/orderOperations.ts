import type { TFunction } from "i18next";

import type { SaleMetadata } from "../../products";
import type { OrderCreate, OrderStatusChange, OrderUpdate } from "../../protocol";
import type { OperationInput } from "../../sync";
import type { Order, OrderStatus } from "../order";
import { formatCustomerName } from "../orderLabels";

export const WRITE_KIND = "order.write";
const STATUS_KIND = "order.changeStatus";

interface OrderMetadata extends SaleMetadata {
  /** The order as it is after the operation. */
  order: Order;
}

function describeOrder(t: TFunction, order: Order): string {
  const customerName = formatCustomerName(t, order);
  return order.number === null ? customerName : `#${order.number} ${customerName}`;
}

/** Lines are rebuilt so that equal lines have the same JSON. */
function getEditableFields(order: Order) {
  return {
    customerId: order.customerId,
    deliveryFee: order.deliveryFee,
    deliveryZoneName: order.deliveryZoneName,
    lines: order.lines.map(({ name, optionLabels, productId, qty, unitPrice }) => ({
      name,
      optionLabels,
      productId,
      qty,
      unitPrice,
    })),
    note: order.note,
    paymentMethod: order.paymentMethod,
    recipientAddress: order.recipientAddress,
    recipientPhone: order.recipientPhone,
  } satisfies OrderUpdate;
}

function getWriteProperties(order: Order) {
  return {
    dependsOn: order.lines.map((line) => line.productId),
    editorRoute: { name: "OrderEditor", params: { orderId: order.id } },
    entityId: order.id,
    kind: WRITE_KIND,
  } as const;
}

export function buildCreateOperation(t: TFunction, order: Order): OperationInput {
  const { createdAt, exchangeRate, history, id, lines, source } = order;
  // When a rejected creation is corrected, `order.status` can come from a later queued operation.
  const status = history[0]?.status === "paid" && source === "walk_in" ? "paid" : "pending";
  const fields = getEditableFields(order);
  const body: OrderCreate = { ...fields, createdAt, exchangeRate, id, source, status };
  return {
    ...getWriteProperties(order),
    isCreation: true,
    metadata: { order, soldItems: status === "paid" ? lines : [] } satisfies OrderMetadata,
    request: { body, method: "POST", path: "/orders" },
    title: t("orders.operations.create", { description: describeOrder(t, order) }),
  };
}

/** Sends the fields that differ from `previousOrder`, or all without it. Null if none differs. */
export function buildUpdateOperation(
  t: TFunction,
  order: Order,
  previousOrder?: Order,
): OperationInput | null {
  const previous: Record<string, unknown> = previousOrder ? getEditableFields(previousOrder) : {};
  const changes = Object.entries(getEditableFields(order)).filter(
    ([name, value]) => JSON.stringify(value) !== JSON.stringify(previous[name]),
  );
  if (changes.length === 0) {
    return null;
  }
  return {
    ...getWriteProperties(order),
    metadata: { order } satisfies OrderMetadata,
    request: { body: Object.fromEntries(changes), method: "PATCH", path: `/orders/${order.id}` },
    title: t("orders.operations.update", { description: describeOrder(t, order) }),
  };
}

export function buildStatusOperation(
  t: TFunction,
  order: Order,
  status: OrderStatus,
): OperationInput {
  const changedAt = new Date().toISOString();
  const body: OrderStatusChange = { changedAt, status };
  return {
    dependsOn: order.lines.map((line) => line.productId),
    entityId: order.id,
    kind: STATUS_KIND,
    metadata: {
      order: { ...order, history: [...order.history, { at: changedAt, status }], status },
      soldItems: status === "paid" ? order.lines : [],
    } satisfies OrderMetadata,
    request: { body, method: "POST", path: `/orders/${order.id}/status` },
    title: t("orders.operations.changeStatus", {
      description: describeOrder(t, order),
      status: t(`orders.statuses.${status}`),
    }),
  };
}

export function isOrderOperation({ kind }: OperationInput): boolean {
  return kind === WRITE_KIND || kind === STATUS_KIND;
}

/** Returns `syncedOrders` and every queued order, each as it is after its last operation. */
export function applyOrderOperations(syncedOrders: Order[], operations: OperationInput[]): Order[] {
  const ordersById = new Map(syncedOrders.map((order) => [order.id, order]));
  for (const operation of operations.filter(isOrderOperation)) {
    // Every builder in this file stores an OrderMetadata.
    const { order } = operation.metadata as OrderMetadata;
    const number = ordersById.get(order.id)?.number ?? order.number;
    ordersById.set(order.id, { ...order, number });
  }
  return [...ordersById.values()];
}
