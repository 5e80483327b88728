import { randomUUID } from "node:crypto";

import { expect, openTab, test } from "./support/app";
import type { Seller } from "./support/seller";

async function recordSale({ api }: Seller, price: string): Promise<void> {
  const productId = randomUUID();
  await api.POST("/products", { body: { id: productId, name: "Silk scarf", price } });
  await api.POST("/orders", {
    body: {
      id: randomUUID(),
      lines: [{ productId, qty: 1 }],
      paymentMethod: "cash",
      source: "walk_in",
      status: "paid",
    },
  });
}

test("reopening the dashboard shows a sale made meanwhile", async ({ page, seller }) => {
  await openTab(page, "Dashboard");
  await expect(page.getByRole("button", { name: "Today: $0.00" })).toBeVisible();
  await openTab(page, "Inbox");
  await recordSale(seller, "12");

  await openTab(page, "Dashboard");

  await expect(page.getByRole("button", { name: "Today: $12.00" })).toBeVisible();
});
