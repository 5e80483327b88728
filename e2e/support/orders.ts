import { randomUUID } from "node:crypto";

import type { Page } from "@playwright/test";

import type { OrderCreate } from "../../apps/mobile/src/protocol/schema";
import { openTab } from "./app";
import type { Seller } from "./seller";

/** Saves "Silk scarf, $12, 10% off" with 5 in stock, and restarts the app so that it has it. */
export async function createScarf(page: Page, { api }: Seller): Promise<string> {
  const id = randomUUID();
  await api.POST("/products", {
    body: {
      discountType: "percent",
      discountValue: "10",
      id,
      name: "Silk scarf",
      price: "12",
      stock: 5,
    },
  });
  await page.reload();
  return id;
}

export async function createOrder(
  { api }: Seller,
  productId: string,
  fields: Partial<OrderCreate> = {},
): Promise<string> {
  const id = randomUUID();
  await api.POST("/orders", {
    body: {
      id,
      lines: [{ productId, qty: 1 }],
      paymentMethod: "cash",
      source: "walk_in",
      ...fields,
    },
  });
  return id;
}

export async function listOrders({ api }: Seller) {
  return (await api.GET("/orders")).data?.items ?? [];
}

export async function pressButton(page: Page, name: string | RegExp): Promise<void> {
  await page.getByRole("button", { exact: true, name }).click();
}

export async function addScarfLine(page: Page, qty: number): Promise<void> {
  await pressButton(page, "Add product");
  await pressButton(page, /^Silk scarf/);
  await page.getByLabel("Quantity of Silk scarf").fill(String(qty));
}

export async function startWalkInOrder(page: Page, qty: number): Promise<void> {
  await openTab(page, "Orders");
  await pressButton(page, "New order");
  await addScarfLine(page, qty);
}
