import type { ComponentType, ReactNode } from "react";

import { ChatProvider } from "../chat";
import { DeliveryZonesListener } from "../delivery";
import { createZone } from "../delivery/testing";
import {
  CatalogueProviders,
  createProduct,
  createProductPage,
  createShirt,
} from "../products/testing";
import type { OrderLineResponse, OrderWriteResponse } from "../protocol";
import {
  createConversation,
  createPage,
  type FakeRoutes,
  pressButton,
  type RenderOptions,
  renderScreen,
} from "../testing";
import { OrdersListener } from "./data/OrdersListener";

export function createLine(overrides: Partial<OrderLineResponse> = {}): OrderLineResponse {
  return {
    name: "Silk scarf",
    optionLabels: [],
    productId: "product-1",
    qty: 2,
    unitPrice: "10.80",
    ...overrides,
  };
}

/** Sokha's pending order #7: 2 × $10.80 and $1.50 delivery. */
export function createOrder(overrides: Partial<OrderWriteResponse> = {}): OrderWriteResponse {
  return {
    changedProducts: [],
    conversationId: "conversation-1",
    createdAt: "2026-06-01T03:00:00Z",
    customerId: "customer-1",
    customerName: "Sokha",
    deliveryFee: "1.50",
    deliveryZoneName: "Phnom Penh",
    exchangeRate: null,
    history: [{ at: "2026-06-01T03:00:00Z", status: "pending" }],
    id: "order-1",
    lines: [createLine()],
    negativeStocks: [],
    note: "",
    number: 7,
    paymentMethod: "bank_transfer",
    recipientAddress: "Street 271",
    recipientPhone: "+85512345678",
    shopId: "shop-1",
    source: "chat",
    status: "pending",
    total: "23.10",
    ...overrides,
  };
}

const DEFAULT_ROUTES: FakeRoutes = {
  "GET /conversations/{conversation_id}": createConversation(),
  "GET /delivery-zones": createPage([createZone()]),
  "GET /orders": createPage([]),
  "GET /orders/{order_id}": createOrder(),
  "GET /products": createProductPage([
    createProduct({ discountType: "percent", discountValue: "10", stock: 5 }),
    createShirt(),
  ]),
  "PATCH /orders/{order_id}": createOrder(),
  "POST /orders": ({ body }) => createOrder(body),
  "POST /orders/{order_id}/status": ({ body }) => createOrder(body),
};

function OrderProviders({ children }: { children: ReactNode }) {
  return (
    <CatalogueProviders>
      <DeliveryZonesListener />
      <OrdersListener />
      <ChatProvider>{children}</ChatProvider>
    </CatalogueProviders>
  );
}

/** Renders a screen of a shop that has a $10.80 scarf (5 in stock), a shirt and one zone. */
export function renderOrderScreen<Props>(
  component: ComponentType<Props>,
  options: RenderOptions = {},
) {
  const routes = { ...DEFAULT_ROUTES, ...options.routes };
  return renderScreen(component, { ...options, routes, wrapper: OrderProviders });
}

export async function addProduct(name: string) {
  await pressButton("Add product");
  await pressButton(new RegExp(`^${name}`));
}
