import type { Page } from "@playwright/test";

import { expect, getConversationRow, test } from "./support/app";
import { createCustomer, linkTelegramBot } from "./support/customerSimulator";
import { listProducts, openNewProduct } from "./support/products";

const STALL_NOTICE = "Connecting, showing saved data";

/**
 * Restarts the app on a network that is reported as online but moves no data. Returns a function
 * that restores the network. The requests that were pending then fail.
 */
async function restartOnStalledNetwork(page: Page): Promise<() => void> {
  let isStalled = true;
  let endStall = () => {};
  const stall = new Promise<void>((resolve) => (endStall = resolve));
  await page.route(
    (url) => url.pathname.startsWith("/api/"),
    (route) => (isStalled ? stall.then(() => route.abort()) : route.continue()),
  );
  await page.routeWebSocket("**/api/ws", (route) => stall.then(() => route.connectToServer()));
  await page.reload();
  await expect(page.getByText(STALL_NOTICE)).toBeVisible();
  return function restoreNetwork() {
    isStalled = false;
    endStall();
  };
}

test("a message that arrived during a stall appears when data moves again", async ({
  page,
  seller,
}) => {
  const customer = await createCustomer(await linkTelegramBot(seller), "Dara");
  const restoreNetwork = await restartOnStalledNetwork(page);
  await customer.sendText("Hello");

  restoreNetwork();

  await expect(getConversationRow(page, "Dara")).toBeVisible();
  await expect(page.getByText(STALL_NOTICE)).toBeHidden();
});

test("a product saved during a stall syncs when data moves again", async ({ page, seller }) => {
  const restoreNetwork = await restartOnStalledNetwork(page);
  await openNewProduct(page, { name: "Silk scarf", price: "12" });
  await page.getByRole("button", { exact: true, name: "Save" }).click();
  await expect(page.getByRole("button", { name: "Silk scarf" })).toContainText("Not synced");

  restoreNetwork();

  await expect.poll(() => listProducts(seller)).toMatchObject([{ name: "Silk scarf" }]);
});
